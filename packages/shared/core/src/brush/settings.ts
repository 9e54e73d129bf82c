import type { Rgb } from '../math/color';

// prettier-ignore
export const SCULPT_BRUSHES = [
  'pull', 'push', 'smooth', 'grab', 'clay', 'crease', 'flatten', 'inflate', 'mask',
] as const;
export type SculptBrush = (typeof SCULPT_BRUSHES)[number];

export const PAINT_BRUSHES = ['brush', 'eraser', 'blur'] as const;
export type PaintBrush = (typeof PAINT_BRUSHES)[number];

/** Across the object's own X, Y and Z planes. */
export type Symmetry = readonly [boolean, boolean, boolean];

interface CommonSettings {
  /** In screen points, within `RADIUS_RANGE`. */
  readonly radius: number;
  /** From 0 to 1. */
  readonly strength: number;
  readonly symmetry: Symmetry;
  readonly pressureSize: boolean;
  readonly pressureStrength: boolean;
}

export interface SculptSettings extends CommonSettings {
  readonly kind: 'sculpt';
  readonly brush: SculptBrush;
  /** Counts only for the brushes in `INVERTED_NAMES`. */
  readonly invert: boolean;
}

export interface PaintSettings extends CommonSettings {
  readonly kind: 'paint';
  readonly brush: PaintBrush;
  readonly color: Rgb;
  readonly layerId: string;
  /** Paints the layer's mask in place of its colours. The eraser does the opposite of what this says. */
  readonly mask: 'hide' | 'reveal' | null;
  readonly visibleOnly: boolean;
}

export type BrushSettings = SculptSettings | PaintSettings;

export const RADIUS_RANGE = { min: 1, max: 200 } as const;
export const LEAST_PRESSURE = 0.1;

export const BRUSH_NAMES: Readonly<Record<SculptBrush | PaintBrush, string>> = {
  pull: 'Pull',
  push: 'Push',
  smooth: 'Smooth',
  grab: 'Grab',
  clay: 'Clay',
  crease: 'Crease',
  flatten: 'Flatten',
  inflate: 'Inflate',
  mask: 'Mask',
  brush: 'Brush',
  eraser: 'Eraser',
  blur: 'Blur',
};

/** What each brush that can be inverted then does. */
export const INVERTED_NAMES: Readonly<Partial<Record<SculptBrush, string>>> = {
  clay: 'Carve',
  crease: 'Ridge',
  inflate: 'Deflate',
  mask: 'Unmask',
};

/** Each brush's first radius and strength. */
export const BRUSH_DEFAULTS: Readonly<
  Record<SculptBrush | PaintBrush, { radius: number; strength: number }>
> = {
  pull: { radius: 36, strength: 0.5 },
  push: { radius: 36, strength: 0.5 },
  smooth: { radius: 40, strength: 0.7 },
  grab: { radius: 70, strength: 1 },
  clay: { radius: 36, strength: 0.5 },
  crease: { radius: 32, strength: 0.5 },
  flatten: { radius: 40, strength: 0.5 },
  inflate: { radius: 40, strength: 0.5 },
  mask: { radius: 30, strength: 1 },
  brush: { radius: 24, strength: 1 },
  eraser: { radius: 24, strength: 1 },
  blur: { radius: 30, strength: 0.7 },
};
