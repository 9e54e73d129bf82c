import type { Rgb } from '../math/color';

/** One run of vertices during a stroke. */
export interface CoveredRun {
  /** Its first vertex. */
  readonly start: number;
  /** Its bytes when the stroke began. */
  readonly before: Uint8Array;
  /** Per vertex, from 0 to 255. */
  readonly coverage: Uint8Array;
}

/**
 * Writes the vertices of a run that have a bit in `members`, as they were before the stroke with ink laid over them.
 * Their coverage is above 0. Bytes are rounded toward the ink, so that faint strokes still build up to it.
 */
export type Ink = (values: Uint8Array, run: CoveredRun, members: number) => void;

/** Under Alpha Lock it recolours what is there, and leaves alpha alone. */
export function colorInk([red, green, blue]: Rgb, isAlphaLocked: boolean): Ink {
  return (values, { start, before, coverage }, members) => {
    const r = red;
    const g = green;
    const b = blue;
    for (let i = 0, left = members, locked = isAlphaLocked; left !== 0; i += 1, left >>>= 1) {
      for (; !(left & 1); left >>>= 1) i += 1;
      const at = (start + i) * 4;
      const covered = coverage[i] / 255;
      if (covered >= 1 && !locked) {
        values[at] = r;
        values[at + 1] = g;
        values[at + 2] = b;
        values[at + 3] = 255;
        continue;
      }
      const from = i * 4;
      const oldAlpha = before[from + 3];
      const alpha = oldAlpha + (255 - oldAlpha) * covered;
      const share = locked ? (oldAlpha > 0 ? covered : 0) : (255 * covered) / alpha;
      const toR = (r - before[from]) * share;
      const toG = (g - before[from + 1]) * share;
      const toB = (b - before[from + 2]) * share;
      values[at] = before[from] + toR + (toR > 0 ? 0.999 : 0.001);
      values[at + 1] = before[from + 1] + toG + (toG > 0 ? 0.999 : 0.001);
      values[at + 2] = before[from + 2] + toB + (toB > 0 ? 0.999 : 0.001);
      if (!locked) values[at + 3] = alpha + 0.999;
    }
  };
}

/** Moves the last of each vertex's `stride` bytes toward `level`: a mask's value, or a layer's alpha. */
export function levelInk(level: number, stride: number): Ink {
  return (values, { start, before, coverage }, members) => {
    for (let i = 0, left = members, last = stride - 1; left !== 0; i += 1, left >>>= 1) {
      for (; !(left & 1); left >>>= 1) i += 1;
      const old = before[i * stride + last];
      values[(start + i) * stride + last] =
        old + (level - old) * (coverage[i] / 255) + (level > old ? 0.999 : 0.001);
    }
  };
}
