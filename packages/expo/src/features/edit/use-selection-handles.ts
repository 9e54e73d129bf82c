import { beginSelectionMove, pivotOf } from '@sculpt/core/editing/selection-move';
import { type Motion, motionMatrix } from '@sculpt/core/handles/motion';

import { getEditor } from '../../store/open-project';
import { useHandleKind } from '../handles/handle-kind';
import { HANDLE_LABELS, useHandles } from '../handles/use-handles';
import { getSubject, useEdit } from './edit-store';

/** Handles on the selection, while the caller is mounted. */
export function useSelectionHandles(): void {
  const { kind } = useHandleKind();
  useHandles({
    rig() {
      const subject = getSubject();
      if (!subject || subject.selection.members.length === 0 || useEdit.getState().isBoxing) return null;
      return { kind, pivot: pivotOf(subject.mesh, subject) };
    },
    begin(rig) {
      const subject = getSubject();
      if (!subject) throw new Error('Nothing is selected.');
      const move = beginSelectionMove(getEditor(), HANDLE_LABELS[rig.kind], subject);
      return { ...move, show: (motion: Motion) => move.show(motionMatrix(motion, rig)) };
    },
  });
}
