import { encodePng } from '@sculpt/core/formats/png';
import { finish } from '@sculpt/core/jobs/job';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';

test.each([
  [1, 1],
  [7, 900],
  [5000, 3],
])('another decoder reads a %i by %i image back exactly', (width, height) => {
  const rgba = Uint8Array.from({ length: width * height * 4 }, (_, at) => Math.imul(at, at + 77) >> 3);
  const decoded = PNG.sync.read(Buffer.from(finish(encodePng({ width, height, rgba }))));
  expect([decoded.width, decoded.height]).toEqual([width, height]);
  expect(decoded.data.equals(rgba)).toBe(true);
});
