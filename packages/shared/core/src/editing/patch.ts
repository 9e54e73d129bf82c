import type { VertexRanges } from '../mesh/mesh';
import type { VertexArray } from './vertex-target';

const BLOCK_SHIFT = 5;

/** The values that some ranges of a per-vertex array had, one range after another. */
export interface Patch {
  readonly ranges: VertexRanges;
  readonly values: VertexArray;
}

/** Copies blocks of 32 vertices before their first write, so that a stroke's undo costs what it touched. */
export class PatchRecorder {
  private readonly array: VertexArray;
  private readonly stride: number;
  private readonly isSaved: Uint8Array;
  private readonly runs: { start: number; values: VertexArray }[] = [];

  constructor(array: VertexArray, stride: number) {
    this.array = array;
    this.stride = stride;
    this.isSaved = new Uint8Array(((array.length / stride) >> BLOCK_SHIFT) + 1);
  }

  preserve(start: number, end: number): void {
    const { isSaved, stride } = this;
    const lastBlock = (end - 1) >> BLOCK_SHIFT;
    for (let block = start >> BLOCK_SHIFT; block <= lastBlock; block++) {
      if (isSaved[block] === 1) continue;
      const first = block << BLOCK_SHIFT;
      while (block <= lastBlock && isSaved[block] === 0) isSaved[block++] = 1;
      this.runs.push({
        start: first,
        values: this.array.slice(first * stride, (block << BLOCK_SHIFT) * stride),
      });
    }
  }

  /** Null when the array is as it was. */
  toPatch(): Patch | null {
    const { array, stride } = this;
    const isChanged = this.runs.some(({ start, values }) => differs(values, array, start * stride));
    if (!isChanged) return null;
    const runs = [...this.runs].sort((a, b) => a.start - b.start);
    const values = emptyLike(
      array,
      runs.reduce((total, run) => total + run.values.length, 0),
    );
    const ranges: number[] = [];
    let filled = 0;
    for (const run of runs) {
      const size = run.values.length;
      values.set(run.values, filled);
      filled += size;
      if (ranges[ranges.length - 1] === run.start) ranges.pop();
      else ranges.push(run.start);
      ranges.push(run.start + size / stride);
    }
    return { ranges, values };
  }
}

/** Writes a patch into the array, and returns the values that it replaced. */
export function exchangePatch(array: VertexArray, stride: number, { ranges, values }: Patch): VertexArray {
  const replaced = emptyLike(array, values.length);
  for (let i = 0, filled = 0; i < ranges.length; i += 2) {
    const start = ranges[i] * stride;
    const size = ranges[i + 1] * stride - start;
    replaced.set(array.subarray(start, start + size), filled);
    array.set(values.subarray(filled, filled + size), start);
    filled += size;
  }
  return replaced;
}

function differs(values: VertexArray, array: VertexArray, offset: number): boolean {
  for (let i = 0, size = values.length; i < size; i++) if (values[i] !== array[offset + i]) return true;
  return false;
}

function emptyLike(array: VertexArray, length: number): VertexArray {
  return array instanceof Float32Array ? new Float32Array(length) : new Uint8Array(length);
}
