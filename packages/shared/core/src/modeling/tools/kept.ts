import { inChunks, stage, type Job } from '../../jobs/job';
import { faceCount, type Mesh } from '../../mesh/mesh';
import { NEW_HARD_EDGE } from '../../mesh/rebuild';

const CHUNK = 32_768;

/** The faces that a tool leaves alone, packed together. */
export interface Kept {
  /** The old number of each face. */
  readonly faces: Uint32Array;
  readonly starts: Uint32Array;
  /** Per corner: its old number, its vertex, and its edge's source. */
  readonly corners: Uint32Array;
  readonly vertices: Uint32Array;
  readonly edgeSources: Int32Array;
}

export function* copyKept(mesh: Mesh, isRemoved: Uint8Array, isHardened: Uint8Array): Job<Kept> {
  const size = mesh.corners.length;
  const all: Kept = {
    faces: new Uint32Array(faceCount(mesh)),
    starts: new Uint32Array(faceCount(mesh) + 1),
    corners: new Uint32Array(size),
    vertices: new Uint32Array(size),
    edgeSources: new Int32Array(size),
  };
  let count = 0;
  yield* inChunks(faceCount(mesh), CHUNK, (start, end) => {
    const { faces, starts, corners, vertices, edgeSources } = all;
    const { faceStarts, corners: oldVertices } = mesh;
    let faceTotal = count;
    let filled = starts[faceTotal];
    for (let face = start; face < end; face++) {
      if (isRemoved[face] === 1) continue;
      for (let corner = faceStarts[face], last = faceStarts[face + 1]; corner < last; corner++, filled++) {
        corners[filled] = corner;
        vertices[filled] = oldVertices[corner];
        edgeSources[filled] = isHardened[corner] === 1 ? NEW_HARD_EDGE : corner;
      }
      faces[faceTotal++] = face;
      starts[faceTotal] = filled;
    }
    count = faceTotal;
  });
  const filled = all.starts[count];
  return {
    faces: all.faces.subarray(0, count),
    starts: all.starts.subarray(0, count + 1),
    corners: all.corners.subarray(0, filled),
    vertices: all.vertices.subarray(0, filled),
    edgeSources: all.edgeSources.subarray(0, filled),
  };
}

/** Renumbers `corners` in place, and returns the old vertices that they still use. New vertices follow those. */
export function* dropUnused(corners: Uint32Array, oldCount: number, total: number): Job<Uint32Array> {
  const numbers = new Uint32Array(total);
  const markUsed = inChunks(corners.length, 8 * CHUNK, (start, end) => {
    for (let i = start; i < end; i++) numbers[corners[i]] = 1;
  });
  const renumber = inChunks(corners.length, 8 * CHUNK, (start, end) => {
    for (let i = start; i < end; i++) corners[i] = numbers[corners[i]];
  });
  yield* stage(0, 0.4, markUsed);
  const kept = numberUsed(numbers, oldCount);
  if (kept.length < oldCount) yield* stage(0.6, 1, renumber);
  return kept;
}

function numberUsed(numbers: Uint32Array, oldCount: number): Uint32Array {
  const kept = new Uint32Array(oldCount);
  let count = 0;
  for (let vertex = 0; vertex < oldCount; vertex++) {
    if (numbers[vertex] === 0) continue;
    numbers[vertex] = count;
    kept[count++] = vertex;
  }
  for (let vertex = oldCount, total = numbers.length; vertex < total; vertex++)
    numbers[vertex] = vertex - oldCount + count;
  return kept.subarray(0, count);
}
