import type { Vec3 } from '../math/vector';
import { RUN_SHIFT, RUN_SIZE } from '../mesh/vertex-set';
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

/** Positions to move, and how far a vertex of weight 1 goes. */
export interface Push {
  readonly positions: Float32Array;
  readonly shift: Vec3;
}

const NO_SHIFT: Vec3 = [0, 0, 0];

/**
 * Appends a run's vertices that are in the ball. Their weights fall from 1 to 0 with no slope at either end.
 * With a `push`, it moves them by their weights at once and appends nothing, which takes a third less time.
 * Returns a bit for each vertex of the run that is in the ball or could be next to one that is.
 */
export function weighRun(tree: Tree, run: number, ball: Ball, footprint: Footprint, push?: Push): number {
  const { positions } = tree.mesh;
  const { vertices, weights } = footprint;
  const { x, y, z, perX, perY, perZ, perMost } = ball.flat;
  const moved = push?.positions;
  const { 0: shiftX, 1: shiftY, 2: shiftZ } = push ? push.shift : NO_SHIFT;
  const rim = 1 + tree.nodes[(tree.firstLeaf + run) * NODE_SIZE + 6] * perMost;
  const beyondRim = 1 - rim * rim;
  const start = run << RUN_SHIFT;
  const end = start + RUN_SIZE < tree.count ? start + RUN_SIZE : tree.count;
  let { count } = footprint;
  let far = end - start < RUN_SIZE ? -1 << end : 0;
  for (let vertex = start; vertex < end; vertex += 1) {
    const atX = vertex * 3;
    const atY = atX + 1;
    const atZ = atX + 2;
    const dx = (positions[atX] - x) * perX;
    const dy = (positions[atY] - y) * perY;
    const dz = (positions[atZ] - z) * perZ;
    let weight = 1 - dx * dx - dy * dy - dz * dz;
    if (weight > 0) {
      weight *= weight;
      if (moved) {
        moved[atX] += shiftX * weight;
        moved[atY] += shiftY * weight;
        moved[atZ] += shiftZ * weight;
      } else {
        vertices[count] = vertex;
        weights[count] = weight;
        count += 1;
      }
    } else if (weight < beyondRim) far |= 1 << vertex;
  }
  footprint.count = count;
  return ~far;
}

/** The weight that `weighRun` gives at a squared distance, in radii. */
export const falloff = (squared: number): number => (squared < 1 ? (1 - squared) * (1 - squared) : 0);
