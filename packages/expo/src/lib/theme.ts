import tokens from '@sculpt/tailwind-config/tokens.json';

export const { colors, radii, spacing, type: typeScale } = tokens;

export type ColorName = keyof typeof colors;

const PASTELS: readonly ColorName[] = ['custard', 'blush', 'seafoam', 'heather', 'bluebell'];

/** The pastel of the card or row at this place in its list. */
export function pastelAt(index: number): ColorName {
  return PASTELS[index % PASTELS.length];
}

export const AXIS_COLORS = [colors.axisX, colors.axisY, colors.axisZ] as const;
