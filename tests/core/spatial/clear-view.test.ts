import { IDENTITY_MATRIX } from '@sculpt/core/math/transform';
import { distance, normalize, scale, subtract, type Vec3 } from '@sculpt/core/math/vector';
import type { Mesh } from '@sculpt/core/mesh/mesh';
import { markWritten } from '@sculpt/core/mesh/revision';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { isInClearView } from '@sculpt/core/spatial/clear-view';
import { refreshMesh } from '@sculpt/core/spatial/prepare';
import { raycast } from '@sculpt/core/spatial/raycast';
import { treeOf } from '@sculpt/core/spatial/tree';
import { expect, it } from 'vitest';
import { pointsOf } from '../support/mesh-checks';
import { asTriangles, bumpy, joined, moved, sheet } from '../support/meshes-to-brush';
import { seededRandom } from '../support/random';

const isClear = (mesh: Mesh, center: Vec3, eye: Vec3, radius: number) =>
  isInClearView(treeOf(mesh), IDENTITY_MATRIX, { origin: center, direction: subtract(eye, center) }, radius);

const besideSphere = (move: (point: Vec3) => Vec3) => () =>
  joined(quadSphere(32), moved(quadSphere(32), move));

const MESHES = {
  hills: () => bumpy(64),
  triangles: () => asTriangles(bumpy(64)),
  'two spheres that cross': besideSphere(([x, y, z]) => [x + 0.6, y, z]),
  'a bump that pokes through': besideSphere(([x, y, z]) => [x * 0.55, y * 0.55, z * 1.02]),
  'a sphere cut by a sheet': () => joined(quadSphere(32), sheet(32)),
};

it.each(Object.entries(MESHES))('finds a clear view on %s only where rays reach every vertex', (_, make) => {
  const mesh = make();
  const points = pointsOf(mesh);
  const random = seededRandom(9);
  const outcomes = { clear: 0, unproved: 0, hidden: 0 };
  for (let trial = 0; trial < 1200; trial++) {
    const eye = scale(normalize([random() - 0.5, random() - 0.5, random() - 0.5]), 2.5 + 3 * random());
    const target: Vec3 = [random() - 0.5, random() - 0.5, random() - 0.5];
    const center = raycast(mesh, { origin: eye, direction: subtract(target, eye) })?.point;
    const radius = 0.05 + 0.3 * random() ** 2;
    if (!center || !isClear(mesh, center, eye, radius)) {
      outcomes.unproved++;
      continue;
    }
    outcomes.clear++;
    for (const point of points.filter((point) => distance(point, center) < radius))
      if (raycast(mesh, { origin: eye, direction: subtract(point, eye) }, 1 - 1e-5)) outcomes.hidden++;
  }
  expect(outcomes.hidden).toBe(0);
  expect(Math.min(outcomes.clear, outcomes.unproved)).toBeGreaterThan(10);
});

it('sees a fold that was sculpted after the last proof', () => {
  const mesh = sheet(40);
  const center: Vec3 = [0.013, 0.021, 0];
  expect(isClear(mesh, center, [0, 0, 4], 0.4)).toBe(true);
  const vertex = pointsOf(mesh).findIndex((point) => distance(point, [0.2, 0, 0]) < 1e-6);
  mesh.positions.set([0.32, 0, 0.05], vertex * 3);
  markWritten(mesh.positions);
  refreshMesh(mesh, [vertex, vertex + 1]);
  expect(isClear(mesh, center, [0, 0, 4], 0.4)).toBe(false);
});
