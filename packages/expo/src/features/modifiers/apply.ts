import { applyModifier, bakedWith } from '@sculpt/core/editing/modifier-edits';
import type { Modifier } from '@sculpt/core/modeling/modifiers/modifier';
import { MODIFIER_NAMES } from '@sculpt/core/modeling/modifiers/settings';
import type { MeshObject } from '@sculpt/core/project/project';

import { applySlowEdit } from '../../store/slow-edit';
import { kindOf } from './kinds';

/** Bakes the stack down to a modifier, if the user may apply all of it. */
export function applyDownTo(object: MeshObject, { id, type }: Modifier): void {
  if (bakedWith(object, id).every((modifier) => kindOf(modifier)?.mayApply?.({ object, modifier }) ?? true)) {
    void applySlowEdit(
      `Apply ${MODIFIER_NAMES[type]}`,
      object.id,
      applyModifier({ objectId: object.id, modifierId: id }),
    );
  }
}
