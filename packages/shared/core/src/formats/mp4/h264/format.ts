import { notAllowed, Refusal } from '../../../errors/refusal';

export interface VideoFormat {
  /** In pixels, and even. */
  width: number;
  height: number;
  /** A whole number of frames a second. */
  fps: number;
}

/** The number of 16-pixel macroblocks that cover a width or a height. */
export function macroblocksAcross(pixels: number): number {
  return Math.ceil(pixels / 16);
}

/** Table A-1: level_idc, macroblocks a second, macroblocks a frame, kbit/s and the decoder's buffer in kbit. */
const LEVELS = [
  { id: 30, blockRate: 40_500, blocks: 1_620, bitRate: 10_000, buffer: 10_000 },
  { id: 31, blockRate: 108_000, blocks: 3_600, bitRate: 14_000, buffer: 14_000 },
  { id: 32, blockRate: 216_000, blocks: 5_120, bitRate: 20_000, buffer: 20_000 },
  { id: 40, blockRate: 245_760, blocks: 8_192, bitRate: 20_000, buffer: 25_000 },
  { id: 41, blockRate: 245_760, blocks: 8_192, bitRate: 50_000, buffer: 62_500 },
  { id: 42, blockRate: 522_240, blocks: 8_704, bitRate: 50_000, buffer: 62_500 },
  { id: 50, blockRate: 589_824, blocks: 22_080, bitRate: 135_000, buffer: 135_000 },
  { id: 51, blockRate: 983_040, blocks: 36_864, bitRate: 240_000, buffer: 240_000 },
  { id: 52, blockRate: 2_073_600, blocks: 36_864, bitRate: 240_000, buffer: 240_000 },
];
type Level = (typeof LEVELS)[number];

function levelsThatHold({ width, height, fps }: VideoFormat): Level[] {
  const columns = macroblocksAcross(width);
  const rows = macroblocksAcross(height);
  return LEVELS.filter(
    ({ blocks, blockRate }) =>
      columns * rows <= blocks &&
      columns * rows * fps <= blockRate &&
      Math.max(columns, rows) ** 2 <= 8 * blocks,
  );
}

function keepsUp(level: Level, fps: number, frameSizes: readonly number[]): boolean {
  let backlog = 0;
  return frameSizes.every((bytes) => {
    backlog = Math.max(0, backlog - level.bitRate / fps) + (bytes * 8) / 1000;
    return backlog <= level.buffer;
  });
}

/** The lowest level that holds the picture and the bit rate of these frames, or else the one nearest to it. */
export function chooseLevel(format: VideoFormat, frameSizes: readonly number[]): number {
  const levels = levelsThatHold(format);
  const fastest = levels[levels.length - 1].bitRate;
  return levels.filter((level) => level.bitRate === fastest || keepsUp(level, format.fps, frameSizes))[0].id;
}

export function checkFormat(format: VideoFormat): void {
  const { width, height, fps } = format;
  if (!(width > 0 && height > 0 && width % 2 === 0 && height % 2 === 0)) {
    throw notAllowed(`A video's width and height must be even numbers, not ${width} × ${height}.`);
  }
  if (!Number.isInteger(fps) || fps < 1 || fps > 120) {
    throw notAllowed(`A video's frame rate must be a whole number from 1 to 120, not ${fps}.`);
  }
  if (levelsThatHold(format).length === 0) {
    throw new Refusal(
      'too-large',
      `${width} × ${height} at ${fps} frames a second is too large for a video.`,
    );
  }
}
