import { setResolution } from '@sculpt/core/editing/solid-edits';
import { vertexCount } from '@sculpt/core/mesh/mesh';
import type { RemeshModifier } from '@sculpt/core/modeling/modifiers/modifier';
import { MODIFIER_NAMES } from '@sculpt/core/modeling/modifiers/settings';
import type { ReactElement } from 'react';

import { applySlowEdit } from '../../store/slow-edit';
import type { SettingsProps } from '../modifiers/ModifierSettings';
import { requirePro } from '../purchase/gate';
import { ResolutionSlider } from './ResolutionSlider';

export function RemeshSettings({ object, modifier }: SettingsProps<RemeshModifier>): ReactElement {
  const vertices = vertexCount((modifier.result ?? object).surface.mesh);
  const address = { objectId: object.id, modifierId: modifier.id };
  return (
    <ResolutionSlider
      value={modifier.resolution}
      verticesAt={(resolution) => vertices * (resolution / modifier.resolution) ** 2}
      onChange={(resolution) => {
        if (requirePro())
          void applySlowEdit(MODIFIER_NAMES.remesh, object.id, setResolution(address, resolution));
      }}
    />
  );
}
