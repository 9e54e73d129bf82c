import { Asset } from 'expo-asset';

export async function readBundled(asset: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error('Part of the app could not be loaded.');
  return new Uint8Array(await response.arrayBuffer());
}
