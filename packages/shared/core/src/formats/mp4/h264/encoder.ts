import type { Job } from '../../../jobs/job';
import { CavlcWriter } from './cavlc';
import { INTER_PATTERN_CODES } from './code-tables';
import type { VideoFormat } from './format';
import { beginSlice } from './headers';
import { IntraPredictor } from './intra';
import { MotionPredictor } from './motion';
import { NalWriter } from './nal-writer';
import { Picture } from './picture';
import { Residual } from './residual';
import { RgbaFrames } from './rgba-frames';

const KEY_FRAME_SECONDS = 2;
/** Twice the 3,200 bits that the standard allows a macroblock. */
const MACROBLOCK_CAPACITY = 800;
/** The work between two pauses, counted in unchanged macroblocks. One that is coded counts as many. */
const WORK_PER_STEP = 400;
const CODED_WORK = 16;
/** A motion error small enough that intra prediction is not worth trying. */
const CLOSE_MATCH = 24;

export interface EncodedFrame {
  /** One NAL unit behind its four-byte length. */
  bytes: Uint8Array;
  isKey: boolean;
}

/** Encodes RGBA frames, in order, as H.264 Constrained Baseline. */
export class H264Encoder {
  private readonly picture: Picture;
  private readonly frames: RgbaFrames;
  private readonly intra: IntraPredictor;
  private readonly motion: MotionPredictor;
  private readonly residual: Residual;
  private readonly out: NalWriter;
  private readonly cavlc: CavlcWriter;
  /** For each column, whether its latest macroblock was coded anew. */
  private readonly renewed: Uint8Array;
  private readonly keyInterval: number;
  private frameIndex = 0;
  private isKey = true;
  private skipped = 0;

  constructor(format: VideoFormat) {
    const picture = (this.picture = new Picture(format));
    this.frames = new RgbaFrames(format, picture);
    this.intra = new IntraPredictor(picture);
    this.motion = new MotionPredictor(picture);
    this.residual = new Residual(picture);
    this.out = new NalWriter(picture.columns * picture.rows * MACROBLOCK_CAPACITY);
    this.cavlc = new CavlcWriter(this.out, picture, this.residual);
    this.renewed = new Uint8Array(picture.columns);
    this.keyInterval = format.fps * KEY_FRAME_SECONDS;
  }

  /** Takes rows from the bottom up, and copies them before it first yields. */
  *encode(rgba: Uint8Array): Job<EncodedFrame> {
    const { picture, out, keyInterval } = this;
    this.frames.push(rgba);
    const framesSinceKey = this.frameIndex % keyInterval;
    this.isKey = framesSinceKey === 0;
    this.skipped = 0;
    picture.reference.set(picture.decoded);
    this.cavlc.beginFrame();
    beginSlice(out, Math.floor(this.frameIndex / keyInterval), framesSinceKey);
    const count = picture.columns * picture.rows;
    for (let next = 0; next < count; next = this.encodeStep(next, count)) yield next / count;
    if (this.skipped > 0) out.unsigned(this.skipped);
    this.frameIndex++;
    return { bytes: out.finish(4), isKey: this.isKey };
  }

  private encodeStep(first: number, end: number): number {
    const { frames, isKey } = this;
    const { columns } = this.picture;
    let next = first;
    for (let work = 0; next < end && work < WORK_PER_STEP; next++) {
      const column = next % columns;
      const row = (next - column) / columns;
      const changed = this.frameIndex === 0 || frames.hasChanged(column, row);
      if (changed) frames.convert(column, row);
      if (isKey) {
        this.intra.choose(column, row);
        this.encodeIntra(column, row);
      } else {
        this.encodePredicted(column, row, changed);
      }
      work += changed || isKey ? CODED_WORK : 1;
    }
    return next;
  }

  private encodePredicted(column: number, row: number, changed: boolean): void {
    const { frames, intra, motion, residual, renewed } = this;
    motion.begin(column, row);
    // Backdrop that the model has left is painted afresh, or a faint trail would stay on it. That comes out clean
    // only once the macroblock above is clean, so it is tried again whenever that one is renewed.
    const repaint = changed
      ? frames.isOneColour(column, row)
      : row > 0 &&
        renewed[column] === 1 &&
        frames.isOneColour(column, row) &&
        !this.picture.isExact(column, row);
    renewed[column] = changed || repaint ? 1 : 0;
    if (changed || repaint) {
      const error = repaint ? Infinity : motion.search();
      if (error > CLOSE_MATCH && intra.choose(column, row) < error) {
        motion.end(false);
        this.endSkipRun();
        return this.encodeIntra(column, row);
      }
      motion.predict();
      residual.code(column, row, false);
    }
    motion.end(true);
    this.writeInter(column, row, changed ? residual.pattern : 0);
  }

  private writeInter(column: number, row: number, pattern: number): void {
    const { motion, out } = this;
    if (pattern === 0 && motion.matchesSkip()) {
      this.skipped++;
      return;
    }
    this.endSkipRun();
    out.unsigned(0); // mb_type: one 16 × 16 partition
    out.signed(4 * (motion.x - motion.expectedX)); // in quarter pixels
    out.signed(4 * (motion.y - motion.expectedY));
    out.unsigned(INTER_PATTERN_CODES[pattern]);
    if (pattern === 0) return;
    out.signed(0); // mb_qp_delta
    this.cavlc.write(column, row, false);
  }

  private encodeIntra(column: number, row: number): void {
    const { intra, residual, out } = this;
    intra.predict(column, row);
    residual.code(column, row, true);
    const { pattern } = residual;
    // Table 7-11. In a predicted frame, five inter types come first.
    out.unsigned((this.isKey ? 1 : 6) + intra.lumaMode + 4 * (pattern >> 4) + (pattern & 15 ? 12 : 0));
    out.unsigned(intra.chromaModeCode);
    out.signed(0); // mb_qp_delta
    this.cavlc.write(column, row, true);
  }

  private endSkipRun(): void {
    this.out.unsigned(this.skipped);
    this.skipped = 0;
  }
}
