import { strToU8 } from 'fflate';
import { inChunks, stage, type Job } from '../../jobs/job';
import type { Vec3 } from '../../math/vector';
import { faceCount, vertexCount, type Mesh } from '../../mesh/mesh';
import { Labels, NUMBER_ROOM, putDecimal, putWhole, wordOf } from '../export/digits';
import type { TextWriter } from '../export/text-writer';

const [SPACE, SLASH, POINT_LINE, FACE_LINE] = [' ', '/', '\nv', '\nf'].map(wordOf);
const FRACTION_SIZE = 6;
/** Each byte as a space and a fraction that reads back as the same byte, packed for one write. */
const FRACTIONS = new Float64Array(256);
for (let byte = 0; byte < 256; byte++)
  new Uint8Array(FRACTIONS.buffer).set(strToU8(` ${(byte / 255).toFixed(3)}`), byte * 8);

/** The lists that faces point into. */
export interface FaceLists {
  /** Each corner's row among its object's UVs and normals. */
  readonly splitCorners: Uint32Array;
  readonly firstPoint: number;
  /** 0 for none. */
  readonly firstUv: number;
  readonly firstNormal: number;
}

/** Here and in `writeFaces`, each line starts with its line break. */
export function writePoints(
  text: TextWriter,
  positions: Float32Array,
  [x, y, z]: Vec3,
  decimals: number,
  colors: Uint8ClampedArray | null,
): Job<void> {
  return text.addRows(
    positions.length / 3,
    (start, end) => (end - start) * 4 * NUMBER_ROOM,
    (view, at, start, end) => {
      for (let vertex = start; vertex < end; vertex++) {
        view.setInt32(at, POINT_LINE, true);
        at = putDecimal(view, at + 2, SPACE, positions[vertex * 3] + x, decimals);
        at = putDecimal(view, at, SPACE, positions[vertex * 3 + 1] + y, decimals);
        at = putDecimal(view, at, SPACE, positions[vertex * 3 + 2] + z, decimals);
        if (colors === null) continue;
        for (let i = vertex * 4, last = i + 3; i < last; i++, at += FRACTION_SIZE)
          view.setFloat64(at, FRACTIONS[colors[i]], true);
      }
      return at;
    },
  );
}

export function* writeFaces(text: TextWriter, mesh: Mesh, lists: FaceLists, isMirrored: boolean): Job<void> {
  const labels = new Labels(lists.firstPoint, vertexCount(mesh));
  yield* stage(0, 0.2, inChunks(vertexCount(mesh), 32_768, labels.fill));
  const rows = text.addRows(
    faceCount(mesh),
    (start, end) => (mesh.faceStarts[end] - mesh.faceStarts[start]) * NUMBER_ROOM,
    (view, at, start, end) => {
      const { faceStarts, corners } = mesh;
      const { texts, sizes } = labels;
      const hasLists = lists.firstUv + lists.firstNormal > 0;
      for (let face = start; face < end; face++) {
        view.setInt32(at, FACE_LINE, true);
        at += 2;
        const first = faceStarts[face];
        for (let place = first, last = faceStarts[face + 1]; place < last; place++) {
          const corner = isMirrored && place > first ? first + last - place : place;
          const vertex = corners[corner];
          view.setFloat64(at, texts[vertex], true);
          at += sizes[vertex];
          if (hasLists) at = putRows(view, at, lists, corner);
        }
      }
      return at;
    },
  );
  yield* stage(0.2, 1, rows);
}

function putRows(
  view: DataView,
  at: number,
  { splitCorners, firstUv, firstNormal }: FaceLists,
  corner: number,
): number {
  view.setUint8(at++, SLASH);
  if (firstUv > 0) at = putWhole(view, at, firstUv + splitCorners[corner]);
  if (firstNormal === 0) return at;
  view.setUint8(at, SLASH);
  return putWhole(view, at + 1, firstNormal + splitCorners[corner]);
}
