import { finish } from '@sculpt/core/jobs/job';
import { boundsOf } from '@sculpt/core/math/bounds';
import { distance, length, vectorAt } from '@sculpt/core/math/vector';
import { edgesOf } from '@sculpt/core/mesh/edges';
import { vertexCount } from '@sculpt/core/mesh/mesh';
import { createShape, quadSphere, SHAPES } from '@sculpt/core/mesh/shapes';
import { orderSpatially } from '@sculpt/core/mesh/spatial-order';
import { expect, test } from 'vitest';
import { expectSoundMesh, facesOf, isClosed, isSymmetric, pointsOf, volumeOf } from '../support/mesh-checks';
import { meshFrom } from '../support/surfaces';

test.each(SHAPES)('the %s is sound, symmetric, two units across and has UVs', (shape) => {
  const mesh = createShape(shape);
  expectSoundMesh(mesh);
  expect(isSymmetric(mesh)).toBe(true);
  expect(boundsOf(mesh.positions).max[0]).toBeCloseTo(1, 0);
  expect(mesh.uvs?.every((value) => value >= 0 && value <= 1)).toBe(true);
});

test.each([
  ['cube', 8],
  ['sphere', (4 / 3) * Math.PI],
  ['cylinder', 2 * Math.PI],
  ['torus', 2 * Math.PI ** 2 * 0.75 * 0.3 ** 2],
] as const)('the %s is closed and wound outward', (shape, volume) => {
  const mesh = createShape(shape);
  expect(isClosed(mesh)).toBe(true);
  expect(volumeOf(mesh) / volume).toBeCloseTo(1, 1);
});

test('the sphere has about 25,000 vertices, all on it, and edges of much the same length', () => {
  const mesh = createShape('sphere');
  expect(vertexCount(mesh)).toBe(24_578);
  const points = pointsOf(mesh);
  expect(points.every((point) => Math.abs(length(point) - 1) < 1e-6)).toBe(true);
  const { count, ends } = edgesOf(mesh);
  const lengths = Array.from({ length: count }, (_, e) =>
    distance(points[ends[e * 2]], points[ends[e * 2 + 1]]),
  );
  expect(Math.max(...lengths) / Math.min(...lengths)).toBeLessThan(1.5);
});

test('spatial order keeps every face where it was, and gives near vertices near numbers', () => {
  const sphere = quadSphere(16);
  const count = vertexCount(sphere);
  const scatter = (vertex: number) => (vertex * 577) % count;
  const points = pointsOf(sphere);
  const scattered = points.slice();
  points.forEach((point, vertex) => (scattered[scatter(vertex)] = point));
  const before = meshFrom(
    scattered,
    facesOf(sphere).map((face) => face.map(scatter)),
  );
  const { mesh, order } = finish(orderSpatially(before));
  expect(mesh.corners.map((vertex) => order[vertex])).toEqual(before.corners);
  expect(pointsOf(mesh)).toEqual(Array.from(order, (old) => scattered[old]));
  let path = 0;
  for (let vertex = 1; vertex < count; vertex++)
    path += distance(vectorAt(mesh.positions, vertex - 1), vectorAt(mesh.positions, vertex));
  expect(path / count).toBeLessThan(0.2);
});
