import { finish, inChunks, stage, type Job } from '../jobs/job';
import { add, length, normalize, type Vec3 } from '../math/vector';
import { faceNormal, measuredOnce } from './face-measures';
import { vertexCount, type MeshGeometry, type VertexRanges } from './mesh';
import { findingTopology, REGULAR, topologyOf, type Topology } from './topology';

const CHUNK = 16_384;

const known = new WeakMap<Float32Array, { corners: Uint32Array; normals: Float32Array }>();

/** A unit x, y, z per vertex. It is the same array for as long as `positions` is, and strokes keep it up to date. */
export function normalsOf(mesh: MeshGeometry): Float32Array {
  return knownNormals(mesh) ?? finish(findingNormals(mesh));
}

/** `normalsOf` in slices. */
export function* findingNormals(mesh: MeshGeometry): Job<Float32Array> {
  const cached = knownNormals(mesh);
  if (cached) return cached;
  const topology = yield* stage(0, 0.7, findingTopology(mesh));
  const normals = new Float32Array(mesh.positions.length);
  const fill = inChunks(vertexCount(mesh), CHUNK, (start, end) =>
    writeNormals(mesh, topology, [start, end], normals),
  );
  yield* stage(0.7, 1, fill);
  // Something else may have asked for them between two slices, and holds that array.
  if (!knownNormals(mesh)) known.set(mesh.positions, { corners: mesh.corners, normals });
  return normalsOf(mesh);
}

/** Call it after `positions` was written in place, with the vertices that moved and those around them. */
export function updateNormals(mesh: MeshGeometry, vertices: VertexRanges): void {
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
  ranges: VertexRanges,
  normals: Float32Array,
): void {
  const larger = writeQuadNormals(mesh.positions, topology, ranges, normals);
  const irregular = writeRingNormals(mesh.positions, topology, larger, normals);
  if (irregular.length > 0) writeMeanNormals(mesh, topology, irregular, normals);
}

/** For rings of four, which take one cross product of their diagonals. Returns the other vertices. */
function writeQuadNormals(
  positions: Float32Array,
  { neighbourStarts, neighbours, kinds }: Topology,
  ranges: VertexRanges,
  normals: Float32Array,
): number[] {
  const { sqrt } = Math;
  const others: number[] = [];
  for (let i = 0, size = ranges.length, regular = REGULAR, filled = 0; i < size; i += 2) {
    let vertex = ranges[i];
    const stop = ranges[i + 1];
    if (vertex >= stop) continue;
    let first = neighbourStarts[vertex];
    do {
      const end = neighbourStarts[vertex + 1];
      let squared = 0;
      if (end - first === 4 && kinds[vertex] <= regular) {
        const a = neighbours[first] * 3;
        const b = neighbours[first + 1] * 3;
        const c = neighbours[first + 2] * 3;
        const d = neighbours[first + 3] * 3;
        const ux = positions[c] - positions[a];
        const uy = positions[c + 1] - positions[a + 1];
        const uz = positions[c + 2] - positions[a + 2];
        const vx = positions[d] - positions[b];
        const vy = positions[d + 1] - positions[b + 1];
        const vz = positions[d + 2] - positions[b + 2];
        const x = uy * vz - uz * vy;
        const y = uz * vx - ux * vz;
        const z = ux * vy - uy * vx;
        squared = x * x + y * y + z * z;
        const perLength = 1 / sqrt(squared);
        const at = vertex * 3;
        normals[at] = x * perLength;
        normals[at + 1] = y * perLength;
        normals[at + 2] = z * perLength;
      }
      if (squared <= 0) others[filled++] = vertex;
      first = end;
      vertex += 1;
    } while (vertex < stop);
  }
  return others;
}

/** The same for rings of any size. Returns the vertices that have no ring, or one of no area. */
function writeRingNormals(
  positions: Float32Array,
  { neighbourStarts, neighbours, kinds }: Topology,
  vertices: readonly number[],
  normals: Float32Array,
): number[] {
  const { sqrt } = Math;
  const others: number[] = [];
  for (let i = 0, size = vertices.length, regular = REGULAR; i < size; i += 1) {
    const vertex = vertices[i];
    const end = neighbourStarts[vertex + 1];
    let slot = neighbourStarts[vertex];
    const a = neighbours[slot] * 3;
    const ax = positions[a];
    const ay = positions[a + 1];
    const az = positions[a + 2];
    let x = 0;
    let y = 0;
    let z = 0;
    // The ring is cut into a fan of quads.
    do {
      const d = slot + 3 < end ? neighbours[slot + 3] * 3 : a;
      const b = neighbours[slot + 1] * 3;
      const c = neighbours[slot + 2] * 3;
      const ux = positions[c] - ax;
      const uy = positions[c + 1] - ay;
      const uz = positions[c + 2] - az;
      const vx = positions[d] - positions[b];
      const vy = positions[d + 1] - positions[b + 1];
      const vz = positions[d + 2] - positions[b + 2];
      x += uy * vz - uz * vy;
      y += uz * vx - ux * vz;
      z += ux * vy - uy * vx;
      slot += 2;
    } while (slot + 2 < end);
    const perLength = 1 / sqrt(x * x + y * y + z * z);
    const at = vertex * 3;
    normals[at] = x * perLength;
    normals[at + 1] = y * perLength;
    normals[at + 2] = z * perLength;
    if (kinds[vertex] > regular || perLength >= Infinity) others.push(vertex);
  }
  return others;
}

function writeMeanNormals(
  mesh: MeshGeometry,
  topology: Topology,
  vertices: readonly number[],
  normals: Float32Array,
): void {
  const { fanStarts, fans, kinds } = topology;
  const normalOfFace = measuredOnce(mesh, faceNormal);
  for (const vertex of vertices) {
    let sum: Vec3 = [0, 0, 0];
    // A regular vertex is here because its ring has no area. Its faces reach beyond what its normal may depend on.
    for (let slot = fanStarts[vertex]; kinds[vertex] !== REGULAR && slot < fanStarts[vertex + 1]; slot++)
      sum = add(sum, normalOfFace(fans[slot]));
    normals.set(length(sum) > 0 ? normalize(sum) : [0, 1, 0], vertex * 3);
  }
}
