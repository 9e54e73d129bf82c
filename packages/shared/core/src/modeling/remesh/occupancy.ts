import { inChunks, stage, type Job } from '../../jobs/job';
import type { MeshGeometry } from '../../mesh/mesh';
import type { Grid } from './grid';
import { scanAlong } from './scan';

const ROWS_PER_CHUNK = 4096;

/** One bit for each node, set inside the solid. Row `z * nodes[1] + y` runs along X. */
export interface Occupancy {
  readonly grid: Grid;
  /** Each row ends with a word that stays empty. */
  readonly wordsPerRow: number;
  readonly words: Int32Array;
}

export function emptyOccupancy(grid: Grid): Occupancy {
  const [width, height, depth] = grid.nodes;
  const wordsPerRow = Math.ceil(width / 32) + 1;
  return { grid, wordsPerRow, words: new Int32Array(wordsPerRow * height * depth) };
}

/** A node is inside where the closed `triangles` wind around it at all, which joins overlapping parts. */
export function* findOccupancy(triangles: MeshGeometry, grid: Grid): Job<Occupancy> {
  const [width, height, depth] = grid.nodes;
  const occupancy = emptyOccupancy(grid);
  // Each row's hits are a chain of pairs: twice the first node behind the hit plus its facing, and a link.
  const heads = new Int32Array(height * depth).fill(-1);
  const chains: number[] = [];
  const scan = scanAlong(triangles, 0, (y, z, x, facing) => {
    const row = z * height + y;
    heads[row] = chains.push(Math.ceil(x) * 2 + (facing > 0 ? 1 : 0), heads[row]) - 2;
  });
  yield* stage(0, 0.7, scan);
  const fill = inChunks(heads.length, ROWS_PER_CHUNK, (start, end) => {
    for (let row = start; row < end; row++) {
      if (heads[row] < 0) continue;
      const hits: number[] = [];
      for (let at = heads[row]; at >= 0; at = chains[at + 1]) hits.push(chains[at]);
      hits.sort((a, b) => a - b);
      for (let i = 0, winding = 0; i < hits.length - 1; i++) {
        winding += hits[i] & 1 ? 1 : -1;
        if (winding === 0) continue;
        const from = Math.max(hits[i] >> 1, grid.isMirrored ? width / 2 : 0);
        const to = hits[i + 1] >> 1;
        fillRun(occupancy, row, from, to);
        if (grid.isMirrored) fillRun(occupancy, row, width - to, width - from);
      }
    }
  });
  yield* stage(0.7, 1, fill);
  return occupancy;
}

/** Marks a row's nodes from `from` up to `to` as inside. */
export function fillRun({ words, wordsPerRow }: Occupancy, row: number, from: number, to: number): void {
  for (let x = from; x < to; x = (x | 31) + 1) {
    const count = to - x;
    words[row * wordsPerRow + (x >> 5)] |= (count >= 32 ? -1 : ~(-1 << count)) << (x & 31);
  }
}

export function isInside({ words, wordsPerRow }: Occupancy, row: number, x: number): boolean {
  return ((words[row * wordsPerRow + (x >> 5)] >> (x & 31)) & 1) === 1;
}

/** The corners of the cell whose lowest node is given: bit `dx + 2 dy + 4 dz` is set for each one inside. */
export function cornersInside(occupancy: Occupancy, row: number, x: number): number {
  const { words, wordsPerRow } = occupancy;
  const height = occupancy.grid.nodes[1];
  const shift = x & 31;
  let corners = 0;
  for (let line = 0; line < 4; line++) {
    const at = (row + (line & 1) + (line >> 1) * height) * wordsPerRow + (x >> 5);
    const pair = shift < 31 ? words[at] >>> shift : (words[at] >>> 31) | (words[at + 1] << 1);
    corners |= (pair & 3) << (line * 2);
  }
  return corners;
}

/** How many grid edges have one end inside. The surface has a quad across each. */
export function* countCrossings({ grid, words, wordsPerRow }: Occupancy): Job<number> {
  const layer = wordsPerRow * grid.nodes[1];
  let count = 0;
  yield* inChunks(words.length - layer, ROWS_PER_CHUNK * 32, (start, end) => {
    for (let at = start; at < end; at++) {
      const word = words[at];
      for (let bits = word ^ ((word >>> 1) | (words[at + 1] << 31)); bits !== 0; bits &= bits - 1) count++;
      for (let bits = word ^ words[at + wordsPerRow]; bits !== 0; bits &= bits - 1) count++;
      for (let bits = word ^ words[at + layer]; bits !== 0; bits &= bits - 1) count++;
    }
  });
  return count;
}
