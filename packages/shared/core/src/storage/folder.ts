import { Refusal } from '../errors/refusal';
import { settled, type ByteSource } from '../formats/project/bytes';
import { wait, type Job } from '../jobs/job';
import { JobCancelled } from '../jobs/run-job';

const COPY_PIECE = 256 * 1024;

export interface FileInfo {
  readonly name: string;
  readonly size: number;
  /** Milliseconds since 1970. */
  readonly changedAt: number;
}

export interface OpenFile extends ByteSource {
  close(): void;
}

export interface FileOutput {
  /** Writes after the furthest byte so far, or over earlier bytes at `position`. The caller may then reuse `bytes`. */
  write(bytes: Uint8Array, position?: number): Promise<void>;
}

export interface FileWriter extends FileOutput {
  close(): Promise<void>;
}

/** One flat folder of files. Nothing that changes it is atomic, and names may or may not differ by case. */
export interface Folder {
  list(): Promise<FileInfo[]>;
  stat(name: string): Promise<FileInfo | null>;
  open(name: string): Promise<OpenFile>;
  /** Empties any file of that name. */
  create(name: string): Promise<FileWriter>;
  /** Deletes any file called `to` first. */
  move(from: string, to: string): Promise<void>;
  /** Does nothing for a file that is not there. */
  remove(name: string): Promise<void>;
  /** Whether a write failed for lack of space. Ask before clearing up. */
  isFull(error: unknown): boolean;
}

/** Changes whenever the file does. */
export function stampOf(info: FileInfo | null | undefined): string | null {
  return info ? `${info.size}@${info.changedAt}` : null;
}

export function* reading<Result>(
  folder: Folder,
  name: string,
  read: (source: ByteSource) => Job<Result>,
): Job<Result> {
  const file = yield* wait(folder.open(name));
  try {
    return yield* read(file);
  } finally {
    file.close();
  }
}

/** The error of a failed write, in the user's words if the disk is full. */
export function explained(folder: Folder, error: unknown): unknown {
  const isOurs = error instanceof Refusal || error instanceof JobCancelled;
  return !isOurs && folder.isFull(error) ? new Refusal('no-space', 'Not enough space to save.') : error;
}

/** Leaves no part of a file behind when it fails or is cancelled. */
export function* writing<Result>(
  folder: Folder,
  name: string,
  write: (output: FileOutput) => Job<Result>,
): Job<Result> {
  let writer: FileWriter | null = null;
  try {
    writer = yield* wait(folder.create(name));
    const result = yield* write(writer);
    const closing = writer.close();
    writer = null;
    yield* wait(closing);
    return result;
  } catch (error) {
    const cause = explained(folder, error);
    if (writer) yield* wait(writer.close().catch(() => undefined));
    yield* wait(folder.remove(name).catch(() => undefined));
    throw cause;
  }
}

export function* copyBytes(source: ByteSource, output: FileOutput): Job<void> {
  for (let done = 0; done < source.size; done += COPY_PIECE) {
    const piece = yield* settled(source.read(done, Math.min(COPY_PIECE, source.size - done)));
    yield* wait(output.write(piece));
    yield done / source.size;
  }
}

export async function emptyFolder(folder: Folder): Promise<void> {
  for (const { name } of await folder.list()) await folder.remove(name);
}
