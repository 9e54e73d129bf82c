import type { ProjectEditor } from '../editing/editor';
import type { ProjectFile } from '../formats/project/project-file';
import type { Job } from '../jobs/job';
import { runJob, type JobClock } from '../jobs/run-job';
import { freezeArrays, type FrozenArrays } from '../mesh/frozen-arrays';

const QUIET_MS = 2000;
const LONGEST_UNSAVED_MS = 30_000;
const RETRY_MS = 10_000;
/** Well under the 8 ms that a save may take from a frame, since a slice ends only after the step that crosses it. */
export const SAVE_SLICE_MS = 3;

export type SaveState =
  | { readonly kind: 'saved' }
  /** There is new work, which is being written or soon will be. */
  | { readonly kind: 'saving' }
  /** Stays until a save succeeds. */
  | { readonly kind: 'failed'; readonly error: unknown };

export interface SaveClock extends JobClock {
  /** ISO 8601. */
  date(): string;
  /** Returns the way to cancel it. */
  after(ms: number, action: () => void): () => void;
}

export interface AutosaveOptions {
  readonly editor: ProjectEditor;
  readonly stored: Omit<ProjectFile, 'project'>;
  readonly clock: SaveClock;
  save(file: ProjectFile, frozen: FrozenArrays): Job<void>;
  onState(state: SaveState): void;
}

/** Keeps an open project saved, without ever storing an edit that is still in progress. */
export class Autosave {
  private readonly options: AutosaveOptions;
  private readonly unsubscribe: () => void;
  private stored: Omit<ProjectFile, 'project'>;
  private state: SaveState = { kind: 'saved' };
  /** Counts edits and new thumbnails. The next two are values that it has had. */
  private changes = 0;
  private lastEdit = 0;
  private savedChanges = 0;
  private lastSaveAt: number;
  private running: Promise<void> | null = null;
  private cancelTimer: (() => void) | null = null;
  private isHurried = false;
  private wake: (() => void) | null = null;
  private isStopped = false;

  constructor(options: AutosaveOptions) {
    this.options = options;
    this.stored = options.stored;
    this.lastSaveAt = options.clock.now();
    this.unsubscribe = options.editor.subscribe(({ kind }) => {
      if (kind === 'step') this.noteEdit();
    });
  }

  /** The project as it would be saved now. */
  get file(): ProjectFile {
    const { committed, project } = this.options.editor;
    return { ...this.stored, project: committed ?? project };
  }

  /** A new picture is saved with the next save. It is no edit, so the date and the state stay as they are. */
  setThumbnail(thumbnail: Uint8Array): void {
    this.stored = { ...this.stored, thumbnail };
    this.changes++;
    if (!this.cancelTimer) this.saveAfter(0);
  }

  /** Ends any edit in progress and saves all that there is. Says whether every edit is on disk. */
  async flush(): Promise<boolean> {
    this.options.editor.settle();
    while (this.running) await this.running;
    this.options.editor.settle();
    const wanted = this.lastEdit;
    this.start();
    await this.running;
    return this.savedChanges >= wanted;
  }

  /** A flush that waits for no frame or timer, for when no more will come. It also hurries a save under way. */
  async flushAtOnce(): Promise<boolean> {
    this.isHurried = true;
    this.wake?.();
    try {
      return await this.flush();
    } finally {
      this.isHurried = false;
    }
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
    this.unsubscribe();
  }

  private noteEdit(): void {
    const { clock } = this.options;
    this.stored = { ...this.stored, modifiedAt: clock.date() };
    this.lastEdit = ++this.changes;
    if (this.state.kind === 'saved') this.setState({ kind: 'saving' });
    this.saveAfter(QUIET_MS);
    if (clock.now() - this.lastSaveAt >= LONGEST_UNSAVED_MS) this.start();
  }

  private saveAfter(ms: number): void {
    this.cancelTimer?.();
    if (this.isStopped) return;
    this.cancelTimer = this.options.clock.after(ms, () => {
      this.cancelTimer = null;
      // A stroke that is taken back announces nothing, so the timer keeps looking.
      if (this.options.editor.committed) this.start();
      else this.saveAfter(QUIET_MS);
    });
  }

  private start(): void {
    if (this.running || this.isStopped || this.savedChanges === this.changes) return;
    this.lastSaveAt = this.options.clock.now();
    const changes = this.changes;
    // The tree and its arrays are taken in the same instant, and stay so for as long as the save takes.
    const frozen = freezeArrays();
    const clock = { now: () => this.options.clock.now(), pause: () => this.pause() };
    const ended = (state: SaveState, wait: number): void => {
      frozen.release();
      this.running = null;
      if (this.savedChanges < this.changes && !this.cancelTimer) this.saveAfter(wait);
      this.setState(state);
    };
    this.running = runJob(this.options.save(this.file, frozen), { clock, sliceMs: SAVE_SLICE_MS }).then(
      () => {
        this.savedChanges = changes;
        ended({ kind: changes < this.lastEdit ? 'saving' : 'saved' }, 0);
      },
      // With only a thumbnail to lose, there is nothing to tell the user.
      (error: unknown) =>
        ended(this.savedChanges < this.lastEdit ? { kind: 'failed', error } : this.state, RETRY_MS),
    );
  }

  private async pause(): Promise<void> {
    if (this.isHurried) return;
    await new Promise<void>((resolve) => {
      this.wake = resolve;
      void this.options.clock.pause().then(resolve);
    });
  }

  private setState(state: SaveState): void {
    if (this.isStopped) return;
    this.state = state;
    this.options.onState(state);
  }
}
