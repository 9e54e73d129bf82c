import type { BlendMode, PaintLayer } from './layer';

/** One channel of `color` blended over `below`; all three are from 0 to 255. */
export function blendChannel(mode: BlendMode, below: number, color: number): number {
  switch (mode) {
    case 'normal':
      return color;
    case 'multiply':
      return (below * color) / 255;
    case 'screen':
      return below + color - (below * color) / 255;
    case 'overlay':
      return below < 127.5 ? (2 * below * color) / 255 : 255 - (2 * (255 - below) * (255 - color)) / 255;
    case 'add':
      return below + color < 255 ? below + color : 255;
  }
}

/** How fast `blendChannel` rises with `below`, which is how much of a texture's detail shows through. */
export function blendSlope(mode: BlendMode, below: number, color: number): number {
  switch (mode) {
    case 'normal':
      return 0;
    case 'multiply':
      return color / 255;
    case 'screen':
      return 1 - color / 255;
    case 'overlay':
      return (2 * (below < 127.5 ? color : 255 - color)) / 255;
    case 'add':
      return below + color < 255 ? 1 : 0;
  }
}

export function isShown(layer: PaintLayer): boolean {
  return layer.visible && layer.opacity > 0;
}

/** How much of a layer applies at a vertex, from 0 to 1: its alpha, opacity and mask together. */
export function coverageAt({ colors, opacity, mask }: PaintLayer, vertex: number): number {
  return (colors[vertex * 4 + 3] / 255) * (opacity / 100) * (mask?.enabled ? mask.values[vertex] / 255 : 1);
}
