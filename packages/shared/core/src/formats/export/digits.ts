// Numbers as text, four characters to a write. A write may spill up to seven bytes past the text's end.
import { inChunks, type Job } from '../../jobs/job';

/** Room for any number, a separator and the spill. */
export const NUMBER_ROOM = 56;
export const MOST_DECIMALS = 20;
const HALF_STEPS = Array.from({ length: MOST_DECIMALS + 1 }, (_, decimals) => 0.5 / 10 ** decimals);
/** How a number below 1 starts, after a gap for the character before it. */
const [PLUS_ZERO, MINUS_ZERO] = ['0.', '-0.'].map((text) => wordOf(text) << 8);
const POINT = wordOf('.');

/** The four digits of each number below 10,000, with the first in the low byte. Hermes reads a plain array faster. */
const QUADS: number[] = [];
for (let i = 0; i < 10_000; i++)
  QUADS.push(0x30303030 | (i / 1000) | (((i / 100) % 10) << 8) | (((i / 10) % 10) << 16) | ((i % 10) << 24));

/** Up to four ASCII characters as the word that spells them. */
export function wordOf(text: string): number {
  return [...text].reduce((word, letter, place) => word | (letter.charCodeAt(0) << (place * 8)), 0);
}

/** Writes a whole number below 2^31 at `at`, and returns the place after it. */
export function putWhole(view: DataView, at: number, value: number): number {
  const high = (value / 10_000) | 0;
  if (high >= 10_000) at = putWhole(view, at, high);
  else {
    const lead = high === 0 ? value : high;
    const size = lead < 100 ? (lead < 10 ? 1 : 2) : lead < 1000 ? 3 : 4;
    view.setInt32(at, QUADS[lead] >> (32 - 8 * size), true);
    at += size;
    if (high === 0) return at;
  }
  view.setInt32(at, QUADS[value - high * 10_000], true);
  return at + 4;
}

/** Writes the character `before`, then a number with `decimals` places (at least one), and returns the place after it. */
export function putDecimal(
  view: DataView,
  at: number,
  before: number,
  value: number,
  decimals: number,
): number {
  // Eight decimals are always worked out, and those that are not wanted are left as spill.
  const size = (value < 0 ? -value : value) + HALF_STEPS[decimals];
  if (!(size < 2e9) || decimals > 8) return putText(view, at, before, value.toFixed(decimals));
  const whole = size | 0;
  if (whole < 10) {
    view.setInt32(at, before | (value < 0 ? MINUS_ZERO + (whole << 16) : PLUS_ZERO + (whole << 8)), true);
    at += value < 0 ? 4 : 3;
  } else {
    view.setInt32(at, before | MINUS_ZERO, true);
    at = putWhole(view, at + (value < 0 ? 2 : 1), whole);
    view.setUint8(at++, POINT);
  }
  const shifted = (size - whole) * 10_000;
  const high = shifted | 0;
  view.setInt32(at, QUADS[high], true);
  if (decimals > 4) view.setInt32(at + 4, QUADS[((shifted - high) * 10_000) | 0], true);
  return at + decimals;
}

function putText(view: DataView, at: number, before: number, text: string): number {
  view.setUint8(at++, before);
  for (let i = 0; i < text.length; i++) view.setUint8(at++, text.charCodeAt(i));
  return at;
}

/** Texts of up to eight characters, which take one write each. ASCII never spells a NaN, whose bits might change. */
export interface Labels {
  readonly texts: Float64Array;
  readonly sizes: Uint8Array;
}

/** A label for each of `count` numbers from `first` on. `before` is one character, or none. */
export function* labelsOf(first: number, count: number, before: string): Job<Labels> {
  const bytes = new Uint8Array((count + 1) * 8).fill(wordOf(before));
  const view = new DataView(bytes.buffer);
  const sizes = new Uint8Array(count);
  const indent = before.length;
  yield* inChunks(count, 32_768, (start, end) => {
    for (let i = start; i < end; i++) sizes[i] = putWhole(view, i * 8 + indent, first + i) - i * 8;
  });
  return { texts: new Float64Array(bytes.buffer), sizes };
}
