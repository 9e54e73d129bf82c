import { turnBetween } from '../math/rotation';
import type { Quat } from '../math/transform';
import { dot, length, normalize } from '../math/vector';
import { curveCount, type Handle, type Keyframe } from './keyframe';

const REACH = 1 / 3;

type HandlePair = readonly [arriving: Handle, leaving: Handle];

/**
 * Gives one channel's keys, `after` a change, handles that suit their new neighbours. Handles that the user has
 * shaped are left alone: they are those that differed from the automatic ones `before`.
 */
export function retune(before: readonly Keyframe[], after: readonly Keyframe[]): Keyframe[] {
  const places = new Map(before.map(({ id }, place) => [id, place]));
  return after.map((key, place) => {
    const oldPlace = places.get(key.id);
    const pairs = Array.from({ length: curveCount(key.channel) }, (_, curve) =>
      oldPlace === undefined || areAlike(pairOf(before[oldPlace], curve), easedPair(before, oldPlace, curve))
        ? easedPair(after, place, curve)
        : pairOf(key, curve),
    );
    if (oldPlace !== undefined && pairs.every((pair, curve) => areAlike(pair, pairOf(key, curve))))
      return key;
    return { ...key, inHandles: pairs.map((pair) => pair[0]), outHandles: pairs.map((pair) => pair[1]) };
  });
}

/** Motion starts, ends and turns back gently, passes through other keys without a jolt, and never overshoots. */
function easedPair(keys: readonly Keyframe[], place: number, curve: number): HandlePair {
  const [arriving, leaving] = place === 0 || place === keys.length - 1 ? [0, 0] : rises(keys, place, curve);
  // Subtracting from zero, and adding to it, avoid a negative zero, which JSON would not keep.
  return [
    [REACH, 0 - arriving * REACH],
    [REACH, 0 + leaving * REACH],
  ];
}

/** How far the curve would rise over the stretch before the key, and over that after it, at its speed at the key. */
function rises(keys: readonly Keyframe[], place: number, curve: number): [number, number] {
  const [previous, key, next] = [keys[place - 1], keys[place], keys[place + 1]];
  const [early, late] = [key.frame - previous.frame, next.frame - key.frame];
  if (key.channel !== 'rotation') {
    const value = key.value[curve];
    const speed = passingSpeed((value - previous.value[curve]) / early, (next.value[curve] - value) / late);
    return [speed * early, speed * late];
  }
  const first = turnBetween(previous.value as Quat, key.value as Quat);
  const second = turnBetween(key.value as Quat, next.value as Quat);
  const agreement = dot(normalize(first), normalize(second));
  if (agreement <= 0) return [0, 0];
  const speed = passingSpeed(length(first) / early, length(second) / late) * agreement;
  return [(speed * early) / length(first), (speed * late) / length(second)];
}

/** The harmonic mean is at most twice the slower speed, which keeps both stretches between their keys. */
function passingSpeed(before: number, after: number): number {
  return before * after > 0 ? (2 * before * after) / (before + after) : 0;
}

function pairOf(key: Keyframe, curve: number): HandlePair {
  return [key.inHandles[curve], key.outHandles[curve]];
}

function areAlike(a: HandlePair, b: HandlePair): boolean {
  return a.every((handle, side) =>
    handle.every((part, i) => Math.abs(part - b[side][i]) <= Math.abs(part) * 1e-9),
  );
}
