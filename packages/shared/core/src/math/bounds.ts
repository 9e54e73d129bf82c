import { transformPoint, type Matrix } from './transform';
import type { Vec3 } from './vector';

export interface Bounds {
  readonly min: Vec3;
  readonly max: Vec3;
}

/** With no points, `min` is above `max`. */
export function boundsOf(positions: ArrayLike<number>): Bounds {
  let [minX, minY, minZ] = [Infinity, Infinity, Infinity];
  let [maxX, maxY, maxZ] = [-Infinity, -Infinity, -Infinity];
  for (let i = 0, size = positions.length; i < size; i += 3) {
    const x = positions[i];
    const y = positions[i + 1];
    const z = positions[i + 2];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
    if (z < minZ) minZ = z;
    if (z > maxZ) maxZ = z;
  }
  return { min: [minX, minY, minZ], max: [maxX, maxY, maxZ] };
}

export function isEmpty({ min, max }: Bounds): boolean {
  return min[0] > max[0];
}

export function longestSide({ min, max }: Bounds): number {
  return Math.max(max[0] - min[0], max[1] - min[1], max[2] - min[2]);
}

export function unite(boxes: readonly Bounds[]): Bounds {
  const min: [number, number, number] = [Infinity, Infinity, Infinity];
  const max: [number, number, number] = [-Infinity, -Infinity, -Infinity];
  for (const box of boxes) {
    for (let axis = 0; axis < 3; axis++) {
      if (box.min[axis] < min[axis]) min[axis] = box.min[axis];
      if (box.max[axis] > max[axis]) max[axis] = box.max[axis];
    }
  }
  return { min, max };
}

/** The box around a transformed box. */
export function transformBounds(matrix: Matrix, box: Bounds): Bounds {
  if (isEmpty(box)) return box;
  const ends = [box.min, box.max];
  const corner = (bits: number): Vec3 => [ends[bits & 1][0], ends[(bits >> 1) & 1][1], ends[bits >> 2][2]];
  return boundsOf([0, 1, 2, 3, 4, 5, 6, 7].flatMap((bits) => transformPoint(matrix, corner(bits))));
}
