import { looksSymmetric } from '@sculpt/core/brush/symmetric';
import { PREVIEW_SIDE, previewPixels, previewVertices } from '@sculpt/core/draw/layer-preview';
import { IDENTITY_MATRIX } from '@sculpt/core/math/transform';
import { createShape, quadSphere, SHAPES } from '@sculpt/core/mesh/shapes';
import { expect, test } from 'vitest';

test.each(SHAPES)('a new %s starts with X symmetry', (shape) => {
  expect(looksSymmetric(createShape(shape))).toBe(true);
});

test('a lopsided mesh starts without it, even when it is centred', () => {
  const mesh = quadSphere(12);
  const { positions } = mesh;
  for (let at = 0; at < positions.length; at += 3) positions[at] += positions[at + 1] * 0.2;
  expect(looksSymmetric(mesh)).toBe(false);
});

test("a layer's thumbnail shows its paint where the camera sees it", () => {
  const mesh = quadSphere(12);
  const colors = new Uint8Array((mesh.positions.length / 3) * 4);
  for (let vertex = 0; vertex * 3 < mesh.positions.length; vertex++) {
    const [, y, z] = mesh.positions.subarray(vertex * 3);
    if (y > 0) colors.set(z > 0 ? [255, 0, 0, 255] : [0, 0, 255, 255], vertex * 4);
  }
  const rgba = previewPixels(previewVertices(mesh, IDENTITY_MATRIX), colors, 'colors');
  const pixel = (column, row) => [...rgba.slice((row * PREVIEW_SIDE + column) * 4).slice(0, 4)];
  expect([pixel(14, 7), pixel(14, 21), pixel(0, 0)]).toEqual([
    [255, 0, 0, 255],
    [214, 214, 214, 255],
    [0, 0, 0, 0],
  ]);
});
