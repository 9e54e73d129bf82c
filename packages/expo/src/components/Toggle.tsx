import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors } from '../lib/theme';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

const KNOB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
}

export function Toggle({ detail, value, onChange, ...control }: ToggleProps): ReactElement {
  return (
    <Touchable {...control} role="switch" hint={detail} selected={value} onPress={() => onChange(!value)}>
      {(pressed) => (
        <View
          className={`min-h-target flex-row items-center gap-3 ${pressed || control.disabled ? 'opacity-50' : 'opacity-100'}`}
        >
          <RowText label={control.label} detail={detail} />
          <View
            className={`w-[52px] rounded-pill border-2 border-outline p-0.5 ${value ? 'bg-accent' : 'bg-well'}`}
          >
            <Animated.View
              style={[
                styles.knob,
                {
                  transform: [{ translateX: value ? KNOB_TRAVEL : 0 }],
                  transitionProperty: 'transform',
                  transitionDuration: 140,
                },
              ]}
            />
          </View>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  knob: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
