import { inChunks, stage, type Job } from '../../jobs/job';
import type { MeshGeometry } from '../../mesh/mesh';
import type { Net } from './net';
import { isInside, type Occupancy } from './occupancy';
import { scanAlong } from './scan';

const ROWS_PER_CHUNK = 1024;
/** A hit this near a node, in voxels, may belong to the edge on its other side. */
const SLACK = 0.01;

/** Where the source meets the grid edge of each quad. */
export interface Crossings {
  /** From 0 to 1 along the edge. */
  readonly along: Float32Array;
  /** -1 where none was found. */
  readonly triangles: Int32Array;
}

/** Of several hits on one edge it keeps the outermost, so surfaces buried in other parts play no part. */
export function* findCrossings(source: MeshGeometry, occupancy: Occupancy, net: Net): Job<Crossings> {
  const { rowStarts, crossed } = net;
  const height = occupancy.grid.nodes[1];
  const along = new Float32Array(crossed.length).fill(0.5);
  const triangles = new Int32Array(crossed.length).fill(-1);
  for (const axis of [0, 1, 2] as const) {
    const offer = (u: number, v: number, node: number, share: number, triangle: number): void => {
      const x = axis === 0 ? node : axis === 1 ? v : u;
      const row = axis === 0 ? v * height + u : axis === 1 ? u * height + node : node * height + v;
      const quad = search(crossed, rowStarts[row], rowStarts[row + 1], 3 * x + axis);
      if (quad < 0 || (triangles[quad] >= 0 && share > along[quad] !== isInside(occupancy, row, x))) return;
      along[quad] = share;
      triangles[quad] = triangle;
    };
    const scan = scanAlong(source, axis, (u, v, depth, _, triangle) => {
      const node = depth | 0;
      const share = depth - node;
      offer(u, v, node, share, triangle);
      if (share < SLACK) offer(u, v, node - 1, 1, triangle);
      if (share > 1 - SLACK) offer(u, v, node + 1, 0, triangle);
    });
    yield* stage(axis / 3, (axis + 1) / 3, scan);
  }
  return { along, triangles };
}

/** The place of `wanted` in a rising stretch of `values`, or -1. */
function search(values: Uint16Array, start: number, end: number, wanted: number): number {
  for (let low = start, high = end; low < high;) {
    const middle = (low + high) >> 1;
    const value = values[middle];
    if (value === wanted) return middle;
    if (value < wanted) low = middle + 1;
    else high = middle;
  }
  return -1;
}

/** Puts each vertex at the mean of its quads' crossings, in grid space. */
export function* placeVertices(net: Net, { along }: Crossings, height: number): Job<Float32Array> {
  const { rowStarts, crossed, corners } = net;
  const positions = new Float32Array(net.vertexCount * 3);
  const counts = new Uint8Array(net.vertexCount);
  yield* inChunks(rowStarts.length - 1, ROWS_PER_CHUNK, (start, end) => {
    for (let row = start; row < end; row++) {
      for (let quad = rowStarts[row], last = rowStarts[row + 1]; quad < last; quad++) {
        const axis = crossed[quad] % 3;
        const x = (crossed[quad] - axis) / 3 + (axis === 0 ? along[quad] : 0);
        const y = (row % height) + (axis === 1 ? along[quad] : 0);
        const z = ((row / height) | 0) + (axis === 2 ? along[quad] : 0);
        for (let corner = quad * 4; corner < quad * 4 + 4; corner++) {
          const at = corners[corner] * 3;
          const count = ++counts[corners[corner]];
          positions[at] += (x - positions[at]) / count;
          positions[at + 1] += (y - positions[at + 1]) / count;
          positions[at + 2] += (z - positions[at + 2]) / count;
        }
      }
    }
  });
  return positions;
}
