/** sRGB bytes. */
export type Rgb = readonly [number, number, number];
/** sRGB bytes with straight alpha. */
export type Rgba = readonly [number, number, number, number];

/** Linear light, 0 to 1, for each sRGB byte. */
export const LINEAR_OF_BYTE: Float32Array = Float32Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

/** The sRGB byte for linear light, which is clamped to 0 to 1. */
export function byteOfLinear(light: number): number {
  if (!(light > 0)) return 0;
  if (light >= 1) return 255;
  return ((light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055) * 255 + 0.5) | 0;
}
