import { inChunks, stage, type Job } from '../../jobs/job';
import type { Vec3 } from '../../math/vector';
import { faceCount, type Mesh, type MeshGeometry } from '../mesh';
import { orderSpatially } from '../spatial-order';
import { cornerTints, cornerUvs, vertexPaint } from './attributes';
import { CHUNK, pickRows, renumberByUse, type Indexed, type LooseMesh } from './loose-mesh';
import { mergePoints, recentre } from './points';
import { findHardEdges } from './shading';

export interface Welded {
  readonly mesh: Mesh;
  /** Where the mesh's own origin lies among the loose points. */
  readonly origin: Vec3;
  readonly baseColors: Uint8Array | null;
}

/**
 * Joins points at exactly the same position, so that sculpting never tears, and keeps what differed between them
 * on the corners. Null when no face is left.
 */
export function* weld(source: LooseMesh): Job<Welded | null> {
  const { points, origin } = yield* stage(0, 0.05, recentre(source.points));
  const merged = yield* stage(0.05, 0.25, mergePoints(points));
  // Posing as corners, the points' vertex numbers follow their vertices into the new order.
  const cloud = { positions: merged.positions, faceStarts: new Uint32Array(1), corners: merged.vertexOf };
  const { positions, corners: vertexOf } = (yield* stage(0.25, 0.5, orderSpatially(cloud))).mesh;

  let loose = source;
  let geometry: MeshGeometry = {
    positions,
    faceStarts: loose.faceStarts,
    corners: new Uint32Array(loose.corners.length),
  };
  const { repeats, unused } = yield* stage(0.5, 0.65, joinFaces(geometry, loose.corners, vertexOf));
  if (repeats > 0) ({ loose, geometry } = yield* stage(0.65, 0.7, dropRepeats(loose, geometry)));
  if (faceCount(geometry) === 0) return null;
  const isIntact = repeats === 0 && unused === 0;
  if (!isIntact) geometry = yield* stage(0.7, 0.75, dropUnused(geometry));

  const hardEdges = yield* stage(0.75, 0.88, findHardEdges(geometry, loose, isIntact ? vertexOf : null));
  const uvs = loose.uvs && (yield* stage(0.88, 0.95, cornerUvs(loose.uvs)));
  const baseColors =
    loose.paint && (yield* stage(0.95, 0.98, vertexPaint(geometry, loose.corners, loose.paint)));
  const tints =
    loose.tints && !baseColors ? yield* stage(0.98, 1, cornerTints(loose.corners, loose.tints)) : null;
  return { mesh: { ...geometry, uvs, tints, slots: loose.slots, hardEdges }, origin, baseColors };
}

/** Fills in the corners, and counts those that repeat the one before and the vertices that none uses. */
function* joinFaces(
  geometry: MeshGeometry,
  pointOf: Uint32Array,
  vertexOf: Uint32Array,
): Job<{ repeats: number; unused: number }> {
  const isUsed = new Uint8Array(geometry.positions.length / 3);
  const counts = { repeats: 0, unused: isUsed.length };
  yield* inChunks(faceCount(geometry), CHUNK / 2, (start, end) =>
    joinRun(geometry, pointOf, vertexOf, isUsed, counts, start, end),
  );
  return counts;
}

function joinRun(
  { faceStarts, corners }: MeshGeometry,
  pointOf: Uint32Array,
  vertexOf: Uint32Array,
  isUsed: Uint8Array,
  counts: { repeats: number; unused: number },
  start: number,
  end: number,
): void {
  let { repeats, unused } = counts;
  for (let face = start, corner = faceStarts[start]; face < end; face++) {
    const first = corner;
    const last = faceStarts[face + 1];
    let previous = -1;
    for (; corner < last; corner++) {
      const vertex = vertexOf[pointOf[corner]];
      if (vertex === previous) repeats++;
      if (isUsed[vertex] === 0) {
        isUsed[vertex] = 1;
        unused--;
      }
      corners[corner] = previous = vertex;
    }
    if (corners[first] === previous) repeats++;
  }
  counts.repeats = repeats;
  counts.unused = unused;
}

/** Drops each corner that repeats the one before it, and the faces that this leaves with fewer than three. */
function* dropRepeats(
  loose: LooseMesh,
  geometry: MeshGeometry,
): Job<{ loose: LooseMesh; geometry: MeshGeometry }> {
  const { faceStarts, corners } = geometry;
  const cornerList = new Uint32Array(corners.length);
  const faceList = new Uint32Array(faceCount(geometry));
  const starts = new Uint32Array(faceStarts.length);
  let faces = 0;
  yield* inChunks(faceList.length, CHUNK / 2, (start, end) => {
    for (let face = start; face < end; face++) {
      const last = faceStarts[face + 1];
      let count = starts[faces];
      for (let corner = faceStarts[face], previous = corners[last - 1]; corner < last; corner++) {
        if (corners[corner] !== previous) cornerList[count++] = corner;
        previous = corners[corner];
      }
      if (count - starts[faces] < 3) continue;
      faceList[faces++] = face;
      starts[faces] = count;
    }
  });
  const keptFaces = faceList.subarray(0, faces);
  const keptCorners = cornerList.subarray(0, starts[faces]);
  const keptStarts = starts.slice(0, faces + 1);
  const points = yield* pickRows(loose.corners, 1, keptCorners);
  function* keep({ values, rows }: Indexed): Job<Indexed> {
    return { values, rows: rows === loose.corners ? points : yield* pickRows(rows, 1, keptCorners) };
  }
  return {
    geometry: { ...geometry, faceStarts: keptStarts, corners: yield* pickRows(corners, 1, keptCorners) },
    loose: {
      ...loose,
      faceStarts: keptStarts,
      corners: points,
      uvs: loose.uvs && (yield* keep(loose.uvs)),
      normals: loose.normals && (yield* keep(loose.normals)),
      smoothingGroups: loose.smoothingGroups && (yield* pickRows(loose.smoothingGroups, 1, keptFaces)),
      slots: loose.slots && (yield* pickRows(loose.slots, 1, keptFaces)),
    },
  };
}

function* dropUnused(geometry: MeshGeometry): Job<MeshGeometry> {
  const corners = geometry.corners.slice();
  const used = yield* renumberByUse(corners, new Uint32Array(geometry.positions.length / 3));
  if (used.length * 3 === geometry.positions.length) return geometry;
  const positions = yield* pickRows(geometry.positions, 3, used);
  return (yield* orderSpatially({ ...geometry, positions, corners })).mesh;
}
