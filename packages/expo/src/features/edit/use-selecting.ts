import { multiply } from '@sculpt/core/math/transform';
import type { Vec2 } from '@sculpt/core/math/vector';
import { pickElement, pickInBox, tappedCopy } from '@sculpt/core/modeling/selection/picking';
import { including, toggled } from '@sculpt/core/modeling/selection/selection';
import { liveCopies } from '@sculpt/core/project/evaluate';
import { useRef, useState } from 'react';

import { selectObject } from '../../store/workspace';
import { SelectionBox } from '../../three/selection-box';
import { useViewportOverlay, useViewportTool } from '../viewport/hooks';
import { viewport } from '../viewport/viewport';
import { selectNothing } from './actions';
import { changeSelection, getSubject, useEdit } from './edit-store';

/** A tap adds or removes an element. Off the mesh it clears the selection, or else moves on to the mesh there. */
function selectAt(tap: Vec2): void {
  const subject = getSubject();
  if (!subject) return;
  const { object, mesh, toWorld, selection } = subject;
  const view = viewport.view();
  const copies = liveCopies(object).map((copy) => ({ mesh, view, toWorld: multiply(toWorld, copy) }));
  const element = pickElement(tappedCopy(copies, tap), selection.kind, tap);
  if (element !== null) changeSelection(() => toggled(selection, element));
  else if (selection.members.length > 0) selectNothing();
  else selectObject(viewport.pick(tap)?.objectId ?? object.id);
}

/** Lets taps, and drags while Box is on, select in the viewport while the caller is mounted. */
export function useSelecting(): void {
  const [box] = useState(() => new SelectionBox());
  const start = useRef<Vec2>([0, 0]);
  useViewportOverlay(box.mesh, { onTop: true });

  const hideBox = (): void => {
    box.hide();
    viewport.requestDraw();
  };
  useViewportTool({
    tap: ({ point }) => selectAt(point),
    press: ({ point }) => {
      start.current = point;
      return useEdit.getState().isBoxing;
    },
    move: ({ point }) => {
      box.show(start.current, point, viewport.view());
      viewport.requestDraw();
    },
    release: ({ point }) => {
      hideBox();
      changeSelection(({ mesh, toWorld, selection }) => {
        const boxed = pickInBox(
          { mesh, toWorld, view: viewport.view() },
          selection.kind,
          start.current,
          point,
        );
        return including(selection, boxed.members);
      });
    },
    cancel: hideBox,
  });
}
