import { addImported } from '@sculpt/core/editing/import-edit';
import { openFile, type OpenedFile } from '@sculpt/core/formats/open-file';
import { type Job, stage } from '@sculpt/core/jobs/job';
import { meshObjects } from '@sculpt/core/project/access';

import { pickFile } from '../../lib/file-picker';
import { newId } from '../../lib/ids';
import type { IncomingFile } from '../../lib/incoming-files';
import type { OutsideFile } from '../../lib/outside-file';
import { showFailure } from '../../store/dialogs';
import { runWithProgress } from '../../store/jobs';
import { applyEdit, getProject } from '../../store/open-project';
import { showToast } from '../../store/toasts';
import { selectObject } from '../../store/workspace';
import { addAndOpen, openStored, prepareMeshes } from '../gallery/start-project';
import { newestFormat, now } from '../saving/library';
import { viewport } from '../viewport/viewport';

/** Makes a new project of a model or a project file, and opens it. Any failure is shown, and leaves nothing. */
export async function importFile(file: OutsideFile): Promise<void> {
  const opened = await read(file);
  if (!opened || !(await addAndOpen(opened.project, opened.thumbnail))) return;
  if (opened.leftOut) showToast(opened.leftOut);
}

export async function importFromPicker(): Promise<void> {
  const file = await pick();
  if (file) await importFile(file);
}

/** One of the app's own projects, tapped in Files, is opened rather than copied. */
export async function openIncoming(file: IncomingFile): Promise<void> {
  await (file.ownFileName === null ? importFile(file) : openStored(file.ownFileName));
}

/** Adds a picked file's objects to the open project, as one undo step. */
export async function importIntoScene(): Promise<void> {
  const file = await pick();
  const opened = file && (await read(file));
  if (!opened) return;
  const earlier = meshObjects(getProject()).length;
  if (!applyEdit('Import', addImported(opened.project))) return;
  selectObject(meshObjects(getProject())[earlier]?.id ?? null);
  viewport.frame();
  if (opened.leftOut) showToast(opened.leftOut);
}

const DOUBLE_TAP_MS = 600;
let lastPickAt = -Infinity;

async function pick(): Promise<OutsideFile | null> {
  // A phone's picker refuses a second call, which a double tap makes.
  if (performance.now() - lastPickAt < DOUBLE_TAP_MS) return null;
  lastPickAt = performance.now();
  try {
    return await pickFile();
  } catch (error) {
    showFailure(error);
    return null;
  } finally {
    lastPickAt = -Infinity;
  }
}

/** All the slow work comes before anything is stored, so that Cancel has nothing to take back. */
function read({ name, reading }: OutsideFile): Promise<OpenedFile | undefined> {
  function* work(): Job<OpenedFile> {
    const options = { newId, createdAt: now(), newestFormat };
    const opened = yield* stage(
      0,
      0.75,
      reading((source) => openFile(source, name, options)),
    );
    yield* stage(0.75, 1, prepareMeshes(opened.project));
    return opened;
  }
  return runWithProgress(`Importing ${name}`, work());
}
