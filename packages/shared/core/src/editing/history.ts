import type { VertexRanges } from '../mesh/mesh';
import type { NewId } from '../project/project';
import type { Delta } from './delta';
import type { HistoryCache, Shelf } from './shelf';
import type { VertexTarget } from './vertex-target';

const UNDO_STEPS = 100;
const MEMORY_BUDGET = 128 * 1024 * 1024;

/** What it takes to cross one edit, in whichever direction is next. */
export type Step = { readonly label: string; readonly shelf: Shelf } & (
  | { readonly kind: 'tree'; readonly delta: Delta }
  | { readonly kind: 'vertices'; readonly target: VertexTarget; readonly ranges: VertexRanges }
);

export type Direction = 'undo' | 'redo';

export interface HistoryOptions {
  readonly newId: NewId;
  /** Without one, every step stays in memory. */
  readonly historyCache?: HistoryCache;
  /** Bytes of steps kept in memory. */
  readonly historyBudget?: number;
}

export class History {
  private readonly stacks: Record<Direction, Step[]> = { undo: [], redo: [] };
  private readonly options: HistoryOptions;

  constructor(options: HistoryOptions) {
    this.options = options;
  }

  next(direction: Direction): Step | undefined {
    return this.stacks[direction].at(-1);
  }

  record(step: Step): void {
    const { undo, redo } = this.stacks;
    undo.push(step);
    discard([...redo.splice(0), ...undo.splice(0, undo.length - UNDO_STEPS)]);
    this.keepToBudget();
  }

  /** The next step has been taken, and `inverse` is the way back. */
  advance(direction: Direction, inverse: Step): void {
    discard(this.stacks[direction].splice(-1));
    this.stacks[direction === 'undo' ? 'redo' : 'undo'].push(inverse);
    this.keepToBudget();
  }

  clear(): void {
    discard([...this.stacks.undo.splice(0), ...this.stacks.redo.splice(0)]);
  }

  private keepToBudget(): void {
    const { historyCache, historyBudget = MEMORY_BUDGET, newId } = this.options;
    if (!historyCache) return;
    const { undo, redo } = this.stacks;
    let bytes = 0;
    for (let depth = 1; depth <= Math.max(undo.length, redo.length); depth++) {
      for (const shelf of [undo.at(-depth)?.shelf, redo.at(-depth)?.shelf]) {
        if (!shelf || shelf.isCached) continue;
        bytes += shelf.byteLength;
        if (bytes > historyBudget && depth > 1) shelf.moveTo(historyCache, newId());
      }
    }
  }
}

function discard(steps: readonly Step[]): void {
  for (const { shelf } of steps) shelf.discard();
}
