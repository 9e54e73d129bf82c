import { inChunks, stage, type Job } from '../jobs/job';
import type { VertexRanges } from '../mesh/mesh';
import { placesOf } from './ranges';

const CHUNK = 65_536;

/** What gives the vertices on hard edges a normal for each side. */
export interface Fans {
  /** The vertex of each fan, in ascending order. */
  readonly vertices: Uint32Array;
  /** Fan f's triangles are from `starts[f]` up to `starts[f + 1]`. */
  readonly starts: Uint32Array;
  /** Per triangle: the drawn vertex at the fan's tip, then the two welded vertices that follow it. */
  readonly triangles: Uint32Array;
}

/** `triangles` are corner numbers; `cornerFans` holds each corner's fan plus one. */
export function* gatherFans(
  vertices: Uint32Array,
  cornerFans: Uint32Array,
  triangles: Uint32Array,
  corners: Uint32Array,
  drawnCorners: Uint32Array,
): Job<Fans> {
  const starts = new Uint32Array(vertices.length + 1);
  const count = (start: number, end: number): void => {
    for (let i = start; i < end; i++) starts[cornerFans[triangles[i]]]++;
  };
  yield* stage(0, 0.3, inChunks(triangles.length, CHUNK, count));
  starts[0] = 0;
  for (let fan = 1, size = starts.length; fan < size; fan++) starts[fan] += starts[fan - 1];
  const filled = starts.slice();
  const gathered = new Uint32Array(starts[vertices.length] * 3);
  const gather = (start: number, end: number): void => {
    for (let i = start; i < end; i++) {
      const fan = cornerFans[triangles[i]] - 1;
      if (fan < 0) continue;
      const at = filled[fan]++ * 3;
      const side = i % 3;
      gathered[at] = drawnCorners[triangles[i]];
      gathered[at + 1] = corners[triangles[side === 2 ? i - 2 : i + 1]];
      gathered[at + 2] = corners[triangles[side === 0 ? i + 2 : i - 1]];
    }
  };
  yield* stage(0.3, 1, inChunks(triangles.length, CHUNK, gather));
  return { vertices, starts, triangles: gathered };
}

/** Overwrites the drawn normals of the fans at the vertices of `ranges`. They are not of unit length. */
export function writeFanNormals(
  { vertices, starts, triangles }: Fans,
  positions: Float32Array,
  ranges: VertexRanges,
  normals: Float32Array,
): void {
  const places = placesOf(vertices, ranges);
  for (let i = 0; i < places.length; i += 2) {
    for (let fan = places[i], last = places[i + 1]; fan < last; fan++) {
      const tip = vertices[fan] * 3;
      const start = starts[fan] * 3;
      const end = starts[fan + 1] * 3;
      let x = 0;
      let y = 0;
      let z = 0;
      for (let at = start; at < end; at += 3) {
        const b = triangles[at + 1] * 3;
        const c = triangles[at + 2] * 3;
        const bx = positions[b] - positions[tip];
        const by = positions[b + 1] - positions[tip + 1];
        const bz = positions[b + 2] - positions[tip + 2];
        const cx = positions[c] - positions[tip];
        const cy = positions[c + 1] - positions[tip + 1];
        const cz = positions[c + 2] - positions[tip + 2];
        x += by * cz - bz * cy;
        y += bz * cx - bx * cz;
        z += bx * cy - by * cx;
      }
      for (let at = start; at < end; at += 3) {
        const drawn = triangles[at] * 3;
        normals[drawn] = x;
        normals[drawn + 1] = y;
        normals[drawn + 2] = z;
      }
    }
  }
}
