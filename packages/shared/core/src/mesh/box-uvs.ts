import { boundsOf, longestSide } from '../math/bounds';
import { lerp } from '../math/vector';
import { faceNormal } from './face-measures';
import { faceCount, type MeshGeometry } from './mesh';

/** Projects an image onto each face from the nearest of six sides: upright, unmirrored, once across the longest side. */
export function boxUvs(mesh: MeshGeometry): Float32Array {
  const { positions, faceStarts, corners } = mesh;
  const { min, max } = boundsOf(positions);
  const center = lerp(min, max, 0.5);
  const perUnit = 1 / (longestSide({ min, max }) || 1);
  const uvs = new Float32Array(corners.length * 2);
  for (let face = 0, faces = faceCount(mesh); face < faces; face++) {
    const normal = faceNormal(mesh, face);
    const x = Math.abs(normal[0]);
    const y = Math.abs(normal[1]);
    const z = Math.abs(normal[2]);
    const axis = z >= x && z >= y ? 2 : x >= y ? 0 : 1;
    const side = normal[axis] < 0 ? -perUnit : perUnit;
    const across = axis === 0 ? 2 : 0;
    const down = axis === 1 ? 2 : 1;
    const uFactor = axis === 1 ? perUnit : axis === 0 ? -side : side;
    const vFactor = axis === 1 ? side : -perUnit;
    for (let corner = faceStarts[face], end = faceStarts[face + 1]; corner < end; corner++) {
      const at = corners[corner] * 3;
      uvs[corner * 2] = 0.5 + (positions[at + across] - center[across]) * uFactor;
      uvs[corner * 2 + 1] = 0.5 + (positions[at + down] - center[down]) * vFactor;
    }
  }
  return uvs;
}
