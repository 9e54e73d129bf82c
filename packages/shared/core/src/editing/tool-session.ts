import { JobCancelled, runJob, type JobClock } from '../jobs/run-job';
import type { SelectionMemory } from '../modeling/selection/memory';
import type { ToolSettings } from '../modeling/tools/plan';
import { TOOLS } from '../modeling/tools/tools';
import type { Preview, ProjectEditor } from './editor';
import type { PreparedTool, ToolOutcome } from './mesh-tools';

export interface SessionServices {
  readonly editor: ProjectEditor;
  readonly selections: SelectionMemory;
  readonly clock?: JobClock;
  /** Called only while a result takes long enough to be worked out in slices. */
  readonly onProgress?: (fraction: number) => void;
}

/** A tool's live preview, which becomes one undo step. Any other edit, or an undo, ends it as it stands. */
export class ToolSession {
  readonly tool: PreparedTool;
  private readonly services: SessionServices;
  private readonly preview: Preview;
  private latest: { settings: ToolSettings; outcome: ToolOutcome } | null = null;
  private running = { aborted: false };

  constructor(tool: PreparedTool, services: SessionServices) {
    this.tool = tool;
    this.services = services;
    this.preview = services.editor.preview(TOOLS[tool.id].name);
  }

  get isOpen(): boolean {
    return this.preview.isOpen;
  }

  /** The settings of the last full result. */
  get settings(): ToolSettings | null {
    return this.latest?.settings ?? null;
  }

  /**
   * Shows the full result, and drops any that is still being worked out. Resolves with false if this one is
   * dropped in turn. A refusal leaves the last result in place.
   */
  async show(wanted: ToolSettings): Promise<boolean> {
    const { clock, onProgress, selections } = this.services;
    const settings = this.tool.clamp(wanted);
    const signal = this.supersede();
    try {
      if (this.latest?.settings.amount !== settings.amount || this.latest.settings.count !== settings.count) {
        const outcome = await runJob(this.tool.run(settings), { clock, signal, onProgress });
        if (signal.aborted) return false;
        this.latest = { settings, outcome };
      }
    } catch (error) {
      if (error instanceof JobCancelled) return false;
      throw error;
    }
    const { project, mesh, selection } = this.latest.outcome;
    selections.remember(mesh, selection);
    this.preview.show(() => project);
    return true;
  }

  /** For a slider in motion: while only the amount changes, the last result is stretched instead of rebuilt. */
  async sketch(wanted: ToolSettings): Promise<boolean> {
    const { latest } = this;
    const { amount, count } = this.tool.clamp(wanted);
    const ratio = latest?.settings.count === count ? amount / latest.settings.amount : NaN;
    if (!latest || !(ratio >= 0 && ratio < Infinity)) return this.show(wanted);
    this.supersede();
    this.preview.show(() => latest.outcome.stretched(ratio));
    return true;
  }

  /** Keeps the last full result. */
  commit(): void {
    this.supersede();
    const { latest } = this;
    if (latest) this.preview.show(() => latest.outcome.project);
    this.preview.commit();
  }

  cancel(): void {
    this.supersede();
    this.preview.cancel();
  }

  private supersede(): { aborted: boolean } {
    this.running.aborted = true;
    this.running = { aborted: false };
    return this.running;
  }
}
