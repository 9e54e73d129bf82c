import type { Draft, Edit } from '@sculpt/core/editing/editor';
import { useEffect, useMemo } from 'react';

import { useLatest } from '../components/use-latest';
import { showFailure } from './dialogs';
import { useOpenProject } from './open-project';

/** A drag's worth of edits, shown at most once a frame, which becomes one undo step. */
export interface LiveEdit<Value = Edit> {
  /** `edit` is applied to the project as it was when the drag began. */
  show(edit: Value): void;
  commit(): void;
  cancel(): void;
}

export function createLiveEdit(label: string): LiveEdit {
  return createLiveDraft<Edit>(() => useOpenProject.getState().editor?.preview(label));
}

/** The same for any draft that shows values. `open` is called at the first of them. */
export function createLiveDraft<Value>(
  open: () => (Draft & { show(value: Value): void }) | undefined,
): LiveEdit<Value> {
  let preview: ReturnType<typeof open>;
  let waiting: Value | null = null;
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
      preview ??= open();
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
