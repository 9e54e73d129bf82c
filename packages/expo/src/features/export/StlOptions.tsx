import { STL_SIZE } from '@sculpt/core/formats/stl/write-stl';
import { type ReactElement, useState } from 'react';

import { NumberField } from '../../components/NumberField';
import { Text } from '../../components/Text';
import { choose, useExportChoices } from './choices';
import { exportStl } from './models';
import { type OptionsProps, OptionsSheet } from './OptionsSheet';

export function StlOptions(props: OptionsProps): ReactElement {
  const size = useExportChoices(({ stlSize }) => stlSize);
  const [isRefused, setRefused] = useState(false);
  return (
    <OptionsSheet {...props} format="STL" start={() => exportStl(size)} disabled={isRefused}>
      <NumberField
        label="Longest side"
        unit="mm"
        value={size}
        min={STL_SIZE.min}
        max={STL_SIZE.max}
        onRefusal={setRefused}
        onCommit={(stlSize) => choose({ stlSize })}
      />
      <Text tone="muted">The model stands upright on the print bed. STL has no color.</Text>
    </OptionsSheet>
  );
}
