import { strFromU8 } from 'fflate';
import type { Refusal } from '../../errors/refusal';
import { unreadable } from '../model/refusals';

const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;
export const SPACE = 32;
export const HASH = 35;
const BACKSLASH = 92;

/** The place of the line break at or after `at`, or the file's end. */
export function lineEnd(bytes: Uint8Array, at: number): number {
  for (let byte = bytes[at]; byte > 13 || (byte !== 10 && byte !== 13 && byte !== undefined);)
    byte = bytes[++at];
  return at;
}

/** The place of the first blank at or after `at`, or the file's end. */
export function wordEnd(bytes: Uint8Array, at: number): number {
  while (bytes[at] > SPACE && gapAt(bytes, at) === 0) at++;
  return at;
}

/**
 * How many bytes to skip for the unusual blanks: a backslash that wraps the line, a no-break space that came
 * with pasted text, or the byte order mark of a second file joined to the first. 0 for anything else.
 */
export function gapAt(bytes: Uint8Array, at: number): number {
  const byte = bytes[at];
  if (byte === 0xc2) return bytes[at + 1] === 0xa0 ? 2 : 0;
  if (byte === 0xef) return bytes[at + 1] === 0xbb && bytes[at + 2] === 0xbf ? 3 : 0;
  if (byte !== BACKSLASH) return 0;
  let end = at + 1;
  while (bytes[end] === SPACE || bytes[end] === 9) end++;
  const blanksEnd = end;
  while (bytes[end] === CARRIAGE_RETURN) end++;
  if (bytes[end] === LINE_FEED) end++;
  return end > blanksEnd || end === bytes.length ? end - at : 0;
}

export function textOf(bytes: Uint8Array, start: number, end: number): string {
  return strFromU8(bytes.subarray(start, end));
}

/** A refusal that begins with the number of the line that holds byte `at`. */
export function faultAt(bytes: Uint8Array, at: number, fault: string): Refusal {
  let line = 1;
  for (let i = 0; i < at; i++) {
    const byte = bytes[i];
    if (byte === LINE_FEED || (byte === CARRIAGE_RETURN && bytes[i + 1] !== LINE_FEED)) line++;
  }
  return unreadable(`Line ${line} ${fault}.`);
}
