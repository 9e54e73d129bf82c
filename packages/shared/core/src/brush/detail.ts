import { longestSide } from '../math/bounds';
import { length } from '../math/vector';
import { faceAreaVector } from '../mesh/face-measures';
import { faceCount, type MeshGeometry } from '../mesh/mesh';
import { meshBounds } from '../spatial/tree';

/** In typical faces along a mesh's longest side: fewer than the first cannot show a stroke, and the second is enough. */
const TOO_FEW = 44;
const ENOUGH = 60;
/** No more detail than this many faces is suggested. */
const MOST_FACES = 200_000;

/** How many subdivisions a mesh needs before it can show a stroke. 0 when it already can. */
export function subdivisionsNeeded(mesh: MeshGeometry): number {
  // The first subdivision makes a face of every corner, and each one after makes four of every face.
  const mostLevels = Math.floor(Math.log(MOST_FACES / mesh.corners.length) / Math.log(4)) + 1;
  if (mostLevels < 1) return 0;
  const across = longestSide(meshBounds(mesh)) / typicalSide(mesh);
  return across < TOO_FEW ? Math.min(mostLevels, Math.ceil(Math.log2(ENOUGH / across))) : 0;
}

/** How far apart the vertices are on a surface of such faces. It takes two triangles to hold what a quad does. */
export function vertexSpacing({ faceStarts }: MeshGeometry, face: number, area: number): number {
  return Math.sqrt(faceStarts[face + 1] - faceStarts[face] === 3 ? 2 * area : area);
}

/** The spacing where a brush is likely to land. */
function typicalSide(mesh: MeshGeometry): number {
  let total = 0;
  let sides = 0;
  for (let face = 0, faces = faceCount(mesh); face < faces; face++) {
    const area = length(faceAreaVector(mesh, face)) / 2;
    total += area;
    sides += area * vertexSpacing(mesh, face, area);
  }
  return sides / total;
}
