import { stage, type Job } from '../jobs/job';
import { checkLimit } from '../project/limits';
import { unreadable } from './model/refusals';
import { settled, type ByteSource } from './project/bytes';
import { looksLikeProject } from './project/project-file';
import { readProject } from './project/read-project';
import { readModel, type Imported, type ImportOptions } from './read-model';

const SLICE_BYTES = 4 * 1024 * 1024;

export interface OpenedFile extends Imported {
  /** A project file's PNG. */
  readonly thumbnail: Uint8Array | null;
}

export interface OpenOptions extends ImportOptions {
  readonly newestFormat?: number;
}

/** Opens a project file or a model, whichever the content is, as a project with a new id. */
export function* openFile(source: ByteSource, fileName: string, options: OpenOptions): Job<OpenedFile> {
  const start = yield* settled(source.read(0, Math.min(4, source.size)));
  if (looksLikeProject(start)) {
    const { project, thumbnail } = yield* readProject(source, options.newestFormat);
    return { project: { ...project, id: options.newId() }, thumbnail, leftOut: null };
  }
  checkLimit('modelFileBytes', source.size);
  const bytes = yield* stage(0, 0.05, readWhole(source));
  return { ...(yield* stage(0.05, 1, readModel(bytes, fileName, options))), thumbnail: null };
}

function* readWhole(source: ByteSource): Job<Uint8Array> {
  const bytes = new Uint8Array(source.size);
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    const length = Math.min(SLICE_BYTES, bytes.length - at);
    const slice = yield* settled(source.read(at, length));
    if (slice.length !== length) throw unreadable('The file changed while it was being read.');
    bytes.set(slice, at);
    yield at / bytes.length;
  }
  return bytes;
}
