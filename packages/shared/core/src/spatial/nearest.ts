import type { Vec3 } from '../math/vector';
import type { MeshGeometry } from '../mesh/mesh';
import { faceTriangles } from '../mesh/triangulate';
import { RUN_SHIFT, RUN_SIZE } from '../mesh/vertex-set';
import { gapFromPoint } from './node-gaps';
import { toSurfacePoint, type SurfacePoint } from './surface-point';
import { NODE_SIZE, searchTree, treeOf, type Tree } from './tree';

const RUN_GAPS = new Float64Array(RUN_SIZE);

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
  searchTree(tree, gapFromPoint(tree, point, [1, 1, 1]), (run) => searchRun(search, run), search.gap);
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
  const a = corners[first] * 3;
  const b = corners[second] * 3;
  const c = corners[third] * 3;
  const bx = positions[b] - positions[a];
  const by = positions[b + 1] - positions[a + 1];
  const bz = positions[b + 2] - positions[a + 2];
  const cx = positions[c] - positions[a];
  const cy = positions[c + 1] - positions[a + 1];
  const cz = positions[c + 2] - positions[a + 2];
  const px = search.point[0] - positions[a];
  const py = search.point[1] - positions[a + 1];
  const pz = search.point[2] - positions[a + 2];
  const bb = bx * bx + by * by + bz * bz;
  const bc = bx * cx + by * cy + bz * cz;
  const cc = cx * cx + cy * cy + cz * cz;
  const pb = px * bx + py * by + pz * bz;
  const pc = px * cx + py * cy + pz * cz;
  const area = bb * cc - bc * bc;
  const footU = (cc * pb - bc * pc) / area;
  const footV = (bb * pc - bc * pb) / area;
  const isOver = footU >= 0 && footV >= 0 && footU + footV <= 1;
  // Unless the point is over the triangle, the nearest place is on one of its three edges.
  for (let edge = isOver ? 3 : 0, last = isOver ? 3 : 2; edge <= last; edge++) {
    let along = edge === 0 ? pb / bb : edge === 1 ? pc / cc : (pc - pb + bb - bc) / (bb - 2 * bc + cc);
    along = along > 1 ? 1 : along > 0 ? along : 0;
    const u = isOver ? footU : edge === 0 ? along : edge === 1 ? 0 : 1 - along;
    const v = isOver ? footV : edge === 0 ? 0 : along;
    const dx = px - u * bx - v * cx;
    const dy = py - u * by - v * cy;
    const dz = pz - u * bz - v * cz;
    const gap = dx * dx + dy * dy + dz * dz;
    if (gap >= search.gap) continue;
    search.gap = gap;
    search.place = { face, corners: [first, second, third], weights: [1 - u - v, u, v] };
  }
}
