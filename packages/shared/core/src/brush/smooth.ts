import { add, lerp, scale, vectorAt, type Axis, type Vec3 } from '../math/vector';
import { columnsOf, quadColumnsOf } from '../mesh/columns';
import { BORDER, neighboursOf, type Topology } from '../mesh/topology';
import { RUN_SIZE } from '../mesh/vertex-set';
import { rimOf, type Footprint, type PlainRuns } from './footprint';

/** Going the whole way to the neighbours' mean would let a grid of quads flip back and forth. */
const LARGEST_SHARE = 0.85;

export interface Seams {
  readonly axes: readonly Axis[];
  readonly tolerance: number;
}

/**
 * Moves each vertex its share of the way to its neighbours' mean, as `from` has them. Open borders stay, so they
 * cannot shrink.
 */
export function relax(
  { vertices, weights, count }: Footprint,
  positions: Float32Array,
  from: Float32Array,
  { topology, seams, rate }: { readonly topology: Topology; readonly seams: Seams; readonly rate: number },
): void {
  const { neighbourStarts, neighbours, kinds } = topology;
  const { xs, ys, zs } = columnsOf(from);
  const { xs: newXs, ys: newYs, zs: newZs } = columnsOf(positions);
  const borders: number[] = [];
  for (let i = 0, border = BORDER, largest = LARGEST_SHARE; i < count; i += 1) {
    const vertex = vertices[i];
    const first = neighbourStarts[vertex];
    const end = neighbourStarts[vertex + 1];
    let slot = first;
    let x = 0;
    let y = 0;
    let z = 0;
    // Two at a time, since the loop costs as much as the sums.
    for (; slot + 1 < end; slot += 2) {
      const a = neighbours[slot] * 3;
      const b = neighbours[slot + 1] * 3;
      x += xs[a] + xs[b];
      y += ys[a] + ys[b];
      z += zs[a] + zs[b];
    }
    if (slot < end) {
      const last = neighbours[slot] * 3;
      x += xs[last];
      y += ys[last];
      z += zs[last];
    }
    const wanted = weights[i] * rate;
    const share = wanted < largest ? wanted : largest;
    if (kinds[vertex] < border && first < end) {
      const each = share / (end - first);
      const kept = 1 - share;
      const at = vertex * 3;
      newXs[at] = xs[at] * kept + x * each;
      newYs[at] = ys[at] * kept + y * each;
      newZs[at] = zs[at] * kept + z * each;
    } else borders.push(vertex, share);
  }
  if (seams.axes.length > 0) relaxSeams(borders, positions, from, topology, seams);
}

/** `weighRun` and `relax` in one loop, with the same arithmetic, for plain runs whose vertices have four neighbours. */
export function relaxPlainRuns(
  { runs, tree, ball, stale }: PlainRuns,
  positions: Float32Array,
  from: Float32Array,
  rate: number,
): void {
  const { neighbourStarts, neighbours } = tree.topology;
  const { xs: restXs, ys: restYs, zs: restZs } = columnsOf(tree.mesh.positions);
  const { xs, ys, zs } = columnsOf(from);
  const { xs: newXs, ys: newYs, zs: newZs } = columnsOf(positions);
  const { firsts, seconds, thirds, fourths } = quadColumnsOf(neighbours);
  const { x, y, z, perX, perY, perZ } = ball.flat;
  for (let i = 0, size = runs.length, runSize = RUN_SIZE, largest = LARGEST_SHARE; i < size; i += 1) {
    const run = runs[i];
    const beyondRim = rimOf(tree, run, ball);
    let slot = neighbourStarts[run * runSize];
    let at = run * runSize * 3;
    const end = at + runSize * 3;
    let far = 0;
    do {
      const dx = (restXs[at] - x) * perX;
      const dy = (restYs[at] - y) * perY;
      const dz = (restZs[at] - z) * perZ;
      const inside = 1 - dx * dx - dy * dy - dz * dz;
      const wanted = inside * inside * rate;
      const share = wanted < largest ? wanted : largest;
      if (inside > 0) {
        const a = firsts[slot] * 3;
        const b = seconds[slot] * 3;
        const c = thirds[slot] * 3;
        const d = fourths[slot] * 3;
        const each = share / 4;
        const kept = 1 - share;
        newXs[at] = xs[at] * kept + (xs[a] + xs[b] + (xs[c] + xs[d])) * each;
        newYs[at] = ys[at] * kept + (ys[a] + ys[b] + (ys[c] + ys[d])) * each;
        newZs[at] = zs[at] * kept + (zs[a] + zs[b] + (zs[c] + zs[d])) * each;
      } else if (inside < beyondRim) far |= 1 << (at / 3);
      slot += 4;
      at += 3;
    } while (at < end);
    stale.add(run, ~far);
  }
}

/** `borders` pairs each vertex with its share. */
function relaxSeams(
  borders: readonly number[],
  positions: Float32Array,
  from: Float32Array,
  topology: Topology,
  seams: Seams,
): void {
  for (let i = 0; i < borders.length; i += 2) {
    const mean = meanAtSeam(borders[i], from, topology, seams);
    if (mean) positions.set(lerp(vectorAt(from, borders[i]), mean, borders[i + 1]), borders[i] * 3);
  }
}

/** A Mirror's seam is no border: each neighbour off the plane has a twin across it. Null anywhere else. */
function meanAtSeam(vertex: number, positions: Float32Array, topology: Topology, seams: Seams): Vec3 | null {
  const isOn = (other: number, axis: Axis): boolean =>
    Math.abs(positions[other * 3 + axis]) <= seams.tolerance;
  const axes = seams.axes.filter((axis) => isOn(vertex, axis));
  if (axes.length === 0) return null;
  let sum: Vec3 = [0, 0, 0];
  let total = 0;
  let onSeam = 0;
  for (const other of neighboursOf(topology, vertex)) {
    const planes = axes.filter((axis) => isOn(other, axis)).length;
    const copies = 2 ** (axes.length - planes);
    sum = add(sum, scale(vectorAt(positions, other), copies));
    total += copies;
    if (planes > 0) onSeam++;
  }
  return onSeam >= 2 ? scale(sum, 1 / total) : null;
}
