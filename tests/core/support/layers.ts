import { BLEND_MODES, createLayer, type PaintLayer } from '@sculpt/core/layers/layer';
import { fillRandomBytes } from './random';

/** Random paint in which alpha is often exactly 0 or 255, as in real work. */
export function randomLayer(
  id: string,
  vertices: number,
  random: () => number,
  settings: Partial<PaintLayer> = {},
) {
  const colors = fillRandomBytes(new Uint8Array(vertices * 4), random);
  for (let at = 3; at < colors.length; at += 4) colors[at] = [0, 255, colors[at]][Math.floor(random() * 3)];
  const mask = { values: fillRandomBytes(new Uint8Array(vertices), random), enabled: random() < 0.7 };
  const layer: PaintLayer = {
    ...createLayer(id, id, colors),
    blend: BLEND_MODES[Math.floor(random() * BLEND_MODES.length)],
    opacity: random() < 0.5 ? 100 : Math.floor(random() * 101),
    mask: random() < 0.5 ? mask : null,
    ...settings,
  };
  return layer;
}

export function randomBackdrop(vertices: number, random: () => number) {
  return { colors: fillRandomBytes(new Uint8Array(vertices * 4), random), varies: true };
}

export function largestDifference(a: ArrayLike<number>, b: ArrayLike<number>) {
  let largest = 0;
  for (let i = 0; i < a.length; i++) largest = Math.max(largest, Math.abs(a[i] - b[i]));
  return largest;
}
