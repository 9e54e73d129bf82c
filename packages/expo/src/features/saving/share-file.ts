import { Refusal } from '@sculpt/core/errors/refusal';
import { PROJECT_EXTENSION, PROJECT_MIME_TYPE } from '@sculpt/core/formats/project/file-type';
import { writeProject } from '@sculpt/core/formats/project/write-project';
import type { Job } from '@sculpt/core/jobs/job';
import { freeFileName, safeStem } from '@sculpt/core/storage/file-names';
import { type FileOutput, writing } from '@sculpt/core/storage/folder';

import { pickedFolder, pickFolder } from '../../lib/folders';
import { type OutgoingFile, writeOutgoing } from '../../lib/sharing';
import { confirm, showFailure } from '../../store/dialogs';
import { runWithProgress } from '../../store/jobs';
import { showToast } from '../../store/toasts';
import { useSaving } from './session';

export interface FileToShare {
  /** Any text. It is made safe for a file name. */
  readonly name: string;
  /** With its dot. */
  readonly extension: string;
  readonly mimeType: string;
  /** The title of the progress dialog. */
  readonly title: string;
  /** It is run again if the file has to go to another disk. */
  write(output: FileOutput): Job<unknown>;
}

/** Writes a file behind a progress dialog and hands it to the share sheet. It shows any failure, and says if it got there. */
export async function shareFile(file: FileToShare): Promise<boolean> {
  const outgoing = await runWithProgress(file.title, writeIfRoom(file));
  if (outgoing === undefined) return false;
  try {
    if (outgoing === null) return await saveElsewhere(file);
    await outgoing.share(file.mimeType);
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}

export function shareProjectFile(name: string, write: FileToShare['write']): Promise<boolean> {
  const kind = { extension: PROJECT_EXTENSION, mimeType: PROJECT_MIME_TYPE };
  return shareFile({ ...kind, name, title: 'Preparing the project', write });
}

/** Shares the open project as it is in memory, whether or not it could be saved. */
export async function shareOpenProject(): Promise<boolean> {
  const { session } = useSaving.getState();
  if (!session) return false;
  return shareProjectFile(session.editor.project.name, (output) => {
    session.editor.settle();
    return writeProject(session.autosave.file, (bytes) => output.write(bytes));
  });
}

function* writeIfRoom({ name, extension, write }: FileToShare): Job<OutgoingFile | null> {
  try {
    return yield* writeOutgoing(safeStem(name) + extension, write);
  } catch (error) {
    if (error instanceof Refusal && error.kind === 'no-space') return null;
    throw error;
  }
}

/** The share sheet takes only a file that is already on this disk. A card or a drive can be written to directly. */
async function saveElsewhere({ name, extension, title, write }: FileToShare): Promise<boolean> {
  const agreed = await confirm({
    title: 'Not enough space to save.',
    message: 'Sharing needs room for a copy. You can write it straight to a memory card or a drive instead.',
    action: 'Choose folder',
  });
  const address = agreed ? await pickFolder() : null;
  const folder = address === null ? null : pickedFolder(address);
  if (!folder) return false;
  const taken = (await folder.list()).map((other) => other.name);
  const fileName = freeFileName(name, taken, extension);
  const written = await runWithProgress(
    title,
    writing(folder, fileName, function* (output) {
      yield* write(output);
      return true;
    }),
  );
  if (written) showToast(`Saved as ${fileName}`);
  return written ?? false;
}
