// expo-file-system brings its own in-memory disk to jest, but there every call is atomic and none fails.
// This gives it a phone's manners: a write empties the file first, a move deletes its target first,
// the disk can fill up, and the app can be killed between any two of those steps.
import { beforeEach, jest } from '@jest/globals';
import { Paths } from 'expo-file-system';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- untyped, as its private parts are replaced
const native = require('../../../node_modules/expo-file-system/mocks/FileSystem');
const file = native.FileSystemFile.prototype;
const handle = native.FileSystemFileHandle.prototype;
const { write, moveSync, delete: remove } = file;
const { writeBytes } = handle;

let freeBytes = 0;
let stepsLeft = Infinity;

export const disk = {
  /** Writes succeed until they have added this many bytes. The next one is cut short and throws. */
  leaveFree(bytes: number) {
    freeBytes = bytes;
  },
  /** After this many steps, every change to the disk throws, as if the app had been killed. */
  killAfter(steps: number) {
    stepsLeft = steps;
  },
  /** Lets changes through again, and tells whether any was stopped. */
  restart() {
    const wasKilled = stepsLeft < 0;
    stepsLeft = Infinity;
    return wasKilled;
  },
  /** Empties the disk. This happens before each test. */
  reset() {
    native.__resetMockFileSystem();
    freeBytes = native.availableDiskSpace;
    stepsLeft = Infinity;
  },
};

function step() {
  if (--stepsLeft < 0) throw new Error('The app was killed');
}

/** Stores bytes in two steps, so that a kill can leave half of them. */
function store(bytes: Uint8Array, append: (part: Uint8Array) => void) {
  const middle = bytes.length >> 1;
  for (const part of [bytes.subarray(0, middle), bytes.subarray(middle)]) {
    step();
    const fitting = part.subarray(0, freeBytes);
    append(fitting);
    freeBytes -= fitting.length;
    // A phone gives no error code for a full disk.
    if (fitting.length < part.length) throw new Error('The file could not be saved');
  }
}

file.write = function (
  content: string | Uint8Array,
  options?: { append?: boolean; encoding?: BufferEncoding },
) {
  if (!options?.append) {
    step();
    freeBytes += this.size;
    write.call(this, '');
  }
  const bytes = typeof content === 'string' ? Buffer.from(content, options?.encoding) : content;
  store(bytes, (part) => write.call(this, part, { append: true }));
};

handle.writeBytes = function (bytes: Uint8Array) {
  store(bytes, (part) => writeBytes.call(this, part));
};

file.delete = function () {
  step();
  freeBytes += this.size;
  remove.call(this);
};

file.moveSync = function (destination: unknown, options?: { overwrite?: boolean }) {
  const target = new native.FileSystemFile(this.resolveDestination(destination));
  if (options?.overwrite && target.exists) target.delete();
  step();
  moveSync.call(this, destination);
};

file.rename = function (name: string) {
  this.moveSync(new native.FileSystemFile(this.uri.replace(/[^/]*$/, name)));
};

jest.spyOn(Paths, 'availableDiskSpace', 'get').mockImplementation(() => freeBytes);
beforeEach(disk.reset);
