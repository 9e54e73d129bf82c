import { mirrorLoss, putMirror } from '@sculpt/core/editing/mirror-edits';
import { addModifier, setModifier } from '@sculpt/core/editing/modifier-edits';
import { finish } from '@sculpt/core/jobs/job';
import { boundsOf } from '@sculpt/core/math/bounds';
import type { Axis, Vec3 } from '@sculpt/core/math/vector';
import { faceCount, vertexCount, type Mesh } from '@sculpt/core/mesh/mesh';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { createMirror, createSubsurf } from '@sculpt/core/modeling/modifiers/settings';
import fc from 'fast-check';
import { expect, test } from 'vitest';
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
import { meshFrom, movedBy, objectWith, placesOf, randomlyPainted, randomSolid } from '../support/surfaces';

const counts = (mesh: Mesh) => [vertexCount(mesh), faceCount(mesh)];

function mirrored(mesh: Mesh, axis: Axis = 0) {
  const context = objectWith(mesh);
  context.run(putMirror(context.objectId, createMirror('mirror', axis)));
  return context;
}

test('Mirror cuts a cube to its half in one step, and shows it whole while on', async () => {
  const { editor, at, object, shown } = mirrored(createShape('cube'));
  expect(counts(shown().mesh)).toEqual([12, 10]);
  expectSolid(shown().mesh);
  expect(volumeOf(shown().mesh)).toBeCloseTo(8);
  editor.apply('Off', setModifier(at('mirror'), { enabled: false }));
  expect(counts(shown().mesh)).toEqual([8, 5]);
  expect(boundsOf(shown().mesh.positions)).toEqual({ min: [0, -1, -1], max: [1, 1, 1] });
  await editor.undo();
  expect(counts(shown().mesh)).toEqual([12, 10]);
  await editor.undo();
  expect([counts(shown().mesh), object().modifiers]).toEqual([[8, 6], []]);
});

test('any solid across the plane becomes a symmetric solid with mirrored paint, and undoes exactly', async () => {
  const property = fc.asyncProperty(fc.nat(), fc.constantFrom<Axis>(0, 1, 2), async (seed, axis) => {
    const random = seededRandom(seed);
    const shift = random() < 0.5 ? 0 : random() * 0.4 - 0.2;
    const solid = movedBy(randomSolid(random), [shift, shift, shift]);
    const { editor, objectId, run, source, shown } = objectWith(solid, randomlyPainted(solid, random));
    const before = structuredClone(editor.project);
    run(putMirror(objectId, createMirror('mirror', axis)));
    expectSoundSurface(source());
    expectSoundSurface(shown());
    expectSolid(shown().mesh);
    expect(isSymmetric(shown().mesh, axis)).toBe(true);
    const whole = objectWith(shown().mesh, { ...shown(), materialIds: source().materialIds });
    expect(finish(mirrorLoss(whole.editor.project, whole.objectId, createMirror('m', axis)))).toBe(
      'materials',
    );
    await editor.undo();
    expect(editor.project).toEqual(before);
  });
  await fc.assert(property, { seed: 3, numRuns: 25 });
});

test('the cut interpolates UVs, and the twin has the same ones', () => {
  const { mesh } = mirrored(createShape('plane')).shown();
  const points = pointsOf(mesh);
  const wanted = [...mesh.corners].flatMap((v) => [(1 + Math.abs(points[v][0])) / 2, (1 - points[v][1]) / 2]);
  expect(mesh.uvs).toEqual(Float32Array.from(wanted));
});

test.each([
  ['arms', 1, 2],
  ['base', -1, 1],
])('a U-shaped face is cut into whole pieces: its %s', (_, sign, pieces) => {
  const outline = [
    [-2, 0],
    [2, 0],
    [2, 1],
    [-1, 1],
    [-1, 2],
    [2, 2],
    [2, 3],
    [-2, 3],
  ];
  const points = outline.map(([x, y]): Vec3 => [x * sign, y, 0]);
  const { mesh } = mirrored(meshFrom(points, [[0, 1, 2, 3, 4, 5, 6, 7]])).source();
  expect(counts(mesh)).toEqual([8, pieces]);
});

test('a part away from the plane is doubled and not cut', () => {
  const { source, shown } = mirrored(movedBy(createShape('cube'), [-3, 0, 0]));
  expect([counts(source().mesh), counts(shown().mesh)]).toEqual([
    [8, 6],
    [16, 12],
  ]);
  expect(volumeOf(shown().mesh)).toBeCloseTo(16);
});

test('a face in the plane leaves no wall inside', () => {
  const { mesh } = mirrored(movedBy(createShape('cube'), [1, 0, 0])).shown();
  expect(counts(mesh)).toEqual([12, 10]);
  expectSolid(mesh);
});

test('solids that only touch at the plane stay apart', () => {
  const cube = createShape('cube');
  const onEdge = meshFrom(
    pointsOf(cube).map(([x, y, z]) => [x + y + 2, y - x, z]),
    facesOf(cube),
  );
  expect(counts(mirrored(onEdge).shown().mesh)).toEqual([16, 12]);
});

test('a sheet in the plane is its own reflection', () => {
  expect(counts(mirrored(createShape('plane'), 2).shown().mesh)).toEqual([4, 1]);
});

test('a vertex that leaves the plane opens the seam', () => {
  const { editor, objectId, source, shown } = mirrored(createShape('cube'));
  const vertex = pointsOf(source().mesh).findIndex(([x]) => x === 0);
  const draft = editor.editVertices('Move', { objectId, array: 'positions' });
  draft.array[vertex * 3] = 0.5;
  draft.announce([vertex, vertex + 1]);
  expect([vertexCount(shown().mesh), isClosed(shown().mesh)]).toEqual([13, false]);
});

test('turning Mirror to another axis keeps the whole shape', () => {
  const sphere = quadSphere(4);
  const { run, objectId, object, source, shown } = mirrored(sphere);
  run(putMirror(objectId, createMirror('mirror', 1)));
  expect(object().modifiers).toEqual([createMirror('mirror', 1)]);
  expect(boundsOf(source().mesh.positions).min).toEqual([-1, 0, -1]);
  expect(placesOf(shown().mesh)).toEqual(placesOf(sphere));
  expect(() => run(putMirror(objectId, createMirror('second', 1)))).toThrow('Another Mirror has that axis.');
});

test('Mirror goes before Subdivision Surface, so that the look does not change', () => {
  const { editor, run, objectId, source, shown } = objectWith(quadSphere(2));
  editor.apply('Add', addModifier(objectId, createSubsurf('subsurf', source())));
  const before = placesOf(shown().mesh);
  run(putMirror(objectId, createMirror('mirror', 0)));
  expect(placesOf(shown().mesh)).toEqual(before);
});

test('the loss is known beforehand', () => {
  const lossAfter = (change: (surface: ReturnType<ReturnType<typeof objectWith>['source']>) => void) => {
    const { editor, objectId, source } = objectWith(quadSphere(5));
    change(source());
    return finish(mirrorLoss(editor.project, objectId, createMirror('mirror', 0)));
  };
  expect(lossAfter(({ layers }) => layers[0].colors.fill(200))).toBeNull();
  expect(lossAfter(({ mesh }) => (mesh.positions[1] += 1e-6))).toBeNull();
  expect(lossAfter(({ mesh }) => (mesh.positions[1] += 0.01))).toBe('shape');
  expect(lossAfter(({ layers }) => layers[0].colors.fill(200, 0, 4))).toBe('paint');
  expect(lossAfter(({ sculptMask }) => (sculptMask[0] = 255))).toBe('paint');
  expect(lossAfter(({ mesh }) => mesh.positions.set(movedBy(mesh, [2, 0, 0]).positions))).toBeNull();
});
