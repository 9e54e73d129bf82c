import type { Curve } from '@sculpt/core/animation/graph';
import { type FrameSpan, spanOf } from '@sculpt/core/animation/timeline';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Surface } from '../../components/Surface';
import { useProject } from '../../store/open-project';
import { useSelectedObject } from '../../store/workspace';
import { useCovered } from '../viewport/covered';
import { CurveTrack } from './CurveTrack';
import { KeyTrack } from './KeyTrack';
import { togglePlayback, usePlayback } from './playback';
import { Playhead, Ruler } from './Ruler';
import { useTimeAxis } from './time-axis';

/** The selected object's keys under a ruler, or one of its curves. */
export function Timeline({ curve }: { curve: Curve | null }): ReactElement {
  const object = useSelectedObject();
  const keyframes = object?.keyframes ?? [];
  const range = useProject(({ frameStart, frameEnd }) => ({ frameStart, frameEnd }));
  const { isPlaying } = usePlayback();
  const [width, setWidth] = useState(0);
  const [heldSpan, setHeldSpan] = useState<FrameSpan | null>(null);
  const span = heldSpan ?? spanOf(range, keyframes);
  const axis = useTimeAxis(span, width);
  const track = { object, axis, onHold: (isHeld: boolean) => setHeldSpan(isHeld ? span : null) };

  useEffect(() => () => useCovered.setState({ height: 0 }), []);

  return (
    <Surface
      onLayout={({ nativeEvent }) => useCovered.setState({ height: nativeEvent.layout.height })}
      role="group"
      aria-label={curve ? 'Curve editor' : 'Timeline'}
      className="flex-row"
    >
      <View className="border-r border-hairline">
        <IconButton
          flat
          label={isPlaying ? 'Pause' : 'Play'}
          icon={isPlaying ? Pause : Play}
          onPress={togglePlayback}
        />
        <IconButton
          flat
          label={axis.canZoomIn ? 'Zoom in' : 'Show all frames'}
          icon={axis.canZoomIn ? ZoomIn : ZoomOut}
          disabled={!axis.canZoomIn && !axis.isZoomed}
          onPress={axis.zoom}
        />
      </View>
      <View
        className="flex-1 overflow-hidden rounded-r-[14px]"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Ruler axis={axis} keyframes={keyframes} />
        {span.frameStart < range.frameStart ? (
          <Unplayed left={0} right={width - axis.xOf(range.frameStart)} />
        ) : null}
        {span.frameEnd > range.frameEnd ? <Unplayed left={axis.xOf(range.frameEnd)} right={0} /> : null}
        <Playhead axis={axis} />
        {curve ? <CurveTrack {...track} curve={curve} /> : <KeyTrack {...track} />}
      </View>
    </Surface>
  );
}

/** Shades frames that have keys but lie outside the range. */
function Unplayed(edges: { left: number; right: number }): ReactElement {
  return <View className="pointer-events-none absolute inset-y-0 bg-outline/10" style={edges} />;
}
