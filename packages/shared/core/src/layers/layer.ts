export const BLEND_MODES = ['normal', 'multiply', 'screen', 'overlay', 'add'] as const;
export type BlendMode = (typeof BLEND_MODES)[number];

export interface LayerMask {
  /** Per vertex: 0 hides the layer, 255 reveals it. Written in place by strokes. */
  readonly values: Uint8Array;
  readonly enabled: boolean;
}

export interface PaintLayer {
  readonly id: string;
  readonly name: string;
  readonly blend: BlendMode;
  /** A whole percentage. */
  readonly opacity: number;
  readonly visible: boolean;
  readonly alphaLock: boolean;
  /** Straight-alpha sRGB r, g, b, a per vertex, starting on a multiple of four bytes. Written in place by strokes. */
  readonly colors: Uint8Array;
  readonly mask: LayerMask | null;
}

export const BASE_LAYER_NAME = 'Base';

export function createLayer(id: string, name: string, colors: Uint8Array): PaintLayer {
  return { id, name, blend: 'normal', opacity: 100, visible: true, alphaLock: false, colors, mask: null };
}

export function copyLayer(layer: PaintLayer, id: string): PaintLayer {
  const mask = layer.mask && { ...layer.mask, values: layer.mask.values.slice() };
  return { ...layer, id, colors: layer.colors.slice(), mask };
}

export function hasPaint({ colors }: PaintLayer): boolean {
  for (let alpha = 3, size = colors.length; alpha < size; alpha += 4) if (colors[alpha] !== 0) return true;
  return false;
}
