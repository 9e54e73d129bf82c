import { boundsOf, longestSide } from '../../math/bounds';
import type { Axis } from '../../math/vector';

/** Of a mesh's longest side: wide enough for a file's rounding, and far below any edge that a brush can use. */
const NEARNESS = 1e-5;

/** How far apart two places on this mesh may be and still count as one. */
export function toleranceOf(positions: Float32Array): number {
  return NEARNESS * longestSide(boundsOf(positions));
}

/** Per vertex: 1 on the positive side of the plane through the origin across `axis`, -1 on the other, 0 on it. */
export function sidesOf(positions: Float32Array, axis: Axis): Int8Array {
  const tolerance = toleranceOf(positions);
  const count = positions.length / 3;
  const sides = new Int8Array(count);
  for (let vertex = 0; vertex < count; vertex++) {
    const distance = positions[vertex * 3 + axis];
    if (distance > tolerance) sides[vertex] = 1;
    else if (distance < -tolerance) sides[vertex] = -1;
  }
  return sides;
}

export function straddles(positions: Float32Array, axis: Axis): boolean {
  const sides = sidesOf(positions, axis);
  return sides.includes(1) && sides.includes(-1);
}
