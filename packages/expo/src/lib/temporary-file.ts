import { File } from 'expo-file-system';

/** Reads a file that a library left in the cache, and deletes it. */
export async function takeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
