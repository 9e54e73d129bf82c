import AsyncStorage from '@react-native-async-storage/async-storage';
import { runJob } from '@sculpt/core/jobs/run-job';
import { type MirrorRecord, syncMirror } from '@sculpt/core/storage/mirror';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { appIsActive } from '../../lib/app-state';
import { pickedFolder, pickFolder } from '../../lib/folders';
import { showFailure } from '../../store/dialogs';
import { jobClock } from '../../store/jobs';
import { library, refreshListings } from './library';

interface FolderCopy {
  /** The folder that the user picked for a copy of every project. */
  address: string | null;
  records: [string, MirrorRecord][];
  failed: boolean;
}

const NONE: FolderCopy = { address: null, records: [], failed: false };

export const useFolderCopy = create<FolderCopy>()(
  persist(() => NONE, { name: 'folder-copy', storage: createJSONStorage(() => AsyncStorage) }),
);

/** No frames come in the background, so there the copy runs straight through. */
const clock = {
  ...jobClock,
  pause: (): Promise<void> => (appIsActive() ? jobClock.pause() : Promise.resolve()),
};

async function sync(): Promise<void> {
  if (!useFolderCopy.persist.hasHydrated()) await useFolderCopy.persist.rehydrate();
  const { address, records: known } = useFolderCopy.getState();
  if (address === null) return;
  const records = new Map(known);
  let failed = true;
  try {
    const folder = pickedFolder(address);
    if (folder) await runJob(syncMirror(library.files, folder, records), { clock, sliceMs: 8 });
    failed = folder === null;
  } catch {
    // The projects themselves are safe. The Gallery says that the copy is behind, and the next visit tries again.
  }
  if (useFolderCopy.getState().address === address) useFolderCopy.setState({ records: [...records], failed });
  await refreshListings();
}

let syncing = Promise.resolve();

export function updateFolderCopy(): Promise<void> {
  syncing = syncing.then(sync);
  return syncing;
}

export async function chooseCopyFolder(): Promise<void> {
  try {
    const address = await pickFolder();
    if (address === null) return;
    if (address !== useFolderCopy.getState().address) useFolderCopy.setState({ ...NONE, address });
    await updateFolderCopy();
  } catch (error) {
    showFailure(error);
  }
}

/** The copies that are there stay. */
export function stopFolderCopy(): void {
  useFolderCopy.setState(NONE);
}
