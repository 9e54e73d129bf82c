import type { Job } from '@sculpt/core/jobs/job';
import { JobCancelled, type JobClock, runJob } from '@sculpt/core/jobs/run-job';
import { create } from 'zustand';

import { nextTurn } from '../lib/next-turn';
import { showFailure } from './dialogs';

export interface RunningJob {
  title: string;
  progress: number;
  cancelling: boolean;
  control: AbortController;
}

/** The last one shows. */
export const useJobs = create<RunningJob[]>(() => []);

/** Also for work that runs without an overlay. */
export const jobClock: JobClock = { now: () => performance.now(), pause: nextTurn };

const LONGEST_FRAME_WAIT_MS = 100;

/** Resolves once what was just rendered is on screen, or soon if no frames come, as in the background. */
function painted(): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, LONGEST_FRAME_WAIT_MS);
    requestAnimationFrame(() => requestAnimationFrame(() => resolve()));
  });
}

function update(control: AbortController, change: Partial<RunningJob>): void {
  useJobs.setState(
    (jobs) => jobs.map((job) => (job.control === control ? { ...job, ...change } : job)),
    true,
  );
}

export function cancelJob({ control }: RunningJob): void {
  control.abort();
  update(control, { cancelling: true });
}

/**
 * Runs a job behind an overlay that blocks the app and offers Cancel. Never rejects: it resolves with undefined
 * if the job was cancelled, or if it failed, which it shows in a dialog.
 */
export async function runWithProgress<Result>(title: string, job: Job<Result>): Promise<Result | undefined> {
  const control = new AbortController();
  useJobs.setState((jobs) => [...jobs, { title, progress: 0, cancelling: false, control }], true);
  try {
    await painted();
    return await runJob(job, {
      clock: jobClock,
      signal: control.signal,
      onProgress: (progress) => update(control, { progress }),
    });
  } catch (error) {
    if (!(error instanceof JobCancelled)) showFailure(error);
    return undefined;
  } finally {
    useJobs.setState((jobs) => jobs.filter((other) => other.control !== control), true);
  }
}
