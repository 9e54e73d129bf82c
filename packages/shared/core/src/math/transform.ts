import { mat4, vec3 } from 'gl-matrix';
import { subtract, type Vec3 } from './vector';

/** A unit quaternion: x, y, z, w. */
export type Quat = readonly [number, number, number, number];

/** Sixteen numbers, column by column. A plain array, since a Float32Array is too coarse far from the origin. */
export type Matrix = readonly number[];

export interface Transform {
  readonly position: Vec3;
  readonly rotation: Quat;
  readonly scale: Vec3;
}

export const IDENTITY_TRANSFORM: Transform = {
  position: [0, 0, 0],
  rotation: [0, 0, 0, 1],
  scale: [1, 1, 1],
};

export function matrixOf({ position, rotation, scale }: Transform): Matrix {
  return mat4.fromRotationTranslationScale([], rotation, position, scale) as number[];
}

export const IDENTITY_MATRIX: Matrix = matrixOf(IDENTITY_TRANSFORM);

/** The matrix that applies `inner` first. */
export function multiply(outer: Matrix, inner: Matrix): Matrix {
  return mat4.multiply([], outer as number[], inner as number[]) as number[];
}

/** Null when the matrix flattens space. */
export function invert(matrix: Matrix): Matrix | null {
  return mat4.invert([], matrix as number[]) as number[] | null;
}

/** A mirroring matrix turns faces inside out. */
export function isMirroring(matrix: Matrix): boolean {
  return mat4.determinant(matrix as number[]) < 0;
}

/** Divides by w, so it serves projections too. */
export function transformPoint(matrix: Matrix, point: Vec3): Vec3 {
  return vec3.transformMat4([0, 0, 0], point, matrix as number[]) as [number, number, number];
}

export function transformDirection(matrix: Matrix, direction: Vec3): Vec3 {
  return subtract(transformPoint(matrix, direction), [matrix[12], matrix[13], matrix[14]]);
}

export function transformPositions(m: Matrix, positions: Float32Array): Float32Array {
  const size = positions.length;
  const moved = new Float32Array(size);
  const [xx, xy, xz, , yx, yy, yz, , zx, zy, zz, , tx, ty, tz] = m;
  for (let i = 0; i < size; i += 3) {
    const x = positions[i];
    const y = positions[i + 1];
    const z = positions[i + 2];
    moved[i] = xx * x + yx * y + zx * z + tx;
    moved[i + 1] = xy * x + yy * y + zy * z + ty;
    moved[i + 2] = xz * x + yz * y + zz * z + tz;
  }
  return moved;
}
