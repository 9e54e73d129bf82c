import type { VertexRanges } from '../mesh/mesh';

/** Sending this many unchanged vertices costs about as much as one more call to the GPU. */
const FREE_GAP = 256;
const MOST_RANGES = 24;

/** A few sorted, separate ranges that cover `ranges`. The narrowest gaps are the ones that are bridged. */
export function mergeRanges(ranges: VertexRanges, freeGap = FREE_GAP, mostRanges = MOST_RANGES): number[] {
  const count = ranges.length / 2;
  const starts = new Uint32Array(count);
  const ends = new Uint32Array(count);
  for (let i = 0; i < count; i++) {
    starts[i] = ranges[i * 2];
    ends[i] = ranges[i * 2 + 1];
  }
  // Sorted apart, they still cover the same numbers, and need no comparator.
  starts.sort();
  ends.sort();
  for (let gap = freeGap; ; gap = gap * 4 + 1) {
    const merged: number[] = [];
    for (let i = 0, end = -Infinity; i < count; end = ends[i++]) {
      if (starts[i] - end > gap) merged.push(starts[i], ends[i]);
      else merged[merged.length - 1] = ends[i];
    }
    if (merged.length <= mostRanges * 2) return merged;
  }
}

/** The ranges of places in the ascending list `vertices` that hold the vertices of `ranges`. */
export function placesOf(vertices: Uint32Array, ranges: VertexRanges): number[] {
  const places: number[] = [];
  for (let i = 0; i < ranges.length; i += 2) {
    const start = firstPlace(vertices, ranges[i]);
    const end = firstPlace(vertices, ranges[i + 1]);
    if (end > start) places.push(start, end);
  }
  return places;
}

function firstPlace(vertices: Uint32Array, vertex: number): number {
  let low = 0;
  let high = vertices.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (vertices[middle] < vertex) low = middle + 1;
    else high = middle;
  }
  return low;
}
