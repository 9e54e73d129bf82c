import { cross, normalize, subtract, vectorAt, type Vec3 } from '../math/vector';
import type { MeshGeometry } from '../mesh/mesh';

/** A place on a mesh, in the mesh's own space. */
export interface SurfacePoint {
  readonly point: Vec3;
  /** The outward unit normal of the triangle there. */
  readonly normal: Vec3;
  readonly distance: number;
  readonly face: number;
  /** The corners of the face's triangle there. */
  readonly corners: Vec3;
  /** Their shares of the point, which sum to 1. */
  readonly weights: Vec3;
}

export function toSurfacePoint(
  mesh: MeshGeometry,
  place: Omit<SurfacePoint, 'point' | 'normal'>,
): SurfacePoint {
  const { corners, weights, face, distance } = place;
  const a = vectorAt(mesh.positions, mesh.corners[corners[0]]);
  const toB = subtract(vectorAt(mesh.positions, mesh.corners[corners[1]]), a);
  const toC = subtract(vectorAt(mesh.positions, mesh.corners[corners[2]]), a);
  const along = (axis: number): number => a[axis] + toB[axis] * weights[1] + toC[axis] * weights[2];
  const point: Vec3 = [along(0), along(1), along(2)];
  return { point, normal: normalize(cross(toB, toC)), distance, face, corners, weights };
}
