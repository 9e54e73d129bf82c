import { inChunks, stage, type Job } from '../../jobs/job';
import type { Connectivity } from '../connectivity';
import type { Seam } from '../seam';
import type { Selection } from '../selection/selection';
import type { ToolResult } from './builder';

export interface ToolInput {
  readonly links: Connectivity;
  readonly selection: Selection;
  readonly seam: Seam;
}

export interface ToolSettings {
  /** A distance in the mesh's own units. */
  readonly amount: number;
  /** Segments, cuts or levels. */
  readonly count: number;
}

/** What a tool works out once for a selection, however often its settings then change. */
export interface ToolPlan {
  /** The largest amount before the result would cross over itself. Larger ones are clamped to it. */
  readonly limit: number;
  /** About how many vertices the result gains, so that too large a one is refused before it is built. */
  growth(count: number): number;
  build(settings: ToolSettings): Job<ToolResult>;
}

/** Small, since one item may be a rounded corner of hundreds of faces. */
const CHUNK = 8;

/** Visits each item, as the stretch of a job's progress between `from` and `to`. */
export function visit<Item>(
  from: number,
  to: number,
  items: ArrayLike<Item>,
  work: (item: Item) => void,
): Job<void> {
  const job = inChunks(items.length, CHUNK, (start, end) => {
    for (let i = start; i < end; i++) work(items[i]);
  });
  return stage(from, to, job);
}
