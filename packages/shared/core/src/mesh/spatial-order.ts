import { inChunks, stage, type Job } from '../jobs/job';
import { boundsOf, unite, type Bounds } from '../math/bounds';
import type { Vec3 } from '../math/vector';
import { vertexCount, type MeshGeometry } from './mesh';

const AXIS_BITS = 10;
const CELLS = 1 << AXIS_BITS;
const CODE_BITS = 3 * AXIS_BITS;
const CHUNK = 65_536;

/** Each ten-bit number with two zero bits put after every bit. */
const SPREAD = Uint32Array.from({ length: CELLS }, (_, cell) => {
  let spread = 0;
  for (let bit = 0; bit < AXIS_BITS; bit++) spread |= ((cell >> bit) & 1) << (3 * bit);
  return spread;
});

export interface Ordered<Geometry> {
  readonly mesh: Geometry;
  /** The old number of each vertex. */
  readonly order: Uint32Array;
}

/**
 * Renumbers vertices along a Morton curve, so that near vertices have near numbers and a brush touches a few
 * short ranges. Faces and corners keep their order. A caller that has the `bounds` saves measuring them.
 */
export function* orderSpatially<Geometry extends MeshGeometry>(
  mesh: Geometry,
  bounds?: Bounds,
): Job<Ordered<Geometry>> {
  const count = vertexCount(mesh);
  const box = bounds ?? (yield* stage(0, 0.15, measureBounds(mesh.positions)));
  const { order } = yield* stage(0.15, 0.7, sortSpatially(mesh.positions, box));
  const positions = yield* stage(0.7, 0.85, reorderPositions(mesh.positions, order));
  const rank = new Uint32Array(count);
  const rankVertices = inChunks(count, 4 * CHUNK, (start, end) => {
    for (let vertex = start; vertex < end; vertex++) rank[order[vertex]] = vertex;
  });
  const corners = new Uint32Array(mesh.corners.length);
  const renumberCorners = inChunks(corners.length, 4 * CHUNK, (start, end) => {
    const source = mesh.corners;
    for (let corner = start; corner < end; corner++) corners[corner] = rank[source[corner]];
  });
  yield* stage(0.85, 0.9, rankVertices);
  yield* stage(0.9, 1, renumberCorners);
  return { mesh: { ...mesh, positions, corners }, order };
}

export interface SpatialSort {
  /** Each point's cell on the Morton curve. */
  readonly codes: Uint32Array;
  /** The points by cell, and within one by number. */
  readonly order: Uint32Array;
}

export function* sortSpatially(positions: Float32Array, bounds: Bounds): Job<SpatialSort> {
  const codes = yield* stage(0, 0.2, mortonCodes(positions, bounds));
  return { codes, order: yield* stage(0.2, 1, sortByCode(codes)) };
}

export function* reorderPositions(source: Float32Array, order: Uint32Array): Job<Float32Array> {
  const positions = new Float32Array(order.length * 3);
  yield* inChunks(order.length, CHUNK, (start, end) => {
    for (let vertex = start, to = start * 3; vertex < end; vertex++, to += 3) {
      const from = order[vertex] * 3;
      positions[to] = source[from];
      positions[to + 1] = source[from + 1];
      positions[to + 2] = source[from + 2];
    }
  });
  return positions;
}

/** `boundsOf` in slices. */
export function* measureBounds(positions: Float32Array | Float64Array): Job<Bounds> {
  const boxes: Bounds[] = [];
  yield* inChunks(positions.length, 3 * CHUNK, (start, end) =>
    boxes.push(boundsOf(positions.subarray(start, end))),
  );
  return boxes.length === 1 ? boxes[0] : unite(boxes);
}

function* mortonCodes(positions: Float32Array, { min, max }: Bounds): Job<Uint32Array> {
  const perUnit = (CELLS - 1) / (Math.max(max[0] - min[0], max[1] - min[1], max[2] - min[2]) || 1);
  const codes = new Uint32Array(positions.length / 3);
  yield* inChunks(codes.length, CHUNK, (start, end) =>
    writeCodes(positions, min, perUnit, codes, start, end),
  );
  return codes;
}

function writeCodes(
  positions: Float32Array,
  [minX, minY, minZ]: Vec3,
  perUnit: number,
  codes: Uint32Array,
  start: number,
  end: number,
): void {
  const spread = SPREAD;
  for (let vertex = start, i = start * 3; vertex < end; vertex++, i += 3) {
    codes[vertex] =
      spread[((positions[i] - minX) * perUnit) | 0] |
      (spread[((positions[i + 1] - minY) * perUnit) | 0] << 1) |
      (spread[((positions[i + 2] - minZ) * perUnit) | 0] << 2);
  }
}

/** A radix sort: a comparator sort is many times slower on Hermes. Wider digits pay once they are well filled. */
function* sortByCode(codes: Uint32Array): Job<Uint32Array> {
  const count = codes.length;
  const bits = count > 40_000 ? 15 : count > 300 ? 10 : 6;
  let order: Uint32Array | null = null;
  for (let shift = 0; shift < CODE_BITS; shift += bits) {
    const from = order;
    const sorted = new Uint32Array(count);
    const next = new Uint32Array(1 << bits);
    for (let start = 0; start < count; start += 2 * CHUNK) {
      countDigits(codes, shift, next, start, Math.min(count, start + 2 * CHUNK));
      yield shift / CODE_BITS;
    }
    turnIntoStarts(next);
    for (let start = 0; start < count; start += 2 * CHUNK) {
      placeByDigit(codes, shift, next, from, sorted, start, Math.min(count, start + 2 * CHUNK));
      yield (shift + (bits * start) / count) / CODE_BITS;
    }
    order = sorted;
  }
  return order as Uint32Array;
}

function countDigits(
  codes: Uint32Array,
  shift: number,
  counts: Uint32Array,
  start: number,
  end: number,
): void {
  const mask = counts.length - 1;
  for (let i = start; i < end; i++) counts[(codes[i] >> shift) & mask]++;
}

function turnIntoStarts(counts: Uint32Array): void {
  for (let digit = 0, digits = counts.length, start = 0; digit < digits; digit++) {
    const count = counts[digit];
    if (count === 0) continue;
    counts[digit] = start;
    start += count;
  }
}

function placeByDigit(
  codes: Uint32Array,
  shift: number,
  next: Uint32Array,
  order: Uint32Array | null,
  sorted: Uint32Array,
  start: number,
  end: number,
): void {
  const mask = next.length - 1;
  for (let i = start; i < end; i++) {
    const vertex = order === null ? i : order[i];
    sorted[next[(codes[vertex] >> shift) & mask]++] = vertex;
  }
}
