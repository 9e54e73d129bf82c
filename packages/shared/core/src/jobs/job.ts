/**
 * Long work that can pause. A job yields its progress, from 0 to 1, wherever it may be paused or cancelled,
 * and changes nothing outside itself until it returns. Hermes runs generators slowly, so hot loops belong in
 * plain functions that the job calls.
 */
export type Job<Result> = Generator<number | Promise<unknown>, Result, unknown>;

/** A job's `await`: `const value = yield* wait(promise)`. */
export function* wait<Value>(promise: Promise<Value>): Job<Value> {
  return (yield promise) as Value;
}

/** Runs `job` as the stretch of a larger job's progress between `from` and `to`. */
export function* stage<Result>(from: number, to: number, job: Job<Result>): Job<Result> {
  try {
    let step = job.next();
    while (!step.done) {
      const pending = step.value;
      let answer: unknown;
      try {
        answer = yield typeof pending === 'number' ? from + (to - from) * pending : pending;
      } catch (error) {
        step = job.throw(error);
        continue;
      }
      step = job.next(answer);
    }
    return step.value;
  } finally {
    job.return(undefined as never);
  }
}

/** Calls `work` on each run of at most `size` of the numbers below `count`, pausing between runs. */
export function* inChunks(
  count: number,
  size: number,
  work: (start: number, end: number) => void,
): Job<void> {
  for (let start = 0; start < count; start += size) {
    const end = Math.min(count, start + size);
    work(start, end);
    yield end / count;
  }
}

/** Runs a job that waits for nothing to its end, at once. */
export function finish<Result>(job: Job<Result>): Result {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
    if (typeof step.value !== 'number') throw new Error('This job waits for a promise; use runJob.');
  }
}
