import type { VideoFormat } from './format';
import type { Picture } from './picture';

// BT.709 in limited range.
const RED_SHARE = 0.2126;
const BLUE_SHARE = 0.0722;
const GREEN_SHARE = 1 - RED_SHARE - BLUE_SHARE;
const LUMA_RANGE = 219 / 255;
const CHROMA_RANGE = 224 / 255;

/** Holds the newest two frames, top-down and padded like the picture, to tell which macroblocks changed. */
export class RgbaFrames {
  private current: Int32Array;
  private previous: Int32Array;

  constructor(
    private readonly format: VideoFormat,
    private readonly picture: Picture,
  ) {
    this.current = new Int32Array(picture.stride * picture.rows * 16);
    this.previous = this.current.slice();
  }

  push(bottomUp: Uint8Array): void {
    const { width, height } = this.format;
    const { stride, rows } = this.picture;
    if (bottomUp.length !== width * height * 4) {
      throw new RangeError(`A ${width} × ${height} frame cannot have ${bottomUp.length} bytes.`);
    }
    const pixels = this.previous;
    this.previous = this.current;
    this.current = pixels;
    const bytes = new Uint8Array(pixels.buffer);
    for (let y = 0; y < rows * 16; y++) {
      const from = Math.max(0, height - 1 - y) * width * 4;
      const start = y * stride;
      bytes.set(bottomUp.subarray(from, from + width * 4), start * 4);
      if (width < stride) pixels.fill(pixels[start + width - 1], start + width, start + stride);
    }
  }

  hasChanged(column: number, row: number): boolean {
    const a = this.current;
    const b = this.previous;
    const stride = this.picture.stride;
    const start = this.picture.lumaAt(column, row);
    for (let line = start, end = start + 16 * stride; line < end; line += stride) {
      for (let i = line, lineEnd = line + 16; i < lineEnd; i++) {
        if (a[i] !== b[i] || a[++i] !== b[i] || a[++i] !== b[i] || a[++i] !== b[i]) return true;
      }
    }
    return false;
  }

  isOneColour(column: number, row: number): boolean {
    const { current } = this;
    const { stride } = this.picture;
    const start = this.picture.lumaAt(column, row);
    const colour = current[start];
    for (let line = start, end = start + 16 * stride; line < end; line += stride) {
      for (let i = line, lineEnd = line + 16; i < lineEnd; i++) if (current[i] !== colour) return false;
    }
    return true;
  }

  /** Converts one macroblock into the picture's source samples. */
  convert(column: number, row: number): void {
    const { current, picture } = this;
    const { source, stride } = picture;
    // Channels are masked but not shifted, so the weights undo their place in the pixel.
    const red = RED_SHARE * LUMA_RANGE;
    const green = (GREEN_SHARE * LUMA_RANGE) / 0x100;
    const blue = (BLUE_SHARE * LUMA_RANGE) / 0x10000;
    const cbScale = CHROMA_RANGE / LUMA_RANGE / (8 * (1 - BLUE_SHARE));
    const crScale = CHROMA_RANGE / LUMA_RANGE / (8 * (1 - RED_SHARE));
    const lumaRange = LUMA_RANGE;
    const toCr = stride / 2;
    let line = picture.lumaAt(column, row);
    let chromaLine = picture.chromaAt(column, row, 0);
    for (let y = 0; y < 8; y++, line += 2 * stride, chromaLine += stride) {
      for (let top = line, end = line + 16, chroma = chromaLine; top < end; top += 2, chroma++) {
        const bottom = top + stride;
        const a = current[top];
        const b = current[top + 1];
        const c = current[bottom];
        const d = current[bottom + 1];
        const lumaA = (a & 0xff) * red + (a & 0xff00) * green + (a & 0xff0000) * blue;
        const lumaB = (b & 0xff) * red + (b & 0xff00) * green + (b & 0xff0000) * blue;
        const lumaC = (c & 0xff) * red + (c & 0xff00) * green + (c & 0xff0000) * blue;
        const lumaD = (d & 0xff) * red + (d & 0xff00) * green + (d & 0xff0000) * blue;
        source[top] = (lumaA + 16.5) | 0;
        source[top + 1] = (lumaB + 16.5) | 0;
        source[bottom] = (lumaC + 16.5) | 0;
        source[bottom + 1] = (lumaD + 16.5) | 0;
        const luma = lumaA + lumaB + lumaC + lumaD;
        const blueAndRed = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
        source[chroma] = (((blueAndRed >> 16) * lumaRange - luma) * cbScale + 128.5) | 0;
        source[chroma + toCr] = (((blueAndRed & 0xffff) * lumaRange - luma) * crScale + 128.5) | 0;
      }
    }
  }
}
