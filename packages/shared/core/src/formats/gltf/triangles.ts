import { inChunks, type Job } from '../../jobs/job';
import { unreadable } from '../model/refusals';
import { COMPONENTS, type Elements } from './accessors';

const CHUNK = 131_072;
const LIST = 4;
const STRIP = 5;

export const isTriangleMode = (mode: number): boolean => mode >= LIST;

export function trianglesIn(mode: number, elements: number): number {
  return mode === LIST ? Math.floor(elements / 3) : Math.max(0, elements - 2);
}

/** Three point numbers a triangle, each checked, from a list, strip or fan. Not to be written to. */
export function* listTriangles(
  mode: number,
  indices: Elements | null,
  points: number,
  owner: string,
): Job<Uint32Array> {
  const count = indices ? indices.count : points;
  // Stricter readers forbid it, but strips and fans do come with the value that starts a new one.
  const restart = indices && mode !== LIST ? COMPONENTS[indices.componentType].one : -1;
  const values = indices?.values;
  const stride = indices?.stride ?? 1;
  const isReady = values instanceof Uint32Array && stride === 1;
  const sequence = isReady ? values : new Uint32Array(count);
  yield* inChunks(count, CHUNK, (start, end) => {
    if (!values) for (let i = start; i < end; i++) sequence[i] = i;
    else if (!isReady) for (let i = start; i < end; i++) sequence[i] = values[i * stride];
    const stray = values ? findStray(sequence, start, end, points, restart) : -1;
    if (stray >= 0) throw unreadable(`${owner} uses vertex ${stray + 1} of ${points}.`);
  });
  if (mode === LIST) return sequence.subarray(0, count - (count % 3));

  const corners = new Uint32Array(trianglesIn(mode, count) * 3);
  let size = 0;
  let first = 0;
  yield* inChunks(count, CHUNK / 4, (start, end) => {
    for (let i = start; i < end; i++) {
      if (sequence[i] === restart && restart >= points) first = i + 1;
      if (i < first + 2) continue;
      const isFlipped = mode === STRIP && (i - first) % 2 === 1;
      corners[size++] = sequence[mode === STRIP ? i - 2 : first];
      corners[size++] = sequence[isFlipped ? i : i - 1];
      corners[size++] = sequence[isFlipped ? i - 1 : i];
    }
  });
  return corners.subarray(0, size);
}

function findStray(
  sequence: Uint32Array,
  start: number,
  end: number,
  points: number,
  restart: number,
): number {
  let i = start;
  // Four at a time, since the loop itself costs as much as a test.
  while (
    i + 4 <= end &&
    sequence[i] < points &&
    sequence[++i] < points &&
    sequence[++i] < points &&
    sequence[++i] < points
  )
    i++;
  for (; i < end; i++) if (sequence[i] >= points && sequence[i] !== restart) return sequence[i];
  return -1;
}

/** The same triangles, facing the other way. */
export function* reversed(corners: Uint32Array): Job<Uint32Array> {
  const turned = corners.slice();
  yield* inChunks(corners.length, 3 * CHUNK, (start, end) => {
    for (let i = start; i < end; i += 3) {
      turned[i + 1] = corners[i + 2];
      turned[i + 2] = corners[i + 1];
    }
  });
  return turned;
}
