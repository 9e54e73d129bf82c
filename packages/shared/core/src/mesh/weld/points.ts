import { inChunks, type Job } from '../../jobs/job';
import type { Bounds } from '../../math/bounds';
import { subtract, vectorAt, type Vec3 } from '../../math/vector';
import { measureBounds } from '../spatial-order';
import { CHUNK } from './loose-mesh';

/** A model this many times its own size from the origin has lost two of a float32's seven digits. */
const FAR = 100;
const NEGATIVE_ZERO = -0x80000000;
const EXPONENT = 0x7f800000;

export class NotFinite extends Error {}

export interface Recentred {
  readonly points: Float32Array;
  readonly origin: Vec3;
  readonly bounds: Bounds;
}

/** The points as float32, measured from `origin`, which is 0 but on the axes where they lie far out. */
export function* recentre(points: Float32Array | Float64Array): Job<Recentred> {
  const { min, max } = yield* measureBounds(points);
  const size = Math.max(max[0] - min[0], max[1] - min[1], max[2] - min[2]);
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

/** Finds the distinct positions, with no tolerance. Throws `NotFinite` for a point that is not a number. */
export function* mergePoints(points: Float32Array): Job<MergedPoints> {
  const count = points.length / 3;
  const bits = new Int32Array(points.buffer, points.byteOffset, points.length);
  const table = new Uint32Array(tableSizeFor(count));
  const distinct = new Int32Array(points.length);
  const vertexOf = new Uint32Array(count);
  let found = 0;
  yield* inChunks(count, CHUNK / 2, (start, end) => {
    found = mergeRun(bits, table, distinct, vertexOf, found, start, end);
  });
  return { positions: new Float32Array(distinct.buffer, 0, found * 3), vertexOf };
}

/** A power of two that leaves a hash table at most half full. */
export function tableSizeFor(entries: number): number {
  return 2 ** Math.ceil(Math.log2(entries * 2 + 1));
}

function mergeRun(
  bits: Int32Array,
  table: Uint32Array,
  distinct: Int32Array,
  vertexOf: Uint32Array,
  found: number,
  start: number,
  end: number,
): number {
  const mask = table.length - 1;
  const negativeZero = NEGATIVE_ZERO;
  const exponent = EXPONENT;
  for (let point = start, i = start * 3; point < end; point++) {
    let x = bits[i++];
    let y = bits[i++];
    let z = bits[i++];
    if (x === negativeZero) x = 0;
    if (y === negativeZero) y = 0;
    if (z === negativeZero) z = 0;
    // Fractional factors bring the high bits down: round numbers differ in nothing else.
    let slot = (x * 1236.0679775 + y * 39916.8017723 + z * 211953.3271494) & mask;
    let entry = table[slot];
    while (entry !== 0) {
      const at = entry * 3;
      if (distinct[at - 3] === x && distinct[at - 2] === y && distinct[at - 1] === z) break;
      slot = (slot + 1) & mask;
      entry = table[slot];
    }
    if (entry === 0) {
      if ((x & exponent) === exponent || (y & exponent) === exponent || (z & exponent) === exponent)
        throw new NotFinite();
      const at = found * 3;
      distinct[at] = x;
      distinct[at + 1] = y;
      distinct[at + 2] = z;
      table[slot] = entry = ++found;
    }
    vertexOf[point] = entry - 1;
  }
  return found;
}
