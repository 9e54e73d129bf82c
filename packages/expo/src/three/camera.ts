import { type Bounds, isEmpty, transformBounds } from '@sculpt/core/math/bounds';
import { IDENTITY_MATRIX, invert, type Matrix, matrixOf, type Transform } from '@sculpt/core/math/transform';
import { distance, type Vec2 } from '@sculpt/core/math/vector';
import type { View } from '@sculpt/core/math/view';
import type { Lens } from '@sculpt/core/project/project';
import { Camera, MathUtils, Matrix4 } from 'three';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** Where a camera stands and what lens it has. Its scale is ignored. */
export interface Shot {
  readonly transform: Transform;
  readonly lens: Lens;
}

/** The near and the far plane. */
export type DepthRange = Vec2;

export function viewOf({ transform, lens }: Shot, { width, height }: Size, [near, far]: DepthRange): View {
  const isPerspective = lens.kind === 'perspective';
  const top = isPerspective ? near * slopeOf(lens.fieldOfView) : lens.height / 2;
  const right = (top * width) / height;
  const sides = [-right, right, top, -top, near, far] as const;
  const projection = isPerspective
    ? new Matrix4().makePerspective(...sides)
    : new Matrix4().makeOrthographic(...sides);
  return { worldToCamera: worldToCamera(transform), projection: projection.elements, width, height };
}

/** The tangent of half a field of view in degrees. */
export function slopeOf(fieldOfView: number): number {
  return Math.tan(MathUtils.degToRad(fieldOfView) / 2);
}

/** Hugs `bounds`, with room for a cage around them. From inside them, it shows things as near as `nearest`. */
export function tightRange({ transform }: Shot, bounds: Bounds, nearest = Infinity): DepthRange {
  if (isEmpty(bounds)) return [0.1, 100];
  const { min, max } = transformBounds(worldToCamera(transform), bounds);
  const room = distance(bounds.min, bounds.max) / 4 || 1;
  const far = Math.max(-min[2], 0) + room;
  return [Math.max(-max[2] - room, Math.min(far / 2000, nearest), far / 1e7), far];
}

/** For what may lie well outside the model: handles, and the rays that drag them. */
export function wideRange([near, far]: DepthRange): DepthRange {
  return [Math.min(near, far / 2000), far * 50];
}

export function cameraFor(view: View): Camera {
  const camera = new Camera();
  camera.matrixWorldAutoUpdate = false;
  camera.matrixWorld.copy(camera.matrixWorldInverse.fromArray(view.worldToCamera)).invert();
  camera.projectionMatrixInverse.copy(camera.projectionMatrix.fromArray(view.projection)).invert();
  return camera;
}

function worldToCamera(transform: Transform): Matrix {
  return invert(matrixOf({ ...transform, scale: [1, 1, 1] })) ?? IDENTITY_MATRIX;
}
