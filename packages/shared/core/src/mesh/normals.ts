import { finish, inChunks, stage, type Job } from '../jobs/job';
import { add, length, normalize, type Vec3 } from '../math/vector';
import { columnsOf, quadColumnsOf } from './columns';
import { faceNormal, measuredOnce } from './face-measures';
import { vertexCount, type MeshGeometry } from './mesh';
import { findingTopology, REGULAR, topologyOf, type Topology } from './topology';
import { RUN_SIZE, runCount, VertexSet } from './vertex-set';

const RUNS_PER_CHUNK = 512;
/** A normal whose squared length is between this and its inverse is stored as it comes. */
const EXTREME_SQUARED = 1e60;

const known = new WeakMap<Float32Array, { corners: Uint32Array; normals: Float32Array }>();

/**
 * An x, y, z per vertex, of any length but zero. It is the same array for as long as `positions` is, and strokes
 * keep it up to date.
 */
export function normalsOf(mesh: MeshGeometry): Float32Array {
  return knownNormals(mesh) ?? finish(findingNormals(mesh));
}

/** `normalsOf` in slices. */
export function* findingNormals(mesh: MeshGeometry): Job<Float32Array> {
  const cached = knownNormals(mesh);
  if (cached) return cached;
  const topology = yield* stage(0, 0.7, findingTopology(mesh));
  const normals = new Float32Array(mesh.positions.length);
  const chunk = new VertexSet(vertexCount(mesh));
  const fill = inChunks(runCount(vertexCount(mesh)), RUNS_PER_CHUNK, (start, end) => {
    chunk.clear();
    for (let run = start; run < end; run++) chunk.addRun(run);
    writeNormals(mesh, topology, chunk, normals);
  });
  yield* stage(0.7, 1, fill);
  // Something else may have asked for them between two slices, and holds that array.
  if (!knownNormals(mesh)) known.set(mesh.positions, { corners: mesh.corners, normals });
  return normalsOf(mesh);
}

/** Call it after `positions` was written in place, with the vertices that moved and those around them. */
export function updateNormals(mesh: MeshGeometry, vertices: VertexSet): void {
  const normals = knownNormals(mesh);
  if (normals) writeNormals(mesh, topologyOf(mesh), vertices, normals);
}

function knownNormals({ positions, corners }: MeshGeometry): Float32Array | null {
  const entry = known.get(positions);
  return entry?.corners === corners ? entry.normals : null;
}

/** A regular vertex's normal is that of the polygon through its neighbours. Any other takes its faces' mean. */
function writeNormals(
  mesh: MeshGeometry,
  topology: Topology,
  vertices: VertexSet,
  normals: Float32Array,
): void {
  const runs = writeQuadNormals(mesh.positions, topology, vertices, normals);
  if (runs.length === 0) return;
  const irregular = writeRingNormals(mesh.positions, topology, { runs, bits: vertices.bits }, normals);
  if (irregular.length > 0) writeMeanNormals(mesh, topology, irregular, normals);
}

/** For runs whose rings are all of four, which take one cross product of their diagonals. Returns the runs that need more. */
function writeQuadNormals(
  positions: Float32Array,
  { neighbourStarts, neighbours, mixedRuns }: Topology,
  { runs, bits }: VertexSet,
  normals: Float32Array,
): number[] {
  const { xs, ys, zs } = columnsOf(positions);
  const { xs: normalXs, ys: normalYs, zs: normalZs } = columnsOf(normals);
  const { firsts, seconds, thirds, fourths } = quadColumnsOf(neighbours);
  const extreme = EXTREME_SQUARED;
  const mixed: number[] = [];
  for (let i = 0, size = runs.length, runSize = RUN_SIZE; i < size; i += 1) {
    const run = runs[i];
    if (mixedRuns[run]) {
      mixed.push(run);
      continue;
    }
    // From the highest bit down, in arithmetic, which Hermes does three times as fast as bit operations.
    let members = bits[run] >>> 0;
    let slot = neighbourStarts[run * runSize] + runSize * 4;
    let at = (run + 1) * runSize * 3;
    do {
      slot -= 4;
      at -= 3;
      members *= 2;
      if (members >= 0x1_0000_0000) {
        members -= 0x1_0000_0000;
        const a = firsts[slot] * 3;
        const b = seconds[slot] * 3;
        const c = thirds[slot] * 3;
        const d = fourths[slot] * 3;
        const ux = xs[c] - xs[a];
        const uy = ys[c] - ys[a];
        const uz = zs[c] - zs[a];
        const vx = xs[d] - xs[b];
        const vy = ys[d] - ys[b];
        const vz = zs[d] - zs[b];
        const x = (normalXs[at] = uy * vz - uz * vy);
        const y = (normalYs[at] = uz * vx - ux * vz);
        const z = (normalZs[at] = ux * vy - uy * vx);
        const squared = x * x + y * y + z * z;
        if (squared + 1 / squared > extreme) {
          mixed.push(run);
          break;
        }
      }
    } while (members > 0);
  }
  return mixed;
}

/** The same for rings of any size. Returns the vertices that have no ring. */
function writeRingNormals(
  positions: Float32Array,
  { neighbourStarts, neighbours, kinds }: Topology,
  { runs, bits }: Pick<VertexSet, 'runs' | 'bits'>,
  normals: Float32Array,
): number[] {
  const { xs, ys, zs } = columnsOf(positions);
  const { xs: normalXs, ys: normalYs, zs: normalZs } = columnsOf(normals);
  const extreme = EXTREME_SQUARED;
  const irregular: number[] = [];
  for (let i = 0, size = runs.length, runSize = RUN_SIZE, regular = REGULAR; i < size; i += 1) {
    let vertex = (runs[i] + 1) * runSize;
    for (let members = bits[runs[i]]; members !== 0; members <<= 1) {
      vertex -= 1;
      if (members > 0) continue;
      const last = neighbourStarts[vertex + 1] - 1;
      let slot = neighbourStarts[vertex];
      const a = neighbours[slot] * 3;
      const ax = xs[a];
      const ay = ys[a];
      const az = zs[a];
      slot += 1;
      const b = neighbours[slot] * 3;
      let bx = xs[b];
      let by = ys[b];
      let bz = zs[b];
      // Adding to -0 changes nothing, so a ring of four gets the very bits that it does above.
      let x = -0;
      let y = -0;
      let z = -0;
      // The ring is cut into a fan of quads.
      do {
        const c = neighbours[slot + 1] * 3;
        slot += 2;
        const d = slot > last ? a : neighbours[slot] * 3;
        const ux = xs[c] - ax;
        const uy = ys[c] - ay;
        const uz = zs[c] - az;
        const dx = xs[d];
        const dy = ys[d];
        const dz = zs[d];
        const vx = dx - bx;
        const vy = dy - by;
        const vz = dz - bz;
        x += uy * vz - uz * vy;
        y += uz * vx - ux * vz;
        z += ux * vy - uy * vx;
        bx = dx;
        by = dy;
        bz = dz;
      } while (slot < last);
      const at = vertex * 3;
      normalXs[at] = x;
      normalYs[at] = y;
      normalZs[at] = z;
      const squared = x * x + y * y + z * z;
      if (kinds[vertex] > regular) irregular.push(vertex);
      else if (squared + 1 / squared > extreme) writeUnit(normals, at, [x, y, z]);
    }
  }
  return irregular;
}

function writeMeanNormals(
  mesh: MeshGeometry,
  topology: Topology,
  vertices: readonly number[],
  normals: Float32Array,
): void {
  const { fanStarts, fans } = topology;
  const normalOfFace = measuredOnce(mesh, faceNormal);
  for (const vertex of vertices) {
    let sum: Vec3 = [0, 0, 0];
    for (let slot = fanStarts[vertex]; slot < fanStarts[vertex + 1]; slot++)
      sum = add(sum, normalOfFace(fans[slot]));
    writeUnit(normals, vertex * 3, sum);
  }
}

function writeUnit(normals: Float32Array, at: number, normal: Vec3): void {
  normals.set(length(normal) > 0 ? normalize(normal) : [0, 1, 0], at);
}
