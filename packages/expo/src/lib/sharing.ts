import { type Job, wait } from '@sculpt/core/jobs/job';
import { emptyFolder, type FileOutput, writing } from '@sculpt/core/storage/folder';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { diskFolder } from './disk-folder';

export interface OutgoingFile {
  share(mimeType: string): Promise<void>;
  /** For a file that will not be shared after all. */
  discard(): Promise<void>;
}

const directory = new Directory(Paths.cache, 'outgoing');
const folder = diskFolder(directory);

/** A shared file stays until the next one or the next launch, since Android's share sheet returns before it is read. */
export function discardOutgoing(): Promise<void> {
  return emptyFolder(folder);
}

/** Leaves nothing behind if `write` fails or is cancelled. */
export function* writeOutgoing(
  fileName: string,
  write: (output: FileOutput) => Job<unknown>,
): Job<OutgoingFile> {
  yield* wait(discardOutgoing());
  yield* writing(folder, fileName, write);
  return {
    share: (mimeType) => shareAsync(new File(directory, fileName).uri, { mimeType, dialogTitle: fileName }),
    discard: () => folder.remove(fileName),
  };
}
