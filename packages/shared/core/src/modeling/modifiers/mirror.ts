import { inChunks, stage, type Job } from '../../jobs/job';
import type { Axis } from '../../math/vector';
import { faceCount, vertexCount, type Mesh } from '../../mesh/mesh';
import { copyWeights, type Rebuild } from '../../mesh/rebuild';
import { sidesOf } from './mirror-plane';
import type { Outcome } from './operation';

const CHUNK = 32_768;

const USED = 1;
const WELDED = 2;

/** The faces that are mirrored, and for each vertex 0 (not in them), `USED` or `WELDED`. */
interface Half {
  readonly faces: Uint32Array;
  readonly cornerCount: number;
  readonly roles: Uint8Array;
}

/** The new number of each vertex and of its twin, and the old number of each new vertex. */
interface Numbering {
  readonly own: Uint32Array;
  readonly twin: Uint32Array;
  readonly sources: Uint32Array;
  readonly firstTwin: number;
}

/** Adds the mesh's reflection, welded along the open edges that lie in the plane. */
export function* mirrorMesh(mesh: Mesh, axis: Axis): Job<Outcome> {
  const sides = sidesOf(mesh.positions, axis);
  yield 0.05;
  const half = yield* stage(0.05, 0.2, findHalf(mesh, sides));
  const numbering = numberVertices(half.roles);
  yield 0.25;
  const place = (positions: Float32Array): Job<Float32Array> =>
    placeVertices(positions, axis, half, numbering);
  // A sheet that lies in the plane is its own reflection.
  const isInPlane = half.faces.length === 0;
  function* move(positions: Float32Array): Job<Float32Array | null> {
    if (!touchesAlike(sides, sidesOf(positions, axis))) return null;
    return isInPlane ? positions.slice() : yield* place(positions);
  }
  if (isInPlane) return { made: mesh.positions.slice(), move };
  const made: Rebuild = {
    positions: yield* stage(0.25, 0.45, place(mesh.positions)),
    ...(yield* stage(0.45, 1, doubleFaces(mesh, half, numbering))),
    vertexWeights: copyWeights(numbering.sources),
    isOrdered: true,
  };
  return { made, move };
}

/** True when the mesh is open along the plane, so that it is half of something. */
export function* hasSeam(mesh: Mesh, axis: Axis): Job<boolean> {
  return (yield* findHalf(mesh, sidesOf(mesh.positions, axis))).roles.includes(WELDED);
}

function touchesAlike(before: Int8Array, after: Int8Array): boolean {
  for (let i = 0, count = before.length; i < count; i++)
    if ((before[i] === 0) !== (after[i] === 0)) return false;
  return true;
}

/** Faces in the plane are left out, as they would be walls inside the whole. */
function* findHalf(mesh: Mesh, sides: Int8Array): Job<Half> {
  const { faceStarts, corners } = mesh;
  const vertices = vertexCount(mesh);
  const faces = new Uint32Array(faceCount(mesh));
  const roles = new Uint8Array(vertices);
  const openEdges = new Set<number>();
  let kept = 0;
  let cornerCount = 0;
  yield* inChunks(faces.length, CHUNK, (start, end) => {
    for (let face = start; face < end; face++) {
      const first = faceStarts[face];
      const last = faceStarts[face + 1];
      let off = first;
      while (off < last && sides[corners[off]] === 0) off++;
      if (off === last) continue;
      faces[kept++] = face;
      cornerCount += last - first;
      for (let corner = first, from = corners[last - 1]; corner < last; from = corners[corner++]) {
        const to = corners[corner];
        roles[to] = USED;
        if (sides[to] !== 0 || sides[from] !== 0) continue;
        const edge = Math.min(from, to) * vertices + Math.max(from, to);
        if (!openEdges.delete(edge)) openEdges.add(edge);
      }
    }
  });
  for (const edge of openEdges) roles[edge % vertices] = roles[Math.floor(edge / vertices)] = WELDED;
  return { faces: faces.subarray(0, kept), cornerCount, roles };
}

function numberVertices(roles: Uint8Array): Numbering {
  const vertices = roles.length;
  const own = new Uint32Array(vertices);
  const sources = new Uint32Array(vertices * 2);
  let count = 0;
  for (let vertex = 0; vertex < vertices; vertex++) {
    if (roles[vertex] !== 0) sources[(own[vertex] = count++)] = vertex;
  }
  const firstTwin = count;
  const twin = own.slice();
  for (let vertex = 0; vertex < vertices; vertex++) {
    if (roles[vertex] === USED) sources[(twin[vertex] = count++)] = vertex;
  }
  return { own, twin, sources: sources.subarray(0, count), firstTwin };
}

function* placeVertices(
  old: Float32Array,
  axis: Axis,
  { roles }: Half,
  { sources, firstTwin }: Numbering,
): Job<Float32Array> {
  const positions = new Float32Array(sources.length * 3);
  yield* inChunks(sources.length, 4 * CHUNK, (start, end) => {
    for (let vertex = start, to = start * 3; vertex < end; vertex++, to += 3) {
      const source = sources[vertex];
      positions[to] = old[source * 3];
      positions[to + 1] = old[source * 3 + 1];
      positions[to + 2] = old[source * 3 + 2];
      if (vertex >= firstTwin) positions[to + axis] *= -1;
      else if (roles[source] === WELDED) positions[to + axis] = 0;
    }
  });
  return positions;
}

/** A twin face lists its corners backward, so that it too winds outward. */
function* doubleFaces(
  mesh: Mesh,
  { faces, cornerCount }: Half,
  { own, twin }: Numbering,
): Job<Omit<Rebuild, 'positions' | 'vertexWeights'>> {
  const kept = faces.length;
  const faceStarts = new Uint32Array(kept * 2 + 1);
  const corners = new Uint32Array(cornerCount * 2);
  const cornerSources = new Uint32Array(cornerCount * 2);
  const edgeSources = new Int32Array(cornerCount * 2);
  const list = inChunks(kept, CHUNK / 2, (start, end) => {
    const { faceStarts: oldStarts, corners: old } = mesh;
    for (let face = start, to = faceStarts[start]; face < end; face++) {
      const first = oldStarts[faces[face]];
      const last = oldStarts[faces[face] + 1];
      for (let corner = first, back = first; corner < last; corner++, to++) {
        corners[to] = own[old[corner]];
        cornerSources[to] = edgeSources[to] = corner;
        corners[to + cornerCount] = twin[old[back]];
        cornerSources[to + cornerCount] = back;
        edgeSources[to + cornerCount] = back = last - 1 - (corner - first);
      }
      faceStarts[face + 1] = to;
      faceStarts[face + 1 + kept] = to + cornerCount;
    }
  });
  yield* stage(0, 0.6, list);
  const blendedUvs = mesh.uvs && (yield* stage(0.6, 1, copyUvs(mesh.uvs, cornerSources)));
  const faceSources = new Uint32Array(kept * 2);
  faceSources.set(faces);
  faceSources.set(faces, kept);
  const cornerWeights = mesh.tints && copyWeights(cornerSources);
  return { faceStarts, corners, cornerWeights, blendedUvs, faceSources, edgeSources };
}

function* copyUvs(old: Float32Array, sources: Uint32Array): Job<Float32Array> {
  const uvs = new Float32Array(sources.length * 2);
  yield* inChunks(sources.length, 4 * CHUNK, (start, end) => {
    for (let corner = start; corner < end; corner++) {
      const from = sources[corner] * 2;
      uvs[corner * 2] = old[from];
      uvs[corner * 2 + 1] = old[from + 1];
    }
  });
  return uvs;
}
