// npm run inspect -- [--geometry] [--write OUT] FILE...
import { Refusal } from '@sculpt/core/errors/refusal';
import { openFile, type OpenedFile } from '@sculpt/core/formats/open-file';
import { runJob } from '@sculpt/core/jobs/run-job';
import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { geometryOf, summaryOf } from './report';
import { writerFor } from './write';

const USAGE = 'Usage: npm run inspect -- [--geometry] [--write OUT] FILE...';
const NOTHING = { objects: 0, vertices: 0, triangles: 0, textured: false };

async function openPath(path: string): Promise<OpenedFile> {
  const handle = await open(path);
  try {
    const read = async (position: number, length: number): Promise<Uint8Array> => {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, position);
      return buffer.subarray(0, bytesRead);
    };
    const options = { newId: randomUUID, createdAt: new Date().toISOString() };
    return await runJob(openFile({ size: (await handle.stat()).size, read }, basename(path), options));
  } finally {
    await handle.close();
  }
}

function failureOf(error: unknown): { outcome: string; message: string } {
  if (error instanceof Refusal)
    return { outcome: error.kind, message: [error.message, error.detail].filter(Boolean).join('\n') };
  // The file system's errors have a code. Any other is a fault in a reader, and should show as one.
  if (error instanceof Error && 'code' in error) return { outcome: 'unreadable', message: error.message };
  throw error;
}

function readArguments(): { files: string[]; geometry: boolean; write: ReturnType<typeof writerFor> | null } {
  try {
    const options = { geometry: { type: 'boolean' }, write: { type: 'string' } } as const;
    const { values, positionals: files } = parseArgs({ options, allowPositionals: true });
    if (files.length === 0) throw new Error('Name a file.');
    if (values.write && files.length > 1) throw new Error('--write takes one file.');
    return {
      files,
      geometry: values.geometry ?? false,
      write: values.write ? writerFor(values.write) : null,
    };
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(2);
  }
}

const { files, geometry, write } = readArguments();
for (const file of files) {
  let line: object;
  try {
    const opened = await openPath(file);
    const { project, leftOut } = opened;
    line = {
      outcome: 'ok',
      message: leftOut,
      ...summaryOf(project),
      ...(geometry ? geometryOf(project) : {}),
    };
    await write?.(opened);
  } catch (error) {
    line = { ...failureOf(error), ...NOTHING };
    process.exitCode = 1;
  }
  console.log(JSON.stringify({ file, ...line }));
}
