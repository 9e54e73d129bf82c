import { type Curve, type GraphKey, graphOf, heightsOf } from '@sculpt/core/animation/graph';
import { setHandle } from '@sculpt/core/editing/key-edits';
import { clamp, type Vec2 } from '@sculpt/core/math/vector';
import type { SceneObject } from '@sculpt/core/project/project';
import { type ReactElement, useState } from 'react';
import Svg, { Path } from 'react-native-svg';

import { formatNumber } from '../../components/number-text';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/use-layout';
import { AXIS_COLORS, colors } from '../../lib/theme';
import { type TimelineTrackProps, TrackHint } from './KeyTrack';
import { inView, keyMarker, type Marker } from './marker';
import type { TimeAxis } from './time-axis';
import { Track } from './Track';

/** In points. */
const HEIGHT = { least: 100, most: 240, shareOfWindow: 0.2 };
const PADDING = 24;
/** On a narrower stretch the handles would hide the keys, until zooming makes room. */
const HANDLE_ROOM = 36;
const SIDES = [
  { side: 'inHandles', name: 'In', step: -1 },
  { side: 'outHandles', name: 'Out', step: 1 },
] as const;

/** Between the graph's frames and heights, and the track's points. */
interface Plot {
  readonly axis: TimeAxis;
  toTrack(point: Vec2): Vec2;
  toGraph(point: Vec2): Vec2;
}

export function CurveTrack({
  object,
  curve,
  axis,
  onHold,
}: TimelineTrackProps & { curve: Curve }): ReactElement {
  const height = Math.round(clamp(useLayout().height * HEIGHT.shareOfWindow, HEIGHT.least, HEIGHT.most));
  const graph = graphOf(object?.keyframes ?? [], curve);
  const [heldHeights, setHeldHeights] = useState<Vec2 | null>(null);
  const [low, high] = heldHeights ?? heightsOf(graph);
  const perUnit = (height - 2 * PADDING) / (high - low);
  const plot: Plot = {
    axis,
    toTrack: ([frame, value]) => [axis.xOf(frame), PADDING + (high - value) * perUnit],
    toGraph: ([x, y]) => [axis.frameAt(x), high - (y - PADDING) / perUnit],
  };
  const hold = (isHeld: boolean): void => {
    setHeldHeights(isHeld ? [low, high] : null);
    onHold(isHeld);
  };

  const handles = object ? handleMarkers(object, curve, graph, plot) : [];
  const keys = object
    ? inView(graph, ({ key }) => key.frame, axis).map(({ key, point }) =>
        keyMarker(object, [key], axis, plot.toTrack(point)[1]),
      )
    : [];
  const isTurn = curve.channel === 'rotation';
  const levels = [PADDING, height - PADDING].map((y) => `M0,${y}H${axis.width}`).join('');

  return (
    <Track height={height} axis={axis} markers={[...keys, ...handles]} onHold={hold}>
      {graph.length === 0 ? (
        <TrackHint>{`No ${curve.channel} keys yet. Close the curve editor to set some.`}</TrackHint>
      ) : (
        <>
          <Svg width={axis.width} height={height}>
            <Path d={levels} stroke={colors.hairline} />
            <Path
              d={pathOf(graph, plot)}
              fill="none"
              stroke={isTurn ? colors.outline : AXIS_COLORS[curve.component]}
              strokeWidth={3}
            />
            <Path
              d={handles.map(({ from, point }) => `M${from}L${point}`).join('')}
              stroke={colors.muted}
              strokeWidth={1.5}
            />
          </Svg>
          <Level value={high} isTurn={isTurn} className="top-0.5" />
          <Level value={low} isTurn={isTurn} className="bottom-0.5" />
        </>
      )}
    </Track>
  );
}

function Level({
  value,
  isTurn,
  className,
}: {
  value: number;
  isTurn: boolean;
  className: string;
}): ReactElement {
  return (
    <Text
      variant="caption"
      tone="muted"
      maxFontSizeMultiplier={1}
      className={`absolute right-2 ${className}`}
    >
      {isTurn ? `${Math.round(value)}°` : formatNumber(value)}
    </Text>
  );
}

/** It runs level before the first key and after the last. */
function pathOf(graph: readonly GraphKey[], { axis, toTrack }: Plot): string {
  const [x, y] = toTrack(graph[0].point);
  const stretches = graph.slice(1).map((to, i) => {
    const from = graph[i];
    return `C${[from.outHandles ?? from, to.inHandles ?? to, to].map(({ point }) => toTrack(point)).join(' ')}`;
  });
  const end = Math.max(axis.width, toTrack(graph[graph.length - 1].point)[0]);
  return `M${Math.min(0, x)},${y}H${x}${stretches.join('')}H${end}`;
}

function handleMarkers(
  object: SceneObject,
  { component }: Curve,
  graph: readonly GraphKey[],
  { axis, toTrack, toGraph }: Plot,
): (Marker & { from: Vec2 })[] {
  return graph.flatMap((node, place) =>
    SIDES.flatMap(({ side, name, step }) => {
      const { id, frame } = node.key;
      const handle = node[side];
      if (!handle) return [];
      const run = graph[place + step].key.frame - frame;
      const point = toTrack(handle.point);
      if (
        (axis.canZoomIn && Math.abs(run) * axis.perFrame < HANDLE_ROOM) ||
        point[0] < 0 ||
        point[0] > axis.width
      )
        return [];
      const dragTo: Marker['dragTo'] = (to) => {
        const shaped = handle.handleAt(toGraph(to));
        return {
          edit: setHandle(object.id, id, side, component, shaped),
          point: [axis.xOf(frame + run * shaped[0]), to[1]],
        };
      };
      const label = `${name} handle at frame ${frame}`;
      return { id: id + side, kind: 'handle', label, frame, point, from: toTrack(node.point), dragTo };
    }),
  );
}
