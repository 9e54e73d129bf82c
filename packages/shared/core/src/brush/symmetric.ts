import { distance, vectorAt } from '../math/vector';
import { vertexCount, type MeshGeometry } from '../mesh/mesh';
import { nearestOnSurface } from '../spatial/nearest';
import { meshBounds } from '../spatial/tree';

const SAMPLES = 48;
/** As a share of the mesh's diagonal. */
const TOLERANCE = 0.002;

/** Whether X symmetry should start on: on a lopsided mesh, mirrored dabs would land in unexpected places. */
export function looksSymmetric(mesh: MeshGeometry): boolean {
  const { min, max } = meshBounds(mesh);
  const reach = distance(min, max) * TOLERANCE;
  const count = vertexCount(mesh);
  for (let sample = 0; sample < SAMPLES; sample++) {
    const [x, y, z] = vectorAt(mesh.positions, Math.floor(((sample + 0.5) * count) / SAMPLES));
    if (!nearestOnSurface(mesh, [-x, y, z], reach)) return false;
  }
  return true;
}
