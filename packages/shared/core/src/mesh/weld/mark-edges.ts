import { inChunks, type Job } from '../../jobs/job';
import { faceCount, type MeshGeometry } from '../mesh';
import { CHUNK } from './loose-mesh';
import { tableSizeFor } from './points';

/**
 * Tells whether two faces meet sharply. It is given each face with its corners at the edge's two ends,
 * in the same order of ends.
 */
export type EdgeTest = (
  faceA: number,
  lowA: number,
  highA: number,
  faceB: number,
  lowB: number,
  highB: number,
) => boolean;

/** Per corner, 1 where the edge to the next corner is sharp. Only edges that touch a watched vertex are tested. */
export function* markEdges(
  geometry: MeshGeometry,
  watched: Uint8Array,
  isSharp: EdgeTest,
): Job<Uint8Array | null> {
  const { corners } = geometry;
  const sides = { list: new Uint32Array(1024), size: 0 };
  yield* inChunks(faceCount(geometry), CHUNK / 2, (start, end) =>
    listSides(geometry, watched, sides, start, end),
  );

  const { list } = sides;
  const count = sides.size / 3;
  const table = new Uint32Array(tableSizeFor(count));
  const mask = table.length - 1;
  const leaders = new Uint32Array(count);
  const marks = new Uint8Array(corners.length);
  let isAnyMarked = false;
  yield* inChunks(count, CHUNK / 8, (start, end) => {
    for (let side = start; side < end; side++) {
      const from = list[side * 3 + 1];
      const to = list[side * 3 + 2];
      const isRising = corners[from] < corners[to];
      const lowCorner = isRising ? from : to;
      const highCorner = isRising ? to : from;
      const low = corners[lowCorner];
      const high = corners[highCorner];
      for (let slot = (low * 1236.0679775 + high * 39916.8017723) & mask; ; slot = (slot + 1) & mask) {
        const at = table[slot] * 3;
        if (at === 0) {
          table[slot] = side + 1;
          leaders[side] = from;
          break;
        }
        const leader = list[at - 2];
        const isLeaderRising = corners[leader] === low;
        const otherLow = isLeaderRising ? leader : list[at - 1];
        const otherHigh = isLeaderRising ? list[at - 1] : leader;
        if (corners[otherLow] !== low || corners[otherHigh] !== high) continue;
        leaders[side] = leader;
        if (isSharp(list[side * 3], lowCorner, highCorner, list[at - 3], otherLow, otherHigh)) {
          marks[leader] = 1;
          isAnyMarked = true;
        }
        break;
      }
    }
  });
  if (!isAnyMarked) return null;
  // However many faces share an edge, all follow the first.
  yield* inChunks(count, 2 * CHUNK, (start, end) => {
    for (let side = start; side < end; side++) marks[list[side * 3 + 1]] = marks[leaders[side]];
  });
  return marks;
}

/** Appends the face, corner and next corner of each side that touches a watched vertex. */
function listSides(
  { faceStarts, corners }: MeshGeometry,
  watched: Uint8Array,
  sides: { list: Uint32Array; size: number },
  start: number,
  end: number,
): void {
  let { list, size } = sides;
  const needed = size + 3 * (faceStarts[end] - faceStarts[start]);
  if (needed > list.length) {
    list = new Uint32Array(Math.max(needed, list.length * 2));
    list.set(sides.list.subarray(0, size));
  }
  for (let face = start, to = faceStarts[start]; face < end; face++) {
    const last = faceStarts[face + 1];
    let from = last - 1;
    let wasWatched = watched[corners[from]];
    for (; to < last; from = to++) {
      const isWatched = watched[corners[to]];
      if (isWatched + wasWatched !== 0) {
        list[size++] = face;
        list[size++] = from;
        list[size++] = to;
      }
      wasWatched = isWatched;
    }
  }
  sides.list = list;
  sides.size = size;
}
