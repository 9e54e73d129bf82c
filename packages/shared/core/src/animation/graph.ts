import { turnBetween } from '../math/rotation';
import type { Quat } from '../math/transform';
import { clamp, length, type Vec2 } from '../math/vector';
import { keysOf, type Channel, type Handle, type HandleSide, type Keyframe } from './keyframe';

/** One component of a channel. Rotation has only the first. */
export interface Curve {
  readonly channel: Channel;
  readonly component: number;
}

/** Points on a graph are a frame and a height. */
export interface GraphKey {
  readonly key: Keyframe;
  readonly point: Vec2;
  /** None past the first and last keys, or on a stretch without a turn. */
  readonly inHandles: GraphHandle | null;
  readonly outHandles: GraphHandle | null;
}

export interface GraphHandle {
  readonly point: Vec2;
  /** The handle that would lie at another point. */
  handleAt(point: Vec2): Handle;
}

/** A curve as the editor draws it. Rotation's height is the angle turned so far, in degrees. */
export function graphOf(keyframes: readonly Keyframe[], { channel, component }: Curve): GraphKey[] {
  const keys = keysOf(keyframes, channel);
  const isTurn = channel === 'rotation';
  let turned = 0;
  const points = keys.map(({ frame, value }, i): Vec2 => {
    if (!isTurn) return [frame, value[component]];
    if (i > 0) turned += (length(turnBetween(keys[i - 1].value as Quat, value as Quat)) * 180) / Math.PI;
    return [frame, turned];
  });

  return keys.map((key, i) => {
    const [frame, height] = points[i];
    const towards = (side: HandleSide, neighbour: Vec2 | undefined): GraphHandle | null => {
      if (!neighbour) return null;
      const run = neighbour[0] - frame;
      const unit = isTurn ? Math.abs(neighbour[1] - height) : 1;
      if (unit < 1e-6) return null;
      const [reach, rise] = key[side][component];
      return {
        point: [frame + run * clamp(reach, 0, 1), height + rise * unit],
        handleAt: ([x, y]) => [clamp((x - frame) / run, 0, 1), (y - height) / unit],
      };
    };
    return {
      key,
      point: points[i],
      inHandles: towards('inHandles', points[i - 1]),
      outHandles: towards('outHandles', points[i + 1]),
    };
  });
}

/** The lowest and highest of the keys and handles, which enclose the curve. A level curve gets room to be bent. */
export function heightsOf(graph: readonly GraphKey[]): Vec2 {
  let [low, high] = [Infinity, -Infinity];
  for (const { point, inHandles, outHandles } of graph) {
    for (const [, height] of [point, inHandles?.point ?? point, outHandles?.point ?? point]) {
      [low, high] = [Math.min(low, height), Math.max(high, height)];
    }
  }
  if (graph.length === 0) return [-1, 1];
  return high - low > Math.abs(high) * 1e-9 ? [low, high] : [low - 1, high + 1];
}

export const CURVES: readonly Curve[] = [
  ...[0, 1, 2].map((component): Curve => ({ channel: 'position', component })),
  { channel: 'rotation', component: 0 },
  ...[0, 1, 2].map((component): Curve => ({ channel: 'scale', component })),
];

/** The curve to show first: of the first channel that changes, the component that changes most. */
export function liveliestCurve(keyframes: readonly Keyframe[]): Curve {
  const travels = CURVES.map((curve) => {
    const graph = graphOf(keyframes, curve);
    const travel = graph
      .slice(1)
      .reduce((sum, { point }, i) => sum + Math.abs(point[1] - graph[i].point[1]), 0);
    return { curve, travel };
  });
  const channel =
    travels.find(({ travel }) => travel > 1e-9)?.curve.channel ?? keyframes.at(0)?.channel ?? 'position';
  return travels
    .filter(({ curve }) => curve.channel === channel)
    .reduce((best, next) => (next.travel > best.travel ? next : best)).curve;
}
