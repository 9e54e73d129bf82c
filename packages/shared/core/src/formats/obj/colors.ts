import { inChunks, type Job } from '../../jobs/job';

const CHUNK = 32_768;

/** A ZBrush `#MRGB` line: eight hex digits a vertex, of which the first two are a mask. */
export interface PolypaintLine {
  readonly start: number;
  readonly end: number;
  /** The first vertex given since the last face before this line. */
  readonly firstPoint: number;
}

/** The colours that follow positions on `v` lines. */
export interface ListedColors {
  /** r, g, b, and 1 where there is a colour, per point. It may stop before the last point. */
  values: Float32Array;
  highest: number;
}

/** sRGB r, g, b, a per point, transparent where the file gives no colour. Null when it gives none at all. */
export function* pointColors(
  bytes: Uint8Array,
  points: number,
  listed: ListedColors,
  polypaint: readonly PolypaintLine[],
): Job<Uint8Array | null> {
  if (listed.values.length === 0 && polypaint.length === 0) return null;
  const colors = new Uint8ClampedArray(points * 4);
  const { values } = listed;
  // Colours from 0 to 1 often overshoot a little, so only a clearly higher value means bytes.
  const scale = listed.highest > 2 ? 1 : 255;
  yield* inChunks(Math.min(colors.length, values.length), 4 * CHUNK, (start, end) => {
    for (let i = start; i < end; i += 4) {
      colors[i] = values[i] * scale;
      colors[i + 1] = values[i + 1] * scale;
      colors[i + 2] = values[i + 2] * scale;
      colors[i + 3] = values[i + 3] * 255;
    }
  });

  // Where only some of a file's parts are painted, each block belongs to the vertices just before it.
  const coversAll = polypaint.reduce((total, { start, end }) => total + ((end - start) >> 3), 0) >= points;
  let point = 0;
  yield* inChunks(polypaint.length, CHUNK / 64, (first, last) => {
    for (const { start, end, firstPoint } of polypaint.slice(first, last)) {
      if (!coversAll) point = Math.max(point, firstPoint);
      for (let at = start; at + 8 <= end && point < points; at += 8, point++) {
        colors[point * 4] = hexPair(bytes, at + 2);
        colors[point * 4 + 1] = hexPair(bytes, at + 4);
        colors[point * 4 + 2] = hexPair(bytes, at + 6);
        colors[point * 4 + 3] = 255;
      }
    }
  });
  return new Uint8Array(colors.buffer);
}

/** A hex digit's low four bits are its value, less 9 for a letter of either case. */
function hexPair(bytes: Uint8Array, at: number): number {
  const high = bytes[at];
  const low = bytes[at + 1];
  return ((high & 15) + (high >> 6) * 9) * 16 + (low & 15) + (low >> 6) * 9;
}

/** The same colours as tints, where no colour is white. */
export function* asTints(colors: Uint8Array): Job<Uint8Array> {
  const words = new Uint32Array(colors.slice().buffer);
  yield* inChunks(words.length, 8 * CHUNK, (start, end) => {
    for (let i = start; i < end; i++) if (words[i] === 0) words[i] = 0xffffffff;
  });
  return new Uint8Array(words.buffer);
}
