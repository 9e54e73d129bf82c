import type { ComponentProps, ReactElement } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors } from '../../lib/theme';

const MARGIN = 6;

const PULSE: ComponentProps<typeof Animated.View>['style'] = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.35 } },
  animationDuration: 650,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** A ring around a place in the window, which lets every touch through. */
export function Pointer({ place: { x, y, width, height } }: { place: LayoutRectangle }): ReactElement {
  const isStill = useReducedMotion();
  const around = {
    left: x - MARGIN,
    top: y - MARGIN,
    width: width + 2 * MARGIN,
    height: height + 2 * MARGIN,
  };
  return (
    <View aria-hidden testID="tour-pointer" style={[styles.ring, around]}>
      <Animated.View style={[styles.glow, isStill ? null : PULSE]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: 28,
    borderWidth: 4,
    borderColor: colors.accent,
    boxShadow: `0 0 0 2px ${colors.outline}`,
  },
  glow: { position: 'absolute', inset: -6, borderRadius: 30, boxShadow: `0 0 0 6px ${colors.accent}99` },
});
