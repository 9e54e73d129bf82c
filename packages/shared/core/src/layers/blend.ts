import type { PaintLayer } from './layer';

/** One channel of `color` over `below` in Add, or else in Overlay; all three are from 0 to 255. `accumulate` has the other modes. */
export function blendChannel(isAdd: boolean, below: number, color: number): number {
  if (isAdd) return below + color < 255 ? below + color : 255;
  return below < 127.5 ? (2 * below * color) / 255 : 255 - (2 * (255 - below) * (255 - color)) / 255;
}

/** How fast `blendChannel` rises with `below`, which is how much of a texture's detail shows through. */
export function blendSlope(isAdd: boolean, below: number, color: number): number {
  if (isAdd) return below + color < 255 ? 1 : 0;
  return (2 * (below < 127.5 ? color : 255 - color)) / 255;
}

export function isShown(layer: PaintLayer): boolean {
  return layer.visible && layer.opacity > 0;
}

/** How much of a layer applies at a vertex, from 0 to 1: its alpha, opacity and mask together. */
export function coverageAt({ colors, opacity, mask }: PaintLayer, vertex: number): number {
  return (colors[vertex * 4 + 3] / 255) * (opacity / 100) * (mask?.enabled ? mask.values[vertex] / 255 : 1);
}
