import { length, scale } from '../math/vector';
import type { Ray } from '../math/view';
import type { MeshGeometry } from '../mesh/mesh';
import { faceTriangles } from '../mesh/triangulate';
import { RUN_SHIFT, RUN_SIZE } from '../mesh/vertex-set';
import { gapAlongRay } from './node-gaps';
import { toSurfacePoint, type SurfacePoint } from './surface-point';
import { NODE_SIZE, searchTree, treeOf, type Tree } from './tree';

/** Triangles overlap by this share of their size, so that no ray slips between two of them. */
const OVERLAP = 1e-7;

/** The first face that a ray meets, from either side. Distances are in lengths of the ray's direction. */
export function raycast(mesh: MeshGeometry, ray: Ray, farthest = Infinity): SurfacePoint | null {
  return raycastTree(treeOf(mesh), ray, farthest);
}

/** The ray passes through the `ignored` face. */
export function raycastTree(tree: Tree, ray: Ray, farthest = Infinity, ignored = -1): SurfacePoint | null {
  const { fanStarts, fans } = tree.topology;
  const line = { origin: ray.origin, direction: scale(ray.direction, 1 / length(ray.direction)) };
  const tried = new Set<number>().add(ignored);
  let nearest: SurfacePoint | null = null;
  let limit = farthest;
  const tryFacesOf = (vertex: number): void => {
    for (let slot = fanStarts[vertex], end = fanStarts[vertex + 1]; slot < end; slot++) {
      const face = fans[slot];
      if (tried.has(face)) continue;
      tried.add(face);
      nearest = hitFace(tree.mesh, face, ray, limit) ?? nearest;
      if (nearest) limit = nearest.distance;
    }
  };
  const visit = (run: number): number => {
    forVerticesNear(tree, run, line, tryFacesOf);
    return limit;
  };
  searchTree(tree, gapAlongRay(tree, ray), visit, limit);
  return nearest;
}

/** Calls `found` with a vertex of each of a run's faces that a line, of unit direction, may meet. */
function forVerticesNear(tree: Tree, run: number, line: Ray, found: (vertex: number) => void): void {
  const { positions } = tree.mesh;
  const reach = tree.nodes[(tree.firstLeaf + run) * NODE_SIZE + 6];
  // Any two sides of a triangle are the diameters of two discs that cover it, and each point of such a disc is this
  // near to an end of its side.
  const squaredReach = (reach * reach) / 2;
  const { 0: originX, 1: originY, 2: originZ } = line.origin;
  const { 0: alongX, 1: alongY, 2: alongZ } = line.direction;
  const start = run << RUN_SHIFT;
  for (let at = start * 3, end = Math.min(tree.count, start + RUN_SIZE) * 3; at < end; at += 3) {
    const x = positions[at] - originX;
    const y = positions[at + 1] - originY;
    const z = positions[at + 2] - originZ;
    const along = x * alongX + y * alongY + z * alongZ;
    if (x * x + y * y + z * z - along * along <= squaredReach) found(at / 3);
  }
}

/** Where a ray first meets one face, if that is before `farthest`. */
function hitFace(mesh: MeshGeometry, face: number, ray: Ray, farthest: number): SurfacePoint | null {
  const { positions, corners } = mesh;
  const { 0: originX, 1: originY, 2: originZ } = ray.origin;
  const { 0: alongX, 1: alongY, 2: alongZ } = ray.direction;
  const triangles = faceTriangles(mesh, face);
  let hit: SurfacePoint | null = null;
  for (let i = 0, size = triangles.length; i < size; i += 3) {
    const a = corners[triangles[i]] * 3;
    const b = corners[triangles[i + 1]] * 3;
    const c = corners[triangles[i + 2]] * 3;
    const ax = positions[a];
    const ay = positions[a + 1];
    const az = positions[a + 2];
    const bx = positions[b] - ax;
    const by = positions[b + 1] - ay;
    const bz = positions[b + 2] - az;
    const cx = positions[c] - ax;
    const cy = positions[c + 1] - ay;
    const cz = positions[c + 2] - az;
    const px = alongY * cz - alongZ * cy;
    const py = alongZ * cx - alongX * cz;
    const pz = alongX * cy - alongY * cx;
    const determinant = bx * px + by * py + bz * pz;
    const x = originX - ax;
    const y = originY - ay;
    const z = originZ - az;
    const u = (x * px + y * py + z * pz) / determinant;
    if (!(u >= -OVERLAP && u <= 1 + OVERLAP)) continue;
    const qx = y * bz - z * by;
    const qy = z * bx - x * bz;
    const qz = x * by - y * bx;
    const v = (alongX * qx + alongY * qy + alongZ * qz) / determinant;
    const distance = (cx * qx + cy * qy + cz * qz) / determinant;
    if (v < -OVERLAP || u + v > 1 + OVERLAP || distance < 0 || distance >= (hit?.distance ?? farthest))
      continue;
    const hitCorners = [triangles[i], triangles[i + 1], triangles[i + 2]] as const;
    hit = toSurfacePoint(mesh, { distance, face, corners: hitCorners, weights: [1 - u - v, u, v] });
  }
  return hit;
}
