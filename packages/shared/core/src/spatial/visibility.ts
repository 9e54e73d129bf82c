import { transformBounds } from '../math/bounds';
import { invert, multiply, transformDirection, transformPoint, type Matrix } from '../math/transform';
import { clamp, distance, dot, lerp, add, scale, subtract, type Vec3 } from '../math/vector';
import { isPerspective, type Ray, type View } from '../math/view';
import { faceCount, type MeshGeometry } from '../mesh/mesh';
import { normalsOf } from '../mesh/normals';
import { RUN_SHIFT, runCount } from '../mesh/vertex-set';
import { DepthGrid } from './depth-grid';
import { gapFromPoint } from './node-gaps';
import { Occluder, type Screen } from './occluder';
import { meshBounds, NODE_SIZE, searchTree, treeOf } from './tree';

/** A face hides a vertex only from this far in front, as a share of the ball's radius. Closer than that, they touch. */
const TOUCHING = 1e-3;

export interface PlacedMesh {
  readonly mesh: MeshGeometry;
  readonly toWorld: Matrix;
}

/** A mesh in camera space, with the ball around it. */
interface Candidate {
  readonly mesh: MeshGeometry;
  readonly toCamera: Matrix;
  readonly toLocal: Matrix;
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
  private screen: Screen | null = null;
  private touching = 0;

  /** The subject's matrix must have an inverse. */
  constructor(view: View, subject: PlacedMesh, others: readonly PlacedMesh[]) {
    this.candidates = [subject, ...others].flatMap((placed) => candidateOf(view, placed) ?? []);
    const { toLocal } = this.candidates[0];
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
    const screen = (this.screen ??= this.screenFor(localCenter, center, radius));
    const end: Vec3 = this.isPerspective ? [0, 0, 0] : [center[0], center[1], this.nearZ];
    const sight = { origin: center, direction: subtract(end, center) };
    for (const candidate of this.candidates) {
      if (distanceToSight(candidate.center, sight) > candidate.radius + radius) continue;
      candidate.occluder ??= new Occluder(candidate.mesh, candidate.toCamera, candidate.toLocal, screen);
      candidate.occluder.addFacesAlong(sight, radius);
    }
  }

  /** Tests the first `count` of some vertices of one run. Returns a bit for each of the run's that is known to be seen. */
  seenAmong(vertices: Int32Array, count: number): number {
    const run = vertices[0] >> RUN_SHIFT;
    const tested = this.tested[run];
    let seen = this.seen[run];
    if (tested === -1) return seen;
    const { occluder } = this.candidates[0];
    if (!occluder || !this.screen) return seen;
    const { positions, normals, touching, isPerspective: hasEye } = this;
    const { 0: eyeX, 1: eyeY, 2: eyeZ } = this.eye;
    const offset = occluder.offsetOf(run);
    const { grid } = this.screen;
    const { points } = grid;
    const toward = hasEye ? 1 : 0;
    let asked = tested;
    for (let i = 0; i < count; i += 1) {
      const bit = 1 << vertices[i];
      if (tested & bit) continue;
      asked |= bit;
      const at = vertices[i] * 3;
      const facing =
        normals[at] * (eyeX - positions[at] * toward) +
        normals[at + 1] * (eyeY - positions[at + 1] * toward) +
        normals[at + 2] * (eyeZ - positions[at + 2] * toward);
      const nearness = points[offset + at + 2];
      const limit = nearness + (hasEye ? touching * nearness * nearness : touching);
      if (facing > 0 && limit >= nearness && !grid.covers(offset + at, limit)) seen |= bit;
    }
    this.tested[run] = asked;
    return (this.seen[run] = seen);
  }

  /** Cells are about as large as the faces under the first ball. */
  private screenFor(localCenter: Vec3, center: Vec3, radius: number): Screen {
    const { mesh, toCamera } = this.candidates[0];
    const tree = treeOf(mesh);
    let reach = Infinity;
    const visit = (run: number): number => {
      reach = Math.min(reach, tree.nodes[(tree.firstLeaf + run) * NODE_SIZE + 6]);
      return Number.MIN_VALUE;
    };
    searchTree(tree, gapFromPoint(tree, localCenter, [1, 1, 1]), visit, Infinity);
    const edge = distance([0, 0, 0], transformDirection(toCamera, [reach, reach, reach])) / Math.sqrt(3);
    const cell = clamp(edge || radius, radius / 128, radius / 2);
    const depth = this.isPerspective ? Math.max(radius, -center[2]) : 1;
    this.touching = TOUCHING * radius;
    return {
      grid: new DepthGrid(),
      isPerspective: this.isPerspective,
      nearZ: this.nearZ,
      cellsPerUnit: depth / cell,
    };
  }
}

function candidateOf(view: View, { mesh, toWorld }: PlacedMesh): Candidate | null {
  const toCamera = multiply(view.worldToCamera, toWorld);
  const toLocal = invert(toCamera);
  if (!toLocal || faceCount(mesh) === 0) return null;
  const { min, max } = transformBounds(toCamera, meshBounds(mesh));
  return {
    mesh,
    toCamera,
    toLocal,
    center: lerp(min, max, 0.5),
    radius: distance(min, max) / 2,
    occluder: null,
  };
}

function distanceToSight(point: Vec3, { origin, direction }: Ray): number {
  const along = clamp(dot(subtract(point, origin), direction) / dot(direction, direction), 0, 1);
  return distance(point, add(origin, scale(direction, along)));
}
