import type { Folder } from '@sculpt/core/storage/folder';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { diskFolder } from './disk-folder';

export const projectsFolder: Folder = diskFolder(Paths.document);
export const undoFolder: Folder = diskFolder(new Directory(Paths.cache, 'undo'));

/** iOS shows the documents folder in Files. Android keeps it private, so there the user picks a folder for a copy. */
export const projectsAreHidden: boolean = Platform.OS === 'android';

/** The address of a folder that the user picks, or null if they back out. */
export async function pickFolder(): Promise<string | null> {
  try {
    return (await Directory.pickDirectoryAsync()).uri;
  } catch (error) {
    if (error instanceof Error && /cancel/i.test(error.message)) return null;
    throw error;
  }
}

/** Null when the folder is gone, or the app may no longer use it. */
export function pickedFolder(address: string): Folder | null {
  const directory = new Directory(address);
  return directory.exists ? diskFolder(directory) : null;
}
