import { finish, stage, type Job } from '../jobs/job';
import type { Surface } from '../layers/surface';
import { IDENTITY_MATRIX, IDENTITY_TRANSFORM, matrixOf, multiply, type Matrix } from '../math/transform';
import { scale, type Vec3 } from '../math/vector';
import type { Modifier } from '../modeling/modifiers/modifier';
import { operationsOf, workOf } from '../modeling/modifiers/stack';
import { runStep, type Step } from '../modeling/modifiers/step';
import type { MeshObject } from './project';

/**
 * Each modifier's latest steps, by object, since duplicates may share a modifier. Undo history holds arrays but
 * never modifiers, so keyed like this it keeps no old results alive.
 */
const latestSteps = new WeakMap<Modifier, Map<string, readonly Step[]>>();
const knownCopies = new WeakMap<readonly Modifier[], readonly Matrix[]>();

/**
 * The object's surface after its modifiers, for reading only. It is the same object while nothing has changed, and
 * keeps every array that a change did not reach. With no modifier at work it is `object.surface` itself.
 */
export function evaluatedSurface(object: MeshObject): Surface {
  return object.modifiers.length === 0 ? object.surface : finish(evaluate(object));
}

/** `evaluatedSurface` as a job, after which that function answers at once. */
export function evaluate(object: MeshObject): Job<Surface> {
  return runStack(object, object.modifiers, true);
}

/** The surface after only some of the object's modifiers. It leaves what `evaluatedSurface` gives as it was. */
export function evaluatePart(object: MeshObject, modifiers: readonly Modifier[]): Job<Surface> {
  return runStack(object, modifiers, false);
}

function* runStack(object: MeshObject, modifiers: readonly Modifier[], remember: boolean): Job<Surface> {
  const { start, pending } = workOf(object.surface, modifiers);
  const stack = pending.map((modifier) => ({ modifier, operations: operationsOf(modifier) }));
  const total = stack.reduce((count, { operations }) => count + operations.length, 0);
  // Each step mostly works on a larger mesh than the one before.
  const progressAfter = (steps: number): number => (3 ** steps - 1) / (3 ** total - 1) || 0;
  let surface = start;
  let done = 0;
  for (const { modifier, operations } of stack) {
    const byObject = latestSteps.get(modifier) ?? new Map<string, readonly Step[]>();
    const steps: Step[] = [];
    for (const operation of operations) {
      const job = runStep(operation, surface, byObject.get(object.id)?.[steps.length]);
      const step = yield* stage(progressAfter(done), progressAfter(++done), job);
      steps.push(step);
      surface = step.output;
    }
    if (remember) latestSteps.set(modifier, byObject.set(object.id, steps));
  }
  return surface;
}

/**
 * The local matrices under which the source shows through its enabled Mirror and Array modifiers, identity first.
 * It is the same list while the modifiers are.
 */
export function liveCopies({ modifiers }: MeshObject): readonly Matrix[] {
  let copies = knownCopies.get(modifiers);
  if (!copies) {
    copies = modifiers.reduce(
      (inner, modifier) => [
        ...inner,
        ...addedBy(modifier).flatMap((outer) => inner.map((copy) => multiply(outer, copy))),
      ],
      [IDENTITY_MATRIX],
    );
    knownCopies.set(modifiers, copies);
  }
  return copies;
}

function addedBy(modifier: Modifier): Matrix[] {
  if (modifier.enabled && modifier.type === 'mirror') {
    const flip = (axis: number): number => (axis === modifier.axis ? -1 : 1);
    const reflection: Vec3 = [flip(0), flip(1), flip(2)];
    return [matrixOf({ ...IDENTITY_TRANSFORM, scale: reflection })];
  }
  if (modifier.enabled && modifier.type === 'array') {
    return Array.from({ length: modifier.count - 1 }, (_, index) =>
      matrixOf({ ...IDENTITY_TRANSFORM, position: scale(modifier.offset, index + 1) }),
    );
  }
  return [];
}
