import type { Rgb } from '../math/color';
import { RUN_SIZE } from '../mesh/vertex-set';
import type { Footprint } from './footprint';

/**
 * Writes vertices of one run as `before`, that run's values when the stroke began, with ink laid over them.
 * The footprint's weights are the ink's coverage, above 0 and up to 1. Bytes are rounded toward the ink, so that
 * faint strokes still build up to it.
 */
export type Ink = (values: Uint8Array, before: Uint8Array, footprint: Footprint) => void;

/** Under Alpha Lock it recolours what is there, and leaves alpha alone. */
export function colorInk([red, green, blue]: Rgb, isAlphaLocked: boolean): Ink {
  return (values, before, { vertices, weights, count }) => {
    const r = red;
    const g = green;
    const b = blue;
    for (let i = 0, first = (vertices[0] & -RUN_SIZE) * 4, locked = isAlphaLocked; i < count; i++) {
      const at = vertices[i] * 4;
      const from = at - first;
      const oldAlpha = before[from + 3];
      const coverage = weights[i];
      const alpha = oldAlpha + (255 - oldAlpha) * coverage;
      const share = locked ? (oldAlpha > 0 ? coverage : 0) : (255 * coverage) / alpha;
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
  return (values, before, { vertices, weights, count }) => {
    for (let i = 0, within = RUN_SIZE - 1, last = stride - 1; i < count; i++) {
      const old = before[(vertices[i] & within) * stride + last];
      values[vertices[i] * stride + last] = old + (level - old) * weights[i] + (level > old ? 0.999 : 0.001);
    }
  };
}
