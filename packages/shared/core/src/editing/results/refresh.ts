import { Refusal } from '../../errors/refusal';
import { stage, type Job } from '../../jobs/job';
import { getMeshObject } from '../../project/access';
import type { Project } from '../../project/project';
import { setModifier, type ModifierAddress } from '../modifier-edits';
import { readyToShow } from '../slow-edit';
import { fingerprintOf } from './fingerprint';
import { inputsOf, resultsInOrder } from './inputs';
import { isQuickToMake, makeResult } from './make';

export interface StaleResult extends ModifierAddress {
  /** Why it could not be made again, if that was tried. */
  readonly refusal: Refusal | null;
}

export interface Review {
  /** The same project when no result was made. */
  readonly project: Project;
  readonly stale: readonly StaleResult[];
}

/** Which of the results that are out of date to make again. */
export type Effort = 'none' | 'quick' | 'all';

/** Compares each result with what it is made from. One that is refused stays as it was, and the others go on. */
export function* reviewResults(base: Project, effort: Effort, addresses = resultsInOrder(base)): Job<Review> {
  let project = base;
  const stale: StaleResult[] = [];
  for (const [index, address] of addresses.entries()) {
    const [from, to] = [index / addresses.length, (index + 1) / addresses.length];
    const inputs = inputsOf(project, address);
    const madeFrom = yield* stage(from, from, fingerprintOf(inputs));
    if (madeFrom === (inputs.modifier.result?.madeFrom ?? null)) continue;
    const isDue =
      madeFrom === null || effort === 'all' || (effort === 'quick' && isQuickToMake(inputs, madeFrom));
    if (!isDue) {
      stale.push({ ...address, refusal: null });
      continue;
    }
    try {
      const ready = from + (to - from) * 0.9;
      const result =
        madeFrom === null ? null : yield* stage(from, ready, makeResult(project, inputs, madeFrom));
      const edited = setModifier(address, { result })(project);
      project = yield* stage(ready, to, readyToShow(edited, address.objectId));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      stale.push({ ...address, refusal: error });
    }
  }
  return { project, stale };
}

/** Brings up to date every result that an object is made from, as far as one of its modifiers, or refuses. */
export function* refreshObject(base: Project, objectId: string, lastModifierId?: string): Job<Project> {
  const object = getMeshObject(base, objectId);
  const end = object.modifiers.findIndex(({ id }) => id === lastModifierId) + 1 || undefined;
  const addresses = resultsInOrder(base, [{ ...object, modifiers: object.modifiers.slice(0, end) }]);
  const { project, stale } = yield* reviewResults(base, 'all', addresses);
  if (stale[0]?.refusal) throw stale[0].refusal;
  return project;
}
