import { readyToShow, type SlowEdit } from '@sculpt/core/editing/slow-edit';
import type { Job } from '@sculpt/core/jobs/job';
import type { Project } from '@sculpt/core/project/project';

import { runWithProgress } from './jobs';
import { applyEdit, useOpenProject } from './open-project';

let queue: Promise<unknown> = Promise.resolve();

/**
 * Works out an edit to one object, and then its modifiers, with progress, and makes one undo step of it. Says
 * whether it was made. Edits take turns, since one tap can both end some typing and press a button.
 */
export function applySlowEdit(
  label: string,
  objectId: string,
  edit: SlowEdit | ((project: Project) => Project),
): Promise<boolean> {
  const made = queue.then(async () => {
    const { editor } = useOpenProject.getState();
    if (!editor) return false;
    editor.settle();
    const base = editor.project;
    function* work(): Job<Project> {
      return yield* readyToShow(edit(base), objectId);
    }
    const edited = await runWithProgress(label, work());
    const isCurrent = useOpenProject.getState().editor === editor && editor.project === base;
    return edited !== undefined && isCurrent && applyEdit(label, () => edited);
  });
  queue = made;
  return made;
}
