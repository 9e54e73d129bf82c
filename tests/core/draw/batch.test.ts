import { flatten } from '@sculpt/core/layers/composite';
import { createLayer } from '@sculpt/core/layers/layer';
import { IDENTITY_TRANSFORM, matrixOf, transformPoint } from '@sculpt/core/math/transform';
import { add, vectorAt } from '@sculpt/core/math/vector';
import { vertexCount } from '@sculpt/core/mesh/mesh';
import { createShape } from '@sculpt/core/mesh/shapes';
import { meshObjects } from '@sculpt/core/project/access';
import { backdropOf } from '@sculpt/core/project/backdrop';
import { batchSurfaces, canBatch } from '@sculpt/core/project/batch';
import { withMesh } from '@sculpt/core/project/create';
import type { Surface } from '@sculpt/core/layers/surface';
import { expect, test } from 'vitest';

import { countingIds, projectWith } from '../support/projects';

const noImages = () => null;

function crowd() {
  const newId = countingIds();
  const torus = createShape('torus');
  const tinted = { ...torus, tints: new Uint8Array(torus.corners.length * 4).fill(200) };
  const plain = [createShape('cylinder'), tinted].reduce(
    (project, mesh) => withMesh(project, 'Part', mesh, newId),
    projectWith(createShape('cube'), newId),
  );
  const project = {
    ...plain,
    materials: plain.materials.map((material, i) => ({
      ...material,
      baseColor: [i * 90, 40, 200, 255] as const,
    })),
  };
  const [cube, ...others] = meshObjects(project).map(({ surface }) => surface);
  const glaze = {
    ...createLayer('glaze', 'Glaze', new Uint8Array(32).fill(120)),
    blend: 'multiply' as const,
  };
  return { project, glaze, surfaces: [{ ...cube, layers: [...cube.layers, glaze] }, ...others] };
}

test('a batch has its surfaces’ faces, places and colours, also far from the origin', () => {
  const { project, surfaces } = crowd();
  const items = surfaces.map((surface, i) => ({
    surface,
    matrix: matrixOf({ ...IDENTITY_TRANSFORM, position: [1e7 + i * 3, i, 0], scale: [2, 1, -1] }),
  }));
  const { surface: batch, origin } = batchSurfaces(project, items, noImages);

  const corners = items.flatMap(({ surface: { mesh }, matrix }) =>
    [...mesh.corners].flatMap((vertex) => transformPoint(matrix, vectorAt(mesh.positions, vertex))),
  );
  expect(
    [...batch.mesh.corners].flatMap((vertex) => add(origin, vectorAt(batch.mesh.positions, vertex))),
  ).toEqual(corners.map((value) => expect.closeTo(value, 4)));
  const colorsOf = (surface: Surface) => [...flatten(surface.layers, backdropOf(project, surface, noImages))];
  expect(colorsOf(batch)).toEqual(surfaces.flatMap(colorsOf));
  expect(vertexCount(batch.mesh)).toBe(colorsOf(batch).length / 4);
  expect(batch.materialIds, 'the two plain colours share a draw call').toHaveLength(2);
});

test('large surfaces, and layers over a backdrop that varies, are left out of batches', () => {
  const { project, glaze, surfaces } = crowd();
  const layered = { ...surfaces[2], layers: [...surfaces[2].layers, glaze] };
  const large = { ...surfaces[1], mesh: createShape('sphere') };
  expect([...surfaces, layered, large].map((surface) => canBatch(project, surface, noImages))).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});
