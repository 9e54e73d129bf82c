import type { Composite } from '../../layers/composite';
import { byteOfLinear, LINEAR_OF_BYTE, type Rgba } from '../../math/color';
import type { Mesh } from '../../mesh/mesh';
import type { ImagePixels, Texture } from '../../project/material';
import { placeUv, wrapPixel } from '../../project/texture-sampling';
import type { CornerColor } from './corner-paint';

/** Colours a patch from values at its corners. The baker blends those values across the patch. */
export interface PatchPainter {
  /** How many values a corner has. */
  readonly width: number;
  /** Where given, a corner's colour without its values. */
  readonly colorAt: CornerColor | null;
  readValues(corner: number, values: Float64Array, at: number): void;
  /** The pixel for blended values, as a word with red in the low byte. */
  shade(values: Float64Array): number;
}

const LIGHT_STEPS = 8192;
let bytesOfLight: Uint8Array | undefined;

const toByte = (value: number): number => (value < 0 ? 0 : value < 255 ? (value + 0.5) | 0 : 255);

export function plainPainter(colorAt: CornerColor): PatchPainter {
  return {
    width: 3,
    colorAt,
    readValues(corner, values, at) {
      const word = colorAt(corner);
      values[at] = word & 255;
      values[at + 1] = (word >> 8) & 255;
      values[at + 2] = (word >> 16) & 255;
    },
    shade: (values) => toByte(values[0]) | (toByte(values[1]) << 8) | (toByte(values[2]) << 16) | (255 << 24),
  };
}

export interface TexturedLook {
  readonly color: Rgba;
  readonly texture: Texture;
  readonly pixels: ImagePixels;
  readonly keepsAlpha: boolean;
}

/** Places among a textured corner's values: offset r, g, b; gain r, g, b; light r, g, b, a; the pixel's x, y. */
const [GAIN, LIGHT, ALPHA, PIXEL_X, PIXEL_Y] = [3, 6, 9, 10, 11];
const TEXTURED_WIDTH = 12;

/** How many of the texture's pixels show along a patch's longest edge, given its four corners' values. */
export function detailOf(values: Float64Array, keepsAlpha: boolean): number {
  let [longest, gain] = [0, 0];
  for (let from = 0; from < 4 * TEXTURED_WIDTH; from += TEXTURED_WIDTH) {
    const to = (from + TEXTURED_WIDTH) % (4 * TEXTURED_WIDTH);
    const across = values[to + PIXEL_X] - values[from + PIXEL_X];
    const down = values[to + PIXEL_Y] - values[from + PIXEL_Y];
    longest = Math.max(longest, across * across + down * down);
    gain = Math.max(gain, values[from + GAIN], values[from + GAIN + 1], values[from + GAIN + 2]);
  }
  return gain > 0 || keepsAlpha ? Math.sqrt(longest) : 0;
}

/** Does per pixel what the viewport's shader does: offset + gain x sRGB(colour x tint x texture). */
export function texturedPainter(mesh: Mesh, { offset, gain }: Composite, look: TexturedLook): PatchPainter {
  const { corners, uvs, tints } = mesh;
  const { color, texture, pixels, keepsAlpha } = look;
  const { width, height, rgba } = pixels;
  const { wrapU, wrapV, pixelated } = texture;
  const { floor } = Math;
  const linear = LINEAR_OF_BYTE;
  const srgb = (bytesOfLight ??= Uint8Array.from({ length: LIGHT_STEPS + 1 }, (_, step) =>
    byteOfLinear(step / LIGHT_STEPS),
  ));
  return {
    width: TEXTURED_WIDTH,
    colorAt: null,
    readValues(corner, values, at) {
      const vertex = corners[corner] * 4;
      for (let channel = 0; channel < 3; channel++) {
        values[at + channel] = offset[vertex + channel];
        values[at + GAIN + channel] = gain ? gain[vertex + channel] / 255 : 0;
        values[at + LIGHT + channel] =
          LIGHT_STEPS * linear[color[channel]] * (tints ? linear[tints[corner * 4 + channel]] : 1);
      }
      values[at + ALPHA] = (color[3] / 255) * (tints ? tints[corner * 4 + 3] / 255 : 1);
      const placed = uvs ? placeUv(texture, uvs[corner * 2], uvs[corner * 2 + 1]) : [0, 0];
      values[at + PIXEL_X] = placed[0] * width;
      values[at + PIXEL_Y] = placed[1] * height;
    },
    shade(values) {
      const x = pixelated ? floor(values[PIXEL_X]) : values[PIXEL_X] - 0.5;
      const y = pixelated ? floor(values[PIXEL_Y]) : values[PIXEL_Y] - 0.5;
      const column = floor(x);
      const row = floor(y);
      const isInside = column >= 0 && row >= 0 && column + 1 < width && row + 1 < height;
      const left = (isInside ? column : wrapPixel(column, width, wrapU)) * 4;
      const right = isInside ? left + 4 : wrapPixel(column + 1, width, wrapU) * 4;
      const top = (isInside ? row : wrapPixel(row, height, wrapV)) * width * 4;
      const bottom = isInside ? top + width * 4 : wrapPixel(row + 1, height, wrapV) * width * 4;
      const across = x - column;
      const down = y - row;
      let word = keepsAlpha ? 0 : 255 << 24;
      for (let channel = 0, channels = keepsAlpha ? 4 : 3; channel < channels; channel++) {
        const upperLeft = rgba[top + left + channel];
        const lowerLeft = rgba[bottom + left + channel];
        const upper = upperLeft + (rgba[top + right + channel] - upperLeft) * across;
        const lower = lowerLeft + (rgba[bottom + right + channel] - lowerLeft) * across;
        const texel = upper + (lower - upper) * down;
        if (channel === 3) return word | (toByte(texel * values[ALPHA]) << 24);
        const light = (linear[(texel + 0.5) | 0] * values[LIGHT + channel] + 0.5) | 0;
        const under = light < 0 ? 0 : light < LIGHT_STEPS ? srgb[light] : 255;
        word |= toByte(values[channel] + values[GAIN + channel] * under) << (channel * 8);
      }
      return word;
    },
  };
}
