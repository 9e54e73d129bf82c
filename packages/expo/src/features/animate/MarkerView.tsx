import type { Vec2 } from '@sculpt/core/math/vector';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '../../components/Text';
import { spacing } from '../../lib/theme';
import { useWorkspace } from '../../store/workspace';
import type { Marker } from './marker';
import { goToFrame, usePlayback } from './playback';

const SIZE = spacing.target;
const ACTIONS = [{ name: 'activate' }];
const LIFT = { duration: 100 };

interface MarkerViewProps {
  marker: Marker;
  /** Where the finger has it, while it is held. */
  heldAt: SharedValue<Vec2> | null;
}

/** Only drawn: the track decides which marker a finger means, since their targets overlap. */
export function MarkerView({ marker, heldAt }: MarkerViewProps): ReactElement {
  const { kind, label, caption, frame } = marker;
  const [x, y] = marker.point;
  const { isPlaying } = usePlayback();
  const isCurrent = useWorkspace((state) => !isPlaying && kind === 'key' && state.frame === frame);
  const motion = useAnimatedStyle(() => {
    const at = heldAt ? heldAt.get() : [x, y];
    return {
      transform: [
        { translateX: at[0] - x },
        { translateY: at[1] - y },
        { scale: withTiming(heldAt ? 1.3 : 1, LIFT) },
      ],
    };
  });
  const fill = isCurrent || heldAt ? 'bg-accent' : 'bg-surface';
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => goToFrame(frame)}
      style={[styles.target, { left: x - SIZE / 2, top: y - SIZE / 2 }, motion]}
    >
      <View
        className={`border-2 border-outline ${fill} ${kind === 'key' ? 'size-4 rotate-45 rounded-sm' : 'size-3.5 rounded-pill'}`}
      />
      {caption ? (
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1} className="absolute top-8 bg-surface">
          {caption}
        </Text>
      ) : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
