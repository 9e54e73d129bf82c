import type { ProjectEditor } from '@sculpt/core/editing/editor';
import { ResultKeeper } from '@sculpt/core/editing/results/keeper';
import { reviewResults, type StaleResult } from '@sculpt/core/editing/results/refresh';
import type { Refusal } from '@sculpt/core/errors/refusal';
import { useEffect } from 'react';
import { create } from 'zustand';

import { showFailure } from '../../store/dialogs';
import { useEntitlement } from '../../store/entitlement';
import { jobClock, useJobs } from '../../store/jobs';
import { useOpenProject } from '../../store/open-project';
import { applySlowEdit } from '../../store/slow-edit';
import { hasPro, requirePro } from '../purchase/gate';

/** The Booleans and Remeshes of the open project that show an old result. */
export const useStaleResults = create<readonly StaleResult[]>(() => []);

function keepResults(editor: ProjectEditor): () => void {
  const keeper = new ResultKeeper(editor, {
    clock: jobClock,
    mayRemake: hasPro,
    isBusy: () => useJobs.getState().length > 0,
    onStale: (stale) => useStaleResults.setState(stale, true),
    onError: showFailure,
  });
  const check = (): void => void keeper.check();
  const stops = [useEntitlement.subscribe(check), useJobs.subscribe((jobs) => jobs.length === 0 && check())];
  check();
  return () => {
    keeper.stop();
    stops.forEach((stop) => stop());
    useStaleResults.setState([], true);
  };
}

export function useResultKeeper(): void {
  const editor = useOpenProject((state) => state.editor);
  useEffect(() => (editor ? keepResults(editor) : undefined), [editor]);
}

/** Makes every stale result again, as one undo step, and says why if one cannot be made. */
export async function updateResults(): Promise<void> {
  const [first] = useStaleResults.getState();
  if (!first || !requirePro()) return;
  let refusal: Refusal | null = null;
  await applySlowEdit('Update modifiers', first.objectId, function* (base) {
    const { project, stale } = yield* reviewResults(base, 'all');
    refusal = stale[0]?.refusal ?? null;
    return project;
  });
  if (refusal) showFailure(refusal);
}
