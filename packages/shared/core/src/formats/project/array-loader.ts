import { stage, type Job } from '../../jobs/job';
import type { Archive } from './archive';
import { rememberChecksum } from './checksums';

type Kind<Values> = new (buffer: ArrayBuffer) => Values;

/** Reads a project's arrays. Its jobs report the progress of the whole project. */
export class ArrayLoader {
  private readonly archive: Archive;
  private readonly totalBytes: number;
  private readonly loaded = new Map<string, ArrayBufferView>();
  private doneBytes = 0;

  constructor(archive: Archive, totalBytes: number) {
    this.archive = archive;
    this.totalBytes = totalBytes;
  }

  get progress(): number {
    return Math.min(1, this.doneBytes / this.totalBytes);
  }

  /** For an array that strokes write to: it gets a buffer of its own, even if the file names its entry twice. */
  *own<Values extends ArrayBufferView>(kind: Kind<Values>, name: string): Job<Values> {
    const entry = this.archive.get(name);
    const before = this.progress;
    this.doneBytes += entry.packedSize;
    const array = new kind((yield* stage(before, this.progress, this.archive.zip.unpack(entry))).buffer);
    rememberChecksum(array, entry.crc);
    return array;
  }

  *shared<Values extends ArrayBufferView>(kind: Kind<Values>, name: string): Job<Values> {
    const known = this.loaded.get(name);
    if (known instanceof kind) return known;
    const array = yield* this.own(kind, name);
    this.loaded.set(name, array);
    return array;
  }

  *optional<Values extends ArrayBufferView>(kind: Kind<Values>, name: string | null): Job<Values | null> {
    return name === null ? null : yield* this.shared(kind, name);
  }
}
