import { beginSelectionMove, pivotOf } from '@sculpt/core/editing/selection-move';
import { motionMatrix } from '@sculpt/core/handles/motion';

import { createLiveDraft } from '../../store/live-edit';
import { getEditor } from '../../store/open-project';
import { useHandleKind } from '../handles/handle-kind';
import { HANDLE_LABELS, useLiveHandles } from '../handles/use-handles';
import { getSubject, useEdit } from './edit-store';

/** Handles on the selection, while the caller is mounted. */
export function useSelectionHandles(): void {
  const { kind } = useHandleKind();
  useLiveHandles({
    rig() {
      const subject = getSubject();
      if (!subject || subject.selection.members.length === 0 || useEdit.getState().isBoxing) return null;
      return { kind, pivot: pivotOf(subject.mesh, subject) };
    },
    begin(rig) {
      const live = createLiveDraft(() => {
        const subject = getSubject();
        return subject ? beginSelectionMove(getEditor(), HANDLE_LABELS[rig.kind], subject) : undefined;
      });
      return { ...live, show: (motion) => live.show(motionMatrix(motion, rig)) };
    },
  });
}
