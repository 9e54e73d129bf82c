import type { ProjectFile } from '../formats/project/project-file';
import { writeProject } from '../formats/project/write-project';
import { wait, type Job } from '../jobs/job';
import type { FrozenArrays } from '../mesh/frozen-arrays';
import { fileNameFits } from './file-names';
import { stampOf, type FileOutput } from './folder';
import type { SafeFolder } from './safe-folder';

/** Where an open project is saved. One save runs at a time. */
export class ProjectSlot {
  private readonly files: SafeFolder;
  private currentName: string;
  /** The file as this slot last saw it. Null while that is not known. */
  private stamp: string | null;
  private projectName: string;

  constructor(files: SafeFolder, fileName: string, stamp: string | null, projectName: string) {
    this.files = files;
    this.currentName = fileName;
    this.stamp = stamp;
    this.projectName = projectName;
  }

  get fileName(): string {
    return this.currentName;
  }

  *save(file: ProjectFile, frozen?: FrozenArrays): Job<void> {
    const { name } = file.project;
    const write = (output: FileOutput): Job<void> =>
      writeProject(file, (bytes) => output.write(bytes), frozen);
    const found = yield* this.stampNow();
    const isSomeoneElses = found !== null && this.stamp !== null && found !== this.stamp;
    if (isSomeoneElses) this.currentName = yield* this.files.add(name, write);
    else yield* this.files.replace(this.currentName, write, () => (this.stamp = null));
    this.stamp = null;
    if (name !== this.projectName && !fileNameFits(this.currentName, name))
      this.currentName = yield* this.files.rename(this.currentName, name);
    this.projectName = name;
    this.stamp = yield* this.stampNow();
  }

  private *stampNow(): Job<string | null> {
    return stampOf(yield* wait(this.files.folder.stat(this.currentName)));
  }
}
