import { joinBytes, sourceOf } from '@sculpt/core/formats/project/bytes';
import type { FileInfo, Folder } from '@sculpt/core/storage/folder';
import { Library } from '@sculpt/core/storage/library';
import { countingIds } from './projects';

interface MemoryFile {
  name: string;
  bytes: Uint8Array;
  changedAt: number;
}

let ticks = 0;

/** A folder with a phone's worst manners: it ignores case, writes in place, and deletes before it moves. */
export class MemoryFolder implements Folder {
  readonly files = new Map<string, MemoryFile>();
  /** Called before every step that could fail on a disk. Throw from it to fail the step. */
  beforeStep: (step: string) => void = () => undefined;
  capacity = Infinity;
  bytesRead = 0;
  openFiles = 0;

  names() {
    return [...this.files.values()].map(({ name }) => name).sort();
  }

  get(name: string) {
    const file = this.files.get(keyOf(name));
    if (!file) throw new Error(`No file ${name}`);
    return file;
  }

  put(name: string, bytes: Uint8Array) {
    this.files.set(keyOf(name), { name, bytes, changedAt: ++ticks });
  }

  usedBytes() {
    return [...this.files.values()].reduce((total, { bytes }) => total + bytes.length, 0);
  }

  async list() {
    this.beforeStep('list');
    return [...this.files.values()].map(infoOf);
  }

  async stat(name: string) {
    this.beforeStep('stat');
    return this.files.has(keyOf(name)) ? infoOf(this.get(name)) : null;
  }

  async open(name: string) {
    this.beforeStep('open');
    const source = sourceOf(this.get(name).bytes);
    this.openFiles++;
    const read = async (position: number, length: number) => {
      this.beforeStep('read');
      this.bytesRead += length;
      return source.read(position, length);
    };
    return { size: source.size, read, close: () => void this.openFiles-- };
  }

  async create(name: string) {
    this.beforeStep('create');
    this.put(name, new Uint8Array(0));
    this.openFiles++;
    const write = async (bytes: Uint8Array) => {
      const middle = bytes.length >> 1;
      for (const half of [bytes.subarray(0, middle), bytes.subarray(middle)]) {
        this.beforeStep('write');
        const fitting = half.subarray(0, Math.max(0, this.capacity - this.usedBytes()));
        this.put(name, joinBytes([this.get(name).bytes, fitting]));
        if (fitting.length < half.length) throw new Error('The write failed');
      }
    };
    const close = async () => {
      this.openFiles--;
      this.beforeStep('close');
    };
    return { write, close };
  }

  async move(from: string, to: string) {
    this.beforeStep('delete target');
    this.files.delete(keyOf(to));
    this.beforeStep('move');
    const file = this.get(from);
    this.files.delete(keyOf(from));
    this.files.set(keyOf(to), { ...file, name: to });
  }

  async remove(name: string) {
    this.beforeStep('remove');
    this.files.delete(keyOf(name));
  }

  isFull() {
    return this.usedBytes() >= this.capacity;
  }
}

function keyOf(name: string) {
  const bytes = encodeURIComponent(name).replace(/%../g, '_').length;
  if (/[/\0]|^\.{0,2}$/.test(name) || bytes > 255) throw new Error(`Not a file name: ${name}`);
  return name.normalize('NFD').toLowerCase();
}

const infoOf = ({ name, bytes, changedAt }: MemoryFile): FileInfo => ({
  name,
  size: bytes.length,
  changedAt,
});

const newId = countingIds('stored');

/** Each call is a fresh launch of the app on that folder. */
export function libraryIn(folder: Folder) {
  const now = () => new Date(Date.UTC(2027, 0, 3) + ++ticks * 1000).toISOString();
  return new Library(folder, { newId, now, newestFormat: 2 });
}
