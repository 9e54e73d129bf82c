import type { OpenedFile } from '@sculpt/core/formats/open-file';
import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { writeFile } from 'node:fs/promises';

type Encoder = (opened: OpenedFile) => Uint8Array | Promise<Uint8Array>;

/** By the ending of the file's name. The first that fits is taken. */
const ENCODERS: Readonly<Record<string, Encoder>> = {
  '.sculpt': ({ project, thumbnail }) =>
    projectToBytes({ project, thumbnail, modifiedAt: new Date().toISOString() }),
};

export function writerFor(path: string): (opened: OpenedFile) => Promise<void> {
  const endings = Object.keys(ENCODERS);
  const ending = endings.find((candidate) => path.toLowerCase().endsWith(candidate));
  if (!ending) throw new Error(`OUT must end in one of ${endings.join(', ')}.`);
  return async (opened) => writeFile(path, await ENCODERS[ending](opened));
}
