import { strToU8, Zlib } from 'fflate';
import { inChunks, stage, type Job } from '../jobs/job';
import type { ImagePixels } from '../project/material';
import { joinBytes } from './project/bytes';
import { crc32 } from './project/zip/crc';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const BITS = 8;
const [RGB, RGBA] = [2, 6];
/** Each byte is stored as its difference from the pixel to its left. */
const SUB_FILTER = 1;
const BYTES_PER_SLICE = 16_384;

/** A PNG file of straight-alpha sRGB pixels. An opaque one has no alpha, which leaves a quarter less to compress. */
export function* encodePng(pixels: ImagePixels): Job<Uint8Array> {
  const { width, height, rgba } = pixels;
  const hasAlpha = yield* stage(0, 0.02, findAlpha(rgba));
  const header = Uint8Array.of(
    ...bigEndian(width),
    ...bigEndian(height),
    BITS,
    hasAlpha ? RGBA : RGB,
    0,
    0,
    0,
  );
  const parts = [SIGNATURE, ...chunk('IHDR', header), ...chunk('sRGB', Uint8Array.of(0))];
  const deflater = new Zlib({ level: 1, mem: 4 }, (bytes) => parts.push(...chunk('IDAT', bytes)));
  const compress = inChunks(height, Math.ceil(BYTES_PER_SLICE / (width * 4)), (start, end) =>
    deflater.push(filterRows(pixels, hasAlpha, start, end), end === height),
  );
  yield* stage(0.02, 1, compress);
  return joinBytes([...parts, ...chunk('IEND', new Uint8Array(0))]);
}

function* findAlpha(rgba: Uint8Array): Job<boolean> {
  let isOpaque = true;
  yield* inChunks(rgba.length, 64 * BYTES_PER_SLICE, (start, end) => {
    let alpha = start + 3;
    if (isOpaque) while (alpha < end && rgba[alpha] === 255) alpha += 4;
    isOpaque = alpha >= end;
  });
  return !isOpaque;
}

function filterRows({ width, rgba }: ImagePixels, hasAlpha: boolean, start: number, end: number): Uint8Array {
  const pixelSize = hasAlpha ? 4 : 3;
  const rows = new Uint8Array((end - start) * (width * pixelSize + 1));
  const words = new Int32Array(new Uint8Array(rgba.subarray(start * width * 4, end * width * 4)).buffer);
  for (let row = start, from = 0, to = 0; row < end; row++) {
    rows[to++] = SUB_FILTER;
    for (let left = 0, last = from + width; from < last; to += pixelSize) {
      const word = words[from++];
      if (word === left) continue;
      rows[to] = word - left;
      rows[to + 1] = (word >> 8) - (left >> 8);
      rows[to + 2] = (word >> 16) - (left >> 16);
      if (hasAlpha) rows[to + 3] = (word >> 24) - (left >> 24);
      left = word;
    }
  }
  return rows;
}

function chunk(name: string, data: Uint8Array): Uint8Array[] {
  const type = strToU8(name);
  return [bigEndian(data.length), type, data, bigEndian(crc32(data, crc32(type)))];
}

function bigEndian(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}
