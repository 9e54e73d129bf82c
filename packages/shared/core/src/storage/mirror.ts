import { Refusal } from '../errors/refusal';
import { readProject } from '../formats/project/read-project';
import { readSummary } from '../formats/project/read-summary';
import { wait, type Job } from '../jobs/job';
import { foldFileName, isProjectFileName, stemOf } from './file-names';
import { copyBytes, reading, stampOf, writing, type Folder } from './folder';
import type { SafeFolder } from './safe-folder';

/** The stamps of a project's file and of its copy, when the two were last the same. */
export interface MirrorRecord {
  readonly own: string | null;
  readonly copy: string | null;
}

/** By file name. */
export type MirrorRecords = Map<string, MirrorRecord>;

/**
 * Keeps a copy of every project in a folder that the user can see, and takes in what the user adds or renames there.
 * Nothing in that folder ever overwrites or deletes a project. `records` is updated as the job goes.
 */
export function* syncMirror(projects: SafeFolder, mirror: Folder, records: MirrorRecords): Job<void> {
  yield* takeIn(projects, mirror, records);
  const own = new Map((yield* projects.list()).map((info) => [info.name, stampOf(info)]));
  const copies = yield* stampsIn(mirror);
  for (const [name, record] of [...records]) {
    if (own.has(name)) continue;
    if (copies.get(name) === record.copy) yield* wait(mirror.remove(name));
    records.delete(name);
  }
  for (const [name, stamp] of own) {
    const record = records.get(name);
    if (record?.own === stamp && record.copy === copies.get(name)) continue;
    yield* reading(projects.folder, name, (source) =>
      writing(mirror, name, (output) => copyBytes(source, output)),
    );
    records.set(name, { own: stamp, copy: stampOf(yield* wait(mirror.stat(name))) });
  }
}

function* stampsIn(folder: Folder): Job<Map<string, string | null>> {
  const files = (yield* wait(folder.list())).filter(({ name }) => isProjectFileName(name));
  return new Map(files.map((info) => [info.name, stampOf(info)]));
}

function* takeIn(projects: SafeFolder, mirror: Folder, records: MirrorRecords): Job<void> {
  const copies = yield* stampsIn(mirror);
  const own = new Map((yield* projects.list()).map(({ name }) => [foldFileName(name), name]));
  for (const [name, copy] of copies) {
    if (records.get(name)?.copy === copy) continue;
    const namesake = own.get(foldFileName(name));
    const former = [...records].find(
      ([old, record]) => record.copy === copy && !copies.has(old) && own.has(foldFileName(old)),
    );
    if (former && !namesake) {
      yield* wait(projects.folder.move(former[0], name));
      records.delete(former[0]);
      records.set(name, former[1]);
    } else if (namesake) {
      if (yield* holdsOtherWork(mirror, name, projects.folder, namesake))
        yield* reading(mirror, name, (source) =>
          projects.add(`${stemOf(name)} copy`, (output) => copyBytes(source, output)),
        );
      // Its content is safe now, and the project's own copy takes its place.
      yield* wait(mirror.remove(name));
    } else {
      yield* reading(mirror, name, (source) => projects.replace(name, (output) => copyBytes(source, output)));
      records.set(name, { own: stampOf(yield* wait(projects.folder.stat(name))), copy });
      own.set(foldFileName(name), name);
    }
  }
}

/** False for the same save of the same project, and for a copy that was cut off. */
function* holdsOtherWork(mirror: Folder, name: string, folder: Folder, ownName: string): Job<boolean> {
  let isWhole = false;
  try {
    const { project, modifiedAt } = yield* reading(mirror, name, readProject);
    isWhole = true;
    const { header } = yield* reading(folder, ownName, readSummary);
    return header?.id !== project.id || header.modifiedAt !== modifiedAt;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return isWhole || error.kind !== 'unreadable';
  }
}
