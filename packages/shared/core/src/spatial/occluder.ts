import { IDENTITY_MATRIX, transformDirection, transformPoint, type Matrix } from '../math/transform';
import { length, lerp, vectorAt, type Vec3 } from '../math/vector';
import type { Ray } from '../math/view';
import { faceCount, type MeshGeometry } from '../mesh/mesh';
import { triangulate } from '../mesh/triangulate';
import { RUN_SHIFT, RUN_SIZE } from '../mesh/vertex-set';
import type { DepthGrid } from './depth-grid';
import { gapAlongRay } from './node-gaps';
import { NODE_SIZE, searchTree, treeOf, type Tree } from './tree';

/** How camera space lands on a depth grid. */
export interface Screen {
  readonly grid: DepthGrid;
  readonly isPerspective: boolean;
  /** The z beyond which things are drawn. */
  readonly nearZ: number;
  /** Cells per unit: at a depth of 1 in perspective, and anywhere otherwise. */
  readonly cellsPerUnit: number;
}

let quads = new Int32Array(1024);

/** A mesh that puts its faces on a depth grid, a run at a time as they are needed. */
export class Occluder {
  private readonly tree: Tree;
  private readonly triangles: Uint32Array;
  private readonly toCamera: Matrix;
  private readonly toLocal: Matrix;
  private readonly screen: Screen;
  /** Per run, where its points start on the grid, plus 1. It is 0 until they are there. */
  private readonly pointStarts: Int32Array;
  /** A byte per node and a bit per face, set once all of it is on the grid. */
  private readonly doneNodes: Uint8Array;
  private readonly doneFaces: Int32Array;
  private hasPointsTooNear = false;

  constructor(mesh: MeshGeometry, toCamera: Matrix, toLocal: Matrix, screen: Screen) {
    this.tree = treeOf(mesh);
    this.triangles = triangulate(mesh);
    this.toCamera = toCamera;
    this.toLocal = toLocal;
    this.screen = screen;
    this.pointStarts = new Int32Array(this.tree.firstLeaf);
    this.doneNodes = new Uint8Array(2 * this.tree.firstLeaf);
    this.doneFaces = new Int32Array((faceCount(mesh) >> 5) + 1);
  }

  /** Adds the faces within `radius` of a line of sight in camera space, up to one length of its direction. */
  addFacesAlong(sight: Ray, radius: number): void {
    const { toLocal: m, doneNodes, tree } = this;
    const ray = {
      origin: transformPoint(m, sight.origin),
      direction: transformDirection(m, sight.direction),
    };
    const margin = (axis: number): number => radius * length([m[axis], m[axis + 4], m[axis + 8]]);
    const gapTo = gapAlongRay(tree, ray, [margin(0), margin(1), margin(2)]);
    const visit = (run: number): number => {
      this.addRun(run);
      let node = tree.firstLeaf + run;
      for (doneNodes[node] = 1; node > 1 && doneNodes[node ^ 1] === 1;) doneNodes[(node >>= 1)] = 1;
      return 1;
    };
    searchTree(tree, (at) => (doneNodes[at / NODE_SIZE] === 1 ? Infinity : gapTo(at)), visit, 1);
  }

  /** Where a vertex starts in the grid's points. Its nearness is NaN if it is too near to be drawn. */
  pointOf(vertex: number): number {
    const run = vertex >> RUN_SHIFT;
    return (this.pointStarts[run] || this.project(run)) - 1 + (vertex & (RUN_SIZE - 1)) * 3;
  }

  private addRun(run: number): void {
    const { tree, triangles, doneFaces, pointStarts } = this;
    const { faceStarts, corners } = tree.mesh;
    const { fanStarts, fans } = tree.topology;
    const shift = RUN_SHIFT;
    const within = RUN_SIZE - 1;
    const end = fanStarts[Math.min(tree.count, (run + 1) << shift)];
    let slot = fanStarts[run << shift];
    if (quads.length < (end - slot) * 4) quads = new Int32Array((end - slot) * 8);
    const found = quads;
    let filled = 0;
    const awkward: number[] = [];
    for (; slot < end; slot++) {
      const face = fans[slot];
      const done = doneFaces[face >> 5];
      if ((done & (1 << face)) !== 0) continue;
      doneFaces[face >> 5] = done | (1 << face);
      const first = faceStarts[face];
      const sides = faceStarts[face + 1] - first;
      if (sides > 4) {
        awkward.push(face);
        continue;
      }
      // A quad starts at an end of its diagonal, and a triangle ends where it began.
      const turned = sides === 4 && triangles[(first - 2 * face) * 3 + 2] !== first + 2 ? 1 : 0;
      for (let side = 0; side < 4; side++) {
        const vertex = corners[first + (side + turned === sides ? 0 : side + turned)];
        const start = pointStarts[vertex >> shift] || this.project(vertex >> shift);
        found[filled + side] = start - 1 + (vertex & within) * 3;
      }
      if (this.hasPointsTooNear && this.isCut(found, filled)) awkward.push(face);
      else filled += 4;
    }
    this.screen.grid.addFaces(found, filled / 4);
    for (let i = 0; i < awkward.length; i++) this.addClipped(awkward[i]);
  }

  private isCut(found: Int32Array, at: number): boolean {
    const { points } = this.screen.grid;
    return found.subarray(at, at + 4).some((point) => Number.isNaN(points[point + 2]));
  }

  /** Adds any face, triangle by triangle, without the part that is too near to be drawn. */
  private addClipped(face: number): void {
    const { positions, faceStarts, corners } = this.tree.mesh;
    const { grid, nearZ } = this.screen;
    const first = (faceStarts[face] - 2 * face) * 3;
    for (let at = first, end = first + (faceStarts[face + 1] - faceStarts[face] - 2) * 3; at < end; at += 3) {
      const ends = [0, 1, 2].map((side) =>
        transformPoint(this.toCamera, vectorAt(positions, corners[this.triangles[at + side]])),
      );
      const kept = ends.flatMap((from, side): Vec3[] => {
        const to = ends[(side + 1) % 3];
        const cut =
          from[2] < nearZ !== to[2] < nearZ ? [lerp(from, to, (nearZ - from[2]) / (to[2] - from[2]))] : [];
        return from[2] < nearZ ? [from, ...cut] : cut;
      });
      if (kept.length === 0) continue;
      const start = projectPoints(this.screen, kept.flat(), 0, kept.length, IDENTITY_MATRIX, Infinity);
      grid.addFaces(Int32Array.of(start, start + 3, start + 6, kept.length === 4 ? start + 9 : start), 1);
    }
  }

  private project(run: number): number {
    const { tree, screen } = this;
    const first = run << RUN_SHIFT;
    const count = Math.min(RUN_SIZE, tree.count - first);
    const start = projectPoints(screen, tree.mesh.positions, first, count, this.toCamera, screen.nearZ);
    const { points } = screen.grid;
    let sum = 0;
    for (let at = start + 2, end = start + count * 3; at < end; at += 3) sum += points[at];
    if (Number.isNaN(sum)) this.hasPointsTooNear = true;
    return (this.pointStarts[run] = start + 1);
  }
}

/** Puts points on the grid, and returns where the first starts. Those in front of `nearZ` get a nearness of NaN. */
function projectPoints(
  { grid, isPerspective, cellsPerUnit }: Screen,
  positions: ArrayLike<number>,
  first: number,
  count: number,
  toCamera: Matrix,
  nearZ: number,
): number {
  const start = grid.addPoints(count);
  const { points } = grid;
  const { 0: xx, 1: xy, 2: xz, 4: yx, 5: yy, 6: yz, 8: zx, 9: zy, 10: zz, 12: tx, 13: ty, 14: tz } = toCamera;
  for (let at = first * 3, to = start, end = start + count * 3; to < end; at += 3, to += 3) {
    const x = positions[at];
    const y = positions[at + 1];
    const z = positions[at + 2];
    const depth = xz * x + yz * y + zz * z + tz;
    const zoom = isPerspective ? cellsPerUnit / -depth : cellsPerUnit;
    points[to] = (xx * x + yx * y + zx * z + tx) * zoom;
    points[to + 1] = (xy * x + yy * y + zy * z + ty) * zoom;
    points[to + 2] = depth >= nearZ ? NaN : isPerspective ? -1 / depth : depth;
  }
  return start;
}
