import { beforeWriting } from '../mesh/frozen-arrays';
import type { VertexRanges } from '../mesh/mesh';
import { markWritten } from '../mesh/revision';
import { checkProjectLimits, mayHaveGrown } from '../project/limits';
import type { ImageReader } from '../project/material';
import type { NewId, Project } from '../project/project';
import { applyDelta, changesNothing, diff, type StoredArray } from './delta';
import { History, type Direction, type HistoryOptions, type Step } from './history';
import { exchangePatch, PatchRecorder, type Patch } from './patch';
import { refreshDerived } from './refresh';
import { Shelf } from './shelf';
import { arrayAt, VALUES_PER_VERTEX, type VertexArray, type VertexTarget } from './vertex-target';

/** A pure change to the document. It throws a `Refusal` to decline, and then nothing changes. */
export type Edit = (project: Project, newId: NewId) => Project;

export type Change =
  /** `editor.project` is a new tree. Compare branches by identity to find what changed. */
  | { readonly kind: 'tree' }
  /** An array was written in place. Its normals or composite are already up to date over `ranges`. */
  | { readonly kind: 'vertices'; readonly target: VertexTarget; readonly ranges: VertexRanges }
  /** An edit was completed, undone or redone, so there is something new to save. */
  | { readonly kind: 'step' };

/** An edit in progress, which becomes one undo step. Once it has ended, its methods do nothing. */
export interface Draft {
  readonly isOpen: boolean;
  commit(): void;
  /** Leaves the project and the redo steps as they were. */
  cancel(): void;
}

export interface Preview extends Draft {
  /** Shows `edit` applied to the project as it was when the preview began. */
  show(edit: Edit): void;
}

export interface VertexDraft extends Draft {
  readonly array: VertexArray;
  /** Call it before writing to these vertices. */
  preserve(start: number, end: number): void;
  /** Call it after writing, and after updating normals or the composite. */
  announce(ranges: VertexRanges): void;
}

export interface EditorServices extends HistoryOptions {
  readonly readImage?: ImageReader;
}

/** The one door to an open project: every change passes through it, can be undone, and is announced. */
export class ProjectEditor {
  readonly newId: NewId;
  readonly readImage: ImageReader;
  private current: Project;
  private readonly history: History;
  private readonly listeners = new Set<(change: Change) => void>();
  private interruptDraft: (() => void) | null = null;
  private previewBase: Project | null = null;

  constructor(project: Project, services: EditorServices) {
    this.current = project;
    this.newId = services.newId;
    this.readImage = services.readImage ?? (() => null);
    this.history = new History(services);
  }

  get project(): Project {
    return this.current;
  }

  /** While this is true the project holds changes that may yet be taken back. */
  get hasDraft(): boolean {
    return this.interruptDraft !== null;
  }

  /** The project without the edit in progress. Null during a stroke, whose arrays are written in place. */
  get committed(): Project | null {
    return this.hasDraft ? this.previewBase : this.current;
  }

  /** The name of the edit that undo or redo would cross, or null when there is none. */
  nextLabel(direction: Direction): string | null {
    return this.history.next(direction)?.label ?? null;
  }

  subscribe(listener: (change: Change) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Makes one undo step. An edit that changes nothing makes none. */
  apply(label: string, edit: Edit): void {
    const preview = this.preview(label);
    try {
      preview.show(edit);
    } finally {
      preview.commit();
    }
  }

  /** Takes in a project that differs only in its saved results. Those follow from the rest, so it makes no undo step. */
  amend(project: Project): void {
    if (project === this.current) return;
    this.replaceTree(project);
    this.emit({ kind: 'step' });
  }

  /** For a slider drag, a handle drag or a tool's live result. */
  preview(label: string): Preview {
    this.settle();
    const base = (this.previewBase = this.current);
    const draft = this.openDraft({
      commit: () => {
        const arrays: StoredArray[] = [];
        const delta = diff(this.current, base, arrays);
        if (changesNothing(delta, this.current)) return;
        this.record({ kind: 'tree', label, delta, shelf: new Shelf(arrays) });
      },
      cancel: () => this.replaceTree(base),
    });
    const show = (edit: Edit): void => {
      if (!draft.isOpen) return;
      const edited = edit(base, this.newId);
      if (mayHaveGrown(base, edited)) checkProjectLimits(edited);
      this.replaceTree(edited);
    };
    return Object.assign(draft, { show });
  }

  /** For a stroke. `wrapUp` runs first if another edit forces this one to end. */
  editVertices(label: string, target: VertexTarget, wrapUp?: () => void): VertexDraft {
    this.settle();
    const array = arrayAt(this.current, target);
    beforeWriting(array);
    const recorder = new PatchRecorder(array, VALUES_PER_VERTEX[target.array]);
    const draft = this.openDraft({
      wrapUp,
      commit: () => {
        const patch = recorder.toPatch();
        if (!patch) return;
        this.record({
          kind: 'vertices',
          label,
          target,
          ranges: patch.ranges,
          shelf: new Shelf([patch.values]),
        });
      },
      cancel: () => {
        const patch = recorder.toPatch();
        if (patch) this.writePatch(target, patch);
      },
    });
    const announce = (ranges: VertexRanges): void => {
      markWritten(array);
      this.emit({ kind: 'vertices', target, ranges });
    };
    return Object.assign(draft, { array, preserve: recorder.preserve.bind(recorder), announce });
  }

  /** Commits the edit in progress, if there is one. Starting any other edit, or undoing, does this first. */
  settle(): void {
    this.interruptDraft?.();
  }

  /** Done on return, unless the step has to be read back from the cache. */
  undo(): Promise<void> {
    return this.travel('undo');
  }

  redo(): Promise<void> {
    return this.travel('redo');
  }

  /** Frees the undo steps and their cache files. */
  close(): void {
    this.settle();
    this.history.clear();
    this.listeners.clear();
  }

  private async travel(direction: Direction): Promise<void> {
    this.settle();
    const step = this.history.next(direction);
    if (!step) return;
    const arrays = step.shelf.arrays && !step.shelf.isCached ? step.shelf.arrays : await step.shelf.fetch();
    const wasOvertaken = this.hasDraft || this.history.next(direction) !== step;
    if (wasOvertaken) return;
    this.history.advance(direction, this.take(step, arrays));
    this.emit({ kind: 'step' });
  }

  /** Returns the step back. */
  private take(step: Step, arrays: readonly StoredArray[]): Step {
    if (step.kind === 'vertices') {
      const replaced = this.writePatch(step.target, {
        ranges: step.ranges,
        values: arrays[0] as VertexArray,
      });
      return { ...step, shelf: new Shelf([replaced]) };
    }
    const left = this.current;
    const reached = applyDelta(left, step.delta, arrays) as Project;
    const replaced: StoredArray[] = [];
    const delta = diff(reached, left, replaced);
    this.replaceTree(reached);
    return { ...step, delta, shelf: new Shelf(replaced) };
  }

  private openDraft(actions: { commit: () => void; cancel: () => void; wrapUp?: () => void }): Draft {
    const ending = (action: () => void) => (): void => {
      if (!draft.isOpen) return;
      draft.isOpen = false;
      this.interruptDraft = this.previewBase = null;
      action();
    };
    const draft = { isOpen: true, commit: ending(actions.commit), cancel: ending(actions.cancel) };
    this.interruptDraft = () => {
      actions.wrapUp?.();
      draft.commit();
    };
    return draft;
  }

  private writePatch(target: VertexTarget, patch: Patch): VertexArray {
    const array = arrayAt(this.current, target);
    beforeWriting(array);
    const replaced = exchangePatch(array, VALUES_PER_VERTEX[target.array], patch);
    markWritten(array);
    const ranges = refreshDerived(this.current, target, patch.ranges, this.readImage);
    this.emit({ kind: 'vertices', target, ranges });
    return replaced;
  }

  private replaceTree(project: Project): void {
    if (project === this.current) return;
    this.current = project;
    this.emit({ kind: 'tree' });
  }

  private record(step: Step): void {
    this.history.record(step);
    this.emit({ kind: 'step' });
  }

  private emit(change: Change): void {
    this.listeners.forEach((listener) => listener(change));
  }
}
