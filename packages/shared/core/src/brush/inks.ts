import type { Rgb } from '../math/color';
import { RUN_SIZE } from '../mesh/vertex-set';
import type { Footprint } from './footprint';

/**
 * Writes vertices of one run as `before`, that run's values when the stroke began, with ink laid over them.
 * The footprint's weights are the ink's coverage, from 0 to 1.
 */
export type Ink = (values: Uint8Array, before: Uint8Array, footprint: Footprint) => void;

/** Rounds toward the ink, so that faint strokes still build up to it. */
const bias = (from: number, to: number): number => (to > from ? 0.999 : 0.001);

/** Under Alpha Lock it recolours what is there, and leaves alpha alone. */
export function colorInk([red, green, blue]: Rgb, isAlphaLocked: boolean): Ink {
  return (values, before, { vertices, weights, count }) => {
    const r = red;
    const g = green;
    const b = blue;
    for (let i = 0, within = RUN_SIZE - 1, locked = isAlphaLocked; i < count; i++) {
      const from = (vertices[i] & within) * 4;
      const at = vertices[i] * 4;
      const oldAlpha = before[from + 3];
      let share = weights[i];
      if (!locked) {
        const alpha = oldAlpha + (255 - oldAlpha) * share;
        values[at + 3] = alpha + 0.999;
        share *= 255 / alpha;
      } else if (oldAlpha === 0) continue;
      const oldR = before[from];
      const oldG = before[from + 1];
      const oldB = before[from + 2];
      values[at] = oldR + (r - oldR) * share + (r > oldR ? 0.999 : 0.001);
      values[at + 1] = oldG + (g - oldG) * share + (g > oldG ? 0.999 : 0.001);
      values[at + 2] = oldB + (b - oldB) * share + (b > oldB ? 0.999 : 0.001);
    }
  };
}

/** Moves the last of each vertex's `stride` bytes toward `level`: a mask's value, or a layer's alpha. */
export function levelInk(level: number, stride: number): Ink {
  return (values, before, { vertices, weights, count }) => {
    for (let i = 0, within = RUN_SIZE - 1, last = stride - 1; i < count; i++) {
      const old = before[(vertices[i] & within) * stride + last];
      values[vertices[i] * stride + last] = old + (level - old) * weights[i] + bias(old, level);
    }
  };
}
