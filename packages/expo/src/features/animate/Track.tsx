import { clamp, type Vec2 } from '@sculpt/core/math/vector';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { finishTyping } from '../../components/typing';
import { haptics } from '../../lib/haptics';
import { spacing } from '../../lib/theme';
import { createLiveEdit, type LiveEdit } from '../../store/live-edit';
import type { Marker } from './marker';
import { MarkerView } from './MarkerView';
import { goToFrame, pause, scrubTo } from './playback';
import type { TimeAxis } from './time-axis';

/** In points. */
const SLOP = 4;
const EDGE = 8;

interface TrackProps {
  height: number;
  axis: TimeAxis;
  markers: readonly Marker[];
  /** While a marker is held, the scales must not change under the finger. */
  onHold: (isHeld: boolean) => void;
  /** Drawn under the markers. */
  children?: ReactNode;
}

interface Press {
  readonly start: Vec2;
  readonly axis: TimeAxis;
  readonly marker: Marker | undefined;
  hasMoved: boolean;
  live?: LiveEdit;
}

/** Tap a marker to go to its frame, or drag it. Between markers, a drag scrubs, or slides a zoomed timeline. */
export function Track({ height, axis, markers, onHold, children }: TrackProps): ReactElement {
  const press = useRef<Press | null>(null);
  const [heldId, setHeldId] = useState<string | null>(null);
  const heldAt = useSharedValue<Vec2>([0, 0]);
  useEffect(() => () => press.current?.live?.commit(), []);

  const begin = ({ x, y }: { x: number; y: number }): void => {
    finishTyping();
    press.current = { start: [x, y], axis, marker: markerNear(markers, [x, y]), hasMoved: false };
  };
  const lift = (marker: Marker): LiveEdit => {
    pause();
    haptics.lifted();
    setHeldId(marker.id);
    onHold(true);
    return createLiveEdit(marker.kind === 'key' ? 'Move key' : 'Shape curve');
  };
  const move = ({ x, y }: { x: number; y: number }): void => {
    const now = press.current;
    if (!now) return;
    const [right, down] = [x - now.start[0], y - now.start[1]];
    now.hasMoved ||= Math.hypot(right, down) > SLOP;
    if (!now.hasMoved) return;
    if (!now.marker)
      return now.axis.isZoomed ? now.axis.slide(right) : scrubTo(Math.round(now.axis.frameAt(x)));

    const [fromX, fromY] = now.marker.point;
    const { edit, point, frame } = now.marker.dragTo([
      fromX + right,
      clamp(fromY + down, EDGE, height - EDGE),
    ]);
    heldAt.set(point);
    (now.live ??= lift(now.marker)).show(edit);
    if (frame !== undefined) goToFrame(frame);
  };
  const end = (): void => {
    const last = press.current;
    press.current = null;
    if (last?.live) {
      last.live.commit();
      setHeldId(null);
      onHold(false);
    } else if (last?.marker) goToFrame(last.marker.frame);
    else if (last && !last.hasMoved) scrubTo(Math.round(last.axis.frameAt(last.start[0])));
  };

  /* eslint-disable react-hooks/refs -- a gesture keeps its callbacks for later and never calls them in a render */
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(begin)
    .onStart(move)
    .onUpdate(move)
    .onFinalize(end);
  /* eslint-enable react-hooks/refs */
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={{ height }}>
        <View className="pointer-events-none absolute inset-0 justify-center">{children}</View>
        {markers.map((marker) => (
          <MarkerView key={marker.id} marker={marker} heldAt={marker.id === heldId ? heldAt : null} />
        ))}
      </View>
    </GestureDetector>
  );
}

/** Of markers at one point, the last, which is drawn on top. */
function markerNear(markers: readonly Marker[], [x, y]: Vec2): Marker | undefined {
  const gap = ({ point }: Marker): number => Math.hypot(point[0] - x, point[1] - y);
  const reach = spacing.target / 2;
  return markers
    .filter(({ point }) => Math.abs(point[0] - x) <= reach && Math.abs(point[1] - y) <= reach)
    .reduce<Marker | undefined>((best, next) => (best && gap(best) < gap(next) ? best : next), undefined);
}
