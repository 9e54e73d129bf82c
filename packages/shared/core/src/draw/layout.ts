import { inChunks, stage, type Job } from '../jobs/job';
import { wordsOf } from '../math/bytes';
import { faceCount, vertexCount, type Mesh } from '../mesh/mesh';
import { triangulating } from '../mesh/triangulate';
import { gatherFans, type Fans } from './fans';
import { findSeams } from './seams';

const CHUNK = 65_536;

/** The stretch of a layout's indices that one material slot draws. */
export interface SlotGroup {
  readonly slot: number;
  readonly start: number;
  readonly count: number;
}

/** What the GPU needs of a mesh that no stroke changes. It draws the welded vertices, then their seam copies. */
export interface DrawLayout {
  readonly weldedCount: number;
  /** The vertex that each copy repeats, in ascending order. */
  readonly copySources: Uint32Array;
  /** Triangles of drawn vertices. */
  readonly indices: Uint32Array;
  readonly groups: readonly SlotGroup[];
  /** Per drawn vertex. */
  readonly uvs: Float32Array | null;
  readonly tints: Uint8Array | null;
  /** Every edge is hard, so the shader finds each face's normal and none are sent. */
  readonly isFlat: boolean;
  readonly fans: Fans | null;
}

const known = new WeakMap<Uint32Array, { inputs: unknown[]; layout: DrawLayout }>();

/** The same object while only the positions change. UVs are left out, and split nothing, unless `withUvs`. */
export function* layingOut(source: Mesh, withUvs: boolean): Job<DrawLayout> {
  const mesh = withUvs ? source : { ...source, uvs: null };
  const { corners, uvs, tints, slots, hardEdges } = mesh;
  const inputs = [uvs, tints, slots, hardEdges];
  const last = known.get(corners);
  if (last?.inputs.every((input, i) => input === inputs[i])) return last.layout;

  const isFlat = hardEdges !== null && !hardEdges.includes(0);
  const creases = isFlat ? null : hardEdges;
  const triangles = yield* stage(0, 0.3, triangulating(mesh));
  const seams = uvs || tints || creases ? yield* stage(0.3, 0.6, findSeams(mesh, creases)) : null;
  const drawnCorners = seams?.drawnCorners ?? corners;
  const copySources = seams?.copySources ?? new Uint32Array(0);
  const weldedCount = vertexCount(mesh);
  const drawnCount = weldedCount + copySources.length;
  const layout: DrawLayout = {
    weldedCount,
    copySources,
    isFlat,
    ...(yield* stage(0.6, 0.75, sortBySlot(mesh, triangles, drawnCorners))),
    uvs: uvs && new Float32Array(yield* stage(0.75, 0.8, perVertex(uvs, drawnCorners, drawnCount))),
    tints: tints && new Uint8Array(yield* stage(0.8, 0.85, perVertex(tints, drawnCorners, drawnCount))),
    fans: seams?.cornerFans
      ? yield* stage(
          0.85,
          1,
          gatherFans(seams.fanVertices, seams.cornerFans, triangles, corners, drawnCorners),
        )
      : null,
  };
  known.set(corners, { inputs, layout });
  return layout;
}

function* sortBySlot(
  mesh: Mesh,
  triangles: Uint32Array,
  drawnCorners: Uint32Array,
): Job<Pick<DrawLayout, 'indices' | 'groups'>> {
  const { faceStarts, slots } = mesh;
  const faces = faceCount(mesh);
  const groups = slots ? groupsOf(faceStarts, slots) : [{ slot: 0, start: 0, count: triangles.length }];
  const filled = new Uint32Array((groups.at(-1)?.slot ?? 0) + 1);
  for (const { slot, start } of groups) filled[slot] = start;
  const indices = new Uint32Array(triangles.length);
  yield* inChunks(faces, CHUNK / 4, (start, end) => {
    let from = (faceStarts[start] - 2 * start) * 3;
    for (let face = start; face < end;) {
      const slot = slots ? slots[face] : 0;
      if (slots) while (face < end && slots[face] === slot) face++;
      else face = end;
      let to = filled[slot];
      for (const last = (faceStarts[face] - 2 * face) * 3; from < last;)
        indices[to++] = drawnCorners[triangles[from++]];
      filled[slot] = to;
    }
  });
  return { indices, groups };
}

function groupsOf(faceStarts: Uint32Array, slots: Uint16Array): SlotGroup[] {
  const counts: number[] = [];
  for (let face = 0, faces = slots.length; face < faces; face++)
    counts[slots[face]] = (counts[slots[face]] ?? 0) + (faceStarts[face + 1] - faceStarts[face] - 2) * 3;
  let end = 0;
  return counts.flatMap((count, slot) => ({ slot, start: (end += count) - count, count }));
}

/** Moves an array of one or two words per corner to the corners' drawn vertices. */
function* perVertex(
  values: Float32Array | Uint8Array,
  drawnCorners: Uint32Array,
  count: number,
): Job<ArrayBuffer> {
  const source = wordsOf(values);
  const isPair = values instanceof Float32Array;
  const moved = new Int32Array(isPair ? count * 2 : count);
  yield* inChunks(drawnCorners.length, CHUNK, (start, end) => {
    for (let corner = start; corner < end; corner++) {
      const vertex = drawnCorners[corner];
      if (isPair) {
        moved[vertex * 2] = source[corner * 2];
        moved[vertex * 2 + 1] = source[corner * 2 + 1];
      } else moved[vertex] = source[corner];
    }
  });
  return moved.buffer;
}
