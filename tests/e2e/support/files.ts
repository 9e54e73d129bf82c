import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export interface NamedFile {
  name: string;
  content: Uint8Array | string;
  mimeType?: string;
}

/** Answers the picker that `open` brings up, with a path or with a file made by the test. */
export async function pickFile(page: Page, open: () => Promise<unknown>, file: string | NamedFile) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
  if (typeof file === 'string') return chooser.setFiles(file);
  const { name, content, mimeType = 'application/octet-stream' } = file;
  return chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

/** Returns the file that `share` hands to the browser, in a shape that `pickFile` takes back. */
export async function catchDownload(page: Page, share: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 0 }), share()]);
  return {
    name: download.suggestedFilename(),
    content: new Uint8Array(await readFile(await download.path())),
  };
}
