import type { ReactElement } from 'react';

import { Surface } from '../../components/Surface';
import { Toggle } from '../../components/Toggle';
import { updateSettings, useSettings } from '../../store/settings';

export function Handedness(): ReactElement {
  const leftHanded = useSettings((settings) => settings.leftHanded);
  return (
    <Surface className="px-card py-2.5">
      <Toggle
        label="Left-handed layout"
        detail="Puts the toolbar on the left."
        value={leftHanded}
        onChange={(value) => updateSettings({ leftHanded: value })}
      />
    </Surface>
  );
}
