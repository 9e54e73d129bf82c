import { macroblocksAcross, type VideoFormat } from './format';

/**
 * The Y'CbCr 4:2:0 samples that the encoder works on, padded to whole macroblocks. Each array holds the luma
 * rows, then rows with Cb on the left and Cr on the right, so that one stride serves all three.
 */
export class Picture {
  readonly columns: number;
  readonly rows: number;
  readonly stride: number;
  /** What the frame should look like. */
  readonly source: Uint8Array;
  /** What a decoder makes of it. A macroblock is predicted here, then corrected in place. */
  readonly decoded: Uint8Array;
  /** What a decoder made of the frame before. */
  readonly reference: Uint8Array;

  constructor({ width, height }: VideoFormat) {
    this.columns = macroblocksAcross(width);
    this.rows = macroblocksAcross(height);
    this.stride = this.columns * 16;
    this.source = new Uint8Array(this.stride * this.rows * 24);
    this.decoded = this.source.slice();
    this.reference = this.source.slice();
  }

  lumaAt(column: number, row: number): number {
    return (row * this.stride + column) * 16;
  }

  /** Plane 0 is Cb and plane 1 is Cr. */
  chromaAt(column: number, row: number, plane: number): number {
    return (this.rows * 16 + row * 8) * this.stride + (plane * this.columns + column) * 8;
  }

  /** Whether a macroblock decodes to exactly its source. */
  isExact(column: number, row: number): boolean {
    return (
      this.matches(this.chromaAt(column, row, 0), 8) &&
      this.matches(this.chromaAt(column, row, 1), 8) &&
      this.matches(this.lumaAt(column, row), 16)
    );
  }

  private matches(at: number, size: number): boolean {
    const { source, decoded, stride } = this;
    for (let line = at, end = at + size * stride; line < end; line += stride) {
      for (let i = line, lineEnd = line + size; i < lineEnd; i++) if (source[i] !== decoded[i]) return false;
    }
    return true;
  }
}
