import { stage, type Job } from '../jobs/job';
import type { Blend } from '../layers/interpolate';
import { remapPaint, type Paint } from '../layers/remap';
import type { Mesh } from '../mesh/mesh';

/** The closed mesh that a boolean or a remesh made, and the blends, in turn, that bring paint to it. */
export interface Solid {
  readonly mesh: Mesh;
  readonly blends: readonly Blend[];
}

export function* paintOn({ blends }: Solid, source: Paint): Job<Paint> {
  let paint = source;
  for (const [index, blend] of blends.entries())
    paint = yield* stage(index / blends.length, (index + 1) / blends.length, remapPaint(paint, blend));
  return paint;
}
