import type { Picture } from './picture';

/** The one quantiser of every frame, luma and chroma alike. */
export const QUANTISER = 20;
// Its steps (clause 8.5.9), for coefficients whose row and column are both even, one of each, and both odd.
const EVEN_STEP = 13 << 3;
const MIXED_STEP = 16 << 3;
const ODD_STEP = 20 << 3;
// The same steps on the scale of the forward transform, whose gain differs by position.
const EVEN_SIZE = (EVEN_STEP * 16) / 64;
const MIXED_SIZE = (MIXED_STEP * 20) / 64;
const ODD_SIZE = (ODD_STEP * 25) / 64;
/** Rounding below a half favours zeros, which are nearly free. */
const INTRA_ROUNDING = 1 / 3;
const INTER_ROUNDING = 1 / 5;
/** A 4 × 4 block that varies less than this about its mean, in summed squares, is coded as flat. */
const FLAT_ENERGY = 56;

/** The place in the zig-zag scan of each coefficient, row by row. */
const SCAN = [0, 1, 5, 6, 2, 4, 7, 12, 3, 8, 11, 13, 9, 10, 14, 15];

// Blocks of a macroblock: 16 of luma row by row, 4 of Cb, 4 of Cr, then the blocks made of their DC terms.
export const FIRST_CHROMA_BLOCK = 16;
export const LUMA_DC_BLOCK = 24;
export const FIRST_CHROMA_DC_BLOCK = 25;
const BLOCK_COUNT = 27;

/** The 4-point Hadamard transform, in place. */
function hadamard(values: Int32Array, at: number, step: number): void {
  const a = values[at];
  const b = values[at + step];
  const c = values[at + 2 * step];
  const d = values[at + 3 * step];
  values[at] = a + b + c + d;
  values[at + step] = a + b - c - d;
  values[at + 2 * step] = a - b - c + d;
  values[at + 3 * step] = a - b + c - d;
}

function transformLumaDc(values: Int32Array): void {
  for (let i = 0; i < 4; i++) hadamard(values, i * 4, 1);
  for (let i = 0; i < 4; i++) hadamard(values, i, 4);
}

function transformChromaDc(values: Int32Array, at: number): void {
  const a = values[at];
  const b = values[at + 1];
  const c = values[at + 2];
  const d = values[at + 3];
  values[at] = a + b + c + d;
  values[at + 1] = a - b + c - d;
  values[at + 2] = a + b - c - d;
  values[at + 3] = a - b - c + d;
}

/** Quantises what a macroblock's prediction got wrong, and corrects the decoded picture as a decoder will. */
export class Residual {
  /** 16 for each block, in scan order. */
  readonly levels = new Int16Array(BLOCK_COUNT * 16);
  /** For each block, a bit for every level that is not zero. */
  readonly masks = new Uint16Array(BLOCK_COUNT);
  /** coded_block_pattern: a bit for each luma quarter, plus 16 for chroma DC alone or 32 for chroma in full. */
  pattern = 0;

  private readonly dc = new Int32Array(LUMA_DC_BLOCK);
  private readonly halfway = new Int32Array(16);
  /** Where each block starts, from the start of its plane's part of the macroblock. */
  private readonly offsets: number[];
  private rounding = INTRA_ROUNDING;

  constructor(private readonly picture: Picture) {
    const { stride } = picture;
    this.offsets = Array.from({ length: LUMA_DC_BLOCK }, (_, block) =>
      block < FIRST_CHROMA_BLOCK
        ? 4 * ((block >> 2) * stride + (block & 3))
        : 4 * (((block >> 1) & 1) * stride + (block & 1)),
    );
  }

  code(column: number, row: number, isIntra: boolean): void {
    const { picture } = this;
    this.levels.fill(0);
    this.masks.fill(0);
    this.rounding = isIntra ? INTRA_ROUNDING : INTER_ROUNDING;
    const at = picture.lumaAt(column, row);
    const luma = isIntra ? this.codeIntraLuma(at) : this.codeInterLuma(at);
    const cb = this.codeChroma(picture.chromaAt(column, row, 0), 0);
    const cr = this.codeChroma(picture.chromaAt(column, row, 1), 1);
    this.pattern = luma | (cb > cr ? cb : cr);
  }

  private codeInterLuma(start: number): number {
    const { offsets, masks } = this;
    let pattern = 0;
    for (let block = 0; block < 16; block++) {
      const at = start + offsets[block];
      const dc = this.quantise(this.transform(at, block), EVEN_SIZE, block, 0);
      if (masks[block] === 0) continue;
      this.correct(at, block, dc * EVEN_STEP);
      pattern |= 1 << (((block >> 2) & 2) | ((block >> 1) & 1));
    }
    return pattern;
  }

  /** Clause 8.5.10. */
  private codeIntraLuma(start: number): number {
    const { offsets, masks, dc } = this;
    let detail = 0;
    for (let block = 0; block < 16; block++) {
      dc[block] = this.transform(start + offsets[block], block);
      detail |= masks[block];
    }
    transformLumaDc(dc);
    for (let i = 0; i < 16; i++) dc[i] = this.quantise(dc[i], 4 * EVEN_SIZE, LUMA_DC_BLOCK, SCAN[i]);
    if ((detail | masks[LUMA_DC_BLOCK]) === 0) return 0;
    transformLumaDc(dc);
    for (let block = 0; block < 16; block++)
      this.correct(start + offsets[block], block, (dc[block] * EVEN_STEP) / 4);
    return detail === 0 ? 0 : 15;
  }

  /** Clause 8.5.11. */
  private codeChroma(start: number, plane: number): number {
    const { offsets, masks, dc } = this;
    const first = FIRST_CHROMA_BLOCK + 4 * plane;
    const end = first + 4;
    const dcBlock = FIRST_CHROMA_DC_BLOCK + plane;
    let detail = 0;
    for (let block = first; block < end; block++) {
      dc[block] = this.transform(start + offsets[block], block);
      detail |= masks[block];
    }
    transformChromaDc(dc, first);
    for (let i = first; i < end; i++) dc[i] = this.quantise(dc[i], 2 * EVEN_SIZE, dcBlock, i - first);
    if ((detail | masks[dcBlock]) === 0) return 0;
    transformChromaDc(dc, first);
    for (let block = first; block < end; block++)
      this.correct(start + offsets[block], block, (dc[block] * EVEN_STEP) / 2);
    return detail === 0 ? 16 : 32;
  }

  private quantise(coefficient: number, size: number, block: number, place: number): number {
    const level = (coefficient / size + (coefficient < 0 ? -this.rounding : this.rounding)) | 0;
    if (level !== 0) {
      this.levels[block * 16 + place] = level;
      this.masks[block] |= 1 << place;
    }
    return level;
  }

  /** Transforms a 4 × 4 block's error and quantises all but the DC term, which it returns. */
  private transform(at: number, block: number): number {
    const { source, decoded, stride } = this.picture;
    const { halfway } = this;
    let sum = 0;
    let energy = 0;
    for (let to = 0, line = at; to < 4; to++, line += stride) {
      let i = line;
      const a = source[i] - decoded[i];
      const b = source[++i] - decoded[i];
      const c = source[++i] - decoded[i];
      const d = source[++i] - decoded[i];
      const total = a + b + c + d;
      const outer = a - d;
      const inner = b - c;
      sum += total;
      energy += a * a + b * b + c * c + d * d;
      halfway[to] = total;
      halfway[to + 4] = 2 * outer + inner;
      halfway[to + 8] = a + d - b - c;
      halfway[to + 12] = outer - 2 * inner;
    }
    if (energy - (sum * sum) / 16 >= FLAT_ENERGY) this.quantiseColumns(block);
    return sum;
  }

  private quantiseColumns(block: number): void {
    const { halfway } = this;
    const deadZone = 1 - this.rounding;
    for (let x = 0, i = 0; x < 4; x++) {
      const a = halfway[i++];
      const b = halfway[i++];
      const c = halfway[i++];
      const d = halfway[i++];
      const evenSize = x & 1 ? MIXED_SIZE : EVEN_SIZE;
      const oddSize = x & 1 ? ODD_SIZE : MIXED_SIZE;
      // Most coefficients vanish, and comparing squares here is cheaper than a call to find that out.
      const evenLeast = evenSize * evenSize * deadZone * deadZone;
      const oddLeast = oddSize * oddSize * deadZone * deadZone;
      const row0 = a + b + c + d;
      const row1 = 2 * (a - d) + b - c;
      const row2 = a + d - b - c;
      const row3 = a - d - 2 * (b - c);
      if (x > 0 && row0 * row0 >= evenLeast) this.quantise(row0, evenSize, block, SCAN[x]);
      if (row1 * row1 >= oddLeast) this.quantise(row1, oddSize, block, SCAN[x + 4]);
      if (row2 * row2 >= evenLeast) this.quantise(row2, evenSize, block, SCAN[x + 8]);
      if (row3 * row3 >= oddLeast) this.quantise(row3, oddSize, block, SCAN[x + 12]);
    }
  }

  /** Adds a block's decoded residual to the prediction (clause 8.5.12). `dc` is already scaled. */
  private correct(at: number, block: number, dc: number): void {
    if (this.masks[block] <= 1) return this.brighten(at, (dc + 32) >> 6);
    const { decoded, stride } = this.picture;
    const { halfway, levels } = this;
    const scan = SCAN;
    const base = block * 16;
    for (let y = 0, i = 0; y < 4; y++, i += 4) {
      const evenStep = y & 1 ? MIXED_STEP : EVEN_STEP;
      const oddStep = y & 1 ? ODD_STEP : MIXED_STEP;
      const a = y === 0 ? dc : levels[base + scan[i]] * evenStep;
      const b = levels[base + scan[i + 1]] * oddStep;
      const c = levels[base + scan[i + 2]] * evenStep;
      const d = levels[base + scan[i + 3]] * oddStep;
      const outer = b + (d >> 1);
      const inner = (b >> 1) - d;
      halfway[y] = a + c + outer;
      halfway[y + 4] = a - c + inner;
      halfway[y + 8] = a - c - inner;
      halfway[y + 12] = a + c - outer;
    }
    for (let top = at, i = 0; i < 16; top++) {
      const a = halfway[i++] + 32;
      const b = halfway[i++];
      const c = halfway[i++];
      const d = halfway[i++];
      const outer = b + (d >> 1);
      const inner = (b >> 1) - d;
      let to = top;
      let value = decoded[to] + ((a + c + outer) >> 6);
      decoded[to] = value < 0 ? 0 : value > 255 ? 255 : value;
      value = decoded[(to += stride)] + ((a - c + inner) >> 6);
      decoded[to] = value < 0 ? 0 : value > 255 ? 255 : value;
      value = decoded[(to += stride)] + ((a - c - inner) >> 6);
      decoded[to] = value < 0 ? 0 : value > 255 ? 255 : value;
      value = decoded[(to += stride)] + ((a + c - outer) >> 6);
      decoded[to] = value < 0 ? 0 : value > 255 ? 255 : value;
    }
  }

  private brighten(at: number, amount: number): void {
    if (amount === 0) return;
    const { decoded, stride } = this.picture;
    for (let line = at, end = at + 4 * stride; line < end; line += stride) {
      for (let i = line, lineEnd = line + 4; i < lineEnd; i++) {
        const value = decoded[i] + amount;
        decoded[i] = value < 0 ? 0 : value > 255 ? 255 : value;
      }
    }
  }
}
