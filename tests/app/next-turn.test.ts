import { expect, jest, test } from '@jest/globals';
import type { Job } from '@sculpt/core/jobs/job';
import { runJob } from '@sculpt/core/jobs/run-job';

import { jobClock } from '../../packages/expo/src/store/jobs';

test('frames keep coming on iOS while a job runs', async () => {
  // There, an idle callback runs before the thread returns to the loop that fires timers and frames.
  globalThis.requestIdleCallback = (callback) => {
    void Promise.resolve().then(() => callback({ didTimeout: false, timeRemaining: () => 0 }));
    return 0;
  };
  function* slices(): Job<void> {
    for (let slice = 0; slice < 10; slice++) yield slice / 10;
  }
  const frame = jest.fn();
  requestAnimationFrame(frame);
  await runJob(slices(), { clock: jobClock, sliceMs: 0 });
  expect(frame).toHaveBeenCalled();
});
