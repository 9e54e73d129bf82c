import { notAllowed } from '../errors/refusal';
import { copySurface } from '../layers/surface';
import type { Modifier } from '../modeling/modifiers/modifier';
import { checkSettings, MODIFIER_NAMES } from '../modeling/modifiers/settings';
import {
  getById,
  getMeshObject,
  moveById,
  removeById,
  replaceById,
  updateMeshObject,
} from '../project/access';
import { evaluatePart } from '../project/evaluate';
import type { MeshObject, Project } from '../project/project';
import type { SlowEdit } from './slow-edit';

export interface ModifierAddress {
  readonly objectId: string;
  readonly modifierId: string;
}

/** An `Edit` that needs no new ids. */
export type StackEdit = (project: Project) => Project;

/** Mirror's axis is left out, as turning it may change the source: see `mirror-edits.ts`. */
export type ModifierSettings<Kind = Modifier> = Kind extends Modifier
  ? Partial<Omit<Kind, 'id' | 'type' | 'axis'>>
  : never;

function editStack(objectId: string, change: (modifiers: readonly Modifier[]) => Modifier[]): StackEdit {
  return (project) =>
    updateMeshObject(project, objectId, (object) => ({ ...object, modifiers: change(object.modifiers) }));
}

/** Adds it last. Mirror has `putMirror`. */
export function addModifier(objectId: string, modifier: Modifier): StackEdit {
  return editStack(objectId, (modifiers) => {
    checkSettings(modifier);
    return [...modifiers, modifier];
  });
}

export function setModifier(
  { objectId, modifierId }: ModifierAddress,
  settings: ModifierSettings,
): StackEdit {
  return editStack(objectId, (modifiers) => {
    checkSettings(settings);
    return replaceById(modifiers, modifierId, (modifier) => ({ ...modifier, ...settings }));
  });
}

export function moveModifier({ objectId, modifierId }: ModifierAddress, index: number): StackEdit {
  return editStack(objectId, (modifiers) => moveById(modifiers, modifierId, Math.max(0, index)));
}

export function removeModifier({ objectId, modifierId }: ModifierAddress): StackEdit {
  return editStack(objectId, (modifiers) => removeById(modifiers, modifierId));
}

/** What applying a modifier bakes: itself and the enabled ones before it. */
export function bakedWith({ modifiers }: MeshObject, modifierId: string): Modifier[] {
  const index = modifiers.indexOf(getById(modifiers, modifierId));
  return modifiers.slice(0, index + 1).filter(({ enabled }) => enabled);
}

/** Bakes the stack down to a modifier into the mesh. Modifiers that are off stay in the stack. */
export function applyModifier({ objectId, modifierId }: ModifierAddress): SlowEdit {
  return function* (project) {
    const object = getMeshObject(project, objectId);
    const { enabled, type } = getById(object.modifiers, modifierId);
    if (!enabled) throw notAllowed(`Turn ${MODIFIER_NAMES[type]} on to apply it.`);
    const baked = bakedWith(object, modifierId);
    const unready = baked.find((modifier) => 'result' in modifier && !modifier.result);
    if (unready) throw notAllowed(`${MODIFIER_NAMES[unready.type]} has no result to apply yet.`);
    const surface = copySurface(yield* evaluatePart(object, baked), ({ id }) => id);
    const modifiers = object.modifiers.filter((modifier) => !baked.includes(modifier));
    return updateMeshObject(project, objectId, () => ({ ...object, surface, modifiers }));
  };
}
