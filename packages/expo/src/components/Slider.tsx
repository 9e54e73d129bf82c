import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DragArea, type DragCallbacks } from './DragArea';
import { formatNumber } from './number-text';
import { Surface } from './Surface';
import { CONTROL_TEXT_GROWTH, Text } from './Text';

interface SliderProps extends DragCallbacks<number> {
  label: string;
  value: number;
  min?: number;
  max?: number;
  /** About a hundredth of the range, unless given. */
  step?: number;
  /** Above 1, more of the track goes to the low values: the value grows as the position to this power. */
  curve?: number;
  format?: (value: number) => string;
  /** For a slider beside a field that shows the value. */
  hidesValue?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Slider({
  label,
  value,
  min = 0,
  max = 1,
  step = 10 ** Math.round(Math.log10((max - min) / 100)),
  curve = 1,
  format = formatNumber,
  hidesValue = false,
  onChange,
  onEnd,
  ...area
}: SliderProps): ReactElement {
  // The slider follows the finger also when its owner waits for the end of the drag.
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = dragged ?? value;
  const clamp = (raw: number): number => Math.min(max, Math.max(min, raw));
  const snap = (raw: number): number => clamp(Number((Math.round(raw / step) * step).toPrecision(12)));
  const filled = max > min ? ((clamp(shown) - min) / (max - min)) ** (1 / curve) : 0;

  return (
    <DragArea
      {...area}
      label={label}
      reading={{ min, max, now: shown, text: format(shown) }}
      valueAt={(x) => snap(min + (max - min) * x ** curve)}
      valueAfter={(right, up) => snap(shown + (right + up) * step)}
      onChange={(next) => {
        setDragged(next);
        onChange?.(next);
      }}
      onEnd={(last) => {
        setDragged(null);
        onEnd?.(last);
      }}
    >
      <Surface radius="pill" fill="well" disabled={area.disabled} className="h-target">
        <View className="flex-1 flex-row items-center gap-1.5 overflow-hidden rounded-pill px-3">
          <View className="absolute inset-0">
            <View
              className={`h-full ${area.disabled ? 'bg-hairline' : 'bg-accent'}`}
              style={{ width: `${filled * 100}%` }}
            >
              <View className="absolute right-0 top-0 h-1.5 w-0.5 rounded-b-pill bg-outline" />
              <View className="absolute bottom-0 right-0 h-1.5 w-0.5 rounded-t-pill bg-outline" />
            </View>
          </View>
          <Text numberOfLines={1} maxFontSizeMultiplier={CONTROL_TEXT_GROWTH} className="shrink grow">
            {label}
          </Text>
          <Text variant="action" maxFontSizeMultiplier={CONTROL_TEXT_GROWTH}>
            {hidesValue ? null : format(shown)}
          </Text>
        </View>
      </Surface>
    </DragArea>
  );
}
