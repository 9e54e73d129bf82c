import { leakingObjects, writeStl } from '@sculpt/core/formats/stl/write-stl';
import { finish } from '@sculpt/core/jobs/job';
import { boundsOf } from '@sculpt/core/math/bounds';
import { IDENTITY_TRANSFORM } from '@sculpt/core/math/transform';
import { subtract } from '@sculpt/core/math/vector';
import { createShape } from '@sculpt/core/mesh/shapes';
import { expect, test } from 'vitest';

import { exportModel } from '../../../../tools/inspect/write';
import { sceneOf, stlPoints } from '../../support/export-scenes';
import { lacks, runJudge, temporaryFile } from '../../support/judges';
import { facesOf, pointsOf } from '../../support/mesh-checks';
import { meshFrom } from '../../support/surfaces';
import { exported, randomScene, SEEDS } from './support';

const scaled = (x: number, y: number, z: number) =>
  sceneOf(
    createShape('cube'),
    {},
    { transform: { ...IDENTITY_TRANSFORM, position: [7, 8, 9], scale: [x, y, z] } },
  );

test('it stands on the bed, Z up, at 100 mm', async () => {
  const { min, max } = boundsOf(stlPoints(await exported('STL', scaled(1, 4, 2))));
  expect([...min, ...max].map((value) => Math.round(value * 100) / 100 + 0)).toEqual([
    -12.5, -25, 0, 12.5, 25, 100,
  ]);
});

test('a model with no size is refused', async () => {
  await expect(exported('STL', scaled(0, 0, 0))).rejects.toThrow('This model has no size.');
});

test('holes and flipped faces are leaks', () => {
  const cube = createShape('cube');
  const [first, ...others] = facesOf(cube);
  const meshes = [
    cube,
    meshFrom(pointsOf(cube), others),
    meshFrom(pointsOf(cube), [first.reverse(), ...others]),
  ];
  const leaks = meshes.map((mesh) => finish(leakingObjects({ project: sceneOf(mesh), frame: 0 })));
  expect(leaks).toEqual([[], ['Mesh'], ['Mesh']]);
});

test.skipIf(lacks('admesh')).each(SEEDS)('admesh finds nothing to repair (seed %i)', async (seed) => {
  const project = seed === 8 ? sceneOf(createShape('sphere')) : randomScene(seed);
  const file = await exportModel({ write: (source, sink) => writeStl(source, sink, 42) }, project);
  const { text } = runJudge('admesh', [temporaryFile('model.stl', file)]);
  const figure = (label: string) => Number(new RegExp(`${label}\\s*[:=]\\s*(\\S+?),?\\s`).exec(text)?.[1]);
  const repairs = [
    'Total disconnected facets',
    'Edges fixed',
    'Facets added',
    'Facets reversed',
    'Backwards edges',
    'Normals fixed',
  ];
  expect(repairs.map(figure)).toEqual(repairs.map(() => 0));
  const corner = (end: string) => [figure(`${end} X`), figure(`${end} Y`), figure(`${end} Z`)] as const;
  expect(Math.max(...subtract(corner('Max'), corner('Min')))).toBeCloseTo(42, 3);
});
