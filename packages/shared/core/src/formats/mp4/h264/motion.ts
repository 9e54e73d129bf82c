import type { Picture } from './picture';

/** In pixels. */
const SEARCH_RANGE = 48;
const SEARCH_STEPS = 8;
/** What a pixel of difference from the predicted vector costs, in units of sample error. */
const VECTOR_COST = 3;
/** An error over 32 samples that is mostly the quantiser's own noise. */
const GOOD_ENOUGH = 48;

function median(a: number, b: number, c: number): number {
  if (a > b) return b > c ? b : a > c ? c : a;
  return a > c ? a : b > c ? c : b;
}

/** Predicts a macroblock from the frame before, moved by whole pixels and never past the picture's edge. */
export class MotionPredictor {
  /** The current macroblock's vector. */
  x = 0;
  y = 0;
  /** The vector that a decoder expects from the neighbours (clause 8.4.1.3). */
  expectedX = 0;
  expectedY = 0;

  // One entry for each macroblock, with a border that is never inter-coded above and to the left.
  private readonly isInter: Uint8Array;
  private readonly vectorX: Int8Array;
  private readonly vectorY: Int8Array;
  private index = 0;
  private column = 0;
  private row = 0;
  private skipStaysStill = true;
  private error = 0;

  constructor(private readonly picture: Picture) {
    const count = (picture.columns + 1) * (picture.rows + 1);
    this.isInter = new Uint8Array(count);
    this.vectorX = new Int8Array(count);
    this.vectorY = new Int8Array(count);
  }

  /** Moves to a macroblock, with no motion. */
  begin(column: number, row: number): void {
    const { isInter, vectorX, vectorY } = this;
    const { columns } = this.picture;
    const index = (row + 1) * (columns + 1) + column + 1;
    const left = index - 1;
    const above = left - columns;
    const corner = column + 1 < columns ? above + 1 : above - 1;
    if (isInter[left] + isInter[above] + isInter[corner] === 1) {
      // The other two hold zero.
      this.expectedX = vectorX[left] + vectorX[above] + vectorX[corner];
      this.expectedY = vectorY[left] + vectorY[above] + vectorY[corner];
    } else {
      this.expectedX = median(vectorX[left], vectorX[above], vectorX[corner]);
      this.expectedY = median(vectorY[left], vectorY[above], vectorY[corner]);
    }
    this.skipStaysStill =
      column === 0 ||
      row === 0 ||
      (isInter[left] === 1 && (vectorX[left] | vectorY[left]) === 0) ||
      (isInter[above] === 1 && (vectorX[above] | vectorY[above]) === 0);
    this.index = index;
    this.column = column;
    this.row = row;
    this.x = this.y = 0;
  }

  /** Whether a skipped macroblock would get this vector (clause 8.4.1.1). */
  matchesSkip(): boolean {
    if (this.skipStaysStill) return this.x === 0 && this.y === 0;
    return this.x === this.expectedX && this.y === this.expectedY;
  }

  /** Walks downhill from the likeliest vectors, and returns the best one's error over 32 luma samples. */
  search(): number {
    this.error = Infinity;
    this.attempt(0, 0);
    this.attemptIfNew(this.expectedX, this.expectedY);
    // This macroblock's entry still holds its vector from the frame before.
    this.attemptIfNew(this.vectorX[this.index], this.vectorY[this.index]);
    for (let step = 0, lastX = NaN, lastY = NaN; step < SEARCH_STEPS && this.error > GOOD_ENOUGH; step++) {
      const { x, y } = this;
      if (x === lastX && y === lastY) break;
      if (x + 1 !== lastX) this.attempt(x + 1, y);
      if (x - 1 !== lastX) this.attempt(x - 1, y);
      if (y + 1 !== lastY) this.attempt(x, y + 1);
      if (y - 1 !== lastY) this.attempt(x, y - 1);
      lastX = x;
      lastY = y;
    }
    return this.error;
  }

  predict(): void {
    const { x, y, column, row, picture } = this;
    if (x === 0 && y === 0) return; // The decoded picture still holds the frame before.
    this.copy(picture.lumaAt(column, row), 16, y * picture.stride + x);
    this.predictChroma(picture.chromaAt(column, row, 0));
    this.predictChroma(picture.chromaAt(column, row, 1));
  }

  /** Records how the macroblock was coded, for its neighbours. */
  end(isInter: boolean): void {
    const { index } = this;
    this.isInter[index] = isInter ? 1 : 0;
    this.vectorX[index] = isInter ? this.x : 0;
    this.vectorY[index] = isInter ? this.y : 0;
  }

  private attemptIfNew(x: number, y: number): void {
    if ((x !== 0 || y !== 0) && (x !== this.x || y !== this.y)) this.attempt(x, y);
  }

  private attempt(x: number, y: number): void {
    const { source, reference, stride, rows } = this.picture;
    const left = this.column * 16 + x;
    const top = this.row * 16 + y;
    if (left < 0 || top < 0 || left > stride - 16 || top > (rows - 1) * 16) return;
    if (x * x + y * y > SEARCH_RANGE * SEARCH_RANGE) return;
    const best = this.error;
    const shift = y * stride + x;
    let error = VECTOR_COST * (Math.abs(x - this.expectedX) + Math.abs(y - this.expectedY));
    for (let i = 0, line = top * stride + left; i < 48 && error < best; i += 3, line += stride) {
      const at = line + (i & 7);
      const a = reference[at] - source[at - shift];
      const b = reference[at + 8] - source[at + 8 - shift];
      error += (a < 0 ? -a : a) + (b < 0 ? -b : b);
    }
    if (error >= best) return;
    this.error = error;
    this.x = x;
    this.y = y;
  }

  private copy(at: number, size: number, shift: number): void {
    const { decoded, reference, stride } = this.picture;
    for (let line = at, end = at + size * stride; line < end; line += stride) {
      decoded.set(reference.subarray(line + shift, line + shift + size), line);
    }
  }

  /** An odd vector falls between chroma samples (clause 8.4.2.2.2). */
  private predictChroma(at: number): void {
    const { decoded, reference, stride } = this.picture;
    const shift = (this.y >> 1) * stride + (this.x >> 1);
    const right = this.x & 1;
    const down = (this.y & 1) * stride;
    if (right + down === 0) return this.copy(at, 8, shift);
    for (let line = at, end = at + 8 * stride; line < end; line += stride) {
      for (let to = line, from = line + shift, lineEnd = line + 8; to < lineEnd; to++, from++) {
        const next = from + right;
        decoded[to] =
          (reference[from] + reference[next] + reference[from + down] + reference[next + down] + 2) >> 2;
      }
    }
  }
}
