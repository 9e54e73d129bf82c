import type { Picture } from './picture';

/** Intra16x16PredMode. The plane mode is left out: it costs more time than the bits that it saves are worth. */
const VERTICAL = 0;
const HORIZONTAL = 1;
const FLAT = 2;

/** Predicts a macroblock from the decoded samples above it and to its left (clauses 8.3.3 and 8.3.4). */
export class IntraPredictor {
  lumaMode = FLAT;
  private chromaMode = FLAT;
  private mean = 128;

  constructor(private readonly picture: Picture) {}

  /** intra_chroma_pred_mode, which numbers the same modes the other way round. */
  get chromaModeCode(): number {
    return FLAT - this.chromaMode;
  }

  /** Picks the luma mode, and returns its error over 32 luma samples. */
  choose(column: number, row: number): number {
    const { source, decoded, stride } = this.picture;
    const at = this.picture.lumaAt(column, row);
    // A missing neighbour is read from the block itself, and its mode ruled out by an infinite error.
    const above = row > 0 ? at - stride : at;
    const left = column > 0 ? at - 1 : at;
    let vertical = row > 0 ? 0 : Infinity;
    let horizontal = column > 0 ? 0 : Infinity;
    let flat = 0;
    const mean = (this.mean = this.edgeMean(at, column > 0, row > 0));
    for (let y = 0, line = 0; y < 16; y++, line += stride) {
      const beside = decoded[left + line];
      for (let x = (y * 3) & 7; x < 16; x += 8) {
        const sample = source[at + line + x];
        const over = decoded[above + x];
        vertical += sample > over ? sample - over : over - sample;
        horizontal += sample > beside ? sample - beside : beside - sample;
        flat += sample > mean ? sample - mean : mean - sample;
      }
    }
    const directed = vertical < horizontal ? vertical : horizontal;
    const direction = vertical < horizontal ? VERTICAL : HORIZONTAL;
    this.lumaMode = flat <= directed ? FLAT : direction;
    return flat < directed ? flat : directed;
  }

  predict(column: number, row: number): void {
    const { picture } = this;
    this.chromaMode = this.chooseChroma(column, row);
    this.fill(picture.lumaAt(column, row), 16, this.lumaMode, this.mean);
    this.fill(picture.chromaAt(column, row, 0), 8, this.chromaMode, 128);
    this.fill(picture.chromaAt(column, row, 1), 8, this.chromaMode, 128);
  }

  /** Chroma is judged by itself: following luma would drag a tint from the model across a flat backdrop. */
  private chooseChroma(column: number, row: number): number {
    // Flat chroma is used only where there is no neighbour, and so is always mid-grey.
    if (row === 0) return column === 0 ? FLAT : HORIZONTAL;
    if (column === 0) return VERTICAL;
    const { source, decoded, stride } = this.picture;
    let verticalExcess = 0;
    for (let plane = 0; plane < 2; plane++) {
      const at = this.picture.chromaAt(column, row, plane);
      for (let i = 0, line = at; i < 8; i++, line += stride) {
        const sample = source[line + 7 - i];
        const over = sample - decoded[at - stride + 7 - i];
        const beside = sample - decoded[line - 1];
        verticalExcess += over * over - beside * beside;
      }
    }
    return verticalExcess < 0 ? VERTICAL : HORIZONTAL;
  }

  private edgeMean(at: number, hasLeft: boolean, hasAbove: boolean): number {
    if (!hasLeft && !hasAbove) return 128;
    const { decoded, stride } = this.picture;
    let sum = 0;
    if (hasAbove) for (let i = at - stride, end = i + 16; i < end; i++) sum += decoded[i];
    if (hasLeft) for (let i = at - 1, end = i + 16 * stride; i < end; i += stride) sum += decoded[i];
    return hasLeft && hasAbove ? (sum + 16) >> 5 : (sum + 8) >> 4;
  }

  private fill(at: number, size: number, mode: number, mean: number): void {
    const { decoded, stride } = this.picture;
    const above = mode === VERTICAL ? decoded.subarray(at - stride, at - stride + size) : null;
    for (let line = at, end = at + size * stride; line < end; line += stride) {
      if (above) decoded.set(above, line);
      else decoded.fill(mode === FLAT ? mean : decoded[line - 1], line, line + size);
    }
  }
}
