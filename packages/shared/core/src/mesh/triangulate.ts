import earcut from 'earcut';
import { finish, inChunks, type Job } from '../jobs/job';
import { faceCount, triangleCount, type MeshGeometry } from './mesh';

const CHUNK = 16_384;
const SMALL_FACES = [new Uint32Array(3), new Uint32Array(6)];

const known = new WeakMap<Uint32Array, Uint32Array>();

/**
 * A mesh's triangles as corner numbers, wound as their faces are. A face of n corners has n - 2, in face order.
 * They are worked out once per `corners` array, so sculpting never flips a diagonal. Do not write to them.
 */
export function triangulate(mesh: MeshGeometry): Uint32Array {
  return known.get(mesh.corners) ?? finish(triangulating(mesh));
}

/** `triangulate` in slices. */
export function* triangulating(mesh: MeshGeometry): Job<Uint32Array> {
  const cached = known.get(mesh.corners);
  if (cached) return cached;
  const triangles = new Uint32Array(triangleCount(mesh) * 3);
  yield* inChunks(faceCount(mesh), CHUNK, (start, end) =>
    splitFaces(mesh, start, end, triangles, firstTriangleOf(mesh, start) * 3),
  );
  known.set(mesh.corners, triangles);
  return triangles;
}

/** The number of a face's first triangle. One face past the last gives the count of triangles. */
export function firstTriangleOf({ faceStarts }: MeshGeometry, face: number): number {
  return faceStarts[face] - 2 * face;
}

/** Whether a quad, whose corners start at `first`, is split from its second corner and not from its first. */
export function isSplitAtSecond(triangles: Uint32Array, face: number, first: number): boolean {
  return triangles[(first - 2 * face) * 3 + 2] > first + 2;
}

/** One face's part of `triangulate`, to be read before the next call. A triangle or a quad needs no other face split. */
export function faceTriangles(mesh: MeshGeometry, face: number): Uint32Array {
  const start = firstTriangleOf(mesh, face);
  const end = firstTriangleOf(mesh, face + 1);
  if (end - start > 2 || known.has(mesh.corners)) return triangulate(mesh).subarray(start * 3, end * 3);
  const triangles = SMALL_FACES[end - start - 1];
  splitFaces(mesh, face, face + 1, triangles, 0);
  return triangles;
}

/** The same triangles as vertex numbers, in a new array. */
export function triangleVertices(mesh: MeshGeometry): Uint32Array {
  const { corners } = mesh;
  if (corners.length === faceCount(mesh) * 3) return corners.slice();
  const triangles = triangulate(mesh);
  const size = triangles.length;
  const vertices = new Uint32Array(size);
  for (let i = 0; i < size; i++) vertices[i] = corners[triangles[i]];
  return vertices;
}

function splitFaces(
  mesh: MeshGeometry,
  start: number,
  end: number,
  triangles: Uint32Array,
  from: number,
): void {
  const { positions, faceStarts, corners } = mesh;
  let at = from;
  for (let face = start, first = faceStarts[start]; face < end; face++) {
    const sides = faceStarts[face + 1] - first;
    if (sides === 3) {
      triangles[at++] = first;
      triangles[at++] = first + 1;
      triangles[at++] = first + 2;
    } else if (sides === 4) {
      const a = corners[first] * 3;
      const b = corners[first + 1] * 3;
      const c = corners[first + 2] * 3;
      const d = corners[first + 3] * 3;
      const x = positions[a];
      const y = positions[a + 1];
      const z = positions[a + 2];
      const bx = positions[b] - x;
      const by = positions[b + 1] - y;
      const bz = positions[b + 2] - z;
      const cx = positions[c] - x;
      const cy = positions[c + 1] - y;
      const cz = positions[c + 2] - z;
      const dx = positions[d] - x;
      const dy = positions[d + 1] - y;
      const dz = positions[d + 2] - z;
      // (b x c) . (c x d) > 0: the halves on either side of the diagonal a-c face the same way.
      const isInside =
        (bx * cx + by * cy + bz * cz) * (cx * dx + cy * dy + cz * dz) >
        (bx * dx + by * dy + bz * dz) * (cx * cx + cy * cy + cz * cz);
      triangles[at++] = first;
      triangles[at++] = first + 1;
      triangles[at++] = isInside ? first + 2 : first + 3;
      triangles[at++] = isInside ? first : first + 1;
      triangles[at++] = first + 2;
      triangles[at++] = first + 3;
    } else {
      const split = splitPolygon(flattenFace(mesh, first, sides));
      for (let i = 0, size = split.length; i < size; i++) triangles[at++] = first + split[i];
    }
    first += sides;
  }
}

/** A face's x, y pairs on the axis plane where it looks largest, running counter-clockwise. */
function flattenFace({ positions, corners }: MeshGeometry, first: number, sides: number): number[] {
  const origin = corners[first] * 3;
  const along = (side: number, axis: number): number =>
    positions[corners[first + side] * 3 + (axis % 3)] - positions[origin + (axis % 3)];
  const areas = [0, 1, 2].map((axis) => {
    let area = 0;
    for (let side = 2; side < sides; side++)
      area +=
        along(side - 1, axis + 1) * along(side, axis + 2) - along(side - 1, axis + 2) * along(side, axis + 1);
    return area;
  });
  const axis = areas.reduce(
    (best, area, index) => (Math.abs(area) > Math.abs(areas[best]) ? index : best),
    0,
  );
  const flip = areas[axis] < 0 ? -1 : 1;
  const points: number[] = [];
  for (let side = 0; side < sides; side++) points.push(along(side, axis + 1) * flip, along(side, axis + 2));
  return points;
}

/**
 * earcut leaves out corners that lie on a straight edge or repeat, and parts of a polygon that crosses itself.
 * Triangles of no area make up the count.
 */
function splitPolygon(points: number[]): number[] {
  const sides = points.length / 2;
  const size = (sides - 2) * 3;
  const triangles = earcut(points);
  if (triangles.length === size) return triangles;
  const used = triangles.length > 0 ? [...new Set(triangles)].sort((a, b) => a - b) : [0, sides - 1];
  used.forEach((from, index) => {
    const to = used[index + 1] ?? used[0] + sides;
    for (let side = from + 1; side < to; side++) triangles.push(from, side % sides, (side + 1) % sides);
  });
  while (triangles.length < size) triangles.push(0);
  return triangles.slice(0, size);
}
