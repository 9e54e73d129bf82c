import { add, lerp, scale, vectorAt, type Axis, type Vec3 } from '../math/vector';
import { BORDER, neighboursOf, type Topology } from '../mesh/topology';
import type { Footprint } from './footprint';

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
      x += from[a] + from[b];
      y += from[a + 1] + from[b + 1];
      z += from[a + 2] + from[b + 2];
    }
    if (slot < end) {
      const last = neighbours[slot] * 3;
      x += from[last];
      y += from[last + 1];
      z += from[last + 2];
    }
    const wanted = weights[i] * rate;
    const share = wanted < largest ? wanted : largest;
    if (kinds[vertex] < border && first < end) {
      const each = share / (end - first);
      const kept = 1 - share;
      const at = vertex * 3;
      positions[at] = from[at] * kept + x * each;
      positions[at + 1] = from[at + 1] * kept + y * each;
      positions[at + 2] = from[at + 2] * kept + z * each;
    } else borders.push(vertex, share);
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
