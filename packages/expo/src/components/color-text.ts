import { colord } from 'colord';

import type { Reading } from './use-typed-value';

/** sRGB bytes. */
export type Rgb = readonly [number, number, number];

export function hexOf([r, g, b]: Rgb): string {
  return colord({ r, g, b }).toHex().toUpperCase();
}

export function rgbOf(color: Parameters<typeof colord>[0]): Rgb {
  const { r, g, b } = colord(color).toRgb();
  return [r, g, b];
}

export function readHex(text: string): Reading<Rgb> {
  const digits = /^#?([\da-f]{6}|[\da-f]{3})$/i.exec(text.trim())?.[1];
  return digits ? { value: rgbOf(`#${digits}`) } : { error: 'Enter six digits, like FF8800.' };
}
