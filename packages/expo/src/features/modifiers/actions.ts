import { mirrorLoss, putMirror } from '@sculpt/core/editing/mirror-edits';
import { addModifier, type StackEdit } from '@sculpt/core/editing/modifier-edits';
import type { MirrorModifier, Modifier } from '@sculpt/core/modeling/modifiers/modifier';
import { MODIFIER_NAMES } from '@sculpt/core/modeling/modifiers/settings';
import { isLight, sizeOf } from '@sculpt/core/modeling/modifiers/size';
import { getMeshObject } from '@sculpt/core/project/access';
import type { MeshObject } from '@sculpt/core/project/project';

import { confirm, showFailure } from '../../store/dialogs';
import { runWithProgress } from '../../store/jobs';
import { applyEdit, getProject } from '../../store/open-project';
import { applySlowEdit } from '../../store/slow-edit';

export const AXES = [
  { value: 0, label: 'X' },
  { value: 1, label: 'Y' },
  { value: 2, label: 'Z' },
] as const;

const LOSSES = {
  shape: 'The two halves differ in shape.',
  paint: 'The two halves differ in their paint or masks.',
  materials: 'The two halves may differ in their texture or materials.',
};

export function hasLightStack({ surface, modifiers }: MeshObject): boolean {
  return isLight(sizeOf(surface.mesh), modifiers);
}

/** Makes one undo step: at once if the stack that results is light, and otherwise with progress. */
export async function changeStack(label: string, objectId: string, edit: StackEdit): Promise<void> {
  try {
    if (hasLightStack(getMeshObject(edit(getProject()), objectId))) applyEdit(label, edit);
    else await applySlowEdit(label, objectId, edit);
  } catch (error) {
    showFailure(error);
  }
}

export function appendModifier(object: MeshObject, modifier: Modifier): Promise<void> {
  return changeStack(`Add ${MODIFIER_NAMES[modifier.type]}`, object.id, addModifier(object.id, modifier));
}

/** Adds a Mirror or turns one, asking first if the half that is cut away has anything of its own. */
export async function mirrorWithConsent(objectId: string, mirror: MirrorModifier): Promise<void> {
  const axis = AXES[mirror.axis].label;
  const loss = await runWithProgress('Comparing the halves', mirrorLoss(getProject(), objectId, mirror));
  if (loss === undefined) return;
  const isAgreed =
    loss === null ||
    (await confirm({
      title: `Replace the −${axis} half?`,
      message: `${LOSSES[loss]} Mirror keeps the +${axis} half and puts its reflection in place of the other.`,
      action: 'Replace',
    }));
  if (isAgreed) await applySlowEdit(`Mirror ${axis}`, objectId, putMirror(objectId, mirror));
}
