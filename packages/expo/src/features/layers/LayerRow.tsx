import { setLayer } from '@sculpt/core/editing/layer-edits';
import type { PaintLayer } from '@sculpt/core/layers/layer';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { CONTROL_TEXT_GROWTH, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { chooseLayer, type PaintTarget } from '../../store/mesh-choices';
import { applyEdit } from '../../store/open-project';
import { BLEND_NAMES } from './blend-names';
import { LayerPreview } from './LayerPreview';

interface LayerRowProps {
  objectId: string;
  layer: PaintLayer;
  target: PaintTarget;
  seen: Int32Array;
  handle: ReactNode;
}

export function LayerRow({ objectId, layer, target, seen, handle }: LayerRowProps): ReactElement {
  const { id, name, mask, visible, alphaLock } = layer;
  const at = { objectId, layerId: id };
  const blending = `${BLEND_NAMES[layer.blend]} ${layer.opacity}%`;
  const isChosen = target.layer.id === id;
  const paintsMask = isChosen && target.maskPaint !== null;
  return (
    <View
      role="group"
      aria-label={name}
      className={`flex-1 flex-row items-center rounded-card border-2 ${isChosen ? 'border-outline bg-custard' : 'border-well bg-well'}`}
    >
      {handle}
      <Touchable
        label={name}
        hint={blending}
        selected={isChosen}
        onPress={() => chooseLayer(objectId, id)}
        className="flex-1"
      >
        {(pressed) => (
          <View className={`h-target flex-row items-center gap-2 ${pressed ? 'opacity-50' : 'opacity-100'}`}>
            <LayerPreview seen={seen} values={layer.colors} kind="colors" active={isChosen && !paintsMask} />
            <View className="flex-1">
              <Text variant="action" numberOfLines={1} maxFontSizeMultiplier={CONTROL_TEXT_GROWTH}>
                {name}
              </Text>
              <Text
                variant="caption"
                tone="muted"
                numberOfLines={1}
                maxFontSizeMultiplier={CONTROL_TEXT_GROWTH}
              >
                {blending}
              </Text>
            </View>
          </View>
        )}
      </Touchable>
      {mask ? (
        <Touchable label="Mask" selected={paintsMask} onPress={() => chooseLayer(objectId, id, 'hide')}>
          {(pressed) => (
            <View
              className={`size-target items-center justify-center ${pressed || !mask.enabled ? 'opacity-30' : 'opacity-100'}`}
            >
              <LayerPreview seen={seen} values={mask.values} kind="mask" active={paintsMask} />
            </View>
          )}
        </Touchable>
      ) : null}
      <IconButton
        flat
        label="Alpha Lock"
        icon={alphaLock ? Lock : LockOpen}
        tone={alphaLock ? 'plain' : 'muted'}
        selected={alphaLock}
        onPress={() => applyEdit('Alpha Lock', setLayer(at, { alphaLock: !alphaLock }))}
      />
      <IconButton
        flat
        label={visible ? 'Hide layer' : 'Show layer'}
        icon={visible ? Eye : EyeOff}
        tone={visible ? 'plain' : 'muted'}
        onPress={() => applyEdit(visible ? 'Hide layer' : 'Show layer', setLayer(at, { visible: !visible }))}
      />
    </View>
  );
}
