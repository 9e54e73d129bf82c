import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A file that ships with the app, by what `require` gave for it. */
export async function readBundled(asset: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
