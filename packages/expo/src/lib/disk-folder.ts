import type { Job } from '@sculpt/core/jobs/job';
import type { FileInfo, FileWriter, Folder, OpenFile } from '@sculpt/core/storage/folder';
import { type Directory, File, FileMode, Paths } from 'expo-file-system';

/** The system stops an app's writes a little before the disk is truly full. */
const NEARLY_FULL_BYTES = 32 * 1024 * 1024;

function infoOf(file: File): FileInfo {
  return { name: file.name, size: file.size, changedAt: file.lastModified ?? 0 };
}

function filesIn(directory: Directory): File[] {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

function openFile(file: File): OpenFile {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    read(position, length) {
      handle.offset = position;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

/** Runs `read` on a temporary file, and deletes the file however that ends. */
export function* readingOnce<Result>(file: File, read: (source: OpenFile) => Job<Result>): Job<Result> {
  let source: OpenFile | undefined;
  try {
    source = openFile(file);
    return yield* read(source);
  } finally {
    source?.close();
    if (file.exists) file.delete();
  }
}

function writerOf(file: File): FileWriter {
  const handle = file.open(FileMode.Truncate);
  let end = 0;
  let at = 0;
  return {
    async write(bytes, position = end) {
      if (position !== at) handle.offset = position;
      handle.writeBytes(bytes);
      at = position + bytes.length;
      end = Math.max(end, at);
    },
    close: async () => handle.close(),
  };
}

/** Every call below is the blocking kind, so that a save needs no further turn of the event loop to finish. */
export function diskFolder(directory: Directory): Folder {
  // A folder that an Android user picks has no paths: its files are found by listing and made by the folder.
  const hasPaths = !directory.uri.startsWith('content:');
  const find = (name: string): File | undefined => {
    const file = hasPaths
      ? new File(directory, name)
      : filesIn(directory).find((other) => other.name === name);
    return file?.exists ? file : undefined;
  };
  const get = (name: string): File => {
    const file = find(name);
    if (!file) throw new Error(`${name} is not there.`);
    return file;
  };
  const make = (name: string): File => {
    // With any other type, Android adds that type's extension to the name.
    if (!hasPaths) return directory.createFile(name, 'application/octet-stream');
    if (!directory.exists) directory.create({ intermediates: true });
    const file = new File(directory, name);
    file.create();
    return file;
  };
  return {
    list: async () => filesIn(directory).map(infoOf),
    async stat(name) {
      const file = find(name);
      return file ? infoOf(file) : null;
    },
    open: async (name) => openFile(get(name)),
    create: async (name) => writerOf(find(name) ?? make(name)),
    move: async (from, to) => get(from).moveSync(new File(directory, to), { overwrite: true }),
    remove: async (name) => find(name)?.delete(),
    // A phone's errors have no code for it.
    isFull: () => Paths.availableDiskSpace < NEARLY_FULL_BYTES,
  };
}
