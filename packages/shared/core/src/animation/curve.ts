import { quat } from 'gl-matrix';
import { clamp } from '../math/vector';
import { keysOf, type Channel, type Handle, type Keyframe } from './keyframe';

function bezier(start: number, first: number, second: number, end: number, t: number): number {
  const rest = 1 - t;
  return rest * rest * (rest * start + 3 * t * first) + t * t * (3 * rest * second + t * end);
}

/**
 * The cubic Bezier from `start` to `end` when `elapsed` of the time between them has passed. Handles reach at
 * most to the other key, so time never runs backward and bisection finds the one answer.
 */
export function valueBetween(
  start: number,
  leaving: Handle,
  arriving: Handle,
  end: number,
  elapsed: number,
): number {
  const first = clamp(leaving[0], 0, 1);
  const second = 1 - clamp(arriving[0], 0, 1);
  let [low, high] = [0, 1];
  for (let step = 0; step < 32; step++) {
    const middle = (low + high) / 2;
    if (bezier(0, first, second, 1, middle) < elapsed) low = middle;
    else high = middle;
  }
  return bezier(start, start + leaving[1], end + arriving[1], end, (low + high) / 2);
}

/** A channel's value at any frame, whole or not. It holds before the first key and after the last. Null with no keys. */
export function channelValue(
  keyframes: readonly Keyframe[],
  channel: Channel,
  frame: number,
): readonly number[] | null {
  const keys = keysOf(keyframes, channel);
  if (keys.length === 0) return null;
  const next = keys.findIndex((key) => key.frame >= frame);
  if (next === -1) return keys[keys.length - 1].value;
  const to = keys[next];
  if (next === 0 || to.frame === frame) return to.value;
  const from = keys[next - 1];
  const elapsed = (frame - from.frame) / (to.frame - from.frame);
  if (channel !== 'rotation') {
    return from.value.map((start, i) =>
      valueBetween(start, from.outHandles[i], to.inHandles[i], to.value[i], elapsed),
    );
  }
  const turned = valueBetween(0, from.outHandles[0], to.inHandles[0], 1, elapsed);
  // gl-matrix's slerp takes the shorter way round.
  const rotation = quat.slerp([0, 0, 0, 1], [...from.value], [...to.value], turned);
  return quat.normalize(rotation, rotation) as number[];
}
