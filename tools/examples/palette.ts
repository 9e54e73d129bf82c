import type { Rgb } from '@sculpt/core/math/color';

export const CREAM: Rgb = [255, 241, 214];
export const WHITE: Rgb = [255, 255, 255];
export const YELLOW: Rgb = [255, 203, 69];
export const ORANGE: Rgb = [255, 150, 58];
export const RED: Rgb = [238, 84, 68];
export const PINK: Rgb = [255, 150, 150];
export const TEAL: Rgb = [74, 196, 182];
export const SKY: Rgb = [150, 224, 250];
export const SLATE: Rgb = [98, 104, 134];
export const INK: Rgb = [44, 40, 60];
