import { stage, type Job } from '../../jobs/job';
import type { Bounds } from '../../math/bounds';
import type { Vec3 } from '../../math/vector';
import { faceCount, type Mesh, type MeshGeometry } from '../mesh';
import { orderSpatially, sortSpatially } from '../spatial-order';
import { cornerTints, cornerUvs, vertexPaint } from './attributes';
import { joinFaces, mendFaces } from './faces';
import { pickRows, renumberByUse, type LooseMesh } from './loose-mesh';
import { mergePoints, recentre, type MergedPoints } from './points';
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
  const { points, origin, bounds } = yield* stage(0, 0.05, recentre(source.points));
  const merge = points.length / 3 > source.corners.length / 2 ? mergeThenSort : sortThenMerge;
  const { positions, vertexOf } = yield* stage(0.05, 0.5, merge(points, bounds));

  let loose = source;
  let geometry: MeshGeometry = {
    positions,
    faceStarts: loose.faceStarts,
    corners: new Uint32Array(loose.corners.length),
  };
  const { repeats, unused } = yield* stage(0.5, 0.65, joinFaces(geometry, loose.corners, vertexOf));
  if (repeats > 0) ({ loose, geometry } = yield* stage(0.65, 0.7, mendFaces(loose, geometry)));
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

/** Sorting brings equal points together, which makes merging them cheap. */
function* sortThenMerge(points: Float32Array, bounds: Bounds): Job<MergedPoints> {
  const sort = yield* stage(0, 0.6, sortSpatially(points, bounds));
  return yield* stage(0.6, 1, mergePoints(points, sort));
}

/** The same result, sooner where faces share few points, since most are gone before the sort. */
function* mergeThenSort(points: Float32Array, bounds: Bounds): Job<MergedPoints> {
  const { positions, vertexOf } = yield* stage(0, 0.6, mergePoints(points));
  // Posing as corners, the points' vertex numbers follow their vertices into the new order.
  const cloud = { positions, faceStarts: new Uint32Array(1), corners: vertexOf };
  const { mesh } = yield* stage(0.6, 1, orderSpatially(cloud, bounds));
  return { positions: mesh.positions, vertexOf: mesh.corners };
}

function* dropUnused(geometry: MeshGeometry): Job<MeshGeometry> {
  const corners = geometry.corners.slice();
  const used = yield* renumberByUse(corners, new Uint32Array(geometry.positions.length / 3));
  if (used.length * 3 === geometry.positions.length) return geometry;
  const positions = yield* pickRows(geometry.positions, 3, used);
  return (yield* orderSpatially({ ...geometry, positions, corners })).mesh;
}
