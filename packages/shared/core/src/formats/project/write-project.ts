import { strToU8 } from 'fflate';
import { notAllowed, Refusal } from '../../errors/refusal';
import { finish, stage, type Job } from '../../jobs/job';
import { freezeArrays, type FrozenArrays } from '../../mesh/frozen-arrays';
import { meshObjects } from '../../project/access';
import { FORMAT_VERSION } from '../../project/format-version';
import { storedSurfaces } from '../../project/limits';
import type { Project } from '../../project/project';
import { joinBytes, type ByteSink } from './bytes';
import { checkedDocument } from './check-document';
import { checkFaces } from './check-surface';
import { checksumOf } from './checksums';
import { finiteOrZero } from './finite';
import { DOCUMENT_ENTRY, MOST_DOCUMENT_BYTES, THUMBNAIL_ENTRY, type ProjectFile } from './project-file';
import { ZipWriter } from './zip/zip-writer';

type Entries = Map<ArrayBufferView, string>;

/**
 * Writes the project as it is when the job starts, whatever is edited meanwhile. Start it while the editor has no
 * draft. A caller that must wait for something first passes the arrays that it froze with the project.
 */
export function* writeProject(file: ProjectFile, sink: ByteSink, frozenEarlier?: FrozenArrays): Job<void> {
  const frozen = frozenEarlier ?? freezeArrays();
  try {
    const arrays: Entries = new Map();
    const document = yield* stage(0, 0.1, encodeDocument(file, arrays));
    const zip = new ZipWriter(sink);
    // These two come first, so that a gallery finds them without reading on.
    yield* stage(0.1, 0.1, addEntry(zip, DOCUMENT_ENTRY, document, frozen));
    if (file.thumbnail) yield* stage(0.1, 0.1, addEntry(zip, THUMBNAIL_ENTRY, file.thumbnail, frozen));
    let written = 0;
    for (const [array, name] of arrays) {
      const progress = 0.1 + (0.9 * written++) / arrays.size;
      yield* stage(progress, progress, addEntry(zip, name, array, frozen));
    }
    yield* stage(1, 1, zip.close());
  } finally {
    if (!frozenEarlier) frozen.release();
  }
}

/** The whole file at once, for tools and tests. */
export function projectToBytes(file: ProjectFile): Uint8Array {
  const pieces: Uint8Array[] = [];
  finish(writeProject(file, (piece) => void pieces.push(piece)));
  return joinBytes(pieces);
}

function* addEntry(zip: ZipWriter, name: string, array: ArrayBufferView, frozen: FrozenArrays): Job<void> {
  const crc = yield* checksumOf(array, frozen);
  const bytes = (): Uint8Array => frozen.stateOf(array).bytes;
  if (crc !== null) return yield* zip.add({ name, crc, size: array.byteLength, bytes });
  // Readers refuse NaN and infinity, and one stray number must not cost the whole project.
  yield* addEntry(zip, name, new Float32Array(bytes().slice().buffer).map(finiteOrZero), frozen);
}

/** One list item to a line, each a step of the job. */
function* encodeDocument({ project, modifiedAt }: ProjectFile, arrays: Entries): Job<Uint8Array> {
  const { objects, materials, images, references, ...fields } = project;
  const json = storedForm({ formatVersion: FORMAT_VERSION, ...fields, modifiedAt }, '', arrays) as Record<
    string,
    unknown
  >;
  const pieces = [strToU8(JSON.stringify(json).slice(0, -1))];
  for (const [index, { bytes, mimeType }] of images.entries())
    arrays.set(bytes, `images/${index}.${mimeType === 'image/png' ? 'png' : 'jpg'}`);
  for (const [key, items] of Object.entries({ materials, images, references, objects })) {
    const list: unknown[] = [];
    pieces.push(strToU8(`,\n"${key}":[`));
    for (const [index, item] of items.entries()) {
      list.push(storedForm(item, '', arrays));
      pieces.push(strToU8(`${index === 0 ? '' : ','}\n${JSON.stringify(list[index])}`));
      yield 0;
    }
    pieces.push(strToU8(']'));
    json[key] = list;
  }
  yield* checkReopens(project, json, arrays);
  const document = joinBytes([...pieces, strToU8('}\n')]);
  if (document.length > MOST_DOCUMENT_BYTES)
    throw new Refusal(
      'too-large',
      'This is too large.',
      'A project can hold up to 128 MB of names and keys.',
    );
  return document;
}

/** Runs the reader's checks, so that a fault in some edit can never put an unreadable file in place of a good one. */
function* checkReopens(project: Project, json: unknown, arrays: Entries): Job<void> {
  const sizes = new Map<string, number>();
  for (const [array, name] of arrays) if (sizes.set(name, array.byteLength).size % 256 === 0) yield 0;
  try {
    yield* checkedDocument(json, FORMAT_VERSION, (name) => sizes.get(name) ?? 0);
    for (const object of meshObjects(project)) {
      for (const surface of storedSurfaces(object)) yield* stage(1, 1, checkFaces(surface));
      yield 1;
    }
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw notAllowed("Couldn't save this project.", `${error.detail} Undo the last change to save it.`);
  }
}

/** Replaces each typed array with the name of its entry. An array that several meshes share is stored once. */
function storedForm(value: unknown, key: string, arrays: Entries): unknown {
  if (typeof value === 'number') return finiteOrZero(value);
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((item) => storedForm(item, key, arrays));
  if (ArrayBuffer.isView(value)) {
    if (!arrays.has(value)) arrays.set(value, `arrays/${arrays.size}-${key}.bin`);
    return arrays.get(value);
  }
  const stored: Record<string, unknown> = { ...value };
  for (const field of Object.keys(stored)) stored[field] = storedForm(stored[field], field, arrays);
  return stored;
}
