import { faceCount, faceVertices, vertexCount } from '@sculpt/core/mesh/mesh';
import { quadSphere } from '@sculpt/core/mesh/shapes';

/** An OBJ file of a quad sphere, for `pickFile`. */
export function ballFile(cuts: number) {
  const mesh = quadSphere(cuts);
  const point = (vertex: number) => mesh.positions.subarray(vertex * 3, vertex * 3 + 3).join(' ');
  const corners = (face: number) =>
    faceVertices(mesh, face)
      .map((vertex) => vertex + 1)
      .join(' ');
  const vertices = Array.from({ length: vertexCount(mesh) }, (_, vertex) => `v ${point(vertex)}`);
  const faces = Array.from({ length: faceCount(mesh) }, (_, face) => `f ${corners(face)}`);
  return { name: 'Ball.obj', content: [...vertices, ...faces].join('\n') };
}
