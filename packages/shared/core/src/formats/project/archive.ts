import { strFromU8 } from 'fflate';
import { Refusal } from '../../errors/refusal';
import type { Job } from '../../jobs/job';
import type { ByteSource } from './bytes';
import { damaged } from './damaged';
import { PROJECT_EXTENSION } from './file-type';
import { DOCUMENT_ENTRY, MOST_DOCUMENT_BYTES, MOST_THUMBNAIL_BYTES, THUMBNAIL_ENTRY } from './project-file';
import { parsed, versionSchema } from './schema';
import { ZipReader, type ZipEntry } from './zip/zip-reader';

/** A project's zip, with names taken from the folder that holds project.json. */
export interface Archive {
  readonly zip: ZipReader;
  find(name: string): ZipEntry | undefined;
  get(name: string): ZipEntry;
}

/** With `forSummary`, the directory is read only as far as the document and the thumbnail. */
export function* openArchive(source: ByteSource, forSummary = false): Job<Archive> {
  const zip = new ZipReader(source);
  const entries = yield* zip.entries(
    (found) => forSummary && found.has(DOCUMENT_ENTRY) && found.has(THUMBNAIL_ENTRY),
  );
  const folder = entries.has(DOCUMENT_ENTRY) ? '' : wrappingFolder([...entries.keys()]);
  const find = (name: string): ZipEntry | undefined => entries.get(folder + name);
  const get = (name: string): ZipEntry => {
    const entry = find(name);
    if (!entry) throw damaged(`${name} is missing from the file.`);
    return entry;
  };
  return { zip, find, get };
}

function wrappingFolder(allNames: readonly string[]): string {
  const names = allNames.filter((name) => !name.startsWith('__MACOSX/'));
  const documents = names.filter((name) => name.endsWith(`/${DOCUMENT_ENTRY}`));
  if (documents.length === 1) return documents[0].slice(0, -DOCUMENT_ENTRY.length);
  if (documents.length > 1 || names.some((name) => name.endsWith(PROJECT_EXTENSION)))
    throw damaged('This zip has projects inside it. Unzip it, then import each one.');
  throw damaged('This zip is not a project. If it holds a model, unzip it first.');
}

/** The version is checked before anything else, since a newer format may differ in every other way. */
export function* readDocument(
  archive: Archive,
  newestFormat: number,
): Job<{ version: number; json: unknown }> {
  const entry = archive.get(DOCUMENT_ENTRY);
  if (entry.size > MOST_DOCUMENT_BYTES) throw damaged(`${DOCUMENT_ENTRY} is larger than 128 MB.`);
  const json = parseJson(yield* archive.zip.unpack(entry));
  const version = parsed(versionSchema, json).formatVersion;
  if (version > newestFormat) throw new Refusal('newer-format', 'Update the app to open this project.');
  return { version, json };
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw damaged(`${DOCUMENT_ENTRY} is not valid JSON.`);
  }
}

/** A thumbnail can be made again, so a bad one is dropped rather than held against the project. */
export function* readThumbnail(archive: Archive): Job<Uint8Array | null> {
  const entry = archive.find(THUMBNAIL_ENTRY);
  try {
    return entry && entry.size <= MOST_THUMBNAIL_BYTES ? yield* archive.zip.unpack(entry) : null;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}
