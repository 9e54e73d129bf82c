import type { ReactElement, ReactNode } from 'react';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useSheets } from '../../components/sheet-store';
import { useLayout } from '../../components/use-layout';
import { useSettings } from '../../store/settings';
import { useCovered } from './covered';

const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
/** The controls above the model, and those below it that a sheet covers, about cancel out in this many points. */
const BARS = 90;
/** From this height a docked sheet leaves most of the model in view. */
const ROOMY_HEIGHT = 600;

/** Slides the viewport so that the model stays in view beside the timeline, or a sheet whose changes show on it. */
export function ClearOfSheets({ children }: { children: ReactNode }): ReactElement {
  const { wide, landscape, height } = useLayout();
  const leftHanded = useSettings((settings) => settings.leftHanded);
  const size = useSheets(
    (sheets) => sheets.filter(({ content, leaving }) => content.live && !leaving).at(-1)?.size,
  );
  const covered = useCovered();
  const isDocked = wide || landscape;
  const x = size && isDocked && height < ROOMY_HEIGHT ? Math.round(size.width / (leftHanded ? -2 : 2)) : 0;
  const y = -Math.round(Math.max(covered.height, size && !isDocked ? size.height - BARS : 0) / 2);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(x, SLIDE) }, { translateY: withTiming(y, SLIDE) }],
  }));
  return <Animated.View style={[{ position: 'absolute', inset: 0 }, slide]}>{children}</Animated.View>;
}
