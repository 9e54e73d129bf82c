import type { Job } from './job';

export interface JobClock {
  /** Milliseconds since any fixed moment. */
  now(): number;
  /** Resolves once the screen has had its turn. */
  pause(): Promise<void>;
}

export interface JobOptions {
  /** Without a clock the job runs straight through. */
  clock?: JobClock;
  /** A pause is taken at the first yield after this long. */
  sliceMs?: number;
  signal?: { readonly aborted: boolean };
  onProgress?: (fraction: number) => void;
}

export class JobCancelled extends Error {
  constructor() {
    super('Cancelled.');
    this.name = 'JobCancelled';
  }
}

/** Runs a job in slices. A cancelled job runs its `finally` blocks, and the promise rejects with `JobCancelled`. */
export async function runJob<Result>(job: Job<Result>, options: JobOptions = {}): Promise<Result> {
  const { clock, sliceMs = 24, signal, onProgress } = options;
  let sliceStart = clock?.now() ?? 0;
  let cancelled = false;
  let furthest = 0;
  let step = job.next();
  while (!step.done) {
    const pending = step.value;
    let resume = (): typeof step => job.next();
    if (typeof pending !== 'number') {
      resume = await pending.then(
        (value) => () => job.next(value),
        (error: unknown) => () => job.throw(error),
      );
    } else if (clock && clock.now() - sliceStart >= sliceMs) {
      // A job made of several loops may count from the start again, and a bar should not.
      furthest = Math.max(furthest, pending);
      onProgress?.(furthest);
      await clock.pause();
      sliceStart = clock.now();
    }
    if (signal?.aborted && !cancelled) {
      cancelled = true;
      // Thrown into the job, once, so that its clean-up can still wait for promises.
      resume = () => job.throw(new JobCancelled());
    }
    step = resume();
  }
  if (cancelled) throw new JobCancelled();
  return step.value;
}
