import { Refusal } from '../errors/refusal';
import type { ByteSource } from '../formats/project/bytes';
import { damaged } from '../formats/project/damaged';
import type { ProjectFile } from '../formats/project/project-file';
import { readProject } from '../formats/project/read-project';
import { readSummary } from '../formats/project/read-summary';
import { writeProject } from '../formats/project/write-project';
import { stage, wait, type Job } from '../jobs/job';
import { JobCancelled } from '../jobs/run-job';
import type { NewId, Project } from '../project/project';
import { copyName, shownName, stemOf } from './file-names';
import { copyBytes, reading, stampOf, type FileInfo, type FileOutput, type Folder } from './folder';
import { ProjectSlot } from './project-slot';
import { SafeFolder } from './safe-folder';

/** A screenful, which a long first listing hands over early. */
const FIRST_CARDS = 24;

/** A project's card. The file name is its identity, since files that the user duplicates share an id. */
export interface Listing {
  readonly fileName: string;
  readonly stamp: string | null;
  readonly id: string | null;
  readonly name: string;
  readonly modifiedAt: string;
  readonly thumbnail: Uint8Array | null;
  /** Why it will not open. */
  readonly problem: Refusal | null;
}

export interface StoredProject {
  readonly file: ProjectFile;
  readonly slot: ProjectSlot;
}

export interface LibraryServices {
  readonly newId: NewId;
  /** ISO 8601. */
  now(): string;
  readonly newestFormat: number;
}

/** The projects on this device. */
export class Library {
  readonly files: SafeFolder;
  private readonly folder: Folder;
  private readonly services: LibraryServices;
  private known = new Map<string, Listing>();

  constructor(folder: Folder, services: LibraryServices) {
    this.folder = folder;
    this.files = new SafeFolder(folder);
    this.services = services;
  }

  /** Newest first. It recovers interrupted saves, and reads only the files that changed since the last call. */
  *list(onFirstCards?: (listings: Listing[]) => void): Job<Listing[]> {
    const files = (yield* stage(0, 0, this.files.list())).sort((a, b) => b.changedAt - a.changedAt);
    const listings: Listing[] = [];
    for (const info of files) {
      const last = this.known.get(info.name);
      const progress = listings.length / files.length;
      listings.push(
        last?.stamp === stampOf(info) ? last : yield* stage(progress, progress, this.describe(info)),
      );
      if (listings.length === FIRST_CARDS && this.known.size === 0) onFirstCards?.(newestFirst(listings));
    }
    this.known = new Map(listings.map((listing) => [listing.fileName, listing]));
    return newestFirst(listings);
  }

  /** Stores a separate project: it gets a new id, and " copy" if its name is taken. */
  *add(project: Project, thumbnail: Uint8Array | null = null): Job<StoredProject> {
    const others = yield* stage(0, 0, this.list());
    const name = copyName(
      project.name.trim() ? project.name : 'Untitled',
      others.map((other) => other.name),
    );
    const file = {
      project: { ...project, id: this.services.newId(), name },
      modifiedAt: this.services.now(),
      thumbnail,
    };
    const fileName = yield* this.files.add(name, (output) =>
      writeProject(file, (bytes) => output.write(bytes)),
    );
    return { file, slot: new ProjectSlot(this.files, fileName, yield* this.stampOf(fileName), name) };
  }

  *import(source: ByteSource): Job<StoredProject> {
    const { project, thumbnail } = yield* stage(0, 0.7, readProject(source, this.services.newestFormat));
    return yield* stage(0.7, 1, this.add(project, thumbnail));
  }

  *open(fileName: string): Job<StoredProject> {
    const stamp = yield* this.stampOf(fileName);
    if (stamp === null) throw damaged('Its file has been moved or deleted.');
    const stored = yield* this.read(fileName);
    const name = shownName(fileName, stored.project.name);
    const isTwin = [...this.known.values()].some(
      (other) => other.id === stored.project.id && other.fileName !== fileName,
    );
    const project = { ...stored.project, name, id: isTwin ? this.services.newId() : stored.project.id };
    return { file: { ...stored, project }, slot: new ProjectSlot(this.files, fileName, stamp, name) };
  }

  *duplicate(fileName: string): Job<StoredProject> {
    const { file } = yield* stage(0, 0.7, this.open(fileName));
    return yield* stage(0.7, 1, this.add(file.project, file.thumbnail));
  }

  /** Keeps the modified date, so that the card stays where it is. */
  *rename(fileName: string, name: string): Job<void> {
    const { file, slot } = yield* stage(0, 0.7, this.open(fileName));
    yield* stage(0.7, 1, slot.save({ ...file, project: { ...file.project, name } }));
    this.known.delete(fileName);
  }

  *remove(fileName: string): Job<void> {
    yield* this.files.remove(fileName);
  }

  /** The file byte for byte, so that even one that this app cannot open can be passed on. */
  *copyOut(fileName: string, output: FileOutput): Job<void> {
    yield* reading(this.folder, fileName, (source) => copyBytes(source, output));
  }

  /** Damage inside a mesh is found only here, and shows on the card from then on. */
  private *read(fileName: string): Job<ProjectFile> {
    try {
      return yield* reading(this.folder, fileName, (source) =>
        readProject(source, this.services.newestFormat),
      );
    } catch (problem) {
      const listing = this.known.get(fileName);
      if (listing && problem instanceof Refusal) this.known.set(fileName, { ...listing, problem });
      throw problem;
    }
  }

  private *stampOf(fileName: string): Job<string | null> {
    return stampOf(yield* wait(this.folder.stat(fileName)));
  }

  private *describe(info: FileInfo): Job<Listing> {
    const fileName = info.name;
    const outside = {
      fileName,
      stamp: stampOf(info),
      id: null,
      name: stemOf(fileName),
      modifiedAt: new Date(info.changedAt).toISOString(),
    };
    try {
      const { header, thumbnail } = yield* reading(this.folder, fileName, (source) =>
        readSummary(source, this.services.newestFormat),
      );
      const inside = header && {
        id: header.id,
        name: shownName(fileName, header.name),
        modifiedAt: header.modifiedAt,
      };
      return { ...outside, ...inside, thumbnail, problem: null };
    } catch (error) {
      if (error instanceof JobCancelled) throw error;
      if (error instanceof Refusal) return { ...outside, thumbnail: null, problem: error };
      // The disk failed, not the file, so the next listing tries again.
      return { ...outside, stamp: null, thumbnail: null, problem: damaged('The file could not be opened.') };
    }
  }
}

function newestFirst(listings: readonly Listing[]): Listing[] {
  const dated = listings.map((listing) => ({ listing, time: Date.parse(listing.modifiedAt) }));
  dated.sort((a, b) => b.time - a.time || (a.listing.fileName < b.listing.fileName ? -1 : 1));
  return dated.map(({ listing }) => listing);
}
