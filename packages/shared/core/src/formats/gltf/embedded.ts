import { strToU8 } from 'fflate';
import { inChunks, type Job } from '../../jobs/job';
import { unreadable } from '../model/refusals';
import { joinBytes } from '../project/bytes';

const SLICE_BYTES = 262_144;
const QUOTE = 34;
const COLON = 58;
const COMMA = 44;
const BACKSLASH = 92;
const PERCENT = 37;
const BLANK = 64;
const FOREIGN = 128;

/** The text just before the colon of a data URI, and the text from there to the payload. */
const BEFORE_COLON = /"uri"\s*:\s*"data$/i;
const AFTER_COLON = /^:[^",]*;base64,/i;
const REACH = 160;

const SEXTETS = new Uint8Array(256).fill(FOREIGN);
[...'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/'].forEach((letter, value) => {
  SEXTETS[letter.charCodeAt(0)] = value;
});
[...'= \t\r\n'].forEach((letter) => (SEXTETS[letter.charCodeAt(0)] = BLANK));
SEXTETS['-'.charCodeAt(0)] = 62;
SEXTETS['_'.charCodeAt(0)] = 63;

const asciiOf = (bytes: Uint8Array, start: number, end: number): string =>
  String.fromCharCode(...bytes.subarray(Math.max(0, start), end));

export interface LiftedJson {
  /** The JSON, with each base64 payload replaced by its number in `payloads`. */
  readonly json: Uint8Array;
  readonly payloads: readonly Uint8Array[];
}

/**
 * A .gltf is mostly base64. Making one string of it, and parsing that, would hold the thread for many seconds and
 * triple the memory, so the payloads are set aside first.
 */
export function* liftPayloads(bytes: Uint8Array): Job<LiftedJson> {
  const kept: Uint8Array[] = [];
  const payloads: Uint8Array[] = [];
  let keptUpTo = 0;
  for (let at = 0; at < bytes.length;) {
    const end = Math.min(bytes.length, at + SLICE_BYTES);
    const start = findPayload(bytes, at, end);
    at = start < 0 ? end : start;
    yield at / bytes.length;
    if (start < 0) continue;
    for (let found = -1; found < 0 && at < bytes.length;) {
      const slice = bytes.subarray(at, at + 4 * SLICE_BYTES);
      found = slice.indexOf(QUOTE);
      at += found < 0 ? slice.length : found;
      yield at / bytes.length;
    }
    kept.push(bytes.subarray(keptUpTo, start), strToU8(`${payloads.length}`));
    payloads.push(bytes.subarray(start, at));
    keptUpTo = at;
  }
  kept.push(bytes.subarray(keptUpTo));
  return { json: joinBytes(kept), payloads };
}

function findPayload(bytes: Uint8Array, start: number, end: number): number {
  for (let at = start; at < end; at++) {
    if (bytes[at] !== COLON || bytes[at - 5] !== QUOTE || bytes[at - 1] === QUOTE) continue;
    const isData =
      BEFORE_COLON.test(asciiOf(bytes, at - REACH, at)) && AFTER_COLON.test(asciiOf(bytes, at, at + REACH));
    if (isData) return bytes.indexOf(COMMA, at) + 1;
  }
  return -1;
}

export function isDataUri(uri: string): boolean {
  return /^data:/i.test(uri);
}

/** The bytes of a data URI from lifted JSON. */
export function* readDataUri(uri: string, payloads: readonly Uint8Array[]): Job<Uint8Array> {
  const comma = uri.indexOf(',');
  const data = uri.slice(comma + 1);
  if (!/;base64$/i.test(uri.slice(0, comma))) return strToU8(unescape(data), true);
  return yield* decodeBase64(payloads[Number(data)] ?? strToU8(data, true));
}

/** Takes the text as it stands in the JSON, where some writers escape `/`, `+`, `=` and line breaks. */
function* decodeBase64(text: Uint8Array): Job<Uint8Array> {
  const out = new Uint8Array(Math.ceil(text.length * 0.75));
  const state = { at: 0, size: 0, bits: 0, held: 0 };
  yield* inChunks(text.length, SLICE_BYTES, (_, end) => decodeRun(text, end, out, state));
  return out.subarray(0, state.size);
}

function decodeRun(
  text: Uint8Array,
  end: number,
  out: Uint8Array,
  state: { at: number; size: number; bits: number; held: number },
): void {
  const sextets = SEXTETS;
  let { at, size, bits, held } = state;
  while (at < end) {
    for (const last = held === 0 ? end - 4 : -1; at <= last; at += 4) {
      const a = sextets[text[at]];
      const b = sextets[text[at + 1]];
      const c = sextets[text[at + 2]];
      const d = sextets[text[at + 3]];
      if ((a | b | c | d) > 63) break;
      out[size++] = (a << 2) | (b >> 4);
      out[size++] = (b << 4) | (c >> 2);
      out[size++] = (c << 6) | d;
    }
    if (at >= end) break;
    let code = text[at++];
    if (code === BACKSLASH || code === PERCENT) {
      const escape = /^(?:\\u00|%)([\da-f]{2})|^\\([/nrt])/i.exec(asciiOf(text, at - 1, at + 5));
      if (escape) code = escape[1] ? parseInt(escape[1], 16) : (escape[2] === '/' ? '/' : ' ').charCodeAt(0);
      at += escape ? escape[0].length - 1 : 0;
    }
    const value = sextets[code];
    if (value === FOREIGN) throw unreadable('Its embedded data is not valid base64.');
    if (value === BLANK) continue;
    bits = ((bits & 63) << 6) | value;
    held += 6;
    if (held >= 8) out[size++] = bits >> (held -= 8);
  }
  Object.assign(state, { at, size, bits, held });
}
