import type { FileInfo, Folder } from '@sculpt/core/storage/folder';
import { type IDBPDatabase, openDB } from 'idb';

import { BlobWriter } from './blob-writer';
import { blobSource } from './outside-file';

const STORES = ['projects', 'undo'] as const;
type StoreName = (typeof STORES)[number];

interface StoredFile {
  name: string;
  content: Blob;
  changedAt: number;
}

type Database = IDBPDatabase<Record<StoreName, { key: string; value: StoredFile }>>;

let opening: Promise<Database> | null = null;

/** Opens it again after a failure, or after the browser has closed it. */
function database(): Promise<Database> {
  opening ??= openDB<Record<StoreName, { key: string; value: StoredFile }>>('files', 1, {
    upgrade: (created) => STORES.forEach((name) => created.createObjectStore(name, { keyPath: 'name' })),
    terminated: () => (opening = null),
  }).catch((error: unknown) => {
    opening = null;
    throw error;
  });
  return opening;
}

const infoOf = ({ name, content, changedAt }: StoredFile): FileInfo => ({
  name,
  size: content.size,
  changedAt,
});

function storeFolder(store: StoreName): Folder {
  // A put is atomic, and moving a stored blob writes it again. So a hidden file, which is a save on its way to
  // its real name, waits here, out of the listing, and costs neither a second write nor a second share of the quota.
  const hidden = new Map<string, StoredFile>();
  const get = async (name: string): Promise<StoredFile> => {
    const file = await (await database()).get(store, name);
    if (!file) throw new Error(`${name} is not there.`);
    return file;
  };
  const put = async (file: StoredFile, inPlaceOf?: string): Promise<void> => {
    const change = (await database()).transaction(store, 'readwrite', { durability: 'strict' });
    await Promise.all([change.store.put(file), inPlaceOf && change.store.delete(inPlaceOf), change.done]);
  };
  return {
    list: async () => (await (await database()).getAll(store)).map(infoOf),
    async stat(name) {
      const file = await (await database()).get(store, name);
      return file ? infoOf(file) : null;
    },
    async open(name) {
      return { ...blobSource((await get(name)).content), close: () => undefined };
    },
    async create(name) {
      const writer = new BlobWriter();
      return {
        write: (bytes, position) => writer.write(bytes, position),
        async close() {
          const file = { name, content: writer.toBlob(), changedAt: Date.now() };
          if (name.startsWith('.')) hidden.set(name, file);
          else await put(file);
        },
      };
    },
    async move(from, to) {
      const file = hidden.get(from) ?? (await get(from));
      hidden.delete(from);
      await put({ ...file, name: to }, from);
    },
    async remove(name) {
      if (!hidden.delete(name)) await (await database()).delete(store, name);
    },
    isFull: (error) => error instanceof DOMException && error.name === 'QuotaExceededError',
  };
}

export const projectsFolder: Folder = storeFolder('projects');
export const undoFolder: Folder = storeFolder('undo');

/** A browser has no folder to show them in, so it offers none. */
export const projectsAreHidden: boolean = false;

export async function pickFolder(): Promise<string | null> {
  return null;
}

export function pickedFolder(): Folder | null {
  return null;
}
