import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { readingOnce } from './disk-folder';
import type { OutsideFile } from './outside-file';

/** Null if the user backs out. It offers every type: phones have none for OBJ and GLB, and would grey them out. */
export async function pickFile(): Promise<OutsideFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets) return null;
  const [{ name, uri }] = assets;
  return { name, reading: (read) => readingOnce(new File(uri), read) };
}
