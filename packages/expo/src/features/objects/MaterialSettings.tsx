import { changeMaterial } from '@sculpt/core/editing/object-edits';
import type { Rgb } from '@sculpt/core/math/color';
import type { Material } from '@sculpt/core/project/material';
import type { ReactElement } from 'react';

import { ColorPicker } from '../../components/ColorPicker';
import { Slider } from '../../components/Slider';
import { useLiveEdit } from '../../store/live-edit';

export function MaterialSettings({ material }: { material: Material }): ReactElement {
  const { id, baseColor } = material;
  const [red, green, blue, alpha] = baseColor;
  const color = useLiveEdit('Color', (rgb: Rgb) => changeMaterial(id, { baseColor: [...rgb, alpha] }));
  return (
    <>
      <ColorPicker value={[red, green, blue]} onChange={color.onChange} onEnd={color.onEnd} />
      <Finish label="Roughness" material={material} property="roughness" />
      <Finish label="Metallic" material={material} property="metallic" />
    </>
  );
}

interface FinishProps {
  label: string;
  material: Material;
  property: 'roughness' | 'metallic';
}

function Finish({ label, material, property }: FinishProps): ReactElement {
  const { onChange, onEnd } = useLiveEdit(label, (value: number) =>
    changeMaterial(material.id, { [property]: value }),
  );
  return <Slider label={label} value={material[property]} onChange={onChange} onEnd={onEnd} />;
}
