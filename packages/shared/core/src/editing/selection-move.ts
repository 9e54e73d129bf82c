import { notAllowed } from '../errors/refusal';
import { boundsOf } from '../math/bounds';
import { rotationOfDegrees } from '../math/rotation';
import {
  IDENTITY_TRANSFORM,
  invert,
  matrixOf,
  multiply,
  transformPoint,
  transformPositions,
  type Matrix,
} from '../math/transform';
import { add, lerp, scale, type Vec3 } from '../math/vector';
import { gatherPositions, vertexCount, type MeshGeometry, type VertexRanges } from '../mesh/mesh';
import { revisionOf } from '../mesh/revision';
import { RUN_SHIFT, VertexSet } from '../mesh/vertex-set';
import { seamOf } from '../modeling/seam';
import { convert, type Selection } from '../modeling/selection/selection';
import { getMeshObject } from '../project/access';
import { refreshMesh } from '../spatial/prepare';
import type { Draft, ProjectEditor } from './editor';

export interface SelectionMove extends Draft {
  /** Shows the selection under a change of world space, measured from where the move began. */
  show(change: Matrix): void;
}

export interface MoveTarget {
  readonly objectId: string;
  readonly toWorld: Matrix;
  readonly selection: Selection;
}

/** A typed change along the world's axes: scaled first, then rotated, then moved. */
export interface Placement {
  readonly offset: Vec3;
  readonly degrees: Vec3;
  readonly factors: Vec3;
}

export const UNMOVED: Placement = { offset: [0, 0, 0], degrees: [0, 0, 0], factors: [1, 1, 1] };

export function placementMatrix({ offset, degrees, factors }: Placement, pivot: Vec3): Matrix {
  const placed = matrixOf({
    position: add(pivot, offset),
    rotation: rotationOfDegrees(degrees),
    scale: factors,
  });
  return multiply(placed, matrixOf({ ...IDENTITY_TRANSFORM, position: scale(pivot, -1) }));
}

const middles = new WeakMap<Selection, { positions: Float32Array; revision: number; middle: Vec3 }>();

/** The middle of the selection's box in world space, about which it turns and scales. Handles ask on every frame. */
export function pivotOf(mesh: MeshGeometry, { selection, toWorld }: Omit<MoveTarget, 'objectId'>): Vec3 {
  const { positions } = mesh;
  const revision = revisionOf(positions);
  let known = middles.get(selection);
  if (known?.positions !== positions || known.revision !== revision) {
    const { min, max } = boundsOf(gatherPositions(positions, convert(mesh, selection, 'vertex').members));
    known = { positions, revision, middle: lerp(min, max, 0.5) };
    middles.set(selection, known);
  }
  return transformPoint(toWorld, known.middle);
}

/** One undo step that moves, rotates or scales the selection. Vertices on a Mirror's plane stay on it. */
export function beginSelectionMove(editor: ProjectEditor, label: string, target: MoveTarget): SelectionMove {
  const { objectId, toWorld, selection } = target;
  const toLocal = invert(toWorld);
  if (!toLocal)
    throw notAllowed('This object is scaled flat.', 'Give it a scale other than 0 in Object mode.');
  const draft = editor.editVertices(label, { objectId, array: 'positions' });
  const { surface, modifiers } = getMeshObject(editor.project, objectId);
  const { mesh } = surface;
  const vertices = convert(mesh, selection, 'vertex').members;
  const start = gatherPositions(mesh.positions, vertices);
  const seam = seamOf(mesh.positions, modifiers);
  const ranges = rangesOf(vertices, vertexCount(mesh));
  for (let i = 0; i < ranges.length; i += 2) draft.preserve(ranges[i], ranges[i + 1]);

  function show(change: Matrix): void {
    if (!draft.isOpen || !toLocal) return;
    const moved = transformPositions(multiply(toLocal, multiply(change, toWorld)), start);
    if (!Number.isFinite(sumOf(moved))) throw notAllowed('That is too far to move the selection.');
    const { positions } = mesh;
    for (let i = 0, count = vertices.length; i < count; i++) {
      const vertex = vertices[i];
      const planes = seam[vertex];
      positions[vertex * 3] = planes & 1 ? 0 : moved[i * 3];
      positions[vertex * 3 + 1] = planes & 2 ? 0 : moved[i * 3 + 1];
      positions[vertex * 3 + 2] = planes & 4 ? 0 : moved[i * 3 + 2];
    }
    draft.announce(refreshMesh(mesh, ranges));
  }

  return Object.assign(draft, { show });
}

function rangesOf(vertices: Uint32Array, total: number): VertexRanges {
  const set = new VertexSet(total);
  for (let i = 0, count = vertices.length; i < count; i++)
    if (set.bits[vertices[i] >> RUN_SHIFT] === 0) set.addRun(vertices[i] >> RUN_SHIFT);
  return set.toRanges();
}

function sumOf(values: Float32Array): number {
  let sum = 0;
  for (let i = 0, size = values.length; i < size; i++) sum += values[i];
  return sum;
}
