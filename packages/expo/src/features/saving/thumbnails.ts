import type { ProjectEditor } from '@sculpt/core/editing/editor';

import { appIsActive } from '../../lib/app-state';
import { captureThumbnail } from '../viewport/capture';

/** Ahead of the autosave, which then takes the new picture along. */
const QUIET_MS = 1400;
const HURRIED_RETRY_MS = 50;
const LONGEST_WAIT_MS = 2000;

/** Takes a new picture of the open project whenever editing pauses. */
export class Thumbnails {
  private readonly editor: ProjectEditor;
  private readonly onPicture: (png: Uint8Array) => void;
  private readonly unsubscribe: () => void;
  private isStale: boolean;
  private isCapturing = false;
  private isStopped = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private waiting: (() => void)[] = [];

  constructor(editor: ProjectEditor, hasPicture: boolean, onPicture: (png: Uint8Array) => void) {
    this.editor = editor;
    this.onPicture = onPicture;
    this.isStale = !hasPicture;
    this.unsubscribe = editor.subscribe(({ kind }) => {
      if (kind !== 'step') return;
      this.isStale = true;
      this.schedule();
    });
    this.schedule();
  }

  /** Takes the picture now if it is out of date. It gives up on a viewport that does not come up, and never rejects. */
  catchUp(): Promise<void> {
    return new Promise((resolve) => {
      const limit = setTimeout(() => this.release(), LONGEST_WAIT_MS);
      this.waiting.push(() => {
        clearTimeout(limit);
        resolve();
      });
      void this.capture();
    });
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
    this.schedule();
  }

  private schedule(): void {
    clearTimeout(this.timer);
    if (this.isStopped || !(this.isStale || this.isCapturing)) return this.release();
    this.timer = setTimeout(() => void this.capture(), this.waiting.length > 0 ? HURRIED_RETRY_MS : QUIET_MS);
  }

  private async capture(): Promise<void> {
    // Reading pixels back would stall a stroke, and iOS draws nothing for an app that is not in front.
    if (this.isStale && !this.isCapturing && !this.editor.hasDraft && appIsActive()) {
      this.isStale = false;
      this.isCapturing = true;
      try {
        const png = await captureThumbnail();
        if (png) this.onPicture(png);
        else this.isStale = true;
      } catch {
        // The card keeps its last picture until the next edit.
      }
      this.isCapturing = false;
    }
    this.schedule();
  }

  private release(): void {
    this.waiting.splice(0).forEach((resolve) => resolve());
  }
}
