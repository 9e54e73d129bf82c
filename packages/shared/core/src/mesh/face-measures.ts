import { normalize, type Vec3 } from '../math/vector';
import type { MeshGeometry } from './mesh';

/** Points outward, and is twice as long as the face is large. */
export function faceAreaVector({ positions, faceStarts, corners }: MeshGeometry, face: number): Vec3 {
  const origin = corners[faceStarts[face]] * 3;
  let [x, y, z, lastX, lastY, lastZ] = [0, 0, 0, 0, 0, 0];
  for (let corner = faceStarts[face] + 1, end = faceStarts[face + 1]; corner < end; corner++) {
    const at = corners[corner] * 3;
    const dx = positions[at] - positions[origin];
    const dy = positions[at + 1] - positions[origin + 1];
    const dz = positions[at + 2] - positions[origin + 2];
    x += lastY * dz - lastZ * dy;
    y += lastZ * dx - lastX * dz;
    z += lastX * dy - lastY * dx;
    lastX = dx;
    lastY = dy;
    lastZ = dz;
  }
  return [x, y, z];
}

/** Zero for a face with no area. */
export function faceNormal(mesh: MeshGeometry, face: number): Vec3 {
  return normalize(faceAreaVector(mesh, face));
}

/** No two points of the face are further apart than this. */
export function faceSpan({ positions, faceStarts, corners }: MeshGeometry, face: number): number {
  let squared = 0;
  for (let axis = 0; axis < 3; axis++) {
    let low = Infinity;
    let high = -Infinity;
    for (let corner = faceStarts[face], end = faceStarts[face + 1]; corner < end; corner++) {
      const value = positions[corners[corner] * 3 + axis];
      if (value < low) low = value;
      if (value > high) high = value;
    }
    squared += (high - low) * (high - low);
  }
  return Math.sqrt(squared);
}

/** Measures each face once, however many vertices ask: an n-gon may have thousands. */
export function measuredOnce<Value>(
  mesh: MeshGeometry,
  measure: (mesh: MeshGeometry, face: number) => Value,
): (face: number) => Value {
  const values = new Map<number, Value>();
  return (face) => {
    if (!values.has(face)) values.set(face, measure(mesh, face));
    return values.get(face) as Value;
  };
}
