import { strToU8 } from 'fflate';
import type { Job } from '../../jobs/job';
import { settled, type ByteSink } from '../project/bytes';

const PIECE = 256 * 1024;
/** Room for any number that `putDecimal` writes, and a separator. */
export const NUMBER_ROOM = 48;
export const MOST_DECIMALS = 20;
const POWERS = Array.from({ length: MOST_DECIMALS + 1 }, (_, exponent) => 10 ** exponent);

export const codeOf = (character: string): number => character.charCodeAt(0);

/** Writes a whole number below 2^31 at `at`, and returns the place after it. */
export function putWhole(bytes: Uint8Array, at: number, value: number): number {
  let end =
    at + (value < 1e3 ? (value < 10 ? 1 : value < 100 ? 2 : 3) : value < 1e4 ? 4 : value < 1e5 ? 5 : 6);
  for (let limit = 1e6; value >= limit; limit *= 10) end++;
  for (let place = end - 1; place > at; place--) {
    const rest = (value / 10) | 0;
    bytes[place] = 48 + value - rest * 10;
    value = rest;
  }
  bytes[at] = 48 + value;
  return end;
}

/** Writes a number rounded to `decimals` places, without trailing zeros, and returns the place after it. */
export function putDecimal(bytes: Uint8Array, at: number, value: number, decimals: number): number {
  const unit = POWERS[decimals];
  const scaled = (value < 0 ? -value : value) * unit + 0.5;
  if (!(scaled < 2e9)) return putLong(bytes, at, value, decimals);
  const digits = scaled | 0;
  if (value < 0 && digits > 0) bytes[at++] = 45;
  const whole = (digits / unit) | 0;
  if (whole < 10) bytes[at++] = 48 + whole;
  else at = putWhole(bytes, at, whole);
  let fraction = digits - whole * unit;
  if (fraction === 0) return at;
  bytes[at] = 46;
  for (let place = at + decimals; place > at; place--) {
    const rest = (fraction / 10) | 0;
    bytes[place] = 48 + fraction - rest * 10;
    fraction = rest;
  }
  at += decimals;
  while (bytes[at] === 48) at--;
  return at + 1;
}

function putLong(bytes: Uint8Array, at: number, value: number, decimals: number): number {
  const text = value.toFixed(decimals);
  for (let i = 0; i < text.length; i++) bytes[at++] = text.charCodeAt(i);
  return at;
}

/** Writes rows `start` to `end` from `at` on, and returns the place after them. */
export type PutRows = (bytes: Uint8Array, at: number, start: number, end: number) => number;

/** Text that is mostly numbers. Their digits go straight into bytes, since strings are slow on Hermes. */
export class TextWriter {
  private readonly sink: ByteSink;
  private bytes = new Uint8Array(2 * PIECE);
  private filled = 0;

  constructor(sink: ByteSink) {
    this.sink = sink;
  }

  add(text: string): void {
    const encoded = strToU8(text);
    this.makeRoom(encoded.length);
    this.bytes.set(encoded, this.filled);
    this.filled += encoded.length;
  }

  /** `roomFor` says how many bytes a run of rows can take at most. */
  *addRows(count: number, roomFor: (start: number, end: number) => number, put: PutRows): Job<void> {
    for (let start = 0; start < count; start += 2048) {
      const end = Math.min(count, start + 2048);
      this.makeRoom(roomFor(start, end));
      this.filled = put(this.bytes, this.filled, start, end);
      if (this.filled >= PIECE) yield* this.flush();
      yield end / count;
    }
  }

  /** A row of `width` numbers each, with `before` and `after` around it and `between` among them. */
  addTuples(
    values: Float32Array,
    width: number,
    decimals: number,
    [before, between, after]: readonly [string, string, string],
  ): Job<void> {
    const [opening, closing, separator] = [strToU8(before), strToU8(after), codeOf(between)];
    const [openingSize, closingSize] = [opening.length, closing.length];
    return this.addRows(
      values.length / width,
      (start, end) => (end - start) * (width * NUMBER_ROOM + openingSize + closingSize),
      (bytes, at, start, end) => {
        for (let i = start * width, last = end * width; i < last;) {
          for (let k = 0; k < openingSize; k++) bytes[at++] = opening[k];
          at = putDecimal(bytes, at, values[i++], decimals);
          for (let k = 1; k < width; k++) {
            bytes[at] = separator;
            at = putDecimal(bytes, at + 1, values[i++], decimals);
          }
          for (let k = 0; k < closingSize; k++) bytes[at++] = closing[k];
        }
        return at;
      },
    );
  }

  *flush(): Job<void> {
    const piece = this.bytes.slice(0, this.filled);
    this.filled = 0;
    yield* settled(this.sink(piece));
  }

  private makeRoom(size: number): void {
    if (this.filled + size <= this.bytes.length) return;
    const larger = new Uint8Array(2 * (this.filled + size));
    larger.set(this.bytes.subarray(0, this.filled));
    this.bytes = larger;
  }
}
