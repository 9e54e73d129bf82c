import type { ByteSource } from '@sculpt/core/formats/project/bytes';
import type { Job } from '@sculpt/core/jobs/job';

/** A file that was picked, dropped or handed over by another app. */
export interface OutsideFile {
  readonly name: string;
  /** Runs `read` on the file, once, and then clears away any copy that was made of it. */
  reading<Result>(read: (source: ByteSource) => Job<Result>): Job<Result>;
}

export function blobSource(blob: Blob): ByteSource {
  return {
    size: blob.size,
    read: async (position, length) =>
      new Uint8Array(await blob.slice(position, position + length).arrayBuffer()),
  };
}

export function browserFile(file: File): OutsideFile {
  return { name: file.name, reading: (read) => read(blobSource(file)) };
}
