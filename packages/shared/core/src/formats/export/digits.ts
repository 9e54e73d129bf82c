// Numbers as text, four characters to a write. A write may spill up to seven bytes past the text's end.

/** Room for any number, a separator and the spill. */
export const NUMBER_ROOM = 56;
export const MOST_DECIMALS = 20;
const POWERS = Array.from({ length: MOST_DECIMALS + 1 }, (_, exponent) => 10 ** exponent);
const [SPACE, MINUS, POINT, ZERO] = [32, 45, 46, 48];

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

/** Writes the character `before`, then a number with `decimals` places, and returns the place after it. */
export function putDecimal(
  view: DataView,
  at: number,
  before: number,
  value: number,
  decimals: number,
): number {
  const unit = POWERS[decimals];
  const scaled = (value < 0 ? -value : value) * unit + 0.5;
  if (!(scaled < 2e9) || decimals > 8) return putText(view, at, before, value.toFixed(decimals));
  const digits = scaled | 0;
  const whole = (digits / unit) | 0;
  const isNegative = value < 0 && digits > 0;
  if (whole < 10) {
    const rest = (ZERO + whole) | (POINT << 8);
    view.setInt32(at, before | ((isNegative ? MINUS | (rest << 8) : rest) << 8), true);
    at += isNegative ? 3 : 2;
  } else {
    view.setInt32(at, before | (MINUS << 8), true);
    at = putWhole(view, at + (isNegative ? 2 : 1), whole);
    view.setUint8(at, POINT);
  }
  const fraction = (digits - whole * unit) * POWERS[8 - decimals];
  if (fraction === 0) return at;
  const high = (fraction / 10_000) | 0;
  view.setInt32(at + 1, QUADS[high], true);
  if (decimals > 4) view.setInt32(at + 5, QUADS[fraction - high * 10_000], true);
  return at + 1 + decimals;
}

function putText(view: DataView, at: number, before: number, text: string): number {
  view.setUint8(at++, before);
  for (let i = 0; i < text.length; i++) view.setUint8(at++, text.charCodeAt(i));
  return at;
}

/** A space and a number below ten million, for each of a run of numbers. Each label takes one write. */
export class Labels {
  /** Eight characters each. ASCII never spells a NaN, whose bits a copy might change. */
  readonly texts: Float64Array;
  readonly sizes: Uint8Array;
  private readonly first: number;

  constructor(first: number, count: number) {
    this.first = first;
    this.texts = new Float64Array(count + 1);
    this.sizes = new Uint8Array(count);
  }

  readonly fill = (start: number, end: number): void => {
    const { first, sizes } = this;
    const bytes = new Uint8Array(this.texts.buffer);
    const view = new DataView(bytes.buffer);
    for (let i = start; i < end; i++) {
      bytes[i * 8] = SPACE;
      sizes[i] = putWhole(view, i * 8 + 1, first + i) - i * 8;
    }
  };
}
