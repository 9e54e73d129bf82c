import { JobCancelled, runJob } from '@sculpt/core/jobs/run-job';
import { prepareDrawing } from '@sculpt/core/project/drawing';
import type { Project } from '@sculpt/core/project/project';
import { create } from 'zustand';

import { jobClock } from '../../store/jobs';

/** A wait shorter than this passes without a word. */
const QUIET_MS = 300;

export const usePreparation = create<{ progress: number | null }>(() => ({ progress: null }));

/** Readies a newly opened project for drawing, in slices. Resolves with false if `signal` stopped it. */
export async function prepare(project: Project, signal: AbortSignal): Promise<boolean> {
  const start = jobClock.now();
  const onProgress = (progress: number): void => {
    if (jobClock.now() - start > QUIET_MS) usePreparation.setState({ progress });
  };
  try {
    await runJob(prepareDrawing(project), { clock: jobClock, signal, onProgress });
    return !signal.aborted;
  } catch (error) {
    if (error instanceof JobCancelled) return false;
    throw error;
  } finally {
    usePreparation.setState({ progress: null });
  }
}
