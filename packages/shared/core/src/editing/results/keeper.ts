import { JobCancelled, runJob, type JobClock } from '../../jobs/run-job';
import type { ProjectEditor } from '../editor';
import { reviewResults, type Effort, type StaleResult } from './refresh';

export interface KeeperOptions {
  readonly clock: JobClock;
  /** Without this, results are only checked. */
  mayRemake(): boolean;
  /** True while other work relies on the project staying as it is. Call `check` when that ends. */
  isBusy(): boolean;
  onStale(stale: readonly StaleResult[]): void;
  onError(error: unknown): void;
}

/**
 * Keeps Boolean and Remesh results from going stale unnoticed. When an edit has ended it makes the quick ones again,
 * outside the undo history, and reports the rest.
 */
export class ResultKeeper {
  private readonly editor: ProjectEditor;
  private readonly options: KeeperOptions;
  private readonly unsubscribe: () => void;
  private run = { aborted: false };
  private isDue = false;

  constructor(editor: ProjectEditor, options: KeeperOptions) {
    this.editor = editor;
    this.options = options;
    this.unsubscribe = editor.subscribe(({ kind }) => {
      // A review that an edit cut short starts again, since a cancelled edit makes no step.
      if (kind === 'step' || (this.isDue && !editor.hasDraft)) void this.check();
      else this.run.aborted = true;
    });
  }

  /** Resolves when the review has ended, or has given way to a newer one. */
  async check(): Promise<void> {
    this.run.aborted = true;
    const signal = (this.run = { aborted: false });
    this.isDue = true;
    const { editor, options } = this;
    const isOvertaken = (): boolean => signal.aborted || editor.hasDraft || options.isBusy();
    try {
      await options.clock.pause();
      if (isOvertaken()) return;
      const effort: Effort = options.mayRemake() ? 'quick' : 'none';
      const { project, stale } = await runJob(reviewResults(editor.project, effort), {
        clock: options.clock,
        signal,
        sliceMs: 8,
      });
      if (isOvertaken()) return;
      this.isDue = false;
      options.onStale(stale);
      editor.amend(project);
    } catch (error) {
      if (!(error instanceof JobCancelled)) options.onError(error);
    }
  }

  stop(): void {
    this.run.aborted = true;
    this.unsubscribe();
  }
}
