import { getDocumentAsync } from 'expo-document-picker';

import { browserFile, type OutsideFile } from './outside-file';

export async function pickFile(): Promise<OutsideFile | null> {
  // Left to itself, the picker first reads the whole file into one string.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (!assets?.[0]?.file) return null;
  URL.revokeObjectURL(assets[0].uri);
  return browserFile(assets[0].file);
}
