import { finish, inChunks, stage, type Job } from '../jobs/job';
import type { Vec3 } from '../math/vector';
import { faceNormal, measuredOnce } from './face-measures';
import { vertexCount, type MeshGeometry } from './mesh';
import { findingTopology, REGULAR, topologyOf, type Topology } from './topology';
import { RUN_SHIFT, runCount, VertexSet } from './vertex-set';

const RUNS_PER_CHUNK = 512;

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
  const vertices = new VertexSet(vertexCount(mesh));
  const fill = inChunks(runCount(vertexCount(mesh)), RUNS_PER_CHUNK, (start, end) => {
    vertices.clear();
    for (let run = start; run < end; run++) vertices.addRun(run);
    writeNormals(mesh, topology, vertices, normals);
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
function writeNormals(mesh: MeshGeometry, topology: Topology, set: VertexSet, normals: Float32Array): void {
  const { positions } = mesh;
  const { neighbourStarts, neighbours, fanStarts, fans, kinds } = topology;
  const { runs, bits } = set;
  const { sqrt } = Math;
  const regular = REGULAR;
  const normalOfFace: (face: number) => Vec3 = measuredOnce(mesh, faceNormal);
  for (let i = 0, size = runs.length; i < size; i++) {
    let vertex = runs[i] << RUN_SHIFT;
    for (let members = bits[runs[i]]; members !== 0; members >>>= 1, vertex++) {
      if ((members & 1) === 0) continue;
      let x = 0;
      let y = 0;
      let z = 0;
      if (kinds[vertex] === regular) {
        // The ring is cut into a fan of quads, each of which takes one cross product of its diagonals.
        const first = neighbourStarts[vertex];
        const last = neighbourStarts[vertex + 1] - 1;
        const a = neighbours[first] * 3;
        for (let slot = first + 2; slot <= last; slot += 2) {
          const b = neighbours[slot - 1] * 3;
          const c = neighbours[slot] * 3;
          const d = slot < last ? neighbours[slot + 1] * 3 : a;
          const ux = positions[c] - positions[a];
          const uy = positions[c + 1] - positions[a + 1];
          const uz = positions[c + 2] - positions[a + 2];
          const vx = positions[d] - positions[b];
          const vy = positions[d + 1] - positions[b + 1];
          const vz = positions[d + 2] - positions[b + 2];
          x += uy * vz - uz * vy;
          y += uz * vx - ux * vz;
          z += ux * vy - uy * vx;
        }
      } else {
        for (let slot = fanStarts[vertex], end = fanStarts[vertex + 1]; slot < end; slot++) {
          const normal = normalOfFace(fans[slot]);
          x += normal[0];
          y += normal[1];
          z += normal[2];
        }
      }
      let length = sqrt(x * x + y * y + z * z);
      if (length === 0) y = length = 1;
      const at = vertex * 3;
      normals[at] = x / length;
      normals[at + 1] = y / length;
      normals[at + 2] = z / length;
    }
  }
}
