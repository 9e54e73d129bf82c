import { inChunks, type Job } from '../../jobs/job';
import { IDENTITY_MATRIX, multiply, transformPositions, type Matrix } from '../../math/transform';
import { unreadable } from '../model/refusals';
import { floatsOf, readAccessor } from './accessors';
import type { GltfFile } from './gltf-file';
import type { PrimitiveData } from './primitives';
import type { Primitive } from './schema';

const CHUNK = 8192;

/** The points with the morph targets mixed in at their default weights. */
export function* morphed(
  points: Float32Array,
  data: PrimitiveData,
  { targets }: Primitive,
  weights: readonly number[],
): Job<Float32Array> {
  let moved = points;
  for (const [target, { POSITION }] of (targets ?? []).entries()) {
    const weight = weights[target];
    if (!weight || POSITION === undefined) continue;
    const shifts = yield* data.accessor(POSITION, 3);
    const sums = (moved = moved === points ? points.slice() : moved);
    yield* inChunks(sums.length, 24 * CHUNK, (start, end) => {
      for (let i = start; i < end; i++) sums[i] += weight * shifts[i];
    });
  }
  return moved;
}

/** For each of a skin's joints, the matrix that takes a point from the mesh to the world. */
export function* jointMatrices(
  file: GltfFile,
  skin: number,
  worldOf: (node: number) => Matrix,
): Job<Matrix[]> {
  const { joints, inverseBindMatrices } = file.item('skins', skin);
  if (typeof inverseBindMatrices !== 'number') return joints.map(worldOf);
  const stored = yield* readAccessor(file, inverseBindMatrices);
  if (stored.width !== 16 || stored.count < joints.length)
    throw unreadable(`Its skins[${skin}] has more joints than bind matrices.`);
  const binds = yield* floatsOf(stored, 16);
  return joints.map((node, joint) =>
    multiply(worldOf(node), Array.from(binds.subarray(joint * 16, joint * 16 + 16))),
  );
}

/** The points where the joints hold them. A point with no weights goes where `unbound` puts it. */
export function* skinned(
  points: Float32Array,
  data: PrimitiveData,
  joints: readonly Matrix[],
  unbound: Matrix = IDENTITY_MATRIX,
): Job<Float32Array> {
  const count = points.length / 3;
  const sums = new Float64Array(count * 4);
  for (let set = 0; ; set++) {
    const bones = yield* data.attribute(`JOINTS_${set}`, 4);
    const weights = yield* data.attribute(`WEIGHTS_${set}`, 4);
    if (!bones || !weights) break;
    yield* inChunks(count * 4, 4 * CHUNK, (start, end) => {
      for (let i = start; i < end; i++) {
        const weight = weights[i];
        if (!(weight > 0)) continue;
        const m = joints[bones[i]];
        if (!m) throw unreadable(`A vertex uses joint ${bones[i] + 1} of ${joints.length}.`);
        const point = i >> 2;
        const x = points[point * 3];
        const y = points[point * 3 + 1];
        const z = points[point * 3 + 2];
        sums[point * 4] += weight * (m[0] * x + m[4] * y + m[8] * z + m[12]);
        sums[point * 4 + 1] += weight * (m[1] * x + m[5] * y + m[9] * z + m[13]);
        sums[point * 4 + 2] += weight * (m[2] * x + m[6] * y + m[10] * z + m[14]);
        sums[point * 4 + 3] += weight;
      }
    });
  }
  const posed = yield* transformed(points, unbound);
  yield* inChunks(count, 4 * CHUNK, (start, end) => {
    for (let point = start; point < end; point++) {
      const weight = sums[point * 4 + 3];
      if (weight > 0)
        for (let axis = 0; axis < 3; axis++) posed[point * 3 + axis] = sums[point * 4 + axis] / weight;
    }
  });
  return posed;
}

export function* transformed(points: Float32Array, matrix: Matrix): Job<Float32Array> {
  const moved = new Float32Array(points.length);
  yield* inChunks(points.length, 12 * CHUNK, (start, end) =>
    moved.set(transformPositions(matrix, points.subarray(start, end)), start),
  );
  return moved;
}
