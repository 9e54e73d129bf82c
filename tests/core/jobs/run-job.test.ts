import { inChunks, stage, wait } from '@sculpt/core/jobs/job';
import { JobCancelled, runJob } from '@sculpt/core/jobs/run-job';
import { expect, test } from 'vitest';

function tickingClock() {
  let time = 0;
  return { now: () => (time += 100), pause: async () => {} };
}

test('stages report their share of the progress', async () => {
  const progress: number[] = [];
  function* job() {
    yield* stage(
      0,
      0.5,
      inChunks(4, 2, () => {}),
    );
    return yield* stage(0.5, 1, wait(Promise.resolve('done')));
  }
  expect(await runJob(job(), { clock: tickingClock(), onProgress: (part) => progress.push(part) })).toBe(
    'done',
  );
  expect(progress).toEqual([0.25, 0.5]);
});

test('a cancelled job stops, and can still wait while it cleans up', async () => {
  const signal = { aborted: false };
  const log: string[] = [];
  function* job() {
    try {
      yield* inChunks(10, 1, (start) => {
        log.push(`chunk ${start}`);
        signal.aborted = start === 1;
      });
    } finally {
      log.push(yield* wait(Promise.resolve('cleaned')));
    }
  }
  await expect(runJob(stage(0, 1, job()), { signal })).rejects.toBeInstanceOf(JobCancelled);
  expect(log).toEqual(['chunk 0', 'chunk 1', 'cleaned']);
});

test('a rejected promise is thrown inside the job', async () => {
  function* job() {
    try {
      return yield* stage(0, 1, wait(Promise.reject(new Error('lost'))));
    } catch (error) {
      return `caught ${(error as Error).message}`;
    }
  }
  expect(await runJob(job())).toBe('caught lost');
});
