import { inChunks, stage, type Job } from '../jobs/job';
import { boundsOf } from '../math/bounds';
import { vertexCount, type MeshGeometry } from './mesh';
import { countingUp } from './rebuild';

const AXIS_BITS = 10;
const CELLS = 1 << AXIS_BITS;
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
 * short ranges. Faces and corners keep their order.
 */
export function* orderSpatially<Geometry extends MeshGeometry>(mesh: Geometry): Job<Ordered<Geometry>> {
  const count = vertexCount(mesh);
  const codes = yield* stage(0, 0.25, mortonCodes(mesh.positions));
  const order = yield* stage(0.25, 0.7, sortByCode(codes));
  const positions = yield* stage(0.7, 0.85, reorderPositions(mesh.positions, order));
  const rank = new Uint32Array(count);
  for (let vertex = 0; vertex < count; vertex++) rank[order[vertex]] = vertex;
  const corners = new Uint32Array(mesh.corners.length);
  const renumberCorners = inChunks(corners.length, 4 * CHUNK, (start, end) => {
    const source = mesh.corners;
    for (let corner = start; corner < end; corner++) corners[corner] = rank[source[corner]];
  });
  yield* stage(0.85, 1, renumberCorners);
  return { mesh: { ...mesh, positions, corners }, order };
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

function* mortonCodes(positions: Float32Array): Job<Uint32Array> {
  const { min, max } = boundsOf(positions);
  const [minX, minY, minZ] = min;
  const perUnit = (CELLS - 1) / (Math.max(max[0] - minX, max[1] - minY, max[2] - minZ) || 1);
  const codes = new Uint32Array(positions.length / 3);
  yield* inChunks(codes.length, CHUNK, (start, end) => {
    for (let vertex = start, i = start * 3; vertex < end; vertex++, i += 3) {
      codes[vertex] =
        SPREAD[((positions[i] - minX) * perUnit) | 0] |
        (SPREAD[((positions[i + 1] - minY) * perUnit) | 0] << 1) |
        (SPREAD[((positions[i + 2] - minZ) * perUnit) | 0] << 2);
    }
  });
  return codes;
}

/** A radix sort: a comparator sort is many times slower on Hermes. */
function* sortByCode(codes: Uint32Array): Job<Uint32Array> {
  let order = countingUp(codes.length);
  for (let pass = 0; pass < 3; pass++) {
    order = sortByDigit(order, codes, pass * AXIS_BITS);
    yield (pass + 1) / 3;
  }
  return order;
}

function sortByDigit(order: Uint32Array, codes: Uint32Array, shift: number): Uint32Array {
  const count = order.length;
  const digitMask = CELLS - 1;
  const next = new Uint32Array(CELLS + 1);
  for (let i = 0; i < count; i++) next[((codes[i] >> shift) & digitMask) + 1]++;
  for (let digit = 0; digit < CELLS; digit++) next[digit + 1] += next[digit];
  const sorted = new Uint32Array(count);
  for (let i = 0; i < count; i++) {
    const vertex = order[i];
    sorted[next[(codes[vertex] >> shift) & digitMask]++] = vertex;
  }
  return sorted;
}
