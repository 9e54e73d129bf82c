import { Refusal } from '../errors/refusal';
import type { ProjectFile } from '../formats/project/project-file';
import { readProject } from '../formats/project/read-project';
import { wait, type Job } from '../jobs/job';
import { foldFileName, freeFileName, isProjectFileName, stemOf } from './file-names';
import { explained, reading, writing, type FileInfo, type FileOutput, type Folder } from './folder';

const PENDING = /^\.(.+)\.saving$/;
const pendingName = (fileName: string): string => `.${fileName}.saving`;

/**
 * A folder of projects in which a whole copy of each exists at every instant. A save goes to a hidden pending file,
 * which takes the project's place only when complete. Whatever a crash leaves pending is finished or thrown away.
 */
export class SafeFolder {
  readonly folder: Folder;
  /** The files that a job is working on, which may not exist yet. */
  private readonly busy = new Set<string>();

  constructor(folder: Folder) {
    this.folder = folder;
  }

  *list(): Job<FileInfo[]> {
    let files = yield* wait(this.folder.list());
    const interrupted = files.flatMap(({ name }) => PENDING.exec(name)?.[1] ?? []);
    for (const fileName of interrupted) {
      if (this.busy.has(fileName)) continue;
      try {
        yield* this.holding(fileName, this.recover(fileName));
      } catch {
        // The pending file stays for the next try, and must not hide the other projects.
      }
    }
    if (interrupted.length > 0) files = yield* wait(this.folder.list());
    return files.filter(({ name }) => isProjectFileName(name));
  }

  /** Writes a file that takes no other's place, and returns its name. */
  *add(name: string, write: (output: FileOutput) => Job<void>): Job<string> {
    const fileName = yield* this.freeName(name);
    yield* this.replace(fileName, write);
    return fileName;
  }

  /** `onWritten` is the point of no return: the new file may be the one on disk even if the job then fails. */
  *replace(fileName: string, write: (output: FileOutput) => Job<void>, onWritten?: () => void): Job<void> {
    yield* this.holding(fileName, this.writeAndSwap(fileName, write, onWritten));
  }

  /** Gives a file the name that fits `name`, and returns it. */
  *rename(fileName: string, name: string): Job<string> {
    // Its own name counts as taken, since a move between two cases of one name would delete the file on some disks.
    const renamed = yield* this.freeName(name);
    yield* this.holding(renamed, wait(this.folder.move(fileName, renamed)));
    return renamed;
  }

  *remove(fileName: string): Job<void> {
    yield* wait(this.folder.remove(pendingName(fileName)));
    yield* wait(this.folder.remove(fileName));
  }

  private *writeAndSwap(
    fileName: string,
    write: (output: FileOutput) => Job<void>,
    onWritten?: () => void,
  ): Job<void> {
    const pending = pendingName(fileName);
    // After a failed move, the pending file is the only copy.
    if (yield* wait(this.folder.stat(pending))) yield* this.recover(fileName);
    yield* writing(this.folder, pending, write);
    onWritten?.();
    yield* wait(this.folder.move(pending, fileName));
  }

  private *recover(fileName: string): Job<void> {
    const pending = pendingName(fileName);
    const saved = yield* this.wholeProject(pending);
    if (!saved) return yield* wait(this.folder.remove(pending));
    const exists = (yield* wait(this.folder.stat(fileName))) !== null;
    const present = exists ? yield* this.wholeProject(fileName) : null;
    // The user may have put something else there since the crash.
    const isOlderSelf =
      present?.project.id === saved.project.id &&
      Date.parse(present.modifiedAt) <= Date.parse(saved.modifiedAt);
    const target = !exists || isOlderSelf ? fileName : yield* this.freeName(stemOf(fileName));
    yield* wait(this.folder.move(pending, target));
  }

  private *wholeProject(fileName: string): Job<ProjectFile | null> {
    try {
      return yield* reading(this.folder, fileName, readProject);
    } catch (error) {
      if (error instanceof Refusal && error.kind === 'unreadable') return null;
      throw error;
    }
  }

  private *freeName(name: string): Job<string> {
    const files = yield* wait(this.folder.list());
    const taken = files.map((file) => PENDING.exec(file.name)?.[1] ?? file.name);
    return freeFileName(name, [...taken, ...this.busy]);
  }

  private *holding(fileName: string, job: Job<void>): Job<void> {
    if ([...this.busy].some((other) => foldFileName(other) === foldFileName(fileName)))
      throw new Error(`${fileName} is being saved.`);
    this.busy.add(fileName);
    try {
      yield* job;
    } catch (error) {
      throw explained(this.folder, error);
    } finally {
      this.busy.delete(fileName);
    }
  }
}
