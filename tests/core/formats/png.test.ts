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

test.each([
  ['an opaque image has no alpha', 255, false],
  ['one see-through pixel at the end keeps the alpha', 254, true],
])('%s, and reads back exactly', (_, lastAlpha, hasAlpha) => {
  const [width, height] = [701, 600];
  const rgba = new Uint8Array(width * height * 4).map((_, at) => (at % 4 === 3 ? 255 : (at >> 5) * (at % 4)));
  rgba[rgba.length - 1] = lastAlpha;
  const decoded = PNG.sync.read(Buffer.from(finish(encodePng({ width, height, rgba }))));
  expect(decoded.alpha).toBe(hasAlpha);
  expect(decoded.data.equals(rgba)).toBe(true);
});
