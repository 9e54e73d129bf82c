import type { Vec3 } from '../math/vector';
import type { MeshGeometry } from '../mesh/mesh';
import { faceTriangles } from '../mesh/triangulate';
import { RUN_SHIFT, RUN_SIZE } from '../mesh/vertex-set';
import { gapFromPoint } from './node-gaps';
import { toSurfacePoint, type SurfacePoint } from './surface-point';
import { NODE_SIZE, searchTree, treeOf, type Tree } from './tree';
import { gapToTriangle } from './triangle';

const RUN_GAPS = new Float64Array(RUN_SIZE);
const SHARES = new Float64Array(2);

interface Search {
  readonly tree: Tree;
  readonly point: Vec3;
  readonly tried: Set<number>;
  /** Squared, to the nearest place so far. */
  gap: number;
  place: Pick<SurfacePoint, 'face' | 'corners' | 'weights'> | null;
}

/** The closest place on a mesh's faces. Null when there is none within `farthest`. */
export function nearestOnSurface(mesh: MeshGeometry, point: Vec3, farthest = Infinity): SurfacePoint | null {
  const tree = treeOf(mesh);
  const search: Search = { tree, point, tried: new Set(), gap: farthest * farthest, place: null };
  searchTree(tree, gapFromPoint(tree, point), (run) => searchRun(search, run), search.gap);
  if (!search.place) return null;
  const { face, corners, weights } = search.place;
  return toSurfacePoint(mesh, { face, corners, weights, distance: Math.sqrt(search.gap) });
}

/** Tries the run's nearest vertex first, which rules out most of the others. */
function searchRun(search: Search, run: number): number {
  const { nodes, firstLeaf, mesh, count } = search.tree;
  const { positions } = mesh;
  const { 0: x, 1: y, 2: z } = search.point;
  const reach = nodes[(firstLeaf + run) * NODE_SIZE + 6];
  const start = run << RUN_SHIFT;
  const size = Math.min(RUN_SIZE, count - start);
  const gaps = RUN_GAPS;
  let nearest = 0;
  for (let i = 0, at = start * 3; i < size; i++, at += 3) {
    const dx = positions[at] - x;
    const dy = positions[at + 1] - y;
    const dz = positions[at + 2] - z;
    gaps[i] = dx * dx + dy * dy + dz * dz;
    if (gaps[i] < gaps[nearest]) nearest = i;
  }
  // The nearest point of a face is the foot of a perpendicular, so Pythagoras bounds the distance to its vertex.
  if (gaps[nearest] > search.gap + reach * reach) return search.gap;
  searchFan(search, start + nearest);
  const limit = search.gap + reach * reach;
  for (let i = 0; i < size; i++) if (gaps[i] <= limit) searchFan(search, start + i);
  return search.gap;
}

function searchFan(search: Search, vertex: number): void {
  const { fanStarts, fans } = search.tree.topology;
  for (let slot = fanStarts[vertex], end = fanStarts[vertex + 1]; slot < end; slot++) {
    const face = fans[slot];
    if (search.tried.has(face)) continue;
    search.tried.add(face);
    const triangles = faceTriangles(search.tree.mesh, face);
    for (let i = 0, size = triangles.length; i < size; i += 3)
      searchTriangle(search, face, triangles[i], triangles[i + 1], triangles[i + 2]);
  }
}

function searchTriangle(search: Search, face: number, first: number, second: number, third: number): void {
  const { positions, corners } = search.tree.mesh;
  const { 0: x, 1: y, 2: z } = search.point;
  const gap = gapToTriangle(positions, corners[first], corners[second], corners[third], x, y, z, SHARES);
  if (gap >= search.gap) return;
  const { 0: u, 1: v } = SHARES;
  search.gap = gap;
  search.place = { face, corners: [first, second, third], weights: [1 - u - v, u, v] };
}
