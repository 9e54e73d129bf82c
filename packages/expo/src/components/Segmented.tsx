import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useControlRef } from './control-registry';
import { Icon } from './Icon';
import type { ChoiceProps } from './option';
import { Surface } from './Surface';
import { CONTROL_TEXT_GROWTH, Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> extends ChoiceProps<Value> {
  iconsOnly?: boolean;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  iconsOnly = false,
  disabled,
  className = '',
}: SegmentedProps<Value>): ReactElement {
  const ref = useControlRef(label);
  return (
    <View ref={ref} role="radiogroup" aria-label={label} className={`shrink ${className}`}>
      <Surface radius="pill" disabled={disabled}>
        {/* The segments lie over the outline, so that each is a full 44 points. */}
        <View className="-m-0.5 flex-row justify-between">
          {options.map((option) => {
            const selected = option.value === value;
            return (
              <Touchable
                key={option.label}
                role="radio"
                label={option.label}
                selected={selected}
                disabled={disabled}
                onPress={() => onChange(option.value)}
                className={iconsOnly ? 'min-w-target' : 'min-w-target shrink grow'}
              >
                {(pressed) => (
                  <View
                    className={`h-target flex-row items-center justify-center gap-1.5 rounded-pill border-2 ${
                      iconsOnly ? '' : 'px-2.5'
                    } ${segmentColors(selected, pressed, disabled)}`}
                  >
                    {option.icon ? <Icon icon={option.icon} /> : null}
                    {iconsOnly && option.icon ? null : (
                      <Text numberOfLines={1} maxFontSizeMultiplier={CONTROL_TEXT_GROWTH} className="shrink">
                        {option.label}
                      </Text>
                    )}
                  </View>
                )}
              </Touchable>
            );
          })}
        </View>
      </Surface>
    </View>
  );
}

function segmentColors(selected: boolean, pressed: boolean, disabled = false): string {
  if (selected) return disabled ? 'border-hairline bg-hairline' : 'border-outline bg-accent';
  return pressed ? 'border-transparent bg-outline/15' : 'border-transparent';
}
