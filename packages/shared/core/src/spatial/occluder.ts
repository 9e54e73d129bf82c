import { IDENTITY_MATRIX, transformPoint, type Matrix } from '../math/transform';
import { lerp, vectorAt, type Vec3 } from '../math/vector';
import type { Ray } from '../math/view';
import { faceCount, type MeshGeometry } from '../mesh/mesh';
import { isSplitAtSecond, triangulate } from '../mesh/triangulate';
import { RUN_SHIFT, RUN_SIZE } from '../mesh/vertex-set';
import { beamAround, runsInBeam } from './beam';
import type { DepthGrid } from './depth-grid';
import { treeOf, type Tree } from './tree';

/** How camera space lands on a depth grid. */
export interface Screen {
  readonly grid: DepthGrid;
  readonly isPerspective: boolean;
  /** The z beyond which things are drawn. */
  readonly nearZ: number;
  /** Cells per unit: at a depth of 1 in perspective, and anywhere otherwise. */
  readonly cellsPerUnit: number;
}

let claimed = new Int32Array(256);
let quads = new Int32Array(1024);

/** A mesh that puts its faces on a depth grid, a run at a time as they are needed. */
export class Occluder {
  private readonly tree: Tree;
  private readonly triangles: Uint32Array;
  private readonly toCamera: Matrix;
  private readonly toLocal: Matrix;
  private readonly screen: Screen;
  /** Per run, its `offsetOf`, or 0 until its points are on the grid. */
  private readonly offsets: Int32Array;
  /** Per node and per face, 1 once all of it is on the grid. */
  private readonly doneNodes: Uint8Array;
  private readonly doneFaces: Uint8Array;

  constructor(mesh: MeshGeometry, toCamera: Matrix, toLocal: Matrix, screen: Screen) {
    this.tree = treeOf(mesh);
    this.triangles = triangulate(mesh);
    this.toCamera = toCamera;
    this.toLocal = toLocal;
    this.screen = screen;
    this.offsets = new Int32Array(this.tree.firstLeaf);
    this.doneNodes = new Uint8Array(2 * this.tree.firstLeaf);
    this.doneFaces = new Uint8Array(faceCount(mesh));
  }

  /** Adds the faces within `radius` of a line of sight in camera space, up to one length of its direction. */
  addFacesAlong(sight: Ray, radius: number): void {
    const { doneNodes, tree } = this;
    runsInBeam(tree, beamAround(sight, radius, this.toLocal), doneNodes).forEach((run) => {
      this.addRun(run);
      let node = tree.firstLeaf + run;
      for (doneNodes[node] = 1; node > 1 && doneNodes[node ^ 1] === 1;) doneNodes[(node >>= 1)] = 1;
    });
  }

  /** A vertex of the run starts this far beyond three times its number in the grid's points. */
  offsetOf(run: number): number {
    return this.offsets[run] || this.project(run);
  }

  private addRun(run: number): void {
    const { tree, triangles, offsets } = this;
    const { grid } = this.screen;
    const { faceStarts, corners } = tree.mesh;
    const shift = RUN_SHIFT;
    const count = this.claimFaces(run);
    const faces = claimed;
    const found = quads;
    let filled = 0;
    const awkward: number[] = [];
    for (let i = 0; i < count; i += 1) {
      const face = faces[i];
      const first = faceStarts[face];
      const sides = faceStarts[face + 1] - first;
      // A quad starts at an end of its diagonal, and a triangle ends where it began.
      const isTurned = sides > 3 && isSplitAtSecond(triangles, face, first);
      const a = corners[isTurned ? first + 1 : first];
      const b = corners[isTurned ? first + 2 : first + 1];
      const c = corners[isTurned ? first + 3 : first + 2];
      const d = corners[isTurned || sides < 4 ? first : first + 3];
      found[filled] = (offsets[a >> shift] || this.project(a >> shift)) + a * 3;
      found[filled + 1] = (offsets[b >> shift] || this.project(b >> shift)) + b * 3;
      found[filled + 2] = (offsets[c >> shift] || this.project(c >> shift)) + c * 3;
      found[filled + 3] = (offsets[d >> shift] || this.project(d >> shift)) + d * 3;
      if (sides > 4 || (grid.hasPointsTooNear && this.isCut(found, filled))) awkward.push(face);
      else filled += 4;
    }
    grid.addFaces(found, filled / 4);
    for (let i = 0; i < awkward.length; i++) this.addClipped(awkward[i]);
  }

  /** Lists in `claimed` the faces around a run that are not on the grid yet, and returns how many there are. */
  private claimFaces(run: number): number {
    const { tree, doneFaces } = this;
    const { fanStarts, fans } = tree.topology;
    const end = fanStarts[Math.min(tree.count, (run + 1) << RUN_SHIFT)];
    let slot = fanStarts[run << RUN_SHIFT];
    if (claimed.length < end - slot) {
      claimed = new Int32Array((end - slot) * 2);
      quads = new Int32Array(claimed.length * 4);
    }
    let count = 0;
    for (const faces = claimed; slot < end; slot += 1) {
      const face = fans[slot];
      if (doneFaces[face] > 0) continue;
      doneFaces[face] = 1;
      faces[count] = face;
      count += 1;
    }
    return count;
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
    return (this.offsets[run] = start - first * 3);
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
    if (depth < nearZ) points[to + 2] = isPerspective ? -1 / depth : depth;
    else {
      points[to + 2] = NaN;
      grid.hasPointsTooNear = true;
    }
  }
  return start;
}
