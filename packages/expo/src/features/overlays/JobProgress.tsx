import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { cancelJob, type RunningJob, useJobs } from '../../store/jobs';

/** A job that ends sooner is never seen. */
const SHOW_AFTER_MS = 300;

export function JobProgress(): ReactElement | null {
  const job = useJobs((jobs) => jobs.at(-1));
  return job ? <ProgressDialog job={job} /> : null;
}

function ProgressDialog({ job }: { job: RunningJob }): ReactElement {
  const [seen, setSeen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSeen(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  // The second half of a double tap must not hit a button that cannot be seen yet.
  const cancel = (): void => (seen ? cancelJob(job) : undefined);
  return (
    <Dialog
      rank="progress"
      title={job.title}
      delay={SHOW_AFTER_MS}
      onDismiss={cancel}
      buttons={<Button label="Cancel" busy={job.cancelling} onPress={cancel} className="grow" />}
    >
      <ProgressBar label={job.title} value={job.progress} />
    </Dialog>
  );
}
