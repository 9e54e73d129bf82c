import type { ComponentProps } from 'react';
import type Animated from 'react-native-reanimated';
import { cubicBezier } from 'react-native-reanimated';

/** Keyframes run off the JavaScript thread, so they play while it is busy. */
type Motion = ComponentProps<typeof Animated.View>['style'];

export const SPRING_IN: Motion = {
  animationName: { from: { transform: [{ scale: 0.9 }] }, to: { transform: [{ scale: 1 }] } },
  animationDuration: 220,
  animationTimingFunction: cubicBezier(0.3, 1.6, 0.6, 1),
};

export function fadeInAfter(delay: number): Motion {
  return {
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDuration: 120,
    animationDelay: delay,
    animationFillMode: 'backwards',
  };
}
