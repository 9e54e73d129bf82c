import { putMirror } from '@sculpt/core/editing/mirror-edits';
import { forecastRemesh, remeshObject } from '@sculpt/core/editing/solid-edits';
import { finish } from '@sculpt/core/jobs/job';
import { rotationOfDegrees } from '@sculpt/core/math/rotation';
import {
  IDENTITY_MATRIX,
  IDENTITY_TRANSFORM,
  matrixOf,
  transformPositions,
} from '@sculpt/core/math/transform';
import { distance, length, type Vec3 } from '@sculpt/core/math/vector';
import { NO_ATTRIBUTES, uniformFaceStarts, vertexCount, type Mesh } from '@sculpt/core/mesh/mesh';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { IRREGULAR, topologyOf } from '@sculpt/core/mesh/topology';
import { createMirror } from '@sculpt/core/modeling/modifiers/settings';
import { weaveNet } from '@sculpt/core/modeling/remesh/net';
import { countCrossings, emptyOccupancy, fillRun } from '@sculpt/core/modeling/remesh/occupancy';
import { describe, expect, test } from 'vitest';
import {
  expectSolid,
  expectSoundSurface,
  facesOf,
  isClosed,
  isSymmetric,
  pointsOf,
  volumeOf,
} from '../support/mesh-checks';
import { seededRandom } from '../support/random';
import { meshFrom, movedBy, objectWith, randomlyPainted, randomSolid } from '../support/surfaces';

const BALL = (4 / 3) * Math.PI;

function remeshed(mesh: Mesh, resolution: number, paint = {}) {
  const subject = objectWith(mesh, paint);
  subject.run(remeshObject(subject.objectId, resolution));
  const surface = subject.source();
  expectSoundSurface(surface);
  expectSolid(surface.mesh);
  expect(
    facesOf(surface.mesh).every((face) => face.length === 4),
    'all are quads',
  ).toBe(true);
  expect(topologyOf(surface.mesh).kinds.includes(IRREGULAR), 'a vertex is pinched').toBe(false);
  return surface;
}

function together(...meshes: Mesh[]) {
  let first = 0;
  const faces = meshes.flatMap((mesh) => {
    const own = facesOf(mesh).map((face) => face.map((vertex) => vertex + first));
    first += vertexCount(mesh);
    return own;
  });
  return meshFrom(meshes.flatMap(pointsOf), faces);
}

test('a sphere comes out round, even, exactly symmetric and at the forecast count', () => {
  const source = quadSphere(48);
  const { mesh } = remeshed(source, 48);
  const points = pointsOf(mesh);
  expect(Math.max(...points.map((point) => Math.abs(length(point) - 1)))).toBeLessThan(0.001);
  const edges = facesOf(mesh).flatMap((face) =>
    face.map((from, side) => distance(points[from], points[face[(side + 1) % 4]]) * 24),
  );
  expect(Math.min(...edges)).toBeGreaterThan(0.55);
  expect(Math.max(...edges)).toBeLessThan(1.45);
  expect(isSymmetric(mesh)).toBe(true);
  expect(finish(forecastRemesh(source)).verticesAt(48) / points.length).toBeCloseTo(1, 1);
});

test.each([32, 33])('a cube keeps its volume and symmetry at resolution %d', (resolution) => {
  const { mesh } = remeshed(createShape('cube'), resolution);
  expect(Math.abs(volumeOf(mesh) / 8 - 1)).toBeLessThan(0.01);
  expect(isSymmetric(mesh)).toBe(true);
});

test.each(Array.from({ length: 12 }, (_, seed) => seed))(
  'seed %d: a turned, painted solid keeps its volume',
  (seed) => {
    const random = seededRandom(seed);
    const solid = randomSolid(random);
    const rotation = rotationOfDegrees([random() * 360, random() * 360, random() * 360]);
    const size = 10 ** (random() * 4 - 2);
    const matrix = matrixOf({
      ...IDENTITY_TRANSFORM,
      rotation,
      position: [size * 20, 0, 0],
      scale: [size, size, size],
    });
    const source = { ...solid, positions: transformPositions(matrix, solid.positions) };
    const { mesh } = remeshed(source, 40, randomlyPainted(source, random));
    expect(Math.abs(volumeOf(mesh) / volumeOf(source) - 1)).toBeLessThan(0.04);
  },
);

test.each(Array.from({ length: 12 }, (_, seed) => seed))('seed %d: noise gives a manifold net', (seed) => {
  const random = seededRandom(seed);
  const grid = {
    nodes: [40, 8, 8],
    fromMesh: IDENTITY_MATRIX,
    toMesh: IDENTITY_MATRIX,
    isMirrored: true,
  } as const;
  const occupancy = emptyOccupancy(grid);
  for (let row = 8; row < 56; row++) {
    for (let x = 1; x < 20 && row % 8 > 0 && row % 8 < 7; x++)
      if (random() < 0.2 + seed / 18) [x, 39 - x].forEach((at) => fillRun(occupancy, row, at, at + 1));
  }
  const quads = finish(countCrossings(occupancy));
  const { corners, vertexCount: count, twins } = finish(weaveNet(occupancy, quads));
  const mesh = {
    ...NO_ATTRIBUTES,
    positions: new Float32Array(count * 3),
    corners,
    faceStarts: uniformFaceStarts(quads, 4),
  };
  expect(isClosed(mesh)).toBe(true);
  expect(topologyOf(mesh).kinds.includes(IRREGULAR)).toBe(false);
  const reflected = [...twins].filter((twin, vertex) => twin >= 0 && twin !== vertex).sort((a, b) => a - b);
  expect(reflected).toEqual([...twins.keys()].filter((vertex) => twins[vertex] < 0));
});

describe('a mesh that is no clean solid', () => {
  const ball = quadSphere(16);
  const points = pointsOf(ball);
  const isOnCap = (face: number[]) => face.every((vertex) => points[vertex][1] > 0.85);

  test('overlapping parts become one, with nothing left inside', () => {
    const { mesh } = remeshed(together(movedBy(ball, [-0.5, 0, 0]), movedBy(ball, [0.5, 0, 0])), 60);
    expect(volumeOf(mesh) / (2 * BALL - (5 / 12) * Math.PI)).toBeCloseTo(1, 1);
    expect(vertexCount(mesh) - facesOf(mesh).length).toBe(2);
    const depth = ([x, y, z]: Vec3) => 1 - length([Math.abs(x) - 0.5, y, z]);
    expect(Math.max(...pointsOf(mesh).map(depth))).toBeLessThan(0.01);
    expect(isSymmetric(mesh)).toBe(true);
  });

  test.each([
    ['a hole', facesOf(ball).filter((face) => !isOnCap(face))],
    ['many holes', facesOf(ball).filter((_, face) => face % 7 > 0)],
    ['flipped faces', facesOf(ball).map((face, index) => (index % 7 ? face : face.reverse()))],
    ['every face flipped', facesOf(ball).map((face) => face.reverse())],
  ])('a ball with %s is a ball', (_, faces) => {
    const used = [...new Set(faces.flat())];
    const source = meshFrom(
      used.map((vertex) => points[vertex]),
      faces.map((face) => face.map((vertex) => used.indexOf(vertex))),
    );
    const { mesh } = remeshed(source, 32, randomlyPainted(source, seededRandom(1)));
    expect(volumeOf(mesh) / BALL).toBeCloseTo(1, 1);
    expect(vertexCount(mesh) - facesOf(mesh).length).toBe(2);
  });

  test('a flat sheet is refused', () => {
    expect(() => remeshed(createShape('plane'), 32)).toThrow('too thin');
  });
});

test('layers and masks come from the nearest surface, also where paint is not symmetric', () => {
  const subject = objectWith(quadSphere(40));
  const byteAt = (value: number) => Math.round((value + 1) * 127.5);
  const {
    mesh: old,
    layers: [base],
    sculptMask,
  } = subject.source();
  pointsOf(old).forEach((point, vertex) => {
    base.colors.set([...point.map(byteAt), 255], vertex * 4);
    sculptMask[vertex] = byteAt(point[0]);
  });
  subject.run(remeshObject(subject.objectId, 30));
  const made = subject.source();
  const errors = pointsOf(made.mesh).flatMap((point, vertex) =>
    [...point, point[0]].map((value, i) =>
      Math.abs(byteAt(value) - (i < 3 ? made.layers[0].colors[vertex * 4 + i] : made.sculptMask[vertex])),
    ),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
});

test('no quad stretches across a UV seam', () => {
  const { mesh } = remeshed(createShape('torus'), 64);
  const spans = facesOf(mesh).flatMap((_, face) =>
    [0, 1].map((axis) => {
      const values = [0, 1, 2, 3].map((side) => mesh.uvs![(face * 4 + side) * 2 + axis]);
      return Math.max(...values) - Math.min(...values);
    }),
  );
  expect(Math.max(...spans)).toBeLessThan(0.05);
});

test('it takes the mesh as it shows, in one undo step', async () => {
  const subject = objectWith(quadSphere(8));
  subject.run(putMirror(subject.objectId, createMirror('mirror', 0)));
  const half = subject.source();
  subject.run(remeshObject(subject.objectId, 24));
  expect([subject.object().modifiers, isSymmetric(subject.source().mesh)]).toEqual([[], true]);
  expect(volumeOf(subject.source().mesh) / BALL).toBeCloseTo(1, 1);
  await subject.editor.undo();
  expect(subject.source()).toEqual(half);
});

test('a result past the limits is refused before the grid is made', () => {
  const slabs = [0, 1, 2, 3].map((step) => movedBy(createShape('cube'), [step / 100, 0, 0]));
  const { editor, objectId } = objectWith(together(...slabs));
  let progress = 0;
  expect(() => {
    for (const step of remeshObject(objectId, 512)(editor.project)) progress = step as number;
  }).toThrow('This is too large.');
  expect(progress).toBeLessThan(0.2);
});
