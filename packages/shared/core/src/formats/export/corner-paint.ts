import { isShown } from '../../layers/blend';
import type { Composite } from '../../layers/composite';
import { hasPaint } from '../../layers/layer';
import type { Surface } from '../../layers/surface';
import type { Mesh } from '../../mesh/mesh';
import { writeBackdrop, type SlotLook } from '../../project/backdrop';

/** A corner's sRGB r, g, b, a as one word, with red in the low byte. */
export type CornerColor = (corner: number) => number;

export const OPAQUE = 255 << 24;

export function isPainted({ layers }: Surface): boolean {
  return layers.filter(isShown).some(hasPaint);
}

/** The unlit colour that the viewport shows at the corners of one slot's faces. */
export function cornerColors(
  { corners, uvs, tints }: Mesh,
  { offset, gain }: Composite,
  look: SlotLook,
): CornerColor {
  const under = new Uint8Array(4);
  return (corner) => {
    const at = corners[corner] * 4;
    if (!gain) return offset[at] | (offset[at + 1] << 8) | (offset[at + 2] << 16) | OPAQUE;
    writeBackdrop(
      under,
      0,
      look,
      uvs ? uvs[corner * 2] : 0,
      uvs ? uvs[corner * 2 + 1] : 0,
      tints,
      corner * 4,
    );
    let word = OPAQUE;
    for (let channel = 0; channel < 3; channel++) {
      const byte = offset[at + channel] + (gain[at + channel] * under[channel]) / 255 + 0.5;
      word |= (byte < 255 ? byte : 255) << (channel * 8);
    }
    return word;
  };
}

/** The unlit colour of each vertex, as r, g, b and an unused byte. On a border it is that of one side. */
export function writeVertexColors(
  { offset, gain, backdrop }: Composite,
  out: Uint8ClampedArray,
  start: number,
  end: number,
): void {
  if (!gain) return out.set(offset.subarray(start * 4, end * 4), start * 4);
  const under = backdrop.colors;
  for (let i = start * 4; i < end * 4; i++) out[i] = offset[i] + (gain[i] * under[i]) / 255;
}
