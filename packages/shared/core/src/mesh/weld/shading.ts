import { inChunks, stage, type Job } from '../../jobs/job';
import { faceAreaVector } from '../face-measures';
import { faceCount, faceVertices, packFaces, vertexCount, type MeshGeometry } from '../mesh';
import { CHUNK, type Indexed, type LooseMesh } from './loose-mesh';
import { markEdges, type EdgeTest } from './mark-edges';

const squaredCosine = (degrees: number): number => Math.cos((degrees * Math.PI) / 180) ** 2;

/** Normals closer than this differ only by rounding. */
const SAME_NORMAL = squaredCosine(1);
/** Without normals, faces that meet at more than this angle keep their edge. */
const SAME_SURFACE = squaredCosine(40);
/** A mesh with more vertices than this, and a smaller share of sharp edges, is organic: those edges are noise. */
const DENSE_VERTICES = 1000;
const CREASED_SHARE = 0.02;
const PATCHES = 24;
const PATCH_VERTICES = 16;

/**
 * The edges across which the file's shading breaks: by its normals, else its smoothing groups, else by angle.
 * `vertexOf` gives each point's vertex, when every point has one.
 */
export function* findHardEdges(
  geometry: MeshGeometry,
  loose: LooseMesh,
  vertexOf: Uint32Array | null,
): Job<Uint8Array | null> {
  const { normals, smoothingGroups: groups } = loose;
  if (normals) return yield* byNormals(geometry, normals, normals.rows === loose.corners ? vertexOf : null);
  if (groups === 'none') return yield* unsmoothed(geometry);
  return yield* groups ? byGroups(geometry, groups) : byAngle(geometry);
}

const allOf = (count: number): Uint8Array => new Uint8Array(count).fill(1);

function* byNormals(
  geometry: MeshGeometry,
  normals: Indexed,
  vertexOfRow: Uint32Array | null,
): Job<Uint8Array | null> {
  const { values, rows } = normals;
  const isOneEach = vertexOfRow?.length === vertexCount(geometry);
  if (isOneEach && !(yield* lacksAny(values))) return null;
  const isSplit = new Uint8Array(vertexCount(geometry));
  const firstRows = new Uint32Array(isSplit.length);
  const users = vertexOfRow ?? geometry.corners;
  let splits = 0;
  yield* inChunks(users.length, CHUNK / 2, (start, end) => {
    splits += markSplits(users, vertexOfRow ? null : rows, values, firstRows, isSplit, start, end);
  });
  if (splits === 0) return null;
  if (splits > isSplit.length / 2 && (yield* isFaceted(geometry, normals))) return allOf(rows.length);

  const meetSharply = angleTest(geometry);
  const isSharp: EdgeTest = (faceA, lowA, highA, faceB, lowB, highB) => {
    if (
      pointAlike(values, rows[lowA], rows[lowB], SAME_NORMAL) &&
      pointAlike(values, rows[highA], rows[highB], SAME_NORMAL)
    )
      return false;
    return isMissing(values, rows[lowA]) || isMissing(values, rows[lowB]) ? meetSharply(faceA, faceB) : true;
  };
  return yield* stage(0.2, 1, markEdges(geometry, isSplit, isSharp));
}

function* lacksAny(normals: Float32Array): Job<boolean> {
  let found = false;
  yield* inChunks(normals.length / 3, 2 * CHUNK, (start, end) => {
    const values = normals;
    for (let row = start; row < end; row++) {
      const x = values[row * 3];
      if (!(x * x > 0) && isMissing(values, row)) found = true;
    }
  });
  return found;
}

/** Marks and counts the vertices that have several normals, or none. With no `rows`, user i has row i. */
function markSplits(
  users: Uint32Array,
  rows: Uint32Array | null,
  values: Float32Array,
  firstRows: Uint32Array,
  isSplit: Uint8Array,
  start: number,
  end: number,
): number {
  let splits = 0;
  for (let i = start; i < end; i++) {
    const vertex = users[i];
    const row = rows === null ? i : rows[i];
    const first = firstRows[vertex] - 1;
    if (first === row) continue;
    if (first < 0) {
      firstRows[vertex] = row + 1;
      const x = values[row * 3];
      if (x > 0 || x < 0 || !isMissing(values, row)) continue;
    } else if (isSplit[vertex] === 1 || pointAlike(values, first, row, SAME_NORMAL)) continue;
    isSplit[vertex] = 1;
    splits++;
  }
  return splits;
}

/** Whether each face has one normal at all its corners. */
function* isFaceted(geometry: MeshGeometry, { values, rows }: Indexed): Job<boolean> {
  const { faceStarts } = geometry;
  let isFlat = true;
  yield* inChunks(faceCount(geometry), CHUNK / 4, (start, end) => {
    for (let face = start; face < end && isFlat; face++) {
      const first = rows[faceStarts[face]];
      for (let corner = faceStarts[face] + 1, last = faceStarts[face + 1]; corner < last; corner++) {
        if (rows[corner] !== first && !pointAlike(values, first, rows[corner], SAME_NORMAL))
          isFlat &&= isMissing(values, first);
      }
    }
  });
  return isFlat;
}

function* byGroups(geometry: MeshGeometry, groups: Uint32Array): Job<Uint8Array | null> {
  const { faceStarts, corners } = geometry;
  let isOneGroup = true;
  yield* inChunks(groups.length, 4 * CHUNK, (start, end) => {
    for (let face = start; face < end && isOneGroup; face++) isOneGroup = groups[face] === groups[0];
  });
  if (isOneGroup) return groups[0] === 0 ? yield* unsmoothed(geometry) : null;

  const isBorder = new Uint8Array(vertexCount(geometry));
  const lastGroups = new Uint32Array(isBorder.length);
  yield* inChunks(groups.length, CHUNK / 2, (start, end) => {
    for (let face = start; face < end; face++) {
      const group = groups[face];
      for (let corner = faceStarts[face], last = faceStarts[face + 1]; corner < last; corner++) {
        const vertex = corners[corner];
        if (lastGroups[vertex] === group && group !== 0) continue;
        if (lastGroups[vertex] !== 0 || group === 0) isBorder[vertex] = 1;
        lastGroups[vertex] = group;
      }
    }
  });
  const isSharp: EdgeTest = (a, _lowA, _highA, b) => groups[a] !== groups[b] || groups[a] === 0;
  return yield* stage(0.2, 1, markEdges(geometry, isBorder, isSharp));
}

/** No smoothing at all is a low-poly model's style, but in a scan it is only the format's default. */
function* unsmoothed(geometry: MeshGeometry): Job<Uint8Array | null> {
  return vertexCount(geometry) > DENSE_VERTICES ? yield* byAngle(geometry) : allOf(geometry.corners.length);
}

function* byAngle(geometry: MeshGeometry): Job<Uint8Array | null> {
  const count = vertexCount(geometry);
  if (count > DENSE_VERTICES && !(yield* stage(0, 0.2, isCreased(geometry)))) return null;
  const meetSharply = angleTest(geometry);
  return yield* stage(
    0.2,
    1,
    markEdges(geometry, allOf(count), (a, _low, _high, b) => meetSharply(a, b)),
  );
}

/** Judges from a few patches, which spares a scan the cost of measuring every edge. */
function* isCreased(geometry: MeshGeometry): Job<boolean> {
  const isSampled = new Uint8Array(vertexCount(geometry));
  // Vertices with near numbers lie near each other. Golden-ratio steps fall in with no grid.
  for (let patch = 0; patch < PATCHES; patch++) {
    const first = Math.floor(((patch * 0.6180339887) % 1) * isSampled.length);
    isSampled.fill(1, first, first + PATCH_VERTICES);
  }
  const faces: number[][] = [];
  yield* inChunks(faceCount(geometry), 2 * CHUNK, (start, end) =>
    listSampled(geometry, isSampled, faces, start, end),
  );
  const sample = { positions: geometry.positions, ...packFaces(faces) };
  const meetSharply = angleTest(sample);
  let [edges, sharp] = [0, 0];
  yield* markEdges(sample, isSampled, (a, _low, _high, b) => {
    edges++;
    if (meetSharply(a, b)) sharp++;
    return false;
  });
  return sharp >= CREASED_SHARE * edges;
}

function listSampled(
  geometry: MeshGeometry,
  isSampled: Uint8Array,
  faces: number[][],
  start: number,
  end: number,
): void {
  const { faceStarts, corners } = geometry;
  for (let face = start; face < end; face++)
    if (isSampled[corners[faceStarts[face]]]) faces.push(faceVertices(geometry, face));
}

/** Whether two faces meet at a sharp angle. A face with no area meets none sharply. */
function angleTest(geometry: MeshGeometry): (a: number, b: number) => boolean {
  const normals = new Float64Array(faceCount(geometry) * 3);
  const isMeasured = new Uint8Array(faceCount(geometry));
  const measure = (face: number): void => {
    const area = faceAreaVector(geometry, face);
    normals[face * 3] = area[0];
    normals[face * 3 + 1] = area[1];
    normals[face * 3 + 2] = area[2];
    isMeasured[face] = 1;
  };
  return (a, b) => {
    if (isMeasured[a] === 0) measure(a);
    if (isMeasured[b] === 0) measure(b);
    return !pointAlike(normals, a, b, SAME_SURFACE) && !isMissing(normals, a) && !isMissing(normals, b);
  };
}

function pointAlike(vectors: ArrayLike<number>, a: number, b: number, leastSquaredCosine: number): boolean {
  const ax = vectors[a * 3];
  const ay = vectors[a * 3 + 1];
  const az = vectors[a * 3 + 2];
  const bx = vectors[b * 3];
  const by = vectors[b * 3 + 1];
  const bz = vectors[b * 3 + 2];
  const dot = ax * bx + ay * by + az * bz;
  return (
    dot > 0 && dot * dot >= leastSquaredCosine * (ax * ax + ay * ay + az * az) * (bx * bx + by * by + bz * bz)
  );
}

/** True for the zero vector, and for one that is not a number. */
function isMissing(vectors: ArrayLike<number>, row: number): boolean {
  const x = vectors[row * 3];
  const y = vectors[row * 3 + 1];
  const z = vectors[row * 3 + 2];
  return !(x * x + y * y + z * z > 0);
}
