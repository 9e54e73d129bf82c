import type { ByteSource } from '@sculpt/core/formats/project/bytes';
import { PROJECT_EXTENSION } from '@sculpt/core/formats/project/file-type';
import { type Job, wait } from '@sculpt/core/jobs/job';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { readingOnce } from './disk-folder';
import type { OutsideFile } from './outside-file';

export interface IncomingFile extends OutsideFile {
  /** Its name if it lies in the app's own projects folder, as one tapped in Files may. */
  readonly ownFileName: string | null;
}

/** Calls back with each file that another app hands to this one, the one that launched it included. */
export function onIncomingFile(receive: (file: IncomingFile) => void): () => void {
  const take = (address: string | null): void => {
    if (address && /^(file|content):/.test(address))
      receive({
        name: Paths.basename(address),
        ownFileName: ownFileName(address),
        reading: (read) => readingCopy(address, read),
      });
  };
  void Linking.getInitialURL().then(take);
  const subscription = Linking.addEventListener('url', ({ url }) => take(url));
  return () => subscription.remove();
}

/** iOS spells one path with and without /private. */
const plain = (address: string): string => address.replace('file:///private/', 'file:///').replace(/\/$/, '');

function ownFileName(address: string): string | null {
  const isOwn = plain(address.slice(0, address.lastIndexOf('/'))) === plain(Paths.document.uri);
  return isOwn && address.toLowerCase().endsWith(PROJECT_EXTENSION) ? Paths.basename(address) : null;
}

/** Reads from a copy, since another app's file may not be open to ranged reads. */
function* readingCopy<Result>(address: string, read: (source: ByteSource) => Job<Result>): Job<Result> {
  const copy = new File(Paths.cache, 'incoming');
  try {
    yield* wait(new File(address).copy(copy, { overwrite: true }));
    return yield* readingOnce(copy, read);
  } finally {
    if (copy.exists) copy.delete();
    // iOS puts a copy of a mail attachment here, and leaves it to the app to clear.
    if (plain(address).startsWith(`${plain(Paths.document.uri)}/Inbox/`)) new File(address).delete();
  }
}
