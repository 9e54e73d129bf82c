import { type Curve, CURVES } from '@sculpt/core/animation/graph';
import { isKeyed, resetHandles } from '@sculpt/core/editing/key-edits';
import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { Menu } from '../../components/Menu';
import { applyEdit } from '../../store/open-project';
import { useSelectedObject } from '../../store/workspace';
import { CHANNEL_NAMES } from './KeyButtons';

const OPTIONS = CURVES.map((curve) => ({
  value: curve,
  label: CHANNEL_NAMES[curve.channel] + (curve.channel === 'rotation' ? '' : ` ${'XYZ'[curve.component]}`),
}));

export function CurveChoice({
  curve,
  onChange,
}: {
  curve: Curve;
  onChange: (curve: Curve) => void;
}): ReactElement {
  const object = useSelectedObject();
  const reset = (): void => {
    if (object) applyEdit('Reset handles', resetHandles(object.id, curve.channel));
  };
  return (
    <>
      <Menu
        compact
        label="Curve"
        options={OPTIONS}
        value={curve}
        onChange={onChange}
        className="max-w-48 flex-1"
      />
      <Chip label="Reset handles" disabled={!object || !isKeyed(object, curve.channel)} onPress={reset} />
    </>
  );
}
