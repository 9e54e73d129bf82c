import { inChunks, type Job } from '../../jobs/job';
import { longestSide, type Bounds } from '../../math/bounds';
import { wordsOf } from '../../math/bytes';
import { subtract, vectorAt, type Vec3 } from '../../math/vector';
import { measureBounds, type SpatialSort } from '../spatial-order';
import { CHUNK } from './loose-mesh';

/** A model this many times its own size from the origin has lost two of a float32's seven digits. */
const FAR = 100;

export class NotFinite extends Error {}

export interface Recentred {
  readonly points: Float32Array;
  readonly origin: Vec3;
  readonly bounds: Bounds;
}

/** The points as float32, measured from `origin`, which is 0 but on the axes where they lie far out. */
export function* recentre(points: Float32Array | Float64Array): Job<Recentred> {
  const { min, max } = yield* measureBounds(points);
  const size = longestSide({ min, max });
  const [x, y, z] = min.map((low, axis) => {
    const middle = (low + max[axis]) / 2;
    return Math.abs(middle) > FAR * size ? middle : 0;
  });
  const origin: Vec3 = [x, y, z];
  if (points instanceof Float32Array && x === 0 && y === 0 && z === 0)
    return { points, origin, bounds: { min, max } };
  const moved = new Float32Array(points.length);
  yield* inChunks(points.length, 3 * CHUNK, (start, end) => {
    for (let i = start; i < end; i += 3) {
      moved[i] = points[i] - x;
      moved[i + 1] = points[i + 1] - y;
      moved[i + 2] = points[i + 2] - z;
    }
  });
  const box = Float32Array.from([...subtract(min, origin), ...subtract(max, origin)]);
  return { points: moved, origin, bounds: { min: vectorAt(box, 0), max: vectorAt(box, 1) } };
}

export interface MergedPoints {
  readonly positions: Float32Array;
  /** For each point, the number of its position. */
  readonly vertexOf: Uint32Array;
}

/**
 * Finds the distinct positions, with no tolerance, in the points' order or else in that of `sort`.
 * Throws `NotFinite` for a point that is not a number.
 */
export function* mergePoints(points: Float32Array, sort: SpatialSort | null = null): Job<MergedPoints> {
  const count = points.length / 3;
  const table = new Uint32Array(tableSizeFor(count));
  const merged = { positions: new Float32Array(count * 3), vertexOf: new Uint32Array(count) };
  let found = 0;
  yield* inChunks(count, CHUNK / 2, (start, end) => {
    found = mergeRun(points, sort, table, merged, found, start, end);
  });
  return found === count ? merged : { ...merged, positions: merged.positions.slice(0, found * 3) };
}

/** A power of two that leaves a hash table at most half full. */
export function tableSizeFor(entries: number): number {
  return 2 ** Math.ceil(Math.log2(entries * 2 + 1));
}

/** The table holds, plus one, the number of each position. A point that is alone in its cell has no need of it. */
function mergeRun(
  points: Float32Array,
  sort: SpatialSort | null,
  table: Uint32Array,
  { positions, vertexOf }: MergedPoints,
  found: number,
  start: number,
  end: number,
): number {
  const bits = wordsOf(points);
  const mask = table.length - 1;
  const order = sort?.order;
  const codes = sort?.codes;
  let cell = codes && order ? codes[order[start]] : 0;
  let sharesWithLast = true;
  for (let rank = start; rank < end; rank++) {
    let point = rank;
    let isAlone = false;
    if (codes && order) {
      point = order[rank];
      const nextCell = codes[order[rank + 1]];
      isAlone = !sharesWithLast && nextCell !== cell;
      sharesWithLast = nextCell === cell;
      cell = nextCell;
    }
    const i = point * 3;
    const x = points[i];
    const y = points[i + 1];
    const z = points[i + 2];
    if ((x + y + z) * 0 !== 0) throw new NotFinite();
    let vertex = found;
    if (!isAlone) {
      // Fractional factors bring the high bits down: round numbers differ in nothing else. -0 must hash as 0.
      let slot =
        ((x && bits[i]) * 1236.0679775 +
          (y && bits[i + 1]) * 39916.8017723 +
          (z && bits[i + 2]) * 211953.3271494) &
        mask;
      for (let at = table[slot] * 3; at !== 0; at = table[(slot = (slot + 1) & mask)] * 3) {
        if (positions[at - 3] !== x || positions[at - 2] !== y || positions[at - 1] !== z) continue;
        vertex = at / 3 - 1;
        break;
      }
      if (vertex === found) table[slot] = found + 1;
    }
    vertexOf[point] = vertex;
    if (vertex !== found) continue;
    const to = found++ * 3;
    positions[to] = x;
    positions[to + 1] = y;
    positions[to + 2] = z;
  }
  return found;
}
