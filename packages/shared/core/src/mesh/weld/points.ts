import { inChunks, type Job } from '../../jobs/job';
import { longestSide, type Bounds } from '../../math/bounds';
import { wordsOf } from '../../math/bytes';
import { subtract, vectorAt, type Vec3 } from '../../math/vector';
import { measureBounds } from '../spatial-order';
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
  /** It may be the points' own array. */
  readonly positions: Float32Array;
  /** For each point, the number of its position. */
  readonly vertexOf: Uint32Array;
}

/** Finds the distinct positions, with no tolerance. Throws `NotFinite` for a point that is not a number. */
export function* mergePoints(points: Float32Array): Job<MergedPoints> {
  const count = points.length / 3;
  const bits = wordsOf(points);
  const table = new Uint32Array(tableSizeFor(count));
  const vertexOf = new Uint32Array(count);
  let found = 0;
  yield* inChunks(count, CHUNK / 2, (start, end) => {
    found = mergeRun(points, bits, table, vertexOf, found, start, end);
  });
  if (found === count) return { positions: points, vertexOf };
  const positions = new Float32Array(found * 3);
  let copied = 0;
  yield* inChunks(count, CHUNK, (start, end) => {
    copied = copyFirsts(points, vertexOf, positions, copied, start, end);
  });
  return { positions, vertexOf };
}

/** A power of two that leaves a hash table at most half full. */
export function tableSizeFor(entries: number): number {
  return 2 ** Math.ceil(Math.log2(entries * 2 + 1));
}

/** The table holds, plus one, the first point at each position. */
function mergeRun(
  points: Float32Array,
  bits: Int32Array,
  table: Uint32Array,
  vertexOf: Uint32Array,
  found: number,
  start: number,
  end: number,
): number {
  const mask = table.length - 1;
  for (let point = start, i = start * 3; point < end; point++, i += 3) {
    const x = points[i];
    const y = points[i + 1];
    const z = points[i + 2];
    if ((x + y + z) * 0 !== 0) throw new NotFinite();
    // Fractional factors bring the high bits down: round numbers differ in nothing else. -0 must hash as 0.
    let slot =
      ((x && bits[i]) * 1236.0679775 +
        (y && bits[i + 1]) * 39916.8017723 +
        (z && bits[i + 2]) * 211953.3271494) &
      mask;
    for (;;) {
      const entry = table[slot];
      if (entry === 0) {
        table[slot] = point + 1;
        vertexOf[point] = found++;
        break;
      }
      const at = entry * 3;
      if (points[at - 3] === x && points[at - 2] === y && points[at - 1] === z) {
        vertexOf[point] = vertexOf[entry - 1];
        break;
      }
      slot = (slot + 1) & mask;
    }
  }
  return found;
}

function copyFirsts(
  points: Float32Array,
  vertexOf: Uint32Array,
  positions: Float32Array,
  copied: number,
  start: number,
  end: number,
): number {
  for (let point = start, to = copied * 3; point < end; point++) {
    if (vertexOf[point] !== copied) continue;
    const from = point * 3;
    positions[to++] = points[from];
    positions[to++] = points[from + 1];
    positions[to++] = points[from + 2];
    copied++;
  }
  return copied;
}
