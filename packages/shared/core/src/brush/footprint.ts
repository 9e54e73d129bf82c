import type { Vec3 } from '../math/vector';
import { RUN_SHIFT, RUN_SIZE } from '../mesh/vertex-set';
import { gapFromPoint } from '../spatial/node-gaps';
import { NODE_SIZE, searchTree, type Tree } from '../spatial/tree';
import { times, type Dab } from './dab';

/** Where a dab reaches. */
export interface Ball {
  readonly center: Vec3;
  readonly radius: number;
  readonly stretch: Vec3;
}

export function ballOf({ center, radius }: Dab, mirror: Vec3, stretch: Vec3): Ball {
  return { center: times(center, mirror), radius, stretch };
}

/** A list of vertices, each with how much of a dab it takes. */
export class Footprint {
  vertices = new Int32Array(RUN_SIZE);
  weights = new Float64Array(RUN_SIZE);
  count = 0;

  /** Empties the list, and makes room for this many runs. */
  reset(runs: number): void {
    this.count = 0;
    if (this.vertices.length >= runs * RUN_SIZE) return;
    this.vertices = new Int32Array(2 * runs * RUN_SIZE);
    this.weights = new Float64Array(2 * runs * RUN_SIZE);
  }
}

/** The runs that may have a vertex in the ball or, `withRim`, next to one that is. */
export function runsNear(tree: Tree, { center, radius, stretch }: Ball, withRim: boolean): number[] {
  const runs: number[] = [];
  const limit = radius * radius;
  const visit = (run: number): number => {
    runs.push(run);
    return limit;
  };
  searchTree(tree, gapFromPoint(tree, center, stretch, withRim), visit, limit);
  return runs;
}

/**
 * Appends a run's vertices that are in the ball. Their weights fall from 1 to 0 with no slope at either end.
 * Returns a bit for each vertex of the run that is in the ball or could be next to one that is.
 */
export function weighRun(tree: Tree, run: number, ball: Ball, footprint: Footprint): number {
  const { positions } = tree.mesh;
  const { vertices, weights } = footprint;
  const { 0: x, 1: y, 2: z } = ball.center;
  const perX = ball.stretch[0] / ball.radius;
  const perY = ball.stretch[1] / ball.radius;
  const perZ = ball.stretch[2] / ball.radius;
  const most = perX > perY ? (perX > perZ ? perX : perZ) : perY > perZ ? perY : perZ;
  const rim = 1 + tree.nodes[(tree.firstLeaf + run) * NODE_SIZE + 6] * most;
  const beyondRim = 1 - rim * rim;
  const start = run << RUN_SHIFT;
  const end = start + RUN_SIZE < tree.count ? start + RUN_SIZE : tree.count;
  let { count } = footprint;
  let far = end - start < RUN_SIZE ? -1 << end : 0;
  for (let vertex = start; vertex < end; vertex += 1) {
    const at = vertex * 3;
    const dx = (positions[at] - x) * perX;
    const dy = (positions[at + 1] - y) * perY;
    const dz = (positions[at + 2] - z) * perZ;
    const inside = 1 - dx * dx - dy * dy - dz * dz;
    if (inside > 0) {
      vertices[count] = vertex;
      weights[count] = inside * inside;
      count += 1;
    } else if (inside < beyondRim) far |= 1 << vertex;
  }
  footprint.count = count;
  return ~far;
}

/** The weight that `weighRun` gives at a squared distance, in radii. */
export const falloff = (squared: number): number => (squared < 1 ? (1 - squared) * (1 - squared) : 0);
