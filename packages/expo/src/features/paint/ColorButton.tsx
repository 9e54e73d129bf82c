import { type ReactElement, useState } from 'react';

import { hexOf } from '../../components/color-text';
import { ColorPicker } from '../../components/ColorPicker';
import { Sheet } from '../../components/Sheet';
import { Surface } from '../../components/Surface';
import { Touchable } from '../../components/Touchable';
import { chooseColor, useBrushes } from '../../store/brushes';

export function ColorButton(): ReactElement {
  const [open, setOpen] = useState(false);
  const color = useBrushes((state) => state.color);
  const recent = useBrushes((state) => state.recentColors);
  const hex = hexOf(color);
  return (
    <>
      <Touchable label="Color" accessibilityValue={{ text: hex }} onPress={() => setOpen(!open)}>
        {(pressed) => (
          <Surface radius="pill" pressed={pressed} className="size-target" style={{ backgroundColor: hex }} />
        )}
      </Touchable>
      <Sheet live title="Color" open={open} onClose={() => setOpen(false)}>
        <ColorPicker value={color} recent={recent} onEnd={chooseColor} />
      </Sheet>
    </>
  );
}
