import { inChunks, stage, type Job } from '../../jobs/job';
import { lerp, type Vec3 } from '../../math/vector';
import { aroundOrigin, boundsOfParts, forEachPart, gatherParts, type ExportSource } from './scene';

const BANDS = 32;
const SPOKES = 32;

/** The space that a scene sweeps as it turns about the upright through `pivot`, as points to frame it by. */
export interface Sweep {
  readonly pivot: Vec3;
  readonly points: readonly Vec3[];
}

export function* sweepOf(scene: Pick<ExportSource, 'project' | 'frame'>): Job<Sweep> {
  const parts = yield* stage(0, 0.3, gatherParts(scene));
  const { min, max } = yield* stage(0.3, 0.6, boundsOfParts(parts));
  const pivot = lerp(min, max, 0.5);
  const bandHeight = (max[1] - min[1]) / BANDS;
  const squaredRadii = new Float64Array(BANDS + 1);
  const measure = forEachPart(parts, function* (part) {
    const { positions, origin } = yield* aroundOrigin(part);
    yield* inChunks(positions.length, 3 * 32_768, (start, end) => {
      for (let i = start; i < end; i += 3) {
        const x = positions[i] + origin[0] - pivot[0];
        const z = positions[i + 2] + origin[2] - pivot[2];
        const band = ((positions[i + 1] + origin[1] - min[1]) / bandHeight) | 0;
        if (x * x + z * z > squaredRadii[band]) squaredRadii[band] = x * x + z * z;
      }
    });
  });
  yield* stage(0.6, 1, measure);
  const points = [...squaredRadii].flatMap((squared, level) => {
    const radius = Math.sqrt(Math.max(squared, squaredRadii[level - 1] ?? 0));
    return Array.from({ length: SPOKES }, (_, spoke): Vec3 => {
      const angle = (2 * Math.PI * spoke) / SPOKES;
      return [
        pivot[0] + radius * Math.cos(angle),
        min[1] + level * bandHeight,
        pivot[2] + radius * Math.sin(angle),
      ];
    });
  });
  return { pivot, points };
}
