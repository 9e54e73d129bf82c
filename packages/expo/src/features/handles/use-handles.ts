import type { Edit } from '@sculpt/core/editing/editor';
import { type Grab, motionAt } from '@sculpt/core/handles/drag';
import { handleAt, layOutHandles } from '@sculpt/core/handles/layout';
import type { HandleKind, HandleRig, Motion } from '@sculpt/core/handles/motion';
import { sightOf } from '@sculpt/core/handles/sight';
import { add } from '@sculpt/core/math/vector';
import { useEffect, useRef, useState } from 'react';

import { createLiveEdit, type LiveEdit } from '../../store/live-edit';
import { ScreenMarks } from '../../three/screen-marks';
import { useBeforeDraw, useViewportOverlay, useViewportTool } from '../viewport/hooks';
import { viewport } from '../viewport/viewport';
import { marksOf } from './handle-marks';

export const HANDLE_LABELS: Record<HandleKind, string> = { move: 'Move', rotate: 'Rotate', scale: 'Scale' };

/** A press that stays within this many points is a tap on what lies under the handle. */
const SLOP = 5;

export interface HandleOptions {
  /** Asked before each frame. Null shows no handles. */
  rig(): HandleRig | null;
  /** Called as a drag begins. Each edit is applied to the project as it was then, and the last is the undo step. */
  begin(rig: HandleRig): (motion: Motion) => Edit;
  /** Called after a drag has been kept. */
  onEnd?(): void;
}

interface Drag {
  readonly grab: Grab;
  /** Null until the finger has left the slop. */
  moving: { live: LiveEdit<Motion>; motion: Motion } | null;
}

/** Move, rotate or scale handles over the viewport, for as long as the caller is mounted. */
export function useHandles(options: HandleOptions): void {
  useLiveHandles({
    ...options,
    begin(rig) {
      const editFor = options.begin(rig);
      const live = createLiveEdit(HANDLE_LABELS[rig.kind]);
      return { ...live, show: (motion) => live.show(editFor(motion)) };
    },
  });
}

/** The same for a drag that is not a tree edit, such as one that writes vertices in place. */
export function useLiveHandles(
  options: Omit<HandleOptions, 'begin'> & { begin(rig: HandleRig): LiveEdit<Motion> },
): void {
  const [marks] = useState(() => new ScreenMarks());
  const drag = useRef<Drag | null>(null);

  useViewportOverlay(marks.mesh, { onTop: true });
  // The caller renders when its rig may have changed.
  useEffect(() => viewport.requestDraw());

  useBeforeDraw(() => {
    const view = viewport.view();
    const rig = drag.current ? draggedRig(drag.current) : options.rig();
    const sight = rig && sightOf(view, rig.pivot);
    const held = drag.current?.grab.part ?? null;
    marks.show(sight ? marksOf(layOutHandles(sight, rig), rig.kind, held) : [], view);
  });

  const letGo = (): Drag['moving'] => {
    const moving = drag.current?.moving ?? null;
    drag.current = null;
    viewport.requestDraw();
    return moving;
  };

  useViewportTool({
    press({ point }) {
      const rig = options.rig();
      const sight = rig && sightOf(viewport.view(), rig.pivot);
      const handle = sight && handleAt(layOutHandles(sight, rig), point);
      if (!handle) return false;
      drag.current = { grab: { sight, rig, part: handle.part, start: point }, moving: null };
      viewport.requestDraw();
      return true;
    },
    move({ point }) {
      if (!drag.current) return;
      const { grab, moving } = drag.current;
      if (!moving && Math.hypot(point[0] - grab.start[0], point[1] - grab.start[1]) < SLOP) return;
      const live = moving?.live ?? options.begin(grab.rig);
      const motion = motionAt(grab, point);
      drag.current.moving = { live, motion };
      live.show(motion);
      viewport.requestDraw();
    },
    release(sample) {
      const moving = letGo();
      if (!moving) return viewport.tools.tap(sample);
      moving.live.commit();
      options.onEnd?.();
    },
    cancel: () => letGo()?.live.cancel(),
  });
}

function draggedRig({ grab: { rig }, moving }: Drag): HandleRig {
  return moving?.motion.kind === 'move' ? { ...rig, pivot: add(rig.pivot, moving.motion.offset) } : rig;
}
