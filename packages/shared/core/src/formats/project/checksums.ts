import type { Job } from '../../jobs/job';
import type { FrozenArrays } from '../../mesh/frozen-arrays';
import { allFinite } from './finite';
import { crc32 } from './zip/crc';

const PIECE = 32 * 1024;

const known = new WeakMap<ArrayBufferView, { version: number; crc: number }>();

/** For an array that was just read and checked, so that the first save need not go over it again. */
export function rememberChecksum(array: ArrayBufferView, crc: number): void {
  known.set(array, { version: 0, crc });
}

/** Null for floats that are not all finite. An array is gone over only once for each time that it is written. */
export function* checksumOf(array: ArrayBufferView, frozen: FrozenArrays): Job<number | null> {
  const { version } = frozen.stateOf(array);
  const last = known.get(array);
  if (last?.version === version) return last.crc;
  let crc = 0;
  for (let done = 0; done < array.byteLength; done += PIECE) {
    const piece = frozen.stateOf(array).bytes.subarray(done, done + PIECE);
    if (array instanceof Float32Array && !allFinite(piece)) return null;
    crc = crc32(piece, crc);
    yield done / array.byteLength;
  }
  known.set(array, { version, crc });
  return crc;
}
