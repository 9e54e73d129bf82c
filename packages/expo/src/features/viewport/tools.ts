import { showFailure } from '../../store/dialogs';
import type { PointerSample, ViewportTool } from './tool';

/** The installed tools as one. The newest is asked first. */
export class Tools implements ViewportTool {
  private installed: readonly ViewportTool[] = [];
  private dragging: ViewportTool | null = null;

  /** Returns the way to remove it, which cancels its drag. */
  install(tool: ViewportTool): () => void {
    this.installed = [tool, ...this.installed];
    return () => {
      if (this.dragging === tool) this.cancel();
      this.installed = this.installed.filter((other) => other !== tool);
    };
  }

  press(sample: PointerSample): boolean {
    reporting(() => (this.dragging = this.installed.find((tool) => tool.press?.(sample)) ?? null));
    return this.dragging !== null;
  }

  move(sample: PointerSample): void {
    if (!reporting(() => this.dragging?.move?.(sample))) this.cancel();
  }

  release(sample: PointerSample): void {
    reporting(() => this.letGo()?.release?.(sample));
  }

  cancel(): void {
    reporting(() => this.letGo()?.cancel?.());
  }

  tap(sample: PointerSample): void {
    reporting(() => this.installed.forEach((tool) => tool.tap?.(sample)));
  }

  hover(sample: PointerSample | null): void {
    if (!this.dragging) this.installed.forEach((tool) => tool.hover?.(sample));
  }

  private letGo(): ViewportTool | null {
    const tool = this.dragging;
    this.dragging = null;
    return tool;
  }
}

/** An error thrown from a gesture's callback would close the app on a phone. */
function reporting(action: () => unknown): boolean {
  try {
    action();
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}
