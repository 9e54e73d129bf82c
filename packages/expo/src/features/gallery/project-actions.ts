import type { Job } from '@sculpt/core/jobs/job';
import type { Listing } from '@sculpt/core/storage/library';

import { confirm, prompt } from '../../store/dialogs';
import { runWithProgress } from '../../store/jobs';
import { updateFolderCopy } from '../saving/folder-copy';
import { library, refreshListings } from '../saving/library';
import { abandonSession, endSession, useSaving } from '../saving/session';
import { shareOpenProject, shareProjectFile } from '../saving/share-file';

const LONGEST_NAME = 500;
const LONGEST_QUOTED_NAME = 60;

/** A project stays open behind the Gallery only while it cannot be saved. */
const isOpen = ({ fileName }: Listing): boolean => useSaving.getState().session?.slot.fileName === fileName;

/** Shows what is in storage now, whatever the user did to it in the file browser. */
export async function refreshGallery(): Promise<void> {
  await refreshListings();
  await updateFolderCopy();
}

async function change(title: string, listing: Listing, job: Job<unknown>): Promise<void> {
  if (isOpen(listing) && !(await endSession())) return;
  await runWithProgress(title, job);
  await refreshGallery();
}

export async function renameProject(listing: Listing): Promise<void> {
  const name = await prompt({
    title: 'Rename project',
    label: 'Name',
    value: listing.name,
    action: 'Rename',
    maxLength: LONGEST_NAME,
  });
  if (name !== undefined && name !== listing.name)
    await change('Renaming', listing, library.rename(listing.fileName, name));
}

export function duplicateProject(listing: Listing): Promise<void> {
  return change('Duplicating', listing, library.duplicate(listing.fileName));
}

export async function shareProject(listing: Listing): Promise<void> {
  if (isOpen(listing)) await shareOpenProject();
  else await shareProjectFile(listing.name, (output) => library.copyOut(listing.fileName, output));
}

export async function deleteProject(listing: Listing): Promise<void> {
  const letters = Array.from(listing.name);
  const name =
    letters.length > LONGEST_QUOTED_NAME
      ? `${letters.slice(0, LONGEST_QUOTED_NAME).join('')}…`
      : listing.name;
  const agreed = await confirm({
    title: `Delete “${name}”?`,
    message: "This can't be undone.",
    action: 'Delete',
    danger: true,
  });
  if (!agreed) return;
  if (isOpen(listing)) abandonSession();
  await change('Deleting', listing, library.remove(listing.fileName));
  void useSaving.getState().session?.autosave.flush();
}
