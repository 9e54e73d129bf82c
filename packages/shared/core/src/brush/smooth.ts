import { add, lerp, scale, vectorAt, type Axis, type Vec3 } from '../math/vector';
import { columnsOf, quadColumnsOf } from '../mesh/columns';
import { BORDER, neighboursOf, type Topology } from '../mesh/topology';
import { RUN_SHIFT, RUN_SIZE } from '../mesh/vertex-set';
import type { Footprint } from './footprint';

/** Going the whole way to the neighbours' mean would let a grid of quads flip back and forth. */
const LARGEST_SHARE = 0.85;

export interface Seams {
  readonly axes: readonly Axis[];
  readonly tolerance: number;
}

/**
 * Moves each vertex its share of the way to its neighbours' mean, as `from` has them. Open borders stay, so they
 * cannot shrink. The footprint's vertices are in order.
 */
export function relax(
  { vertices, weights, count }: Footprint,
  positions: Float32Array,
  from: Float32Array,
  { topology, seams, rate }: { readonly topology: Topology; readonly seams: Seams; readonly rate: number },
): void {
  const { neighbourStarts, neighbours, kinds, mixedRuns } = topology;
  const { xs, ys, zs } = columnsOf(from);
  const { xs: newXs, ys: newYs, zs: newZs } = columnsOf(positions);
  const { firsts, seconds, thirds, fourths } = quadColumnsOf(neighbours);
  const borders: number[] = [];
  for (let i = 0, border = BORDER, largest = LARGEST_SHARE; i < count;) {
    let vertex = vertices[i];
    const start = vertex & -RUN_SIZE;
    const stop = start + RUN_SIZE;
    const isMixed = mixedRuns[vertex >> RUN_SHIFT];
    const quadSlots = neighbourStarts[start] - start * 4;
    do {
      let share = weights[i] * rate;
      if (share > largest) share = largest;
      let x = 0;
      let y = 0;
      let z = 0;
      let size = 4;
      if (isMixed) {
        const end = neighbourStarts[vertex + 1];
        let slot = neighbourStarts[vertex];
        size = kinds[vertex] < border ? end - slot : 0;
        // Two at a time, since the loop costs as much as the sums.
        for (; slot + 1 < end; slot += 2) {
          const a = firsts[slot] * 3;
          const b = seconds[slot] * 3;
          x += xs[a] + xs[b];
          y += ys[a] + ys[b];
          z += zs[a] + zs[b];
        }
        if (slot < end) {
          const last = firsts[slot] * 3;
          x += xs[last];
          y += ys[last];
          z += zs[last];
        }
      } else {
        const slot = quadSlots + vertex * 4;
        const a = firsts[slot] * 3;
        const b = seconds[slot] * 3;
        const c = thirds[slot] * 3;
        const d = fourths[slot] * 3;
        x = xs[a] + xs[b] + (xs[c] + xs[d]);
        y = ys[a] + ys[b] + (ys[c] + ys[d]);
        z = zs[a] + zs[b] + (zs[c] + zs[d]);
      }
      if (size > 0) {
        const each = share / size;
        const kept = 1 - share;
        const at = vertex * 3;
        newXs[at] = xs[at] * kept + x * each;
        newYs[at] = ys[at] * kept + y * each;
        newZs[at] = zs[at] * kept + z * each;
      } else borders.push(vertex, share);
      i += 1;
      vertex = vertices[i];
    } while (vertex < stop && i < count);
  }
  if (seams.axes.length > 0) relaxSeams(borders, positions, from, topology, seams);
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
