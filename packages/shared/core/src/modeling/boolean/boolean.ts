import { notAllowed, Refusal } from '../../errors/refusal';
import { stage, type Job } from '../../jobs/job';
import { hasPaint } from '../../layers/layer';
import { remapMesh } from '../../layers/remap';
import type { Surface } from '../../layers/surface';
import type { Matrix } from '../../math/transform';
import { findEdges } from '../../mesh/edges';
import { faceCount, triangleCount } from '../../mesh/mesh';
import type { BooleanModifier } from '../modifiers/modifier';
import type { Solid } from '../solid';
import { joinMeshes } from './join';
import { addCollar, gatherPieces } from './pieces';
import { solve } from './solve';
import { traceToSource } from './trace';

/** Of both meshes together. The library's steps cannot be paused, and take a phone many seconds at this size. */
const MOST_TRIANGLES = 300_000;

export interface BooleanInput {
  readonly name: string;
  readonly surface: Surface;
}

export interface BooleanTask {
  readonly target: BooleanInput;
  readonly operand: BooleanInput;
  /** From the operand's space to the target's. */
  readonly placement: Matrix;
  readonly operation: BooleanModifier['operation'];
}

export function checkBooleanSize(triangles: number): void {
  if (triangles <= MOST_TRIANGLES) return;
  const [most, found] = [MOST_TRIANGLES, triangles].map((count) => count.toLocaleString('en'));
  throw new Refusal(
    'too-large',
    'These meshes are too large for a Boolean.',
    `Together they can have up to ${most} triangles, and they have ${found}. Remesh one at a lower resolution.`,
  );
}

/** Whether the result gets the extra vertices that keep each side's paint on its side of the seam. */
export function needsCollar(target: Surface, operand: Surface): boolean {
  return target.layers.some(hasPaint) || operand.layers.some(hasPaint);
}

/** The blends start from the two surfaces' `joinPaint`, and the slots refer to their `joinMaterials`. */
export function* booleanOf({ target, operand, placement, operation }: BooleanTask): Job<Solid> {
  const [own, other] = [target.surface.mesh, operand.surface.mesh];
  checkBooleanSize(triangleCount(own) + triangleCount(other));
  yield* stage(0, 0.02, checkClosed(target));
  yield* stage(0.02, 0.04, checkClosed(operand));
  const source = joinMeshes(target.surface, operand.surface, placement);
  const placed = { ...other, positions: source.positions.subarray(own.positions.length) };
  const solving = solve({ name: target.name, mesh: own }, { name: operand.name, mesh: placed }, operation);
  const solution = yield* stage(0.05, 0.85, solving);
  if (solution.triangles.length === 0) {
    const cause =
      operation === 'cut'
        ? `“${operand.name}” covers all of “${target.name}”.`
        : `“${target.name}” and “${operand.name}” do not overlap.`;
    throw notAllowed('Nothing would be left.', cause);
  }
  const gathered = yield* stage(0.85, 0.9, gatherPieces(source, solution));
  const pieces = needsCollar(target.surface, operand.surface)
    ? addCollar(gathered, faceCount(own))
    : gathered;
  const rebuild = yield* stage(0.9, 0.96, traceToSource(source, pieces, faceCount(own)));
  const { mesh, blend } = yield* stage(0.96, 1, remapMesh(source, rebuild));
  return { mesh, blends: [blend] };
}

function* checkClosed({ name, surface }: BooleanInput): Job<void> {
  const { uses } = yield* findEdges(surface.mesh);
  if (!uses.includes(1)) return;
  const open = uses.filter((faces) => faces === 1).length.toLocaleString('en');
  throw notAllowed(
    `“${name}” is not closed.`,
    `${open} of its edges have a face on one side only, so it has no inside. Remesh closes holes.`,
  );
}
