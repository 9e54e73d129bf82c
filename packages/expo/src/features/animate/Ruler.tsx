import type { Keyframe } from '@sculpt/core/animation/keyframe';
import { snapFrame, ticksOf } from '@sculpt/core/animation/timeline';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { DragArea } from '../../components/DragArea';
import { Text } from '../../components/Text';
import { useProject } from '../../store/open-project';
import { useWorkspace } from '../../store/workspace';
import { scrubTo, useRestingFrame } from './playback';
import type { TimeAxis } from './time-axis';

/** In points. */
const TICK_WIDTH = 48;
const SNAP = 5;

/** The playhead catches on keys, so that a change meant for one does not make another beside it. */
export function Ruler({ axis, keyframes }: { axis: TimeAxis; keyframes: readonly Keyframe[] }): ReactElement {
  const [min, max] = useProject(({ frameStart, frameEnd }) => [frameStart, frameEnd]);
  const frame = useRestingFrame();
  return (
    <DragArea
      label="Playhead"
      reading={{ min, max, now: frame ?? min, text: frame === null ? 'Playing' : `Frame ${frame}` }}
      valueAt={(x) => snapFrame(axis.frameAt(x * axis.width), keyframes, SNAP / axis.perFrame)}
      valueAfter={(right, up) => useWorkspace.getState().frame + right + up}
      onChange={scrubTo}
      className="h-target bg-well"
    >
      {ticksOf(axis, axis.width / TICK_WIDTH).map((tick) => (
        <View
          key={tick}
          className="pointer-events-none items-center justify-end gap-1.5"
          style={[styles.column, { left: axis.xOf(tick) }]}
        >
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1}>
            {tick}
          </Text>
          <View className="h-2 w-px bg-muted" />
        </View>
      ))}
    </DragArea>
  );
}

/** During playback it follows the frame without rendering. */
export function Playhead({ axis }: { axis: TimeAxis }): ReactElement {
  const resting = useRestingFrame();
  const frame = useSharedValue(useWorkspace.getState().frame);
  useEffect(() => useWorkspace.subscribe((state) => frame.set(state.frame)), [frame]);
  const { perFrame } = axis;
  const zero = axis.xOf(0);
  const motion = useAnimatedStyle(() => ({ transform: [{ translateX: zero + frame.get() * perFrame }] }));
  return (
    <Animated.View aria-hidden style={[styles.column, styles.playhead, motion]}>
      <View className="h-7 min-w-7 items-center justify-center rounded-pill border-2 border-outline bg-accent px-1">
        <Text variant="caption" maxFontSizeMultiplier={1}>
          {resting}
        </Text>
      </View>
      <View className="w-0.5 flex-1 bg-outline" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0, width: 56, marginLeft: -28 },
  playhead: { left: 0, top: 8, alignItems: 'center', pointerEvents: 'none' },
});
