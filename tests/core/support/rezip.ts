import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

export type Entries = Record<string, Uint8Array>;

/** A project file with its entries changed, zipped again by another library. */
export function withEntries(file: Uint8Array, change: (entries: Entries) => Entries | void) {
  const entries: Entries = unzipSync(file);
  return zipSync(change(entries) ?? entries);
}

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- these tests break the document's shape on purpose
export type Json = any;

export function withDocument(file: Uint8Array, change: (document: Json, entries: Entries) => unknown) {
  return withEntries(file, (entries) => {
    const document = JSON.parse(strFromU8(entries['project.json']));
    change(document, entries);
    entries['project.json'] = strToU8(JSON.stringify(document));
  });
}
