import { stage, type Job } from '../../jobs/job';
import type { Vec3 } from '../../math/vector';
import { faceCount, type Mesh, type MeshGeometry } from '../mesh';
import { orderSpatially } from '../spatial-order';
import { cornerTints, cornerUvs, vertexPaint } from './attributes';
import { joinFaces, mendFaces } from './faces';
import { pickRows, renumberByUse, type LooseMesh } from './loose-mesh';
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
  const { points, origin, bounds } = yield* stage(0, 0.05, recentre(source.points));
  const merged = yield* stage(0.05, 0.25, mergePoints(points));
  // Posing as corners, the points' vertex numbers follow their vertices into the new order.
  const cloud = { positions: merged.positions, faceStarts: new Uint32Array(1), corners: merged.vertexOf };
  const { positions, corners: vertexOf } = (yield* stage(0.25, 0.5, orderSpatially(cloud, bounds))).mesh;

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

function* dropUnused(geometry: MeshGeometry): Job<MeshGeometry> {
  const corners = geometry.corners.slice();
  const used = yield* renumberByUse(corners, new Uint32Array(geometry.positions.length / 3));
  if (used.length * 3 === geometry.positions.length) return geometry;
  const positions = yield* pickRows(geometry.positions, 3, used);
  return (yield* orderSpatially({ ...geometry, positions, corners })).mesh;
}
