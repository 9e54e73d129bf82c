import { combine, reverse, rotate } from '../math/rotation';
import {
  IDENTITY_TRANSFORM,
  matrixOf,
  multiply,
  type Matrix,
  type Quat,
  type Transform,
} from '../math/transform';
import { add, scale, subtract, type Vec3 } from '../math/vector';

export type HandleKind = 'move' | 'rotate' | 'scale';

/** Which handles there are, and where, in world space. */
export interface HandleRig {
  readonly kind: HandleKind;
  readonly pivot: Vec3;
  /** How the axes are turned. Without it they are the world's. */
  readonly orientation?: Quat;
}

/** What a drag has done since it began. The offset and rotation are in world space, the factors along the rig's axes. */
export type Motion =
  | { readonly kind: 'move'; readonly offset: Vec3 }
  | { readonly kind: 'rotate'; readonly rotation: Quat }
  | { readonly kind: 'scale'; readonly factors: Vec3 };

/** The motion as a change of world space. */
export function motionMatrix(motion: Motion, { pivot, orientation }: HandleRig): Matrix {
  if (motion.kind === 'move') return matrixOf({ ...IDENTITY_TRANSFORM, position: motion.offset });
  const toPivot = matrixOf({ ...IDENTITY_TRANSFORM, position: scale(pivot, -1) });
  if (motion.kind === 'rotate') {
    return multiply(matrixOf({ ...IDENTITY_TRANSFORM, position: pivot, rotation: motion.rotation }), toPivot);
  }
  const rotation = orientation ?? IDENTITY_TRANSFORM.rotation;
  const toAxes = multiply(matrixOf({ ...IDENTITY_TRANSFORM, rotation: reverse(rotation) }), toPivot);
  return multiply(matrixOf({ position: pivot, rotation, scale: motion.factors }), toAxes);
}

/** The parts of a transform that the motion changes. A transform has no shear, so it scales along its own axes. */
export function changeOf(transform: Transform, motion: Motion, pivot: Vec3): Partial<Transform> {
  const { position, rotation } = transform;
  if (motion.kind === 'move') return { position: add(position, motion.offset) };
  const arm = subtract(position, pivot);
  const carried = (moved: Vec3): Partial<Transform> =>
    arm.every((part) => part === 0) ? {} : { position: add(pivot, moved) };
  if (motion.kind === 'rotate') {
    return { rotation: combine(motion.rotation, rotation), ...carried(rotate(motion.rotation, arm)) };
  }
  const [x, y, z] = motion.factors;
  const stretch = (vector: Vec3): Vec3 => [vector[0] * x, vector[1] * y, vector[2] * z];
  return {
    scale: stretch(transform.scale),
    ...carried(rotate(rotation, stretch(rotate(reverse(rotation), arm)))),
  };
}
