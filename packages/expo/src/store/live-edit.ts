import type { Edit, Preview } from '@sculpt/core/editing/editor';
import { useEffect, useMemo } from 'react';

import { useLatest } from '../components/use-latest';
import { showFailure } from './dialogs';
import { useOpenProject } from './open-project';

/** A drag's worth of edits, shown at most once a frame, which becomes one undo step. */
export interface LiveEdit {
  /** `edit` is applied to the project as it was when the drag began. */
  show(edit: Edit): void;
  commit(): void;
  cancel(): void;
}

export function createLiveEdit(label: string): LiveEdit {
  let preview: Preview | undefined;
  let waiting: Edit | null = null;
  let refusal: unknown = null;

  const flush = (): void => {
    const edit = waiting;
    waiting = null;
    if (!edit) return;
    try {
      preview?.show(edit);
      refusal = null;
    } catch (error) {
      // The last value that worked stays. A message now would take the drag from under the finger.
      refusal = error;
    }
  };
  const end = (how: 'commit' | 'cancel'): void => {
    preview?.[how]();
    preview = undefined;
    waiting = refusal = null;
  };

  return {
    show(edit) {
      preview ??= useOpenProject.getState().editor?.preview(label);
      if (!waiting) requestAnimationFrame(flush);
      waiting = edit;
    },
    commit() {
      flush();
      if (refusal) showFailure(refusal);
      end('commit');
    },
    cancel: () => end('cancel'),
  };
}

export interface LiveEditCallbacks<Value> {
  onChange(value: Value): void;
  onEnd(): void;
  onCancel(): void;
}

/** Spread the result on a slider or a colour picker, or call it from a handle. */
export function useLiveEdit<Value>(label: string, editFor: (value: Value) => Edit): LiveEditCallbacks<Value> {
  const latest = useLatest(editFor);
  const live = useMemo(() => createLiveEdit(label), [label]);
  useEffect(() => live.commit, [live]);
  return { onChange: (value) => live.show(latest.current(value)), onEnd: live.commit, onCancel: live.cancel };
}
