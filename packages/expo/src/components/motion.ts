import { type CSSAnimationProperties, cubicBezier } from 'react-native-reanimated';

/** Keyframes run off the JavaScript thread, so they play while it is busy. */
export const SPRING_IN: CSSAnimationProperties = {
  animationName: { from: { transform: [{ scale: 0.9 }] }, to: { transform: [{ scale: 1 }] } },
  animationDuration: 220,
  animationTimingFunction: cubicBezier(0.3, 1.6, 0.6, 1),
};

export function fadeInAfter(delay: number): CSSAnimationProperties {
  return {
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDuration: 120,
    animationDelay: delay,
    animationFillMode: 'backwards',
  };
}
