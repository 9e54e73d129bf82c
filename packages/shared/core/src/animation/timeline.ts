import { clamp } from '../math/vector';
import type { Keyframe } from './keyframe';

/** Both ends are included. */
export interface FrameSpan {
  readonly frameStart: number;
  readonly frameEnd: number;
}

/** The frame on show `seconds` after playback began at `from`. It loops, and skips frames rather than fall behind. */
export function playedFrame(
  timing: FrameSpan & { readonly fps: number },
  from: number,
  seconds: number,
): number {
  const { frameStart, frameEnd, fps } = timing;
  const passed = clamp(from, frameStart, frameEnd) - frameStart + Math.floor(Math.max(0, seconds) * fps);
  return frameStart + (passed % (frameEnd - frameStart + 1));
}

/** The range, widened to hold keys that lie outside it. */
export function spanOf({ frameStart, frameEnd }: FrameSpan, keyframes: readonly Keyframe[]): FrameSpan {
  return {
    frameStart: Math.min(frameStart, keyframes.at(0)?.frame ?? frameStart),
    frameEnd: Math.max(frameEnd, frameStart + 1, keyframes.at(-1)?.frame ?? frameEnd),
  };
}

/** `length` frames of `whole` from `start`, or as near to that as fits. */
export function partOf(whole: FrameSpan, start: number, length: number): FrameSpan {
  const fitting = Math.min(length, whole.frameEnd - whole.frameStart);
  const frameStart = clamp(start, whole.frameStart, whole.frameEnd - fitting);
  return { frameStart, frameEnd: frameStart + fitting };
}

/** At most about `most` round frames to label. */
export function ticksOf({ frameStart, frameEnd }: FrameSpan, most: number): number[] {
  const least = Math.max(1, (frameEnd - frameStart) / Math.max(1, most));
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10);
  const first = Math.ceil(frameStart / step);
  return Array.from({ length: Math.floor(frameEnd / step) - first + 1 }, (_, i) => (first + i) * step);
}

/** The frame of the nearest key within `reach`, or else the nearest whole frame. */
export function snapFrame(frame: number, keyframes: readonly Keyframe[], reach: number): number {
  let [best, gap] = [Math.round(frame), reach];
  for (const key of keyframes) {
    if (Math.abs(key.frame - frame) < gap) [best, gap] = [key.frame, Math.abs(key.frame - frame)];
  }
  return best;
}

/** The keys of each keyed frame, in order. */
export function keysByFrame(keyframes: readonly Keyframe[]): Keyframe[][] {
  const groups: Keyframe[][] = [];
  for (const key of keyframes) {
    const last = groups.at(-1);
    if (last?.[0].frame === key.frame) last.push(key);
    else groups.push([key]);
  }
  return groups;
}
