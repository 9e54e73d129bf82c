import { inChunks, type Job } from '../../jobs/job';
import { faceCount, triangleCount, vertexCount, type MeshGeometry } from '../mesh';
import { triangulate } from '../triangulate';
import { CHUNK, pickRows, type Indexed, type LooseMesh } from './loose-mesh';

interface Faults {
  /** Not 0 when some face uses a vertex twice. */
  repeats: number;
  /** How many vertices no face uses. */
  unused: number;
}

/** Per vertex, 0 until a face uses it, and then one more than such a face's number. */
type Users = Uint32Array;

/** Fills in the geometry's corners with the vertex of each corner's point. */
export function* joinFaces(geometry: MeshGeometry, pointOf: Uint32Array, vertexOf: Uint32Array): Job<Faults> {
  const users = new Uint32Array(vertexCount(geometry));
  const faults = { repeats: 0, unused: users.length };
  const join = pointOf.length === 3 * faceCount(geometry) ? joinTriangles : joinPolygons;
  yield* inChunks(faceCount(geometry), CHUNK / 2, (start, end) =>
    join(geometry, pointOf, vertexOf, users, faults, start, end),
  );
  return faults;
}

function joinPolygons(
  { faceStarts, corners }: MeshGeometry,
  pointOf: Uint32Array,
  vertexOf: Uint32Array,
  users: Users,
  faults: Faults,
  start: number,
  end: number,
): void {
  let { repeats, unused } = faults;
  for (let user = start + 1, corner = faceStarts[start]; user <= end; user++) {
    for (const last = faceStarts[user]; corner < last; corner++) {
      const vertex = (corners[corner] = vertexOf[pointOf[corner]]);
      const lastUser = users[vertex];
      if (lastUser === 0) unused--;
      else if (lastUser === user) repeats++;
      users[vertex] = user;
    }
  }
  Object.assign(faults, { repeats, unused });
}

/** The same in half the time, for what is the longest loop of a glTF's import. */
const joinTriangles: typeof joinPolygons = ({ corners }, pointOf, vertexOf, users, faults, start, end) => {
  let { repeats, unused } = faults;
  for (let corner = start * 3, last = end * 3; corner < last; corner++) {
    const a = (corners[corner] = vertexOf[pointOf[corner]]);
    const b = (corners[++corner] = vertexOf[pointOf[corner]]);
    const c = (corners[++corner] = vertexOf[pointOf[corner]]);
    if (a === b || b === c || c === a) repeats++;
    if (!users[a]) unused -= users[a] = 1;
    if (!users[b]) unused -= users[b] = 1;
    if (!users[c]) unused -= users[c] = 1;
  }
  Object.assign(faults, { repeats, unused });
};

/** The faces that are kept, as lists of old corners and old faces. */
interface Kept {
  readonly corners: Uint32Array;
  readonly faces: Uint32Array;
  readonly faceStarts: Uint32Array;
  count: number;
}

/**
 * Leaves no face that uses a vertex twice. A corner that repeats the one before it is dropped, with any face that
 * this collapses. A polygon that touches itself, as one with a hole does, is cut into triangles.
 */
export function* mendFaces(
  loose: LooseMesh,
  geometry: MeshGeometry,
): Job<{ loose: LooseMesh; geometry: MeshGeometry }> {
  const most = triangleCount(geometry);
  const kept = {
    corners: new Uint32Array(most * 3),
    faces: new Uint32Array(most),
    faceStarts: new Uint32Array(most + 1),
    count: 0,
  };
  const users = new Uint32Array(vertexCount(geometry));
  yield* inChunks(faceCount(geometry), CHUNK / 4, (start, end) =>
    keepFaces(geometry, users, kept, start, end),
  );

  const faces = kept.faces.subarray(0, kept.count);
  const faceStarts = kept.faceStarts.slice(0, kept.count + 1);
  const corners = kept.corners.subarray(0, faceStarts[kept.count]);
  const points = yield* pickRows(loose.corners, 1, corners);
  const groups = loose.smoothingGroups;
  function* keep({ values, rows }: Indexed): Job<Indexed> {
    return { values, rows: rows === loose.corners ? points : yield* pickRows(rows, 1, corners) };
  }
  return {
    geometry: { ...geometry, faceStarts, corners: yield* pickRows(geometry.corners, 1, corners) },
    loose: {
      ...loose,
      faceStarts,
      corners: points,
      uvs: loose.uvs && (yield* keep(loose.uvs)),
      normals: loose.normals && (yield* keep(loose.normals)),
      smoothingGroups: groups instanceof Uint32Array ? yield* pickRows(groups, 1, faces) : groups,
      slots: loose.slots && (yield* pickRows(loose.slots, 1, faces)),
    },
  };
}

function keepFaces(geometry: MeshGeometry, users: Users, kept: Kept, start: number, end: number): void {
  const { faceStarts, corners } = geometry;
  const list = kept.corners;
  for (let face = start; face < end; face++) {
    const last = faceStarts[face + 1];
    const first = kept.faceStarts[kept.count];
    const isTriangle = last - faceStarts[face] === 3;
    let size = first;
    let touchesItself = false;
    for (let corner = faceStarts[face], previous = corners[last - 1]; corner < last; corner++) {
      const vertex = corners[corner];
      if (vertex === previous) continue;
      list[size++] = corner;
      previous = vertex;
      if (isTriangle) continue;
      if (users[vertex] === face + 1) touchesItself = true;
      users[vertex] = face + 1;
    }
    if (touchesItself) keepAsTriangles(geometry, face, list.slice(first, size), kept);
    else if (size - first >= 3) {
      kept.faces[kept.count] = face;
      kept.faceStarts[++kept.count] = size;
    }
  }
}

function keepAsTriangles(geometry: MeshGeometry, face: number, outline: Uint32Array, kept: Kept): void {
  const corners = outline.map((corner) => geometry.corners[corner]);
  const sides = triangulate({
    positions: geometry.positions,
    faceStarts: Uint32Array.of(0, outline.length),
    corners,
  });
  for (let i = 0; i < sides.length; i += 3) {
    const triangle = sides.slice(i, i + 3);
    if (new Set(triangle.map((side) => corners[side])).size < 3) continue;
    const first = kept.faceStarts[kept.count];
    kept.corners.set(
      triangle.map((side) => outline[side]),
      first,
    );
    kept.faces[kept.count] = face;
    kept.faceStarts[++kept.count] = first + 3;
  }
}
