import { strToU8 } from 'fflate';
import { stage, type Job } from '../../jobs/job';
import type { Vec3 } from '../../math/vector';
import { faceCount, type Mesh } from '../../mesh/mesh';
import { labelsOf, NUMBER_ROOM, putDecimal, putWhole, wordOf } from '../export/digits';
import type { TextWriter } from '../export/text-writer';

const [SPACE, SLASH, POINT_LINE, FACE_LINE] = [' ', '/', '\nv', '\nf'].map(wordOf);
const FRACTION_SIZE = 6;
/** Each byte as a space and a fraction that reads back as the same byte, packed for one write. */
const FRACTIONS = new Float64Array(256);
for (let byte = 0; byte < 256; byte++)
  new Uint8Array(FRACTIONS.buffer).set(strToU8(` ${(byte / 255).toFixed(3)}`), byte * 8);

/** One object's stretch of a list that faces point into. */
interface RowList {
  /** The number of its first row in the file. */
  readonly first: number;
  readonly count: number;
  /** Each corner's row. */
  readonly rows: Uint32Array;
}

export interface FaceLists {
  points: RowList;
  uvs?: RowList;
  normals?: RowList;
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
        view.setFloat64(at, FRACTIONS[colors[vertex * 4]], true);
        view.setFloat64(at + FRACTION_SIZE, FRACTIONS[colors[vertex * 4 + 1]], true);
        view.setFloat64(at + 2 * FRACTION_SIZE, FRACTIONS[colors[vertex * 4 + 2]], true);
        at += 3 * FRACTION_SIZE;
      }
      return at;
    },
  );
}

export function* writeFaces(text: TextWriter, mesh: Mesh, lists: FaceLists, isMirrored: boolean): Job<void> {
  const { points, uvs, normals } = lists;
  const pointLabels = yield* stage(0, 0.1, labelsOf(points.first, points.count, ' '));
  const uvLabels = uvs && (yield* stage(0.1, 0.2, labelsOf(uvs.first, uvs.count, '')));
  const writing = text.addRows(
    faceCount(mesh),
    (start, end) => (mesh.faceStarts[end] - mesh.faceStarts[start]) * NUMBER_ROOM,
    (view, at, start, end) => {
      const { faceStarts } = mesh;
      const bytes = new Uint8Array(view.buffer);
      const { rows } = points;
      const { texts, sizes } = pointLabels;
      const [uvRows, uvTexts, uvSizes] = [uvs?.rows, uvLabels?.texts, uvLabels?.sizes];
      const isBare = !uvs && !normals;
      for (let face = start, last = faceStarts[start]; face < end; face++) {
        view.setInt32(at, FACE_LINE, true);
        at += 2;
        const first = last;
        last = faceStarts[face + 1];
        for (let place = first; place < last; place++) {
          const corner = isMirrored && place > first ? first + last - place : place;
          const point = rows[corner];
          view.setFloat64(at, texts[point], true);
          at += sizes[point];
          if (isBare) continue;
          bytes[at++] = SLASH;
          if (uvRows && uvTexts && uvSizes) {
            const row = uvRows[corner];
            view.setFloat64(at, uvTexts[row], true);
            at += uvSizes[row];
          }
          if (!normals) continue;
          bytes[at] = SLASH;
          at = putWhole(view, at + 1, normals.first + normals.rows[corner]);
        }
      }
      return at;
    },
  );
  yield* stage(0.2, 1, writing);
}
