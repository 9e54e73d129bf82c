import { setLayer } from '@sculpt/core/editing/layer-edits';
import { beginOpacityDrag, type OpacityDrag } from '@sculpt/core/editing/opacity-drag';
import { BLEND_MODES, type PaintLayer } from '@sculpt/core/layers/layer';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { Menu } from '../../components/Menu';
import { NumberField } from '../../components/NumberField';
import { Slider } from '../../components/Slider';
import { applyEdit, getEditor } from '../../store/open-project';
import { useBeforeDraw } from '../viewport/hooks';
import { viewport } from '../viewport/viewport';
import { BLEND_NAMES } from './blend-names';

const BLEND_OPTIONS = BLEND_MODES.map((value) => ({ value, label: BLEND_NAMES[value] }));

/** The chosen layer's opacity, dragged or typed, and its blend mode. */
export function LayerBlending({ objectId, layer }: { objectId: string; layer: PaintLayer }): ReactElement {
  const address = { objectId, layerId: layer.id };
  const drag = useRef<OpacityDrag | null>(null);
  const unshown = useRef<number | null>(null);
  useBeforeDraw(() => {
    if (unshown.current !== null) drag.current?.show(unshown.current);
    unshown.current = null;
  });
  return (
    <View className="flex-row items-start gap-2">
      <Slider
        label="Opacity"
        max={100}
        value={layer.opacity}
        format={() => ''}
        onStart={() => (drag.current = beginOpacityDrag(getEditor(), address))}
        onChange={(opacity) => {
          unshown.current = opacity;
          viewport.requestDraw();
        }}
        onEnd={(opacity) => {
          drag.current?.finish(opacity);
          drag.current = null;
        }}
        className="flex-1"
      />
      <NumberField
        label="Opacity"
        prefix=""
        unit="%"
        integer
        min={0}
        max={100}
        value={layer.opacity}
        onCommit={(opacity) => applyEdit('Layer opacity', setLayer(address, { opacity }))}
        className="w-[76px]"
      />
      <Menu
        compact
        label="Blend mode"
        options={BLEND_OPTIONS}
        value={layer.blend}
        onChange={(blend) => applyEdit('Blend mode', setLayer(address, { blend }))}
      />
    </View>
  );
}
