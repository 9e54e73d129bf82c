import { RUN_SHIFT, RUN_SIZE } from '../mesh/vertex-set';
import { NODE_SIZE, type Tree } from '../spatial/tree';
import type { Ball } from './footprint';

/** Paint is solid where the falloff is above this: out to about 0.6 of the radius. */
const SOLID_FROM = 0.42;

/** A strength as a coverage byte. The faintest still leaves a mark. */
export const levelOf = (strength: number): number =>
  strength > 0 ? Math.max(1, Math.round(strength * 255)) : 0;

/**
 * Raises a run's coverage to what a dab gives it, which is `full` in the middle. Returns a bit for each vertex that rose.
 * It works the footprint's falloff out in place, which is quicker than listing the weights first.
 */
export function raiseCoverage(
  tree: Tree,
  run: number,
  ball: Ball,
  full: number,
  coverage: Uint8Array,
): number {
  const { positions } = tree.mesh;
  const { 0: x, 1: y, 2: z } = ball.center;
  const perX = ball.stretch[0] / ball.radius;
  const perY = ball.stretch[1] / ball.radius;
  const perZ = ball.stretch[2] / ball.radius;
  const start = run << RUN_SHIFT;
  const size = tree.count - start < RUN_SIZE ? tree.count - start : RUN_SIZE;
  let members = 0;
  for (let i = 0, at = start * 3, perWeight = 1 / SOLID_FROM; i < size; i += 1, at += 3) {
    const dx = (positions[at] - x) * perX;
    const dy = (positions[at + 1] - y) * perY;
    const dz = (positions[at + 2] - z) * perZ;
    const inside = 1 - dx * dx - dy * dy - dz * dz;
    const share = inside > 0 ? inside * inside * perWeight : 0;
    const level = share < 1 ? share * (2 - share) * full + 0.5 : full;
    if (level < 1 || level < coverage[i] + 1) continue;
    coverage[i] = level;
    members |= 1 << i;
  }
  return members;
}

/** Tells whether every vertex of a run is at least as deep in `earlier` as it is in `ball`. */
export function testForBehind(
  { nodes, firstLeaf }: Tree,
  ball: Ball,
  earlier: Ball,
): (run: number) => boolean {
  const now = 1 / (ball.radius * ball.radius);
  const then = 1 / (earlier.radius * earlier.radius);
  // The difference of the two squared distances is a parabola on each axis, nearly straight across one box.
  const terms: number[] = [];
  let constant = 0;
  for (let axis = 0; axis < 3; axis += 1) {
    const weight = ball.stretch[axis] * ball.stretch[axis];
    const step = ball.center[axis] - earlier.center[axis];
    terms.push(ball.center[axis], (now - then) * weight, -2 * step * then * weight);
    constant -= step * step * then * weight;
  }
  return (run) => {
    let leastLead = constant;
    for (let i = 0, at = (firstLeaf + run) * NODE_SIZE, boxes = nodes, all = terms; i < 9; i += 3, at += 1) {
      const center = all[i];
      const curve = all[i + 1];
      const slope = all[i + 2];
      const low = boxes[at] - center;
      const high = boxes[at + 3] - center;
      const atLow = (curve * low + slope) * low;
      const atHigh = (curve * high + slope) * high;
      leastLead += atLow < atHigh ? atLow : atHigh;
      if (curve > 0) leastLead -= (curve * (high - low) * (high - low)) / 4;
    }
    return leastLead >= 0;
  };
}
