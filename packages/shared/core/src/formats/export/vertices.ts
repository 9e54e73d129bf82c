import { gatherFans, writeFanNormals } from '../../draw/fans';
import { findSeams, type Seams } from '../../draw/seams';
import { inChunks, stage, type Job } from '../../jobs/job';
import { vertexCount, type Mesh } from '../../mesh/mesh';
import { findingNormals } from '../../mesh/normals';
import { triangulating } from '../../mesh/triangulate';
import { pickRows } from '../../mesh/weld/loose-mesh';

const CHUNK = 32_768;

/** A mesh whose vertices have come apart wherever their corners differ in UV, tint or normal. */
export interface SplitMesh extends Seams {
  readonly mesh: Mesh;
  readonly count: number;
}

export function* splitMesh(mesh: Mesh): Job<SplitMesh> {
  const none = new Uint32Array(0);
  const seams: Seams =
    mesh.uvs || mesh.tints || mesh.hardEdges
      ? yield* findSeams(mesh, mesh.hardEdges)
      : { drawnCorners: mesh.corners, copySources: none, cornerFans: null, fanVertices: none };
  return { ...seams, mesh, count: vertexCount(mesh) + seams.copySources.length };
}

/** A unit normal per split vertex. A mirrored mesh's faces wind inwards, so its normals are turned round. */
export function* splitNormals(split: SplitMesh, isMirrored: boolean): Job<Float32Array> {
  const { mesh, count, copySources, cornerFans, fanVertices, drawnCorners } = split;
  const welded = yield* stage(0, 0.6, findingNormals(mesh));
  const normals = new Float32Array(count * 3);
  normals.set(welded);
  normals.set(yield* stage(0.6, 0.6, pickRows(welded, 3, copySources)), welded.length);
  if (cornerFans) {
    const triangles = yield* stage(0.6, 0.6, triangulating(mesh));
    const fans = yield* stage(
      0.6,
      0.7,
      gatherFans(fanVertices, cornerFans, triangles, mesh.corners, drawnCorners),
    );
    const write = (start: number, end: number): void =>
      writeFanNormals(fans, mesh.positions, [start, end], normals);
    yield* stage(0.7, 0.9, inChunks(vertexCount(mesh), CHUNK / 8, write));
  }
  const sign = isMirrored ? -1 : 1;
  yield* stage(
    0.9,
    1,
    inChunks(count, CHUNK, (start, end) => normalize(normals, sign, start * 3, end * 3)),
  );
  return normals;
}

function normalize(normals: Float32Array, sign: number, start: number, end: number): void {
  const { sqrt } = Math;
  for (let i = start; i < end; i += 3) {
    const x = normals[i];
    const y = normals[i + 1];
    const z = normals[i + 2];
    const length = sqrt(x * x + y * y + z * z) * sign;
    normals[i] = length === 0 ? 0 : x / length;
    normals[i + 1] = length === 0 ? 1 : y / length;
    normals[i + 2] = length === 0 ? 0 : z / length;
  }
}

/** Triangles over vertices of their own. `corners` has one of the mesh's corners for each vertex. */
export interface IndexedTriangles {
  readonly indices: Uint32Array;
  readonly corners: Uint32Array;
}

/** Numbers the split vertices that some triangles use. `scratch` has a zero per split vertex, and is left so. */
export function* indexTriangles(
  { drawnCorners }: SplitMesh,
  triangles: Uint32Array,
  scratch: Uint32Array,
): Job<IndexedTriangles> {
  const indices = new Uint32Array(triangles.length);
  const corners = new Uint32Array(Math.min(triangles.length, scratch.length));
  let used = 0;
  yield* inChunks(triangles.length, 4 * CHUNK, (start, end) => {
    let count = used;
    for (let i = start; i < end; i++) {
      const vertex = drawnCorners[triangles[i]];
      let number = scratch[vertex];
      if (number === 0) {
        corners[count] = triangles[i];
        number = scratch[vertex] = ++count;
      }
      indices[i] = number - 1;
    }
    used = count;
  });
  for (let i = 0; i < used; i++) scratch[drawnCorners[corners[i]]] = 0;
  return { indices, corners: corners.subarray(0, used) };
}

/** For each number below `count`, an item of `items` whose key is that number. */
export function* itemsByKey(count: number, keys: Uint32Array, items: Uint32Array | null): Job<Uint32Array> {
  const found = new Uint32Array(count);
  yield* inChunks(keys.length, 4 * CHUNK, (start, end) => {
    for (let i = start; i < end; i++) found[keys[i]] = items ? items[i] : i;
  });
  return found;
}

/** The x, y, z of each corner's vertex, where `vertexOf` gives a corner's row in `values`. */
export function* vectorsAt(
  values: Float32Array,
  vertexOf: Uint32Array,
  corners: Uint32Array,
): Job<Float32Array> {
  return yield* pickRows(values, 3, yield* pickRows(vertexOf, 1, corners));
}
