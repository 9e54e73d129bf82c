import { add, scale, vectorAt, type Axis, type Vec3 } from '../math/vector';
import { BORDER, neighboursOf, type Topology } from '../mesh/topology';
import type { Footprint } from './footprint';

/** Going the whole way to the neighbours' mean would let a grid of quads flip back and forth. */
const LARGEST_SHARE = 0.85;

export interface Seams {
  readonly axes: readonly Axis[];
  readonly tolerance: number;
}

/** Where each vertex goes: its share of the way to its neighbours' mean. Open borders stay, so they cannot shrink. */
export function relaxed(
  { vertices, weights, count }: Footprint,
  positions: Float32Array,
  topology: Topology,
  seams: Seams,
  rate: number,
): Float32Array {
  const { neighbourStarts, neighbours, kinds } = topology;
  const places = new Float32Array(count * 3);
  for (let i = 0, to = 0, border = BORDER, largest = LARGEST_SHARE; i < count; i++, to += 3) {
    const vertex = vertices[i];
    let x = 0;
    let y = 0;
    let z = 0;
    let slot = neighbourStarts[vertex];
    const end = neighbourStarts[vertex + 1];
    let size = end - slot;
    if (kinds[vertex] === border || size === 0) {
      [x, y, z] = meanAtSeam(vertex, positions, topology, seams) ?? vectorAt(positions, vertex);
      size = 1;
    } else {
      for (; slot < end; slot++) {
        const other = neighbours[slot] * 3;
        x += positions[other];
        y += positions[other + 1];
        z += positions[other + 2];
      }
    }
    let share = weights[i] * rate;
    if (share > largest) share = largest;
    const kept = 1 - share;
    const each = share / size;
    const at = vertex * 3;
    places[to] = positions[at] * kept + x * each;
    places[to + 1] = positions[at + 1] * kept + y * each;
    places[to + 2] = positions[at + 2] * kept + z * each;
  }
  return places;
}

export function moveTo({ vertices, count }: Footprint, positions: Float32Array, places: Float32Array): void {
  for (let i = 0, from = 0; i < count; i++, from += 3) {
    const at = vertices[i] * 3;
    positions[at] = places[from];
    positions[at + 1] = places[from + 1];
    positions[at + 2] = places[from + 2];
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
