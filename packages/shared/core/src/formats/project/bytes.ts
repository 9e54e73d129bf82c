import { wait, type Job } from '../../jobs/job';

/** A file that is read in ranges. What `read` returns is not written to. */
export interface ByteSource {
  readonly size: number;
  read(position: number, length: number): Uint8Array | Promise<Uint8Array>;
}

/** Takes a file's pieces in order. It may keep each piece, which has a buffer of its own. */
export type ByteSink = (bytes: Uint8Array) => void | Promise<void>;

export function sourceOf(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, read: (position, length) => bytes.subarray(position, position + length) };
}

export function joinBytes(pieces: readonly Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(pieces.reduce((total, piece) => total + piece.length, 0));
  let filled = 0;
  for (const piece of pieces) {
    joined.set(piece, filled);
    filled += piece.length;
  }
  return joined;
}

/** Waits only for a promise, so that a job on bytes in memory can `finish` at once. */
export function* settled<Value>(value: Value | Promise<Value>): Job<Value> {
  return value instanceof Promise ? yield* wait(value) : value;
}
