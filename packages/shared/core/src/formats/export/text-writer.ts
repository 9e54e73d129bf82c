import { strToU8 } from 'fflate';
import type { Job } from '../../jobs/job';
import { viewOf } from '../../math/bytes';
import { settled, type ByteSink } from '../project/bytes';
import { NUMBER_ROOM, putDecimal, wordOf } from './digits';

const PIECE = 256 * 1024;

/** Writes rows `start` to `end` from `at` on, and returns the place after them. */
export type PutRows = (view: DataView, at: number, start: number, end: number) => number;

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

  /** Puts `text` in place of the separator that the last row ended with. */
  endRows(text: string): void {
    this.filled--;
    this.add(text);
  }

  /** `roomFor` says how many bytes a run of rows can take at most. */
  *addRows(count: number, roomFor: (start: number, end: number) => number, put: PutRows): Job<void> {
    for (let start = 0; start < count; start += 2048) {
      const end = Math.min(count, start + 2048);
      if (this.filled >= PIECE) yield* this.flush();
      this.makeRoom(roomFor(start, end));
      this.filled = put(viewOf(this.bytes), this.filled, start, end);
      yield end / count;
    }
  }

  /** Rows of `width` numbers. `before` and `after` have one to four characters, and `between` has one. */
  addTuples(
    values: Float32Array,
    width: number,
    decimals: number,
    [before, between, after]: readonly [string, string, string],
  ): Job<void> {
    const [opening, first, separator, closing] = [before, before.slice(-1), between, after].map(wordOf);
    const [openingSize, closingSize] = [before.length - 1, after.length];
    return this.addRows(
      values.length / width,
      (start, end) => (end - start) * (width + 1) * NUMBER_ROOM,
      (view, at, start, end) => {
        for (let i = start * width, last = end * width; i < last; at += closingSize) {
          if (openingSize > 0) view.setInt32(at, opening, true);
          at = putDecimal(view, at + openingSize, first, values[i++], decimals);
          for (let k = 1; k < width; k++) at = putDecimal(view, at, separator, values[i++], decimals);
          view.setInt32(at, closing, true);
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
