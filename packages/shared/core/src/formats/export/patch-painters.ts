import type { Composite } from '../../layers/composite';
import { byteOfLinear, LINEAR_OF_BYTE, type Rgba } from '../../math/color';
import type { Mesh } from '../../mesh/mesh';
import type { ImagePixels, Texture } from '../../project/material';
import { placeUv, wrapPixel } from '../../project/texture-sampling';
import { OPAQUE, type CornerColor } from './corner-paint';

/** Colours a patch from values at its corners. The baker blends those values across the patch. */
export interface PatchPainter {
  /** How many values a corner has. */
  readonly width: number;
  /** Where given, a corner's colour without its values. */
  readonly colorAt: CornerColor | null;
  readValues(corner: number, values: Float64Array, at: number): void;
  /** Paints a run's pixels, each as a word with red in the low byte. */
  paint(run: Run): void;
}

/** Pixels in a row, along which each value is its start plus its slope times the pixel's place. */
export interface Run {
  readonly words: Int32Array;
  readonly starts: number[];
  slopes: number[];
  /** For each column of the patch's square. */
  places: number[];
  /** Where the square's row begins in `words`. */
  at: number;
  firstColumn: number;
  endColumn: number;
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
    paint({ words, starts, slopes, places, at, firstColumn, endColumn }) {
      for (let column = firstColumn; column < endColumn; column++) {
        let word = OPAQUE;
        for (let channel = 0; channel < 3; channel++)
          word |= toByte(starts[channel] + slopes[channel] * places[column]) << (channel * 8);
        words[at + column] = word;
      }
    },
  };
}

export interface TexturedLook {
  readonly color: Rgba;
  readonly texture: Texture;
  readonly pixels: ImagePixels;
  readonly keepsAlpha: boolean;
}

/** Places among a textured corner's values: offset r, g, b; gain r, g, b; light r, g, b, a; the pixel's x, y. */
const GAIN = 3;
const LIGHT = 6;
const ALPHA = 9;
const PIXEL_X = 10;
const PIXEL_Y = 11;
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
  const { color, texture, pixels } = look;
  const { width, height } = pixels;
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
    paint: (run) => paintTextured(run, look, linear, srgb),
  };
}

function paintTextured(run: Run, look: TexturedLook, linear: Float32Array, srgb: Uint8Array): void {
  const { words, starts, slopes, places, at, endColumn } = run;
  const { width, height, rgba } = look.pixels;
  const { wrapU, wrapV, pixelated } = look.texture;
  const channels = look.keepsAlpha ? 4 : 3;
  const { floor } = Math;
  for (let pixel = run.firstColumn; pixel < endColumn; pixel++) {
    const place = places[pixel];
    let x = starts[PIXEL_X] + slopes[PIXEL_X] * place;
    let y = starts[PIXEL_Y] + slopes[PIXEL_Y] * place;
    x = pixelated ? floor(x) : x - 0.5;
    y = pixelated ? floor(y) : y - 0.5;
    const isInside = x >= 0 && y >= 0 && x + 1 < width && y + 1 < height;
    const column = isInside ? x | 0 : floor(x);
    const row = isInside ? y | 0 : floor(y);
    const left = (isInside ? column : wrapPixel(column, width, wrapU)) * 4;
    const toRight = isInside ? 4 : wrapPixel(column + 1, width, wrapU) * 4 - left;
    let top = (isInside ? row : wrapPixel(row, height, wrapV)) * width * 4 + left;
    let bottom = isInside ? top + width * 4 : wrapPixel(row + 1, height, wrapV) * width * 4 + left;
    const across = x - column;
    const down = y - row;
    let word = channels === 4 ? 0 : OPAQUE;
    for (let channel = 0; channel < channels; channel++, top++, bottom++) {
      const upperLeft = rgba[top];
      const lowerLeft = rgba[bottom];
      const upper = upperLeft + (rgba[top + toRight] - upperLeft) * across;
      const texel = upper + (lowerLeft + (rgba[bottom + toRight] - lowerLeft) * across - upper) * down;
      const factor = starts[LIGHT + channel] + slopes[LIGHT + channel] * place;
      let value = texel * factor;
      if (channel < 3) {
        const light = (linear[(texel + 0.5) | 0] * factor + 0.5) | 0;
        const under = light < 0 ? 0 : light < LIGHT_STEPS ? srgb[light] : 255;
        const gain = starts[GAIN + channel] + slopes[GAIN + channel] * place;
        value = starts[channel] + slopes[channel] * place + gain * under;
      }
      word |= toByte(value) << (channel * 8);
    }
    words[at + pixel] = word;
  }
}
