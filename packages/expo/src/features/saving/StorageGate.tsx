import { emptyFolder } from '@sculpt/core/storage/folder';
import AppWindow from 'lucide-react-native/icons/app-window';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { onAppState } from '../../lib/app-state';
import { undoFolder } from '../../lib/folders';
import { discardOutgoing } from '../../lib/sharing';
import { claimStorage, warnBeforeClosing } from '../../lib/storage-claim';
import { updateFolderCopy } from './folder-copy';
import { useSaving } from './session';

/** Once a launch: the gate mounts again after an error, when a project may be open. */
let clearing: Promise<unknown> | undefined;

async function saveAtOnce(): Promise<void> {
  await useSaving.getState().session?.autosave.flushAtOnce();
  await updateFolderCopy();
}

/** Saves, and says whether the page would close before that is done. */
function hasUnsavedWork(): boolean {
  void saveAtOnce();
  return useSaving.getState().state.kind !== 'saved';
}

/** Shows the app once the projects are its own, and saves whenever the app is left. */
export function StorageGate({ children }: { children: ReactNode }): ReactElement | null {
  const [claim, setClaim] = useState<'asked' | 'waiting' | 'held'>('asked');

  useEffect(() => {
    void claimStorage(() => setClaim('waiting')).then(() => {
      // What cannot be cleared now is only cache, and goes at a later launch.
      clearing ??= Promise.allSettled([emptyFolder(undoFolder), discardOutgoing()]);
      setClaim('held');
    });
  }, []);
  useEffect(() => onAppState({ left: () => void saveAtOnce() }), []);
  useEffect(() => warnBeforeClosing(hasUnsavedWork), []);

  if (claim === 'held') return <>{children}</>;
  return claim === 'waiting' ? (
    <EmptyState
      icon={AppWindow}
      title="Open in another tab"
      message="One tab at a time works on your projects, so that none is overwritten. Close the other tab to carry on here."
    />
  ) : null;
}
