import { wait, type Job } from '../../jobs/job';
import { checkLimit } from '../../project/limits';
import { unreadable } from '../model/refusals';
import type { MeshoptView } from './schema';

const DAMAGED = 'Its meshopt-compressed data is damaged.';
/** Even a run of equal values packs no tighter than this. */
const BEST_RATIO = 2048;
const TRIANGLE_TABLE_BYTES = 16;

export function* decodeMeshopt(
  { count, byteStride, mode, filter }: MeshoptView,
  packed: Uint8Array,
): Job<Uint8Array> {
  const isCredible =
    mode === 'ATTRIBUTES' ? count * byteStride <= packed.length * BEST_RATIO : count <= packed.length * 3;
  if (!isCredible) throw unreadable(DAMAGED);
  checkLimit('projectBytes', count * byteStride);
  const { MeshoptDecoder } = yield* wait(import('./generated/meshopt.js'));
  const bytes = new Uint8Array(count * byteStride);
  try {
    MeshoptDecoder.decodeGltfBuffer(
      bytes,
      count,
      byteStride,
      mode === 'ATTRIBUTES' ? packed : padded(packed, count),
      mode,
      filter,
    );
  } catch {
    throw unreadable(DAMAGED);
  }
  yield 1;
  return bytes;
}

/**
 * The index decoders never return if damage makes them read past the end. Zeros stop them, and are never reached
 * in a sound stream. The table at the end of a triangle stream is found from the end, so it is repeated there.
 */
function padded(packed: Uint8Array, count: number): Uint8Array {
  const longer = new Uint8Array(packed.length + 2 * count + TRIANGLE_TABLE_BYTES);
  longer.set(packed);
  longer.set(packed.subarray(-TRIANGLE_TABLE_BYTES), longer.length - TRIANGLE_TABLE_BYTES);
  return longer;
}
