import type { MeshObject } from '@sculpt/core/project/project';
import Mirrored from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { RowText } from '../../components/RowText';
import { Sheet } from '../../components/Sheet';
import { Toggle } from '../../components/Toggle';
import { updateSettings, useSettings } from '../../store/settings';
import { AXES } from '../modifiers/actions';
import { useShortcut } from '../shortcuts/use-shortcut';
import { useSymmetry } from './use-symmetry';

interface BrushButtonsProps {
  object: MeshObject;
  /** The mode's own settings. */
  children?: ReactNode;
}

/** The toolbar's symmetry switch, and the button of the sheet with the rest of the brush's settings. */
export function BrushButtons({ object, children }: BrushButtonsProps): ReactElement {
  const [open, setOpen] = useState(false);
  const [symmetry, toggleAxis] = useSymmetry(object);
  const { pressureSize, pressureStrength } = useSettings();
  useShortcut('symmetry', () => toggleAxis(0));
  return (
    <>
      <IconButton label="Symmetry" icon={Mirrored} selected={symmetry[0]} onPress={() => toggleAxis(0)} />
      <IconButton label="Brush settings" icon={SlidersHorizontal} onPress={() => setOpen(true)} />
      <Sheet title="Brush settings" open={open} onClose={() => setOpen(false)}>
        <View className="flex-row items-center gap-2">
          <RowText label="Symmetry" detail="Across the object's own axes" />
          {AXES.map(({ value, label }) => (
            <Chip
              key={label}
              label={`Symmetry ${label}`}
              text={label}
              selected={symmetry[value]}
              onPress={() => toggleAxis(value)}
            />
          ))}
        </View>
        {children}
        <Toggle
          label="Pressure sets size"
          detail="With a stylus"
          value={pressureSize}
          onChange={(value) => updateSettings({ pressureSize: value })}
        />
        <Toggle
          label="Pressure sets strength"
          detail="With a stylus"
          value={pressureStrength}
          onChange={(value) => updateSettings({ pressureStrength: value })}
        />
      </Sheet>
    </>
  );
}
