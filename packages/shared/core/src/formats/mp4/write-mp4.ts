import { notAllowed } from '../../errors/refusal';
import { stage, wait, type Job } from '../../jobs/job';
import { H264Encoder } from './h264/encoder';
import { checkFormat, type VideoFormat } from './h264/format';
import type { FilePiece } from './muxer';

export interface Video extends VideoFormat {
  frameCount: number;
  /**
   * RGBA bytes with rows from the bottom up, as `readPixels` gives them. Called once for each frame, in order.
   * Alpha is ignored, and the same buffer may be returned every time.
   */
  renderFrame(index: number): Uint8Array | Promise<Uint8Array>;
}

/** Stores bytes at a position in the file. It may keep them. */
export type WriteAt = (bytes: Uint8Array, position: number) => void | Promise<void>;

function* store(pieces: Promise<FilePiece[]>, write: WriteAt): Job<void> {
  for (const { bytes, position } of yield* wait(pieces)) yield* wait(Promise.resolve(write(bytes, position)));
}

/**
 * Renders, encodes and writes a silent MP4 video, frame by frame.
 *
 * - The video is H.264 Constrained Baseline, 4:2:0, in limited-range BT.709, with a key frame every two seconds.
 * - Any even size up to 4096 × 2304 works, either way up, at a whole frame rate from 1 to 120 that level 5.2
 *   allows for that size. Anything else throws a Refusal before a frame is rendered.
 * - Quality is constant, so time and file size follow how much of the picture moves. A block of 16 × 16 pixels
 *   that is the same as in the frame before costs almost nothing: keep the backdrop still.
 * - The file names the lowest level that holds its size, frame rate and measured bit rate.
 * - About half a second of video is held at a time. Every write appends, except one near the end that fills in a
 *   length near the start. The index comes last, so a cancelled or failed job leaves a file to be deleted.
 */
export function* writeMp4(video: Video, write: WriteAt): Job<void> {
  checkFormat(video);
  if (!Number.isInteger(video.frameCount) || video.frameCount < 1) {
    throw notAllowed(`A video needs a whole number of frames, at least one, not ${video.frameCount}.`);
  }
  const { Mp4Muxer } = yield* wait(import('./muxer'));
  const muxer = new Mp4Muxer(video);
  const encoder = new H264Encoder(video);
  for (let index = 0; index < video.frameCount; index++) {
    const rgba = yield* wait(Promise.resolve(video.renderFrame(index)));
    const frame = yield* stage(
      index / video.frameCount,
      (index + 1) / video.frameCount,
      encoder.encode(rgba),
    );
    yield* store(muxer.add(frame), write);
  }
  yield* store(muxer.finish(), write);
  yield 1;
}
