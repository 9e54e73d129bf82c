import type { ReactElement } from 'react';

import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { choose, useExportChoices } from './choices';
import { type OptionsProps, OptionsSheet } from './OptionsSheet';
import { exportPng } from './pictures';
import { usePictureSize, useViewpoint } from './use-picture';

export function PngOptions(props: OptionsProps): ReactElement {
  const [size, sizeControls] = usePictureSize('imageResolution');
  const [viewpoint, viewpointControl] = useViewpoint('view');
  const transparent = useExportChoices((choices) => choices.transparent);
  return (
    <OptionsSheet {...props} format="PNG" start={() => exportPng(size, viewpoint, transparent)}>
      {viewpointControl}
      {sizeControls}
      <Toggle
        label="Transparent background"
        value={transparent}
        onChange={(next) => choose({ transparent: next })}
      />
      <Text tone="muted">{`${size.width} × ${size.height} pixels, with no grid or handles.`}</Text>
    </OptionsSheet>
  );
}
