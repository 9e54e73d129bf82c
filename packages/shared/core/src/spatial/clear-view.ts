import { transformPoint, type Matrix } from '../math/transform';
import { add, length, scale, subtract } from '../math/vector';
import type { Ray } from '../math/view';
import { beamAround, runsInBeam } from './beam';
import { liesBetween, patchesIn, type Patch } from './patches';
import { raycastTree } from './raycast';
import type { Tree } from './tree';

/**
 * Proves that a mesh hides none of itself within `radius` of the start of a line of sight, which ends at the eye.
 * False only means that there is no proof. `toLocal` turns the sight's space into the mesh's.
 *
 * Take the axis from the eye to the far side of the ball, and let every triangle in the beam have the axis's near end
 * in front of it and its far end behind it. Then the plane of each meets the axis inside the beam, so from any point
 * the surface can be followed to the axis without leaving the beam. Two points on one line of sight would arrive at
 * two places. So if the axis crosses the surface only once, no point hides another.
 */
export function isInClearView(tree: Tree, toLocal: Matrix, sight: Ray, radius: number): boolean {
  const { origin, direction } = sight;
  const near = transformPoint(toLocal, add(origin, direction));
  const far = transformPoint(toLocal, add(origin, scale(direction, -radius / length(direction))));
  const beam = beamAround(sight, radius, toLocal);
  const patchesOf = patchesIn(tree);
  const isHarmless = (patch: Patch): boolean => liesBetween(patch, near, far) || !beam(patch, 0);
  if (!runsInBeam(tree, beam).every((run) => patchesOf(run).every(isHarmless))) return false;
  const axis = { origin: near, direction: subtract(far, near) };
  const first = raycastTree(tree, axis, 1);
  return first !== null && raycastTree(tree, axis, 1, first.face) === null;
}
