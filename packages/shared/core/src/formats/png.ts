import { strToU8, Zlib } from 'fflate';
import { inChunks, type Job } from '../jobs/job';
import type { ImagePixels } from '../project/material';
import { crc32 } from './project/zip/crc';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const BITS = 8;
const RGBA = 6;
/** Each byte is stored as its difference from the pixel to its left. */
const SUB_FILTER = 1;
const BYTES_PER_SLICE = 16_384;

/** A PNG file of straight-alpha sRGB pixels. */
export function* encodePng({ width, height, rgba }: ImagePixels): Job<Uint8Array> {
  const header = Uint8Array.of(...bigEndian(width), ...bigEndian(height), BITS, RGBA, 0, 0, 0);
  const parts = [SIGNATURE, ...chunk('IHDR', header), ...chunk('sRGB', Uint8Array.of(0))];
  const deflater = new Zlib({ level: 1 }, (bytes) => parts.push(...chunk('IDAT', bytes)));
  yield* inChunks(height, Math.ceil(BYTES_PER_SLICE / (width * 4)), (start, end) =>
    deflater.push(filterRows(rgba, width * 4, start, end), end === height),
  );
  parts.push(...chunk('IEND', new Uint8Array(0)));
  const file = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
  parts.reduce((at, part) => (file.set(part, at), at + part.length), 0);
  return file;
}

function filterRows(rgba: Uint8Array, rowSize: number, start: number, end: number): Uint8Array {
  const rows = new Uint8Array((end - start) * (rowSize + 1));
  for (let row = start, to = 0; row < end; row++) {
    let from = row * rowSize;
    rows[to++] = SUB_FILTER;
    for (const second = from + 4; from < second;) rows[to++] = rgba[from++];
    for (const last = (row + 1) * rowSize; from < last; from++) rows[to++] = rgba[from] - rgba[from - 4];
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
