import {
  CHROMA_DC_TOKENS,
  CHROMA_DC_TOTAL_ZEROS,
  RUN_BEFORE,
  TOKENS_BY_CONTEXT,
  TOTAL_ZEROS,
  type CodeTable,
} from './code-tables';
import type { NalWriter } from './nal-writer';
import type { Picture } from './picture';
import { FIRST_CHROMA_BLOCK, FIRST_CHROMA_DC_BLOCK, LUMA_DC_BLOCK, type Residual } from './residual';

/** Luma blocks are stored quarter by quarter. */
const LUMA_ORDER = [0, 1, 4, 5, 2, 3, 6, 7, 8, 9, 12, 13, 10, 11, 14, 15];

/** Writes a macroblock's levels with context-adaptive variable-length codes (clauses 7.3.5.3 and 9.2). */
export class CavlcWriter {
  /** The number of levels in each 4 × 4 block of the frame, laid out like the picture's samples. */
  private readonly counts: Uint8Array;
  private readonly countStride: number;
  // The block being written, from its last level to its first.
  private readonly values = new Int16Array(16);
  private readonly places = new Uint8Array(16);

  constructor(
    private readonly out: NalWriter,
    private readonly picture: Picture,
    private readonly residual: Residual,
  ) {
    this.countStride = picture.columns * 4;
    this.counts = new Uint8Array(this.countStride * picture.rows * 6);
  }

  beginFrame(): void {
    this.counts.fill(0);
  }

  write(column: number, row: number, isIntra: boolean): void {
    const { counts, countStride, picture } = this;
    const { pattern } = this.residual;
    const luma = 4 * (row * countStride + column);
    if (isIntra) this.writeBlock(LUMA_DC_BLOCK, 0, 16, this.tokensAt(luma, column, row));
    for (let i = 0; i < 16; i++) {
      if ((pattern & (1 << (i >> 2))) === 0) continue;
      const block = LUMA_ORDER[i];
      const x = block & 3;
      const y = block >> 2;
      const at = luma + y * countStride + x;
      counts[at] = this.writeBlock(block, isIntra ? 1 : 0, 16, this.tokensAt(at, column + x, row + y));
    }
    if (pattern < 16) return;
    this.writeBlock(FIRST_CHROMA_DC_BLOCK, 0, 4, CHROMA_DC_TOKENS);
    this.writeBlock(FIRST_CHROMA_DC_BLOCK + 1, 0, 4, CHROMA_DC_TOKENS);
    if (pattern < 32) return;
    const chroma = (4 * picture.rows + 2 * row) * countStride + 2 * column;
    for (let i = 0; i < 8; i++) {
      const x = i & 1;
      const y = (i >> 1) & 1;
      const at = chroma + (i >> 2) * 2 * picture.columns + y * countStride + x;
      counts[at] = this.writeBlock(FIRST_CHROMA_BLOCK + i, 1, 16, this.tokensAt(at, column + x, row + y));
    }
  }

  /** `left` and `top` are 0 for a block on that edge of the picture. */
  private tokensAt(at: number, left: number, top: number): CodeTable {
    const { counts } = this;
    const sum = (left > 0 ? counts[at - 1] : 0) + (top > 0 ? counts[at - this.countStride] : 0);
    return TOKENS_BY_CONTEXT[left > 0 && top > 0 ? (sum + 1) >> 1 : sum];
  }

  /** Writes the levels from `first` up to `end` in the scan, and returns how many were not zero. */
  private writeBlock(block: number, first: number, end: number, tokens: CodeTable): number {
    const { out, values, places } = this;
    const { levels, masks } = this.residual;
    let count = 0;
    let ones = 0;
    let signs = 0;
    for (let mask = masks[block]; mask !== 0; count++) {
      const place = 31 - Math.clz32(mask);
      const value = levels[block * 16 + place];
      mask ^= 1 << place;
      values[count] = value;
      places[count] = place;
      if (ones === count && ones < 3 && value * value === 1) {
        ones++;
        signs = 2 * signs + (value < 0 ? 1 : 0);
      }
    }
    const token = tokens[count][ones];
    out.bits(((token >> 5) << ones) | signs, (token & 31) + ones);
    if (count === 0) return 0;
    if (ones < count) this.writeLevels(count, ones);
    if (count === end - first) return count;

    let zeros = places[0] + 1 - first - count;
    const total = (end === 4 ? CHROMA_DC_TOTAL_ZEROS : TOTAL_ZEROS)[count - 1][zeros];
    out.bits(total >> 5, total & 31);
    for (let i = 1; i < count && zeros > 0; i++) {
      const run = places[i - 1] - places[i] - 1;
      const code = RUN_BEFORE[zeros > 7 ? 6 : zeros - 1][run];
      out.bits(code >> 5, code & 31);
      zeros -= run;
    }
    return count;
  }

  /** Clause 9.2.2. At this quantiser no level outgrows the 12-bit escape, the longest that Baseline allows. */
  private writeLevels(count: number, ones: number): void {
    const { out, values } = this;
    let suffixLength = count > 10 && ones < 3 ? 1 : 0;
    for (let i = ones; i < count; i++) {
      const value = values[i];
      const magnitude = value < 0 ? -value : value;
      let code = 2 * magnitude - (value < 0 ? 1 : 2);
      if (i === ones && ones < 3) code -= 2; // This level is known not to be a one.
      const escape = suffixLength === 0 ? 30 : 15 << suffixLength;
      if (code >= escape) {
        out.bits(1, 16);
        out.bits(code - escape, 12);
      } else if (suffixLength === 0 && code >= 14) {
        out.bits(16 | (code - 14), 19);
      } else {
        const marker = 1 << suffixLength;
        out.bits(marker | (code & (marker - 1)), (code >> suffixLength) + 1 + suffixLength);
      }
      if (suffixLength === 0) suffixLength = 1;
      if (suffixLength < 6 && magnitude > 3 << (suffixLength - 1)) suffixLength++;
    }
  }
}
