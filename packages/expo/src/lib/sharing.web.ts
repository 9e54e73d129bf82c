import type { Job } from '@sculpt/core/jobs/job';
import type { FileOutput } from '@sculpt/core/storage/folder';

import { BlobWriter } from './blob-writer';
import type { OutgoingFile } from './sharing';

/** A download may begin a while after the click, so its address lasts until the next one. */
let lastAddress: string | null = null;

export async function discardOutgoing(): Promise<void> {
  if (lastAddress) URL.revokeObjectURL(lastAddress);
  lastAddress = null;
}

export function* writeOutgoing(
  fileName: string,
  write: (output: FileOutput) => Job<unknown>,
): Job<OutgoingFile> {
  const writer = new BlobWriter();
  yield* write(writer);
  const share = async (mimeType: string): Promise<void> => {
    await discardOutgoing();
    lastAddress = URL.createObjectURL(writer.toBlob(mimeType));
    Object.assign(document.createElement('a'), { href: lastAddress, download: fileName }).click();
  };
  return { share, discard: discardOutgoing };
}
