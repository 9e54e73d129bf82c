import { inChunks, type Job } from '../../jobs/job';
import { wordsOf } from '../../math/bytes';
import { vertexCount, type MeshGeometry } from '../mesh';
import { CHUNK, pickRows, type Indexed } from './loose-mesh';

const OPAQUE_WHITE = 0xffffffff | 0;

/** A coordinate that is not a number becomes 0. */
export function* cornerUvs({ values, rows }: Indexed): Job<Float32Array> {
  const clean = values.slice();
  yield* inChunks(clean.length, 4 * CHUNK, (start, end) => {
    for (let i = start; i < end; i++) if (clean[i] * 0 !== 0) clean[i] = 0;
  });
  // Each pair moves as one double. Two finite floats never spell a NaN, whose bits a copy might change.
  const pairs = yield* pickRows(new Float64Array(clean.buffer), 1, rows);
  return new Float32Array(pairs.buffer);
}

/** Each vertex's colour, or null when some vertex joins points of different colours. */
export function* vertexPaint(
  geometry: MeshGeometry,
  pointOf: Uint32Array,
  paint: Uint8Array,
): Job<Uint8Array | null> {
  const { corners } = geometry;
  const source = wordsOf(paint);
  const colors = new Int32Array(vertexCount(geometry));
  const isSet = new Uint8Array(colors.length);
  let agrees = true;
  yield* inChunks(corners.length, 2 * CHUNK, (start, end) => {
    for (let corner = start; corner < end && agrees; corner++) {
      const vertex = corners[corner];
      const color = source[pointOf[corner]];
      if (isSet[vertex] === 0) {
        isSet[vertex] = 1;
        colors[vertex] = color;
      } else if (colors[vertex] !== color) agrees = false;
    }
  });
  return agrees ? new Uint8Array(colors.buffer) : null;
}

/** Null when every tint is white, and so changes nothing. */
export function* cornerTints(pointOf: Uint32Array, tints: Uint8Array): Job<Uint8Array | null> {
  const words = wordsOf(tints);
  let isWhite = true;
  yield* inChunks(words.length, 4 * CHUNK, (start, end) => {
    for (let i = start; i < end && isWhite; i++) isWhite = words[i] === OPAQUE_WHITE;
  });
  return isWhite ? null : new Uint8Array((yield* pickRows(words, 1, pointOf)).buffer);
}
