import { type Bounds, unite } from '@sculpt/core/math/bounds';
import { transformPoint } from '@sculpt/core/math/transform';
import { type Vec3, vectorAt } from '@sculpt/core/math/vector';
import { vertexCount } from '@sculpt/core/mesh/mesh';

import type { Shown } from './model-scene';

const MOST_POINTS = 4000;
/** With fewer points than this to a surface, their box says more. */
const FEWEST_EACH = 8;

/** Enough world-space points of the surfaces to frame them by. */
export function outlinePoints(shown: readonly Shown[]): Vec3[] {
  const copies = shown.flatMap(({ surface, matrices }) =>
    matrices.map((matrix) => ({ mesh: surface.mesh, matrix })),
  );
  const each = Math.floor(MOST_POINTS / copies.length);
  if (each < FEWEST_EACH) return cornersOf(unite(shown.map(({ bounds }) => bounds)));
  return copies.flatMap(({ mesh, matrix }) => {
    const count = vertexCount(mesh);
    const taken = Math.min(count, each);
    return Array.from({ length: taken }, (_, index) =>
      transformPoint(matrix, vectorAt(mesh.positions, Math.floor((index * count) / taken))),
    );
  });
}

export function cornersOf({ min, max }: Bounds): Vec3[] {
  return [min, max].flatMap(([x]) =>
    [min, max].flatMap(([, y]) => [min, max].map(([, , z]): Vec3 => [x, y, z])),
  );
}
