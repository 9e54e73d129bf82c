import type { Sample } from '@sculpt/core/brush/path';
import type { BrushSettings } from '@sculpt/core/brush/settings';
import { ringsAt, type Scene } from '@sculpt/core/editing/strokes/aim';
import { beginStroke, type Stroke } from '@sculpt/core/editing/strokes/stroke';
import type { Vec2 } from '@sculpt/core/math/vector';

import { getEditor, getProject } from '../../store/open-project';
import { useWorkspace } from '../../store/workspace';
import type { PointerSample } from '../viewport/tool';
import { viewport } from '../viewport/viewport';

/** Dabs that do not fit in this much of a frame wait for the next, so that the screen keeps moving. */
const DAB_TIME_MS = 10;

const toSample = ({ point, pressure }: PointerSample): Sample => ({ point, pressure: pressure ?? 1 });

export function sceneOf(objectId: string): Scene {
  return { objectId, view: viewport.view(), frame: useWorkspace.getState().frame };
}

export function showRingsAt(objectId: string, settings: BrushSettings, point: Vec2 | null): void {
  viewport.setBrushRings(point ? ringsAt(getProject(), sceneOf(objectId), settings, point) : []);
}

/** Carries one stroke at a time from the pointer to core, outside React. */
export class StrokeDriver {
  private stroke: Stroke | null = null;
  private isLifted = false;

  /** Says whether the sample was on the mesh. */
  begin(objectId: string, settings: BrushSettings, sample: PointerSample): boolean {
    this.stroke = beginStroke(getEditor(), sceneOf(objectId), settings, toSample(sample));
    this.isLifted = false;
    if (this.stroke) viewport.requestDraw();
    return this.stroke !== null;
  }

  extend(sample: PointerSample): void {
    this.stroke?.extend(toSample(sample));
    viewport.requestDraw();
  }

  lift(sample: PointerSample): void {
    this.extend(sample);
    this.isLifted = true;
    this.catchUp();
  }

  takeBack(): void {
    this.stroke?.cancel();
    this.forget();
  }

  finish(): void {
    this.stroke?.finish();
    this.forget();
  }

  /** Runs before each frame. */
  catchUp(): void {
    const { stroke } = this;
    if (!stroke) return;
    if (!stroke.isOpen) return this.forget();
    const deadline = performance.now() + DAB_TIME_MS;
    const isBehind = stroke.advance(() => performance.now() > deadline);
    viewport.setBrushRings(stroke.rings);
    if (isBehind) viewport.requestDraw();
    else if (this.isLifted) this.finish();
  }

  private forget(): void {
    this.stroke = null;
    viewport.setBrushRings([]);
  }
}
