import { H264Encoder } from '@sculpt/core/formats/mp4/h264/encoder';
import { chooseLevel } from '@sculpt/core/formats/mp4/h264/format';
import { writeMp4, type Video } from '@sculpt/core/formats/mp4/write-mp4';
import { runJob } from '@sculpt/core/jobs/run-job';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { lacks } from '../../support/judges';
import { drawFrame, turntableFrame } from '../../support/video-frames';
import { decodeRgba, decodeSamples, probe } from './ffmpeg';

function videoOf(width: number, height: number, fps: number, frames: Uint8Array[]): Video {
  return { width, height, fps, frameCount: frames.length, renderFrame: (index) => frames[index] };
}

async function encode(video: Video) {
  let file = Buffer.alloc(0);
  await runJob(
    writeMp4(video, (bytes, position) => {
      file = Buffer.concat([file.subarray(0, position), bytes, file.subarray(position + bytes.length)]);
    }),
  );
  return file;
}

function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

function hash(x: number, y: number, seed: number) {
  let h = Math.imul(x, 0x9e3779b1) ^ Math.imul(y, 0x85ebca6b) ^ Math.imul(seed + 1, 0xc2b2ae35);
  h = Math.imul(h ^ (h >>> 15), 0x2c1b3c6d);
  h = Math.imul(h ^ (h >>> 13), 0x297a2d39);
  return h >>> 24;
}

const grey = (value: number) => [value, value, value];
const corner = (bits: number) => [bits & 1 ? 255 : 0, bits & 2 ? 255 : 0, bits & 4 ? 255 : 0];

/** The lowest signal-to-noise ratio of any frame, in dB over red, green and blue. */
function worstPsnr(file: Uint8Array, frames: Uint8Array[]) {
  const decoded = decodeRgba(file);
  const size = frames[0].length;
  expect(decoded.length).toBe(size * frames.length);
  const ratios = frames.map((frame, index) => {
    let squares = 0;
    for (let i = 0; i < size; i++) squares += (frame[i] - decoded[index * size + i]) ** 2;
    return 10 * Math.log10((255 ** 2 * size * 0.75) / squares);
  });
  return Math.min(...ratios);
}

/** The samples that the encoder believes a decoder ends up with. */
function believedSamples(video: Video, frames: Uint8Array[]) {
  const { width, height } = video;
  const encoder = new H264Encoder(video);
  const picture = encoder['picture'];
  const rows = (at: number, length: number, count: number) =>
    times(count, (y) => picture.decoded.slice(at + y * picture.stride, at + y * picture.stride + length));
  return Buffer.concat(
    frames.flatMap((frame) => {
      Array.from(encoder.encode(frame));
      const chroma = [0, 1].flatMap((plane) => rows(picture.chromaAt(0, 0, plane), width / 2, height / 2));
      return [...rows(0, width, height), ...chroma];
    }),
  );
}

describe.skipIf(lacks('ffmpeg'))('an MP4 as ffmpeg reads it', { timeout: 60_000 }, () => {
  it.each([
    { width: 1280, height: 720, fps: 30, level: 31 },
    { width: 1920, height: 1080, fps: 24, level: 40 },
    { width: 1080, height: 1920, fps: 60, level: 42 },
    { width: 720, height: 720, fps: 60, level: 32 },
  ])(
    'shows a turntable at $width × $height and $fps frames a second',
    async ({ width, height, fps, level }) => {
      const frames = times(3, (index) => turntableFrame(width, height, index));
      const file = await encode(videoOf(width, height, fps, frames));
      expect(probe(file).stream).toMatchObject({
        codec_tag_string: 'avc1',
        profile: 'Constrained Baseline',
        pix_fmt: 'yuv420p',
        width,
        height,
        level,
        nb_frames: '3',
        avg_frame_rate: `${fps}/1`,
        duration: (3 / fps).toFixed(6),
        color_range: 'tv',
        color_space: 'bt709',
        color_primaries: 'bt709',
        color_transfer: 'bt709',
      });
      expect(file.includes('colrnclx\0\x01\0\x01\0\x01\0')).toBe(true);
      expect(worstPsnr(file, frames)).toBeGreaterThan(40);
      expect((file.length * 8) / (3 * width * height)).toBeLessThan(0.35);
    },
  );

  // Colour changes on even pixels only, since 4:2:0 itself cannot hold more.
  it.each<[string, (x: number, y: number, frame: number) => number[]]>([
    ['grey noise', (x, y, frame) => grey(hash(x, y, frame))],
    ['black and white noise', (x, y, frame) => grey(hash(x, y, frame) & 1 ? 255 : 0)],
    ['colour noise', (x, y, frame) => times(3, (channel) => hash(x >> 1, y >> 1, 3 * frame + channel))],
    [
      'saturated edges',
      (x, y, frame) => corner(hash(Math.floor((x + 2 * frame) / 22), Math.floor(y / 6), 0)),
    ],
    ['black and white flashes', (x, y, frame) => grey(((x >> 4) + (y >> 4) + frame) & 1 ? 255 : 0)],
    ['a slow fade', (x, _, frame) => grey((x >> 1) + frame)],
  ])('keeps %s above 35 dB', async (_, shade) => {
    const frames = times(6, (frame) => drawFrame(200, 120, (x, y) => shade(x, y, frame)));
    expect(worstPsnr(await encode(videoOf(200, 120, 30, frames)), frames)).toBeGreaterThan(35);
  });

  it('gives primaries, black, white and grey their own colours', async () => {
    const colours = [...times(8, corner), grey(118)];
    const frames = colours.map((colour) => drawFrame(32, 32, () => colour));
    const decoded = decodeRgba(await encode(videoOf(32, 32, 24, frames)));
    const errors = Buffer.concat(frames).map((value, i) => Math.abs(value - decoded[i]));
    expect(Math.max(...errors)).toBeLessThanOrEqual(3);
  });

  it('leaves no streak or trail on the backdrop', async () => {
    const [width, height] = [640, 240];
    const frames = times(20, (index) => turntableFrame(width, height, 30 + 3 * index, 0.15));
    const last = decodeRgba(await encode(videoOf(width, height, 30, frames))).subarray(-width * height * 4);
    // The ball has moved left, out of the columns from 400 on.
    const backdrop = last.filter((_, i) => i % 4 < 3 && (i >> 2) % width >= 400);
    expect([...new Set(backdrop)]).toEqual([118]);
  });

  it('decodes to the very samples that the encoder predicts from, so errors never build up', async () => {
    const side = fc.integer({ min: 1, max: 60 }).map((half) => 2 * half);
    const speed = fc.integer({ min: -3, max: 3 });
    const cases = fc.tuple(side, side, speed, speed, fc.nat(1000));
    await fc.assert(
      fc.asyncProperty(cases, async ([width, height, dx, dy, seed]) => {
        // Patches that stand still, slide or flicker, with grain from none to full.
        const frames = times(12, (frame) =>
          drawFrame(width, height, (x, y) => {
            const patch = hash(Math.floor(x / 28), Math.floor(y / 36), seed);
            const [u, v] = patch & 3 ? [x + dx * frame, y + dy * frame] : [x, y];
            const grain = (c: number) => hash(u, v, c + ((patch & 3) === 1 ? frame : 0)) >> (patch >> 5);
            return times(3, (c) => Math.min(255, 60 + 60 * Math.sin(u / 7 + c) * Math.cos(v / 9) + grain(c)));
          }),
        );
        const video = videoOf(width, height, 4, frames);
        expect(decodeSamples(await encode(video)).equals(believedSamples(video, frames))).toBe(true);
      }),
      { seed: 264, numRuns: 12 },
    );
  });

  it('has a key frame every two seconds, and spends almost nothing on a still picture between them', async () => {
    const still = turntableFrame(96, 64, 0);
    const frames = times(250, () => still);
    const file = await encode(videoOf(96, 64, 60, frames));
    const { packets } = probe(file);
    expect(packets.flatMap(({ flags }, index) => (flags.includes('K') ? [index] : []))).toEqual([
      0, 120, 240,
    ]);
    expect(Math.max(...packets.slice(1, 120).map(({ size }) => Number(size)))).toBeLessThan(12);
    expect(decodeSamples(file).length).toBe(250 * 96 * 64 * 1.5);
  });

  it('names a higher level when the bit rate needs one', async () => {
    const frames = times(12, (frame) => drawFrame(480, 360, (x, y) => grey(hash(x, y, frame))));
    expect(probe(await encode(videoOf(480, 360, 50, frames))).stream.level).toBe(31);
  });
});

describe('writeMp4', () => {
  const frames = times(40, (index) => turntableFrame(64, 48, index));
  const video = videoOf(64, 48, 10, frames);

  it('writes as it goes, with rising progress', async () => {
    const progress: number[] = [];
    const writtenAt: number[] = [];
    await runJob(
      writeMp4(video, () => void writtenAt.push(progress.at(-1) ?? 0)),
      {
        clock: { now: () => 0, pause: async () => {} },
        sliceMs: 0,
        onProgress: (share) => progress.push(share),
      },
    );
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
    expect([progress[0], progress.at(-1)]).toEqual([0, 1]);
    expect(Math.max(...writtenAt.slice(1).map((share, i) => share - writtenAt[i]))).toBeLessThan(0.2);
  });

  it('gives the same video when frames arrive late, in one reused and unaligned buffer', async () => {
    const shared = new Uint8Array(frames[0].length + 1).subarray(1);
    const renderFrame = async (index: number) => {
      shared.set(frames[index]);
      return shared;
    };
    const media = (file: Buffer) => file.subarray(0, file.lastIndexOf('moov'));
    expect(media(await encode({ ...video, renderFrame }))).toEqual(media(await encode(video)));
  });

  it('fails when a write fails', async () => {
    await expect(runJob(writeMp4(video, () => Promise.reject(new Error('Disk full'))))).rejects.toThrow(
      'Disk full',
    );
  });

  it.each([
    [{ width: 63 }, /even/],
    [{ height: 0 }, /even/],
    [{ fps: 29.97 }, /frame rate/],
    [{ frameCount: 0 }, /at least one/],
    [{ width: 8192, height: 8192 }, /too large/],
    [{ renderFrame: () => new Uint8Array(4) }, /4 bytes/],
  ])('refuses %o', async (change, message) => {
    await expect(encode({ ...video, ...change })).rejects.toThrow(message);
  });

  it('stops raising the level at the highest bit rate that there is', () => {
    expect(chooseLevel({ width: 1920, height: 1080, fps: 60 }, Array(600).fill(2e6))).toBe(51);
  });
});
