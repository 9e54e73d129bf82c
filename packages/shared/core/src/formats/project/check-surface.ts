import { inChunks, type Job } from '../../jobs/job';
import type { Surface } from '../../layers/surface';
import { faceCount, vertexCount } from '../../mesh/mesh';
import { damaged } from './damaged';
import { allFinite } from './finite';

const CHUNK = 50_000;

/** By a mesh's corners, what they were last found to agree with. None of it is ever written in place. */
const checked = new WeakMap<Uint32Array, unknown[]>();

/** Checks a surface's indices, once its arrays' lengths are known to agree. */
export function* checkFaces({ mesh, materialIds }: Surface): Job<void> {
  const { faceStarts, corners, slots } = mesh;
  const inputs = [faceStarts, slots, vertexCount(mesh), materialIds.length];
  if (checked.get(corners)?.every((input, index) => input === inputs[index])) return;
  const faces = faceCount(mesh);
  if (faceStarts[0] !== 0 || faceStarts[faces] !== corners.length)
    throw damaged('Faces and corners disagree.');
  yield* inChunks(faces, CHUNK, (start, end) => {
    if (!risesByThree(faceStarts, start, end)) throw damaged('A face has fewer than three corners.');
    if (slots && !allBelow(slots, start, end, materialIds.length))
      throw damaged('A face uses a material that is not there.');
  });
  yield* inChunks(corners.length, CHUNK, (start, end) => {
    if (!allBelow(corners, start, end, vertexCount(mesh)))
      throw damaged('A face uses a vertex that is not there.');
  });
  checked.set(corners, inputs);
}

export function* checkFinite({ mesh: { positions, uvs } }: Surface): Job<void> {
  for (const floats of uvs ? [positions, uvs] : [positions]) {
    yield* inChunks(floats.length, CHUNK, (start, end) => {
      if (!allFinite(floats.subarray(start, end))) throw damaged('A coordinate is not a finite number.');
    });
  }
}

function risesByThree(starts: Uint32Array, start: number, end: number): boolean {
  for (let i = start; i < end; i++) if (starts[i + 1] - starts[i] < 3) return false;
  return true;
}

function allBelow(values: Uint16Array | Uint32Array, start: number, end: number, limit: number): boolean {
  for (let i = start; i < end; i++) if (values[i] >= limit) return false;
  return true;
}
