import type { ProjectEditor } from '@sculpt/core/editing/editor';
import { Refusal } from '@sculpt/core/errors/refusal';
import { Autosave, type SaveClock, type SaveState } from '@sculpt/core/storage/autosave';
import { historyCacheIn } from '@sculpt/core/storage/history-cache';
import type { StoredProject } from '@sculpt/core/storage/library';
import type { ProjectSlot } from '@sculpt/core/storage/project-slot';
import { create } from 'zustand';

import { undoFolder } from '../../lib/folders';
import { haptics } from '../../lib/haptics';
import { goToTab } from '../../lib/navigation';
import { jobClock } from '../../store/jobs';
import { closeProject, openProject } from '../../store/open-project';
import { showToast } from '../../store/toasts';
import { now, refreshListings } from './library';
import { Thumbnails } from './thumbnails';

/** An open project, with all that keeps it saved. */
export interface Session {
  readonly editor: ProjectEditor;
  readonly slot: ProjectSlot;
  readonly autosave: Autosave;
  readonly thumbnails: Thumbnails;
}

interface Saving {
  session: Session | null;
  state: SaveState;
  /** The sheet that says what to do about a failed save. */
  showsRescue: boolean;
}

const IDLE: Saving = { session: null, state: { kind: 'saved' }, showsRescue: false };

export const useSaving = create<Saving>(() => IDLE);

const clock: SaveClock = {
  ...jobClock,
  date: now,
  after(ms, action) {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
};

export function showRescue(): void {
  useSaving.setState({ showsRescue: true });
}

export function failureWords(error: unknown): string {
  return error instanceof Refusal ? error.message : "Couldn't save this project.";
}

function publish(state: SaveState): void {
  const { state: before, showsRescue } = useSaving.getState();
  useSaving.setState({ state, showsRescue: showsRescue && state.kind === 'failed' });
  if (state.kind !== 'failed' || before.kind === 'failed') return;
  haptics.refused();
  showToast(failureWords(state.error), { label: 'Options', onPress: showRescue });
}

/** Opens a stored project in the Editor. Any other must have been closed with `endSession`. */
export function beginSession({ file: { project, ...stored }, slot }: StoredProject): void {
  const editor = openProject(project, { historyCache: historyCacheIn(undoFolder, jobClock) });
  const autosave = new Autosave({
    editor,
    stored,
    clock,
    save: (file, frozen) => slot.save(file, frozen),
    onState: publish,
  });
  const thumbnails = new Thumbnails(editor, stored.thumbnail !== null, (png) => autosave.setThumbnail(png));
  useSaving.setState({ ...IDLE, session: { editor, slot, autosave, thumbnails } });
  goToTab('Editor');
  void refreshListings();
}

/** Closes the open project, dropping whatever is not saved. */
export function abandonSession(): void {
  const { session } = useSaving.getState();
  session?.thumbnails.stop();
  session?.autosave.stop();
  useSaving.setState(IDLE);
  closeProject();
}

/** Saves and closes the open project, if any. If it cannot be saved it stays open, on screen, and this is false. */
export async function endSession(): Promise<boolean> {
  const { session } = useSaving.getState();
  if (!session) return true;
  const { editor, autosave, thumbnails } = session;
  // The work goes to disk without waiting for the picture.
  let [isSaved] = await Promise.all([autosave.flush(), thumbnails.catchUp()]);
  // The Gallery then comes up as it will stay.
  isSaved &&= await autosave.flush();
  await refreshListings();
  // The Editor is live meanwhile, so there may be more.
  do isSaved &&= await autosave.flush();
  while (isSaved && (editor.hasDraft || useSaving.getState().state.kind === 'saving'));
  if (useSaving.getState().session !== session) return true;
  if (!isSaved) {
    goToTab('Editor');
    showRescue();
    return false;
  }
  abandonSession();
  return true;
}

export async function leaveEditor(): Promise<void> {
  if (await endSession()) goToTab('Gallery');
}
