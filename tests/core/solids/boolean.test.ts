import { addModifier } from '@sculpt/core/editing/modifier-edits';
import {
  applyUpToDate,
  createBoolean,
  removeBoolean,
  setOperand,
  setOperation,
} from '@sculpt/core/editing/solid-edits';
import { boundsOf } from '@sculpt/core/math/bounds';
import { rotationOfDegrees } from '@sculpt/core/math/rotation';
import type { Vec3 } from '@sculpt/core/math/vector';
import { faceCount, uniformFaceStarts, type Mesh } from '@sculpt/core/mesh/mesh';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { triangleVertices } from '@sculpt/core/mesh/triangulate';
import { updateSurface } from '@sculpt/core/project/access';
import { expect, test } from 'vitest';
import { randomLayer } from '../support/layers';
import { expectSolid, expectSoundSurface, facesOf, pointsOf, volumeOf } from '../support/mesh-checks';
import { seededRandom } from '../support/random';
import { fillColor, pairOf } from '../support/solids';
import { meshFrom, randomSolid } from '../support/surfaces';

const cube = () => createShape('cube');
const CORNER = { position: [1, 1, 1] } as const;

/** Of the triangles that are drawn, which on twisted faces differs from that of the polygons. */
function drawnVolume(mesh: Mesh) {
  const corners = triangleVertices(mesh);
  return volumeOf({
    positions: mesh.positions,
    corners,
    faceStarts: uniformFaceStarts(corners.length / 3, 3),
  });
}

test.each([
  ['combine', 15],
  ['cut', 7],
  ['intersect', 1],
] as const)('%s of two cubes at a corner has a volume of %d', async (operation, volume) => {
  const pair = pairOf(cube(), cube(), CORNER);
  await pair.addBoolean(operation);
  expectSolid(pair.shown().mesh);
  expect(volumeOf(pair.shown().mesh)).toBeCloseTo(volume, 5);
  expect(pair.tool().visible).toBe(false);
});

test.each([
  ['share four planes', [1, 0, 0], 12],
  ['touch at a face', [2, 0, 0], 16],
  ['touch at an edge', [2, 2, 0], 16],
  ['coincide', [0, 0, 0], 8],
] as const)('cubes that %s combine', async (_, position, volume) => {
  const pair = pairOf(cube(), cube(), { position });
  await pair.addBoolean('combine');
  expectSoundSurface(pair.shown());
  expectSolid(pair.shown().mesh);
  expect(volumeOf(pair.shown().mesh)).toBeCloseTo(volume, 5);
});

test.each(Array.from({ length: 24 }, (_, seed) => seed))(
  'seed %d: the three results are closed, and their volumes add up',
  async (seed) => {
    const random = seededRandom(seed);
    const three = (from: number, to: number) =>
      [0, 1, 2].map(() => from + random() * (to - from)) as unknown as Vec3;
    const [x, y, z] = three(0.8, 1.1);
    const [own, other] = [randomSolid(random), randomSolid(random)];
    const scale = [seed % 3 ? x : -x, y, z] as const;
    const pair = pairOf(own, other, {
      position: three(0.35, 0.5),
      rotation: rotationOfDegrees(three(0, 360)),
      scale,
    });
    if (seed % 2) fillColor(pair.tool().surface.layers[0].colors, [0, 0, 255, 255]);
    await pair.addBoolean('combine');
    const volumes = { combine: 0, cut: 0, intersect: 0 };
    for (const operation of ['combine', 'cut', 'intersect'] as const) {
      await pair.run(setOperation(pair.address, operation));
      expectSoundSurface(pair.shown());
      expectSolid(pair.shown().mesh);
      volumes[operation] = drawnVolume(pair.shown().mesh);
    }
    expect((volumes.cut + volumes.intersect) / drawnVolume(own)).toBeCloseTo(1, 2);
    expect((volumes.combine - volumes.cut) / (drawnVolume(other) * x * y * z)).toBeCloseTo(1, 2);
  },
);

test("it uses the operand's modifiers, and both transforms", async () => {
  const pair = pairOf(cube(), cube(), { position: [100, 0, 3], scale: [0.5, 0.5, 0.5] });
  pair.place(pair.objectId, {
    position: [100, 0, 0],
    rotation: rotationOfDegrees([0, 90, 0]),
    scale: [3, 3, 3],
  });
  const row = { id: 'array', type: 'array', enabled: true, count: 2, offset: [4, 0, 0] } as const;
  pair.editor.apply('Array', addModifier(pair.toolId, row));
  await pair.addBoolean('intersect');
  const { mesh } = pair.shown();
  expect(volumeOf(mesh) * 27).toBeCloseTo(1, 4);
  expect(boundsOf(mesh.positions).min[0]).toBeCloseTo(-1, 4);
});

test('faces that it leaves whole stay quads, and only the seam is hard', async () => {
  const pair = pairOf(quadSphere(12), quadSphere(12), { position: [1, 0.1, 0] });
  await pair.addBoolean('cut');
  const { mesh } = pair.shown();
  expect(facesOf(mesh).filter((face) => face.length === 4).length).toBeGreaterThan(700);
  const points = pointsOf(mesh);
  const hard = [...mesh.corners]
    .filter((_, corner) => mesh.hardEdges![corner])
    .map((vertex) => points[vertex]);
  expect(hard.length).toBeGreaterThan(50);
  for (const [x, y] of hard) expect(x + 0.1 * y).toBeCloseTo(0.505, 1);
});

test('each part keeps its paint, UVs and material, right up to the seam', async () => {
  const pair = pairOf(cube(), cube(), CORNER);
  fillColor(pair.object().surface.layers[0].colors, [255, 0, 0, 255]);
  fillColor(pair.tool().surface.layers[0].colors, [0, 0, 255, 255]);
  const glaze = randomLayer('glaze', 8, seededRandom(1), { blend: 'multiply', mask: null });
  fillColor(glaze.colors, [0, 255, 0, 128]);
  pair.editor.apply('Layer', (project) =>
    updateSurface(project, pair.toolId, (surface) => ({ ...surface, layers: [...surface.layers, glaze] })),
  );
  await pair.addBoolean('combine');
  const { mesh, layers, materialIds } = pair.shown();
  expect(layers.map(({ blend }) => blend)).toEqual(['normal', 'multiply']);
  expect(materialIds).toEqual([...pair.object().surface.materialIds, ...pair.tool().surface.materialIds]);
  const points = pointsOf(mesh);
  const isOutside = (vertex: number) => Math.max(...points[vertex]) > 1.0001;
  points.forEach((_, vertex) => {
    const colors = layers.map((layer) => [...layer.colors.subarray(vertex * 4, vertex * 4 + 4)]).flat();
    expect(colors).toEqual(
      isOutside(vertex) ? [0, 0, 255, 255, 0, 255, 0, 128] : [255, 0, 0, 255, 0, 0, 0, 0],
    );
  });
  facesOf(mesh).forEach((face, index) => {
    expect(mesh.slots![index]).toBe(face.some(isOutside) ? 1 : 0);
    const fades = face.some(isOutside) && !face.every(isOutside);
    if (fades) expect(Math.max(...face.flatMap((vertex) => points[vertex]))).toBeLessThan(1.05);
    if (!face.every((vertex) => points[vertex][2] === 1)) return;
    face.forEach((vertex, side) => {
      const at = (mesh.faceStarts[index] + side) * 2;
      expect(mesh.uvs![at]).toBeCloseTo((points[vertex][0] + 1) / 2, 5);
      expect(mesh.uvs![at + 1]).toBeCloseTo((1 - points[vertex][1]) / 2, 5);
    });
  });
});

test('refusals name their cause and change nothing', async () => {
  const [first, ...rest] = facesOf(cube());
  const huge = pairOf(cube(), cube());
  huge.editor.apply(
    'Subdivide',
    addModifier(huge.toolId, { id: 'a', type: 'subsurf', enabled: true, levels: 4 }),
  );
  huge.editor.apply(
    'Subdivide',
    addModifier(huge.toolId, { id: 'b', type: 'subsurf', enabled: true, levels: 4 }),
  );
  const cases = [
    [pairOf(cube(), createShape('plane')), 'cut', /“Tool” is not closed.*4 of its edges/],
    [pairOf(meshFrom(pointsOf(cube()), rest), cube()), 'cut', /“Mesh” is not closed/],
    [pairOf(meshFrom(pointsOf(cube()), [first.reverse(), ...rest]), cube()), 'cut', /not a clean solid/],
    [pairOf(cube(), cube(), { position: [5, 0, 0] }), 'intersect', /Nothing would be left.*do not overlap/],
    [pairOf(cube(), cube(), { scale: [2, 2, 2] }), 'cut', /Nothing would be left.*covers all/],
    [pairOf(cube(), cube(), { scale: [1, 0, 1] }), 'cut', /scale of 0/],
    [huge, 'cut', /too large.*300,000 triangles/],
  ] as const;
  for (const [pair, operation, words] of cases) {
    const before = pair.editor.project;
    expect(await pair.addBoolean(operation).catch(({ message, detail }) => `${message} ${detail}`)).toMatch(
      words,
    );
    expect(pair.editor.project).toBe(before);
  }
});

test('an object cannot be cut by one that is made from it', async () => {
  const pair = pairOf(cube(), cube(), CORNER);
  await pair.addBoolean('cut');
  pair.editor.apply('Add', addModifier(pair.toolId, createBoolean('back')));
  const back = setOperand({ objectId: pair.toolId, modifierId: 'back' }, pair.objectId);
  await expect(pair.run(back)).rejects.toThrow('“Mesh” is made from “Tool”.');
});

test('Apply bakes the cut as it is now, and Remove shows the operand again', async () => {
  const pair = pairOf(cube(), cube(), CORNER);
  await pair.addBoolean('cut');
  pair.place(pair.toolId, { position: [1, 1, 0] });
  await pair.run(applyUpToDate(pair.address));
  expect([volumeOf(pair.object().surface.mesh), pair.object().modifiers]).toEqual([expect.closeTo(6), []]);
  await pair.editor.undo();
  pair.editor.apply('Remove', removeBoolean(pair.address));
  expect([faceCount(pair.shown().mesh), pair.tool().visible]).toEqual([6, true]);
});
