import { stage, type Job } from '../../jobs/job';
import type { Blend } from '../../layers/interpolate';
import { paintArrays, remapMesh, remapPaint, type Paint } from '../../layers/remap';
import type { Surface } from '../../layers/surface';
import type { Mesh } from '../../mesh/mesh';
import { revisionOf } from '../../mesh/revision';
import { reorderPositions } from '../../mesh/spatial-order';
import type { Operation, Outcome } from './operation';

/** The geometry that an operation made, and how to bring moved vertices and new paint to it. */
interface Shape {
  readonly mesh: Mesh;
  readonly move: Outcome['move'];
  /** Null when the vertices only move, and the paint passes through. */
  readonly blend: Blend | null;
}

/** One run of an operation, kept so that the next run does only what its input's changes call for. */
export interface Step {
  readonly input: Surface;
  /** Of the input's arrays that strokes write in place. */
  readonly revisions: ReadonlyMap<ArrayBufferView, number>;
  readonly shape: Shape;
  readonly output: Surface;
}

const FIXED_ARRAYS = ['corners', 'faceStarts', 'uvs', 'tints', 'slots', 'hardEdges'] as const;

/** Returns `last` itself when nothing has changed. */
export function* runStep(operation: Operation, input: Surface, last: Step | undefined): Job<Step> {
  const arrays = [input.mesh.positions, ...paintArrays(input)];
  if (last?.input === input && arrays.every((array) => isUnchanged(last, array))) return last;
  const revisions = new Map(arrays.map((array) => [array, revisionOf(array)]));
  const moved = last ? yield* stage(0, 0.1, moveShape(last, input.mesh)) : null;
  const shape = moved ?? (yield* stage(0.1, 0.8, buildShape(operation, input.mesh)));
  const { mesh, blend } = shape;
  const { layers, sculptMask } = blend
    ? yield* stage(0.8, 1, carryPaint(input, blend, moved ? last : undefined))
    : input;
  return { input, revisions, shape, output: { mesh, layers, sculptMask, materialIds: input.materialIds } };
}

function isUnchanged({ revisions }: Step, array: ArrayBufferView): boolean {
  return revisions.get(array) === revisionOf(array);
}

function* buildShape(operation: Operation, input: Mesh): Job<Shape> {
  const { made, move } = yield* stage(0, 0.7, operation(input));
  if (made instanceof Float32Array) return { mesh: { ...input, positions: made }, move, blend: null };
  return { ...(yield* stage(0.7, 1, remapMesh(input, made))), move };
}

/** Null when the last topology no longer serves. */
function* moveShape(last: Step, input: Mesh): Job<Shape | null> {
  const { shape } = last;
  if (FIXED_ARRAYS.some((name) => input[name] !== last.input.mesh[name])) return null;
  if (isUnchanged(last, input.positions)) return shape;
  const moved = yield* stage(0, 0.8, shape.move(input.positions));
  if (!moved) return null;
  const order = shape.blend?.order;
  const positions = order ? yield* stage(0.8, 1, reorderPositions(moved, order)) : moved;
  return { ...shape, mesh: { ...shape.mesh, positions } };
}

function* carryPaint(input: Paint, blend: Blend, last: Step | undefined): Job<Paint> {
  if (!last) return yield* remapPaint(input, blend);
  const results = paintArrays(last.output);
  const pairs = paintArrays(last.input).map((array, index) => [array, results[index]] as const);
  const done = new Map(pairs.filter(([array]) => isUnchanged(last, array)));
  const { layers, sculptMask } = yield* remapPaint(input, blend, done);
  // The composite is cached by the identity of the list.
  const areLayersAlike =
    input.layers === last.input.layers && pairs.slice(0, -1).every(([array]) => done.has(array));
  return { layers: areLayersAlike ? last.output.layers : layers, sculptMask };
}
