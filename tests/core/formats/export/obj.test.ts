import { MODEL_FORMATS } from '@sculpt/core/formats/export/model-formats';
import { putDecimal, putWhole } from '@sculpt/core/formats/export/digits';
import { IDENTITY_TRANSFORM } from '@sculpt/core/math/transform';
import { faceCount } from '@sculpt/core/mesh/mesh';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import type { Modifier } from '@sculpt/core/modeling/modifiers/modifier';
import { meshObjects } from '@sculpt/core/project/access';
import fc from 'fast-check';
import { strFromU8 } from 'fflate';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { filledWith, sceneOf, sheetMesh, texturedSheet } from '../../support/export-scenes';
import { lacks, runJudge, temporaryFile } from '../../support/judges';
import { largestDifference } from '../../support/layers';
import { richProject } from '../../support/rich-project';
import { colorAt, hardCorners, imported, worldBox } from '../import/support';
import { expectSameSurface, exported, randomScene, SEEDS, shown } from './support';

const subsurf = (levels: number): Modifier => ({ id: `s${levels}`, type: 'subsurf', enabled: true, levels });
const ARRAY: Modifier = { id: 'a', type: 'array', enabled: true, count: 2, offset: [4, 0, 0] };
const SMOOTH: Modifier = { id: 'm', type: 'smooth', enabled: true, iterations: 1, factor: 0.5 };

test('digits read back as the number that was written', () => {
  const bytes = new Uint8Array(64);
  const view = new DataView(bytes.buffer);
  const number = fc.tuple(fc.integer(), fc.integer({ min: -16, max: 25 })).map(([a, e]) => a * 10 ** e);
  const property = fc.property(
    number,
    fc.integer({ min: 1, max: 20 }),
    fc.nat(),
    (value, decimals, whole) => {
      const read = Number(strFromU8(bytes.subarray(0, putDecimal(view, 0, 32, value, decimals))));
      expect(Math.abs(read - value)).toBeLessThanOrEqual(0.501 * 10 ** -decimals + Math.abs(value) * 1e-15);
      expect(strFromU8(bytes.subarray(0, putWhole(view, 0, whole)))).toBe(`${whole}`);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each(SEEDS)('an OBJ comes back with its polygons, winding and paint (seed %i)', async (seed) => {
  const project = randomScene(seed, { modifiers: [ARRAY] });
  const back = await imported(await exported('OBJ', project));
  expectSameSurface(back.project, project);
  expect(faceCount(back.mesh)).toBe(faceCount(shown(project).mesh));
  expect(hardCorners(back.mesh)).toBe(hardCorners(shown(project).mesh));
});

test.each([
  [[subsurf(2)], 2],
  [[ARRAY, subsurf(1)], 1],
  [[subsurf(1), ARRAY], 1],
  [[subsurf(1), SMOOTH], undefined],
  [[{ ...subsurf(1), enabled: false }], undefined],
])('an SDS comes back as the same surface (%#)', async (modifiers, levels) => {
  const project = randomScene(3, { modifiers });
  const painted = sceneOf(createShape('cube'), { layers: [filledWith(8, [9, 99, 199, 255])] }, { modifiers });
  const back = await imported(await exported('SDS', project));
  expect(back.objects[0].modifiers).toMatchObject(levels ? [{ type: 'subsurf', levels }] : []);
  // Layers that were flattened before subdividing blend a little differently, so only the shape is compared here.
  expectSameSurface(back.project, project, 255);
  expectSameSurface((await imported(await exported('SDS', painted))).project, painted);
});

test('UVs come back, and a texture shows in the vertex colours under the paint', async () => {
  const { project, mesh } = await imported(await exported('OBJ', texturedSheet()));
  expect([...(mesh.uvs ?? [])].sort()).toEqual([...(sheetMesh().uvs ?? [])].sort());
  expect([colorAt(project, [0, 0, 0]), colorAt(project, [3, 1, 0]), colorAt(project, [3, 0, 0])]).toEqual([
    [0, 0, 255],
    [255, 128, 0],
    [0, 160, 0],
  ]);
});

test('every corner of every object keeps its UV', async () => {
  const project = sceneOf(createShape('cylinder'));
  const [object] = meshObjects(project);
  const { objects } = await imported(
    await exported('OBJ', { ...project, objects: [object, { ...object, id: 'twin' }] }),
  );
  const { uvs, hardEdges } = object.surface.mesh;
  expect(objects.map(({ surface }) => largestDifference(surface.mesh.uvs!, uvs!) < 1e-6)).toEqual([
    true,
    true,
  ]);
  expect(objects[1].surface.mesh.hardEdges).toEqual(hardEdges);
});

test('hidden objects stay out, and the pose is that of the frame', async () => {
  const { objects } = await imported(await exported('OBJ', richProject(), 24));
  const lowest = Math.min(...shown(richProject(), 24).points.map(([, y]) => y));
  expect(objects.map(({ name }) => name)).toEqual(['Pyramid']);
  expect(worldBox(objects)[1]).toBeCloseTo(lowest, 3);
});

test.each([
  [1e-7, 0],
  [1e9, 0],
  [0.01, 5e6],
])('a model of scale %d, %d from the origin, keeps every vertex', async (size, x) => {
  const transform = { ...IDENTITY_TRANSFORM, position: [x, 0, 0], scale: [size, size, size] } as const;
  const { mesh } = await imported(await exported('OBJ', sceneOf(quadSphere(8), {}, { transform })));
  expect(mesh.positions).toHaveLength(quadSphere(8).positions.length);
});

test.each([
  ['Tête 頭 #1', 'Tête 頭 #1'],
  ['a\nv 9 9 9\r\nf 1 2 3', 'a v 9 9 9  f 1 2 3'],
  ['ends in \\ ', 'ends in \\_'],
])('the name %j stays on its line', async (name, written) => {
  const { objects, mesh } = await imported(await exported('OBJ', sceneOf(createShape('cube'), {}, { name })));
  expect([objects.map((object) => object.name), mesh.positions.length]).toEqual([[written], 24]);
});

test.each(Object.keys(MODEL_FORMATS) as (keyof typeof MODEL_FORMATS)[])(
  '%s refuses an empty scene',
  async (format) => {
    await expect(exported(format, { ...richProject(), objects: [] })).rejects.toThrow(
      'There is nothing to export.',
    );
  },
);

test.skipIf(lacks('assimp'))('assimp finds the quads and the paint', async () => {
  const project = sceneOf(createShape('cube'), { layers: [filledWith(8, [255, 51, 0, 255])] });
  const path = temporaryFile('cube.obj', await exported('OBJ', project));
  runJudge('assimp', ['export', path, `${path}.ply`]);
  const ply = readFileSync(`${path}.ply`, 'utf8');
  expect(ply.match(/^4( \d+){4}$/gm)).toHaveLength(6);
  expect(ply.match(/ 255 51 0 255$/gm)).toHaveLength(24);
});
