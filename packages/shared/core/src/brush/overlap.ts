import type { Axis, Vec3 } from '../math/vector';
import { falloff, Footprint, type Ball, type PlainRuns } from './footprint';
import type { Symmetry } from './settings';

const AXES: readonly Axis[] = [0, 1, 2];
/** Under Mirror, a stroke may take a vertex this close to the seam, as a share of where it was. */
const CLOSEST_TO_SEAM = 0.1;

/** The footprint of one twin of a sculpting dab. */
export class Stamp extends Footprint {
  /** The signs that make this twin from the dab. */
  readonly mirror: Vec3;
  /**
   * Null unless twins overlap. Per vertex and axis, the share of a sideways move that is left once the twins
   * have pulled against each other: 1 away from the plane, and 0 on it.
   */
  sway: Float64Array | null = null;
  /** The runs that were left out of the list, if any. */
  plain: PlainRuns | null = null;

  constructor(mirror: Vec3) {
    super();
    this.mirror = mirror;
  }
}

/** The planes of symmetry that pass through a ball. */
export function crossedAxes({ center, radius, stretch }: Ball, symmetry: Symmetry): Axis[] {
  return AXES.filter((axis) => symmetry[axis] && Math.abs(center[axis]) * stretch[axis] < radius);
}

/**
 * Where twins overlap, each keeps the vertices on its own side of the planes, and gives them the twins' weights
 * averaged by themselves. Nothing adds up, nothing creases, and mirrored vertices get the same arithmetic.
 * It works on the stamp's vertices from `from` on.
 */
export function shareWithTwins(
  stamp: Stamp,
  from: number,
  { center, radius, stretch }: Ball,
  axes: readonly Axis[],
  positions: Float32Array,
): void {
  const { vertices, weights, count, mirror } = stamp;
  const sway = (stamp.sway ??= new Float64Array(vertices.length * 3));
  const { sqrt } = Math;
  const planes = axes.length;
  const twins = 1 << planes;
  const extras = [0, 0, 0];
  let kept = from;
  next: for (let i = from; i < count; i++) {
    const vertex = vertices[i];
    for (let plane = 0; plane < planes; plane++) {
      const axis = axes[plane];
      const place = positions[vertex * 3 + axis];
      if (place >= 0 !== (center[axis] || mirror[axis]) > 0) continue next;
      // How much greater the squared distance is to the twin across this plane.
      extras[plane] = 4 * place * center[axis] * (stretch[axis] / radius) * (stretch[axis] / radius);
    }
    const own = weights[i];
    const squared = 1 - sqrt(own);
    let sum = own;
    let squares = own * own;
    for (let twin = 1; twin < twins; twin++) {
      const weight = falloff(
        squared + (twin & 1 ? extras[0] : 0) + (twin & 2 ? extras[1] : 0) + (twin & 4 ? extras[2] : 0),
      );
      sum += weight;
      squares += weight * weight;
    }
    sway[kept * 3] = sway[kept * 3 + 1] = sway[kept * 3 + 2] = 1;
    for (let plane = 0; plane < planes; plane++) {
      const across = extras[plane] === 0 ? own : falloff(squared + extras[plane]);
      sway[kept * 3 + axes[plane]] = (own * own - across * across) / (own * own + across * across);
    }
    vertices[kept] = vertex;
    weights[kept++] = squares / sum;
  }
  stamp.count = kept;
}

/** Puts back on a plane of symmetry the vertices that began on it. At a Mirror's seam, the others keep to their side. */
export function holdPlane(
  { vertices, count }: Footprint,
  positions: Float32Array,
  rest: Float32Array,
  plane: { readonly axis: Axis; readonly tolerance: number; readonly isSeam: boolean },
): void {
  const { axis, tolerance, isSeam } = plane;
  const closest = CLOSEST_TO_SEAM;
  for (let i = 0; i < count; i++) {
    const at = vertices[i] * 3 + axis;
    const was = rest[at];
    if (was <= tolerance && was >= -tolerance) positions[at] = was;
    else if (isSeam && positions[at] / was < closest)
      positions[at] = Math.abs(was * closest) > 4 * tolerance ? was * closest : was;
  }
}
