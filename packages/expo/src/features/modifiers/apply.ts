import { bakedWith } from '@sculpt/core/editing/modifier-edits';
import { applyUpToDate } from '@sculpt/core/editing/solid-edits';
import type { Modifier } from '@sculpt/core/modeling/modifiers/modifier';
import { MODIFIER_NAMES } from '@sculpt/core/modeling/modifiers/settings';
import type { MeshObject } from '@sculpt/core/project/project';

import { applySlowEdit } from '../../store/slow-edit';
import { requirePro } from '../purchase/gate';
import { kindOf } from './kinds';

export function needsProToApply(object: MeshObject, { id }: Modifier): boolean {
  return bakedWith(object, id).some((modifier) => kindOf(modifier).isPro);
}

/** Bakes the stack down to a modifier into the mesh. */
export function applyDownTo(object: MeshObject, modifier: Modifier): void {
  if (needsProToApply(object, modifier) && !requirePro()) return;
  const edit = applyUpToDate({ objectId: object.id, modifierId: modifier.id });
  void applySlowEdit(`Apply ${MODIFIER_NAMES[modifier.type]}`, object.id, edit);
}
