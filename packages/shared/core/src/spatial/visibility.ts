import { invert, multiply, transformDirection, transformPoint, type Matrix } from '../math/transform';
import { clamp, distance, length, lerp, subtract, type Vec3 } from '../math/vector';
import { isPerspective, type Ray, type View } from '../math/view';
import type { MeshGeometry } from '../mesh/mesh';
import { normalsOf } from '../mesh/normals';
import { RUN_SHIFT, runCount } from '../mesh/vertex-set';
import { isInClearView } from './clear-view';
import { DepthGrid } from './depth-grid';
import { gapFromPoint } from './node-gaps';
import { Occluder, type Screen } from './occluder';
import { meshBounds, NODE_SIZE, searchTree, treeOf } from './tree';

/** A face hides a vertex only from this far in front, as a share of the ball's radius. Closer than that, they touch. */
const TOUCHING = 1e-3;

/** A clear view is proved for a ball this much larger than a dab, so that it serves the next dabs too. */
const FORESIGHT = 4 / 3;

export interface PlacedMesh {
  readonly mesh: MeshGeometry;
  readonly toWorld: Matrix;
}

/** A mesh in camera space, with the ball around it. */
interface Candidate {
  readonly mesh: MeshGeometry;
  readonly toCamera: Matrix;
  readonly center: Vec3;
  readonly radius: number;
  occluder: Occluder | null;
}

/**
 * Tells which vertices of one mesh face a camera with nothing in between, for as long as nothing moves.
 * Only the faces in front of what is asked about are looked at, and each vertex is tested once.
 */
export class Visibility {
  private readonly candidates: readonly Candidate[];
  private readonly positions: Float32Array;
  private readonly normals: Float32Array;
  private readonly isPerspective: boolean;
  private readonly nearZ: number;
  /** In the subject's space: the eye, or the direction to it when the view is orthographic. */
  private readonly eye: Vec3;
  private readonly tested: Int32Array;
  private readonly seen: Int32Array;
  private readonly toLocal: Matrix;
  /** The last ball, in camera space, for which a proof was tried. */
  private tried: { center: Vec3; radius: number; isClear: boolean } | null = null;
  /** Whether nothing in the ball that is looked at needs a test. */
  private isAllSeen = false;
  private screen: Screen | null = null;
  private touching = 0;

  /** The subject's matrix must have an inverse. */
  constructor(view: View, subject: PlacedMesh, others: readonly PlacedMesh[]) {
    this.candidates = [subject, ...others].map((placed) => candidateOf(view, placed));
    const toLocal = (this.toLocal = invert(this.candidates[0].toCamera) as Matrix);
    this.positions = subject.mesh.positions;
    this.normals = normalsOf(subject.mesh);
    this.isPerspective = isPerspective(view);
    this.nearZ = transformPoint(invert(view.projection) as Matrix, [0, 0, -1])[2];
    this.eye = this.isPerspective
      ? transformPoint(toLocal, [0, 0, 0])
      : transformDirection(toLocal, [0, 0, 1]);
    this.tested = new Int32Array(runCount(this.positions.length / 3));
    this.seen = new Int32Array(this.tested.length);
  }

  /** Call it before asking about the vertices in a ball: a point in the subject's space, and a world radius. */
  lookAt(localCenter: Vec3, radius: number): void {
    const center = transformPoint(this.candidates[0].toCamera, localCenter);
    const sight = this.sightFrom(center);
    const isClear = this.isClear(center, radius);
    this.touching ||= TOUCHING * radius;
    const inTheWay = this.candidates
      .slice(isClear ? 1 : 0)
      .filter((candidate) => isInTheWay(candidate, sight, radius));
    for (const candidate of inTheWay) {
      this.screen ??= this.screenFor(localCenter, center, radius);
      occluderOf(candidate, this.screen)?.addFacesAlong(sight, radius);
    }
    this.isAllSeen = isClear && (inTheWay.length === 0 || this.screen?.grid.isEmpty === true);
  }

  /** Takes a bit for each of some vertices of a run, and returns the bits of those that are seen. */
  seenAmong(run: number, members: number): number {
    if (this.isAllSeen) return members;
    const untested = members & ~this.tested[run];
    if (untested !== 0) {
      this.tested[run] |= untested;
      this.seen[run] |= this.test(run, untested);
    }
    return this.seen[run] & members;
  }

  private sightFrom(center: Vec3): Ray {
    const end: Vec3 = this.isPerspective ? [0, 0, 0] : [center[0], center[1], this.nearZ];
    return { origin: center, direction: subtract(end, center) };
  }

  /** Whether the subject is known to hide none of itself in a ball. */
  private isClear(center: Vec3, radius: number): boolean {
    if (!this.tried || distance(center, this.tried.center) + radius > this.tried.radius) {
      const wider = radius * FORESIGHT;
      const tree = treeOf(this.candidates[0].mesh);
      const isClear =
        center[2] + wider < this.nearZ && isInClearView(tree, this.toLocal, this.sightFrom(center), wider);
      this.tried = { center, radius: wider, isClear };
    }
    return this.tried.isClear;
  }

  private test(run: number, members: number): number {
    const occluder = this.screen && occluderOf(this.candidates[0], this.screen);
    if (!occluder || !this.screen) return 0;
    const { positions, normals, touching, isPerspective: hasEye } = this;
    const { 0: eyeX, 1: eyeY, 2: eyeZ } = this.eye;
    const offset = occluder.offsetOf(run);
    const { grid } = this.screen;
    const { points } = grid;
    const toward = hasEye ? 1 : 0;
    let seen = 0;
    for (let i = 0, left = members, first = run << RUN_SHIFT; left !== 0; i += 1, left >>>= 1) {
      for (; !(left & 1); left >>>= 1) i += 1;
      const at = (first + i) * 3;
      const facing =
        normals[at] * (eyeX - positions[at] * toward) +
        normals[at + 1] * (eyeY - positions[at + 1] * toward) +
        normals[at + 2] * (eyeZ - positions[at + 2] * toward);
      const nearness = points[offset + at + 2];
      const limit = nearness + (hasEye ? touching * nearness * nearness : touching);
      if (facing > 0 && limit >= nearness && !grid.covers(offset + at, limit)) seen |= 1 << i;
    }
    return seen;
  }

  /** Cells are a little smaller than the faces under the first ball. */
  private screenFor(localCenter: Vec3, center: Vec3, radius: number): Screen {
    const { mesh, toCamera } = this.candidates[0];
    const tree = treeOf(mesh);
    let reach = Infinity;
    const visit = (run: number): number => {
      reach = Math.min(reach, tree.nodes[(tree.firstLeaf + run) * NODE_SIZE + 6]);
      return Number.MIN_VALUE;
    };
    searchTree(tree, gapFromPoint(tree, localCenter), visit, Infinity);
    const edge = length(transformDirection(toCamera, [reach, reach, reach])) / Math.sqrt(3);
    const cell = clamp(0.8 * edge || radius, radius / 128, radius / 2);
    const depth = this.isPerspective ? Math.max(radius, -center[2]) : 1;
    return {
      grid: new DepthGrid(),
      isPerspective: this.isPerspective,
      nearZ: this.nearZ,
      cellsPerUnit: depth / cell,
    };
  }
}

/** It is made for every object in the scene at each stroke, so it leaves the costly parts for those in the way. */
function candidateOf(view: View, { mesh, toWorld }: PlacedMesh): Candidate {
  const m = multiply(view.worldToCamera, toWorld);
  const { min, max } = meshBounds(mesh);
  let radius = 0;
  for (let axis = 0, at = 0; axis < 3; axis++, at += 4)
    radius += ((max[axis] - min[axis]) / 2) * length([m[at], m[at + 1], m[at + 2]]);
  return { mesh, toCamera: m, center: transformPoint(m, lerp(min, max, 0.5)), radius, occluder: null };
}

/** Null for a mesh that is scaled to nothing. */
function occluderOf(candidate: Candidate, screen: Screen): Occluder | null {
  if (candidate.occluder) return candidate.occluder;
  const toLocal = invert(candidate.toCamera);
  return (candidate.occluder = toLocal && new Occluder(candidate.mesh, candidate.toCamera, toLocal, screen));
}

/** Whether a candidate's ball comes within `margin` of a line of sight, up to one length of its direction. */
function isInTheWay({ center, radius }: Candidate, { origin, direction }: Ray, margin: number): boolean {
  const { 0: alongX, 1: alongY, 2: alongZ } = direction;
  const x = center[0] - origin[0];
  const y = center[1] - origin[1];
  const z = center[2] - origin[2];
  const along = x * alongX + y * alongY + z * alongZ;
  const squaredLength = alongX * alongX + alongY * alongY + alongZ * alongZ;
  const share = along < 0 ? 0 : along > squaredLength ? 1 : along / squaredLength;
  const squaredGap = x * x + y * y + z * z - share * (2 * along - share * squaredLength);
  return squaredGap <= (radius + margin) * (radius + margin);
}
