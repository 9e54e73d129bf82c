// Nearly all of an OBJ is `v`, `vt`, `vn` and `f` lines. These loops read them straight from the bytes, and compare
// with literal character codes because Hermes looks a named constant up on every use:
// 10 LF, 13 CR, 32 space, 35 #, 43 +, 44 comma, 45 -, 46 point, 47 /, 69 and 101 E.
// `byte ^ 48` is a digit's value, and is 10 or more for anything else, the end of the file included.
import { quoted } from '../model/refusals';
import { faultAt, gapAt, textOf, wordEnd } from './lines';

export const MOST_NUMBERS = 7;
const POWERS_OF_TEN = Float64Array.from({ length: 309 }, (_, power) => Number(`1e${power}`));

/** What reading a line of numbers found besides them. */
export interface NumberNotes {
  count: number;
  /** Where the last word that is not a finite number starts, or -1. Its value is NaN. */
  badAt: number;
  /** Where a decimal point and a decimal comma were last seen, or -1. */
  pointAt: number;
  commaAt: number;
}

/** Writes a line's first numbers from `values[first]` on. Returns where the line or its comment stops them. */
export function readNumbers(
  bytes: Uint8Array,
  at: number,
  values: Float32Array | Float64Array,
  first: number,
  notes: NumberNotes,
): number {
  const powers = POWERS_OF_TEN;
  let count = 0;
  let byte = bytes[at];
  for (;;) {
    while (byte === 32) byte = bytes[++at];
    if (!(byte > 35)) {
      if (byte === 10 || byte === 13 || byte === 35 || byte === undefined) break;
      if (byte < 32) {
        byte = bytes[++at];
        continue;
      }
    }
    const start = at;
    const isNegative = byte === 45;
    if (isNegative || byte === 43) byte = bytes[++at];
    let digits = -at;
    let value = 0;
    let digit;
    for (; (digit = bytes[at] ^ 48) < 10; at++) value = value * 10 + digit;
    byte = bytes[at];
    let power = 0;
    if (byte === 46 || (byte === 44 && bytes[at + 1] >= 48)) {
      if (byte === 46) notes.pointAt = at;
      else notes.commaAt = at;
      power = at + 1;
      while ((digit = bytes[++at] ^ 48) < 10) value = value * 10 + digit;
      byte = bytes[at];
      power -= at;
      digits--;
    }
    digits += at;
    if (byte > 32 || digits === 0) {
      if (digits === 0 && gapAt(bytes, start) > 0) {
        at = start + gapAt(bytes, start);
        byte = bytes[at];
        continue;
      }
      if (byte === 101 || byte === 69) {
        const sign = bytes[++at] === 45 ? -1 : 1;
        if (sign < 0 || bytes[at] === 43) at++;
        let exponent = (bytes[at] ^ 48) < 10 ? 0 : NaN;
        for (; (digit = bytes[at] ^ 48) < 10; at++) exponent = exponent * 10 + digit;
        byte = bytes[at];
        power += sign * exponent;
      }
      if (byte === 44 && !(bytes[at + 1] > 32)) byte = bytes[++at];
      // Old Windows programs write infinity as 1.#INF, which must not pass for 1 and a comment.
      const isComment = byte === 35 && bytes[at - 1] !== 46;
      if (digits === 0 || (byte > 32 && !isComment && gapAt(bytes, at) === 0)) {
        value = NaN;
        at = wordEnd(bytes, start + 1);
        byte = bytes[at];
      }
    }
    value = power > 0 ? value * powers[power] : value / powers[power < -308 ? 308 : 0 - power];
    if (!(value < 3.4e38)) {
      value = NaN;
      notes.badAt = start;
    }
    if (count < 7) values[first + count] = isNegative ? -value : value;
    count++;
  }
  notes.count = count;
  return at;
}

/** The corners of all faces so far, and how many of each thing they can refer to. */
export interface Corners {
  /** Counted from 0. */
  points: Uint32Array;
  /** Counted from 1, with 0 for none. */
  uvs: Uint32Array;
  normals: Uint32Array;
  size: number;
  pointCount: number;
  uvCount: number;
  normalCount: number;
  /** The highest vertex that a face named before the file gave it, and where. */
  earlyPoint: number;
  earlyPointAt: number;
  /** Some corner names a UV or a normal that the file had not given. */
  hasEarlyRows: boolean;
}

/** Appends the corners of one `f` line. Returns where the line or its comment stops them. */
export function readCorners(bytes: Uint8Array, at: number, corners: Corners): number {
  const { points, uvs, normals, pointCount, uvCount, normalCount } = corners;
  let size = corners.size;
  let byte = bytes[at];
  for (;;) {
    while (byte === 32) byte = bytes[++at];
    const start = at;
    let digit;
    let isRelative = false;
    let index = byte ^ 48;
    if (index > 9) {
      if (byte === 10 || byte === 13 || byte === 35 || byte === undefined) break;
      if (byte !== 45 && byte !== 43) {
        const gap = byte < 32 ? 1 : gapAt(bytes, at);
        if (gap === 0) throw badCorner(bytes, start);
        byte = bytes[(at += gap)];
        continue;
      }
      isRelative = byte === 45;
      index = 0;
    }
    while ((digit = bytes[++at] ^ 48) < 10) index = index * 10 + digit;
    byte = bytes[at];
    if (index > pointCount || index === 0) noteEarlyPoint(bytes, start, isRelative ? -index : index, corners);
    points[size] = isRelative ? pointCount - index : index - 1;
    for (let part = 0; byte === 47; part++) {
      byte = bytes[at + 1];
      if (byte === 45 || byte === 43) at++;
      isRelative = byte === 45;
      index = 0;
      while ((digit = bytes[++at] ^ 48) < 10) index = index * 10 + digit;
      byte = bytes[at];
      if (index === 0) continue;
      const count = part === 0 ? uvCount : normalCount;
      if (index > count) {
        corners.hasEarlyRows = true;
        if (isRelative || index > 0xffffffff) index = 0xffffffff;
      } else if (isRelative) index = count + 1 - index;
      if (part === 0) uvs[size] = index;
      else if (part === 1) normals[size] = index;
    }
    if (byte > 32 && byte !== 35 && gapAt(bytes, at) === 0) throw badCorner(bytes, start);
    size++;
  }
  corners.size = size;
  return at;
}

function badCorner(bytes: Uint8Array, at: number): Error {
  const word = textOf(bytes, at, wordEnd(bytes, at + 1));
  return faultAt(bytes, at, `has ${quoted(word)} where a vertex number should be`);
}

/** A face may come before its vertices, so a high number is judged at the file's end. */
function noteEarlyPoint(bytes: Uint8Array, at: number, index: number, corners: Corners): void {
  if (index < 0) throw faultAt(bytes, at, `uses vertex ${index} of ${corners.pointCount}`);
  if (index === 0) {
    throw bytes[at] === 48
      ? faultAt(bytes, at, 'uses vertex 0, but vertices count from 1')
      : badCorner(bytes, at);
  }
  if (index <= corners.earlyPoint) return;
  corners.earlyPoint = index;
  corners.earlyPointAt = at;
}
