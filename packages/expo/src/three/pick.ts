import type { Bounds } from '@sculpt/core/math/bounds';
import { invert, type Matrix, transformDirection, transformPoint } from '@sculpt/core/math/transform';
import { add, dot, normalize, scale, type Vec3 } from '@sculpt/core/math/vector';
import type { Ray } from '@sculpt/core/math/view';
import { raycast } from '@sculpt/core/spatial/raycast';

import type { Shown } from './model-scene';

/** In world space. */
export interface SceneHit {
  readonly objectId: string;
  readonly point: Vec3;
  /** Of unit length. */
  readonly normal: Vec3;
  readonly distance: number;
}

/** The first drawn surface that a ray of unit direction meets. */
export function pickSurface(shown: readonly Shown[], ray: Ray): SceneHit | null {
  const candidates = shown
    .map((item) => ({ item, gap: gapToBox(ray, item.bounds) }))
    .filter(({ gap }) => gap < Infinity)
    .sort((a, b) => a.gap - b.gap);
  let nearest = null as SceneHit | null;
  for (const { item, gap } of candidates) {
    if (nearest && gap > nearest.distance) break;
    for (const matrix of item.matrices)
      nearest = hitCopy(item, matrix, ray, nearest?.distance ?? Infinity) ?? nearest;
  }
  return nearest;
}

function hitCopy({ object, surface }: Shown, matrix: Matrix, ray: Ray, farthest: number): SceneHit | null {
  const inverse = invert(matrix);
  if (!inverse) return null;
  const local = {
    origin: transformPoint(inverse, ray.origin),
    direction: transformDirection(inverse, ray.direction),
  };
  const hit = raycast(surface.mesh, local, farthest);
  if (!hit) return null;
  const along = (column: number): number =>
    dot(hit.normal, [inverse[column], inverse[column + 1], inverse[column + 2]]);
  return {
    objectId: object.id,
    point: add(ray.origin, scale(ray.direction, hit.distance)),
    normal: normalize([along(0), along(4), along(8)]),
    distance: hit.distance,
  };
}

/** How far the ray goes before it is in the box; Infinity if it never is. */
function gapToBox({ origin, direction }: Ray, { min, max }: Bounds): number {
  let enter = 0;
  let leave = Infinity;
  for (let axis = 0; axis < 3; axis++) {
    const low = (min[axis] - origin[axis]) / direction[axis];
    const high = (max[axis] - origin[axis]) / direction[axis];
    if (Math.min(low, high) > enter) enter = Math.min(low, high);
    if (Math.max(low, high) < leave) leave = Math.max(low, high);
  }
  return enter <= leave * (1 + 1e-9) ? enter : Infinity;
}
