import type { VertexRanges } from './mesh';

/** A run is 32 vertices with consecutive numbers, which spatial order makes close together. */
export const RUN_SHIFT = 5;
export const RUN_SIZE = 1 << RUN_SHIFT;

export const runCount = (vertices: number): number => (vertices + RUN_SIZE - 1) >> RUN_SHIFT;

/** A bit for each of a run's first `count` vertices, of which there is at least one. */
export const firstBits = (count: number): number => (count < RUN_SIZE ? (1 << count) - 1 : -1);

/** Copies the values, one per vertex of a run, of those that have a bit in `members`. */
export function copyMembers<Values extends Uint8Array | Int32Array>(
  from: Values,
  to: Values,
  members: number,
): void {
  for (let i = 0, left = members; left !== 0; i += 1, left >>>= 1) if (left & 1) to[i] = from[i];
}

/** Some of a mesh's vertices. Using and clearing it cost what it holds, whatever the size of the mesh. */
export class VertexSet {
  /** The runs that have members, in the order that they joined. */
  readonly runs: number[] = [];
  /** Per run, a bit for each member, lowest vertex first. */
  readonly bits: Int32Array;
  private readonly count: number;

  constructor(count: number) {
    this.count = count;
    this.bits = new Int32Array(runCount(count));
  }

  add(run: number, members: number): void {
    const known = this.bits[run];
    if (known === 0 && members !== 0) this.runs.push(run);
    this.bits[run] = known | members;
  }

  addRun(run: number): void {
    this.add(run, firstBits(this.count - (run << RUN_SHIFT)));
  }

  clear(): void {
    const { runs, bits } = this;
    for (let i = 0, size = runs.length; i < size; i++) bits[runs[i]] = 0;
    runs.length = 0;
  }

  /** Every run that has a member, in order, with neighbouring runs joined. */
  toRanges(): VertexRanges {
    const runs = isAscending(this.runs) ? this.runs : new Int32Array(this.runs).sort();
    const ranges: number[] = [];
    for (let i = 0, size = runs.length, filled = 0, shift = RUN_SHIFT; i < size;) {
      const first = runs[i];
      let end = first + 1;
      for (i += 1; i < size && runs[i] === end; i += 1) end += 1;
      ranges[filled++] = first << shift;
      ranges[filled++] = i < size ? end << shift : Math.min(this.count, end << shift);
    }
    return ranges;
  }
}

/** One dab's runs are in order already, and a sort would take as long to find that out as to sort them. */
function isAscending(runs: readonly number[]): boolean {
  for (let i = 0, size = runs.length, last = -1; i < size; i += 1) {
    const run = runs[i];
    if (run < last) return false;
    last = run;
  }
  return true;
}
