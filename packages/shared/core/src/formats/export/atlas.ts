import { inChunks, stage, type Job } from '../../jobs/job';
import { vertexCount, type Mesh } from '../../mesh/mesh';
import { firstTriangleOf } from '../../mesh/triangulate';

const CHUNK = 16_384;
const LARGEST_LEVEL = 11;

/**
 * Four corners per patch, clockwise in the image from its top left, with a diagonal from the first to the third.
 * A patch is a quad, or a triangle, which repeats its third corner.
 */
export type Patches = Uint32Array;

/** A square of the image for each patch. None overlap, whatever the mesh's own UVs do. */
export interface Atlas {
  readonly width: number;
  readonly height: number;
  /** Per patch: the left, top and side of its square, in pixels. */
  readonly squares: Uint16Array;
}

export function* patchesOf(mesh: Mesh, triangles: Uint32Array, faces: Uint32Array): Job<Patches> {
  const { faceStarts } = mesh;
  let count = 0;
  const counting = inChunks(faces.length, 4 * CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const sides = faceStarts[faces[i] + 1] - faceStarts[faces[i]];
      count += sides === 4 ? 1 : sides - 2;
    }
  });
  yield* stage(0, 0, counting);
  const patches = new Uint32Array(count * 4);
  let filled = 0;
  yield* inChunks(faces.length, CHUNK, (start, end) => {
    let to = filled;
    for (let i = start; i < end; i++) {
      const first = faceStarts[faces[i]];
      const sides = faceStarts[faces[i] + 1] - first;
      let from = firstTriangleOf(mesh, faces[i]) * 3;
      if (sides === 4) {
        const turn = triangles[from + 2] === first + 2 ? 0 : 1;
        for (let side = 0; side < 4; side++) patches[to++] = first + ((side + turn) & 3);
        continue;
      }
      for (const last = from + (sides - 2) * 3; from < last; from += 3, to += 4) {
        patches[to] = triangles[from];
        patches[to + 1] = triangles[from + 1];
        patches[to + 2] = patches[to + 3] = triangles[from + 2];
      }
    }
    filled = to;
  });
  return patches;
}

/** How far inside its square a patch's corners lie. Wider squares have a gutter for mipmaps. */
export function marginOf(side: number): number {
  return side < 16 ? 0.5 : side < 64 ? side / 16 : 4;
}

/**
 * Gives each patch a square of about `wanted` pixels a side, or all of them less if they would pass `budget`.
 * Sides are powers of two and squares follow a Morton curve, largest first, so they pack with no gaps. Equal squares
 * keep the mesh's spatial order, so that a mipmap blends faces that lie near each other.
 */
export function* layOutAtlas(mesh: Mesh, patches: Patches, wanted: Float32Array, budget: number): Job<Atlas> {
  const count = wanted.length;
  const levels = new Uint8Array(count);
  const areas: number[] = new Array(LARGEST_LEVEL + 1);
  let total = Infinity;
  for (let density = 1; total > Math.max(budget, count * 4); density *= 0.8) {
    areas.fill(0);
    const grade = inChunks(count, 2 * CHUNK, (start, end) => {
      for (let patch = start; patch < end; patch++) {
        let level = 1;
        for (const side = wanted[patch] * density; level < LARGEST_LEVEL && 1 << level < side;) level++;
        levels[patch] = level;
        areas[level] += 1 << (2 * level);
      }
    });
    yield* stage(0, 0.3, grade);
    total = areas.reduce((sum, area) => sum + area, 0);
  }

  const cursors = areas.map((_, level) => areas.slice(level + 1).reduce((sum, area) => sum + area, 0));
  const order = yield* stage(0.3, 0.6, spatialOrder(mesh, patches));
  const squares = new Uint16Array(count * 3);
  const place = inChunks(count, CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const patch = order[i];
      const level = levels[patch];
      squares[patch * 3] = evenBits(cursors[level]);
      squares[patch * 3 + 1] = evenBits(cursors[level] >> 1);
      squares[patch * 3 + 2] = 1 << level;
      cursors[level] += 1 << (2 * level);
    }
  });
  yield* stage(0.6, 1, place);
  const bits = 32 - Math.clz32(total - 1);
  return { width: 1 << ((bits + 1) >> 1), height: 1 << (bits >> 1), squares };
}

function spatialOrder(mesh: Mesh, patches: Patches): Job<Uint32Array> {
  const { corners } = mesh;
  const count = patches.length / 4;
  const perVertex = count / vertexCount(mesh);
  return sortByKey(count, count + 1, (patch) => (corners[patches[patch * 4]] * perVertex) | 0, null);
}

/** The numbers below `count`, in a stable order of their keys. `ends` is given the end of each key's run. */
export function* sortByKey(
  count: number,
  keyCount: number,
  keyOf: (item: number) => number,
  ends: Uint32Array | null,
): Job<Uint32Array> {
  const keys = new Uint32Array(count);
  const cursors = ends ?? new Uint32Array(keyCount);
  yield* inChunks(count, CHUNK, (start, end) => {
    for (let item = start; item < end; item++) cursors[(keys[item] = keyOf(item))]++;
  });
  let sum = 0;
  yield* inChunks(keyCount, 4 * CHUNK, (start, end) => {
    for (let key = start; key < end; key++) cursors[key] = (sum += cursors[key]) - cursors[key];
  });
  const order = new Uint32Array(count);
  yield* inChunks(count, 4 * CHUNK, (start, end) => {
    for (let item = start; item < end; item++) order[cursors[keys[item]]++] = item;
  });
  return order;
}

function evenBits(value: number): number {
  value &= 0x55555555;
  value = (value | (value >> 1)) & 0x33333333;
  value = (value | (value >> 2)) & 0x0f0f0f0f;
  value = (value | (value >> 4)) & 0x00ff00ff;
  return (value | (value >> 8)) & 0xffff;
}
