import { inChunks, type Job } from '../../jobs/job';

/** How many elements a simple loop gets through between two pauses. */
export const CHUNK = 65_536;

/** Rows of values, and the row that each corner uses. */
export interface Indexed {
  readonly values: Float32Array;
  readonly rows: Uint32Array;
}

/** Faces as a file gives them, on points that may coincide or go unused. Nothing here is written to. */
export interface LooseMesh {
  /** x, y, z per point. */
  readonly points: Float32Array | Float64Array;
  readonly faceStarts: Uint32Array;
  /** The point of each corner. */
  readonly corners: Uint32Array;
  /** u, v per row. */
  readonly uvs: Indexed | null;
  /** x, y, z per row, of any length. The zero vector stands for no normal. */
  readonly normals: Indexed | null;
  /** Per face. Faces are smooth across an edge only within one group, and never in group 0 or with 'none'. */
  readonly smoothingGroups: Uint32Array | 'none' | null;
  readonly slots: Uint16Array | null;
  /** sRGB r, g, b, a per point, for the Base layer. */
  readonly paint: Uint8Array | null;
  /** sRGB r, g, b, a per point, used when there is no `paint` or it would smear. */
  readonly tints: Uint8Array | null;
}

type Numbers = Int32Array | Uint8Array | Uint16Array | Uint32Array | Float32Array | Float64Array;

/** The given rows of a table that is `width` values wide. */
export function* pickRows<Table extends Numbers>(table: Table, width: number, rows: Uint32Array): Job<Table> {
  const picked = new (table.constructor as new (length: number) => Table)(rows.length * width);
  yield* inChunks(rows.length, CHUNK, (start, end) => copyRows(table, width, rows, picked, start, end));
  return picked;
}

function copyRows(
  table: Numbers,
  width: number,
  rows: Uint32Array,
  picked: Numbers,
  start: number,
  end: number,
): void {
  if (width === 1) {
    for (let i = start; i < end; i++) picked[i] = table[rows[i]];
    return;
  }
  if (width === 3) {
    for (let i = start, to = start * 3; i < end; i++) {
      const from = rows[i] * 3;
      picked[to++] = table[from];
      picked[to++] = table[from + 1];
      picked[to++] = table[from + 2];
    }
    return;
  }
  for (let i = start, to = start * width; i < end; i++) {
    for (let from = rows[i] * width, last = from + width; from < last; from++) picked[to++] = table[from];
  }
}

/**
 * Renumbers `corners` in place, from 0 in order of first use, and returns the old number of each new one.
 * `scratch` has a zero for every old number, and is left so: many small parts can share one.
 */
export function* renumberByUse(corners: Uint32Array, scratch: Uint32Array): Job<Uint32Array> {
  const used = new Uint32Array(Math.min(corners.length, scratch.length));
  let count = 0;
  yield* inChunks(corners.length, 2 * CHUNK, (start, end) => {
    count = numberNewcomers(corners, scratch, used, count, start, end);
  });
  yield* inChunks(count, 4 * CHUNK, (start, end) => {
    for (let i = start; i < end; i++) scratch[used[i]] = 0;
  });
  return used.subarray(0, count);
}

function numberNewcomers(
  corners: Uint32Array,
  numbers: Uint32Array,
  used: Uint32Array,
  count: number,
  start: number,
  end: number,
): number {
  for (let corner = start; corner < end; corner++) {
    const old = corners[corner];
    let number = numbers[old];
    if (number === 0) {
      used[count] = old;
      numbers[old] = number = ++count;
    }
    corners[corner] = number - 1;
  }
  return count;
}
