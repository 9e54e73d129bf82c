import type { Vec3 } from '../math/vector';
import { RUN_SHIFT, RUN_SIZE, type VertexSet } from '../mesh/vertex-set';
import { NODE_SIZE, type Tree } from '../spatial/tree';
import { times, type Dab } from './dab';

/** Where a dab reaches. */
export interface Ball {
  readonly center: Vec3;
  readonly radius: number;
  readonly stretch: Vec3;
  /** The centre, and the radii in one unit of each axis, as the loops over runs need them. */
  readonly flat: Readonly<Record<'x' | 'y' | 'z' | 'perX' | 'perY' | 'perZ' | 'perMost', number>>;
}

export function ballOf({ center, radius }: Dab, mirror: Vec3, stretch: Vec3): Ball {
  const mirrored = times(center, mirror);
  const { 0: x, 1: y, 2: z } = mirrored;
  const perX = stretch[0] / radius;
  const perY = stretch[1] / radius;
  const perZ = stretch[2] / radius;
  const flat = { x, y, z, perX, perY, perZ, perMost: Math.max(perX, perY, perZ) };
  return { center: mirrored, radius, stretch, flat };
}

/** Full runs that take a ball's falloff as it is, so that a brush can weigh and move them with no list between. */
export interface PlainRuns {
  readonly runs: readonly number[];
  readonly tree: Tree;
  readonly ball: Ball;
  /** Takes the vertices that `weighRun` would return. */
  readonly stale: VertexSet;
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

/** The runs that may have a vertex in the ball or, `withRim`, next to one that is. They come in order. */
export function runsNear(
  { nodes, firstLeaf }: Tree,
  { center, radius, stretch }: Ball,
  withRim: boolean,
): number[] {
  const { 0: x, 1: y, 2: z } = center;
  const { 0: stretchX, 1: stretchY, 2: stretchZ } = stretch;
  const most = Math.max(stretchX, stretchY, stretchZ);
  const size = NODE_SIZE;
  const runs: number[] = [];
  let filled = 0;
  let node = 1;
  do {
    const at = node * size;
    let dx = nodes[at] - x;
    let dy = nodes[at + 1] - y;
    let dz = nodes[at + 2] - z;
    if (dx < 0) dx = x - nodes[at + 3];
    if (dy < 0) dy = y - nodes[at + 4];
    if (dz < 0) dz = z - nodes[at + 5];
    dx = dx > 0 ? dx * stretchX : 0;
    dy = dy > 0 ? dy * stretchY : 0;
    dz = dz > 0 ? dz * stretchZ : 0;
    const limit = withRim ? radius + nodes[at + 6] * most : radius;
    if (dx * dx + dy * dy + dz * dz < limit * limit) {
      if (node < firstLeaf) {
        node *= 2;
        continue;
      }
      runs[filled++] = node - firstLeaf;
    }
    // On to the next branch: up past every right child, then across.
    node += 1;
    node /= node & -node;
  } while (node > 1);
  return runs;
}

/** A vertex of this run can be next to one in the ball only if 1 less its squared distance, in radii, is above this. */
export function rimOf({ nodes, firstLeaf }: Tree, run: number, ball: Ball): number {
  const rim = 1 + nodes[(firstLeaf + run) * NODE_SIZE + 6] * ball.flat.perMost;
  return 1 - rim * rim;
}

/**
 * Appends a run's vertices that are in the ball. Their weights fall from 1 to 0 with no slope at either end.
 * Returns a bit for each vertex of the run that is in the ball or could be next to one that is.
 */
export function weighRun(tree: Tree, run: number, ball: Ball, footprint: Footprint): number {
  const { positions } = tree.mesh;
  const { vertices, weights } = footprint;
  const { x, y, z, perX, perY, perZ } = ball.flat;
  const beyondRim = rimOf(tree, run, ball);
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
