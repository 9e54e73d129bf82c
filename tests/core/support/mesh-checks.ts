import type { Surface } from '@sculpt/core/layers/surface';
import { cross, dot, vectorAt } from '@sculpt/core/math/vector';
import { faceCount, faceVertices, vertexCount, type Mesh, type MeshGeometry } from '@sculpt/core/mesh/mesh';
import { expect } from 'vitest';

export function facesOf(mesh: MeshGeometry) {
  return Array.from({ length: faceCount(mesh) }, (_, face) => faceVertices(mesh, face));
}

export function pointsOf(mesh: MeshGeometry) {
  return Array.from({ length: vertexCount(mesh) }, (_, vertex) => vectorAt(mesh.positions, vertex));
}

/** Per corner, its vertex and the next one of its face. */
function directedEdges(mesh: MeshGeometry) {
  return facesOf(mesh).flatMap((face) => face.map((from, side) => [from, face[(side + 1) % face.length]]));
}

/** Every edge lies between exactly two faces, which agree in their winding. */
export function isClosed(mesh: MeshGeometry) {
  const edges = directedEdges(mesh);
  const keys = new Set(edges.map(([from, to]) => `${from} ${to}`));
  return keys.size === edges.length && edges.every(([from, to]) => keys.has(`${to} ${from}`));
}

/** Positive when a closed mesh is wound outward. Each face counts as a fan around its middle. */
export function volumeOf(mesh: MeshGeometry) {
  let volume = 0;
  for (const face of facesOf(mesh)) {
    const points = face.map((vertex) => vectorAt(mesh.positions, vertex));
    const mean = (axis: number) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
    const middle = [mean(0), mean(1), mean(2)] as const;
    points.forEach(
      (point, side) => (volume += dot(middle, cross(point, points[(side + 1) % points.length])) / 6),
    );
  }
  return volume;
}

/** Every vertex has a twin at exactly its reflection. */
export function isSymmetric(mesh: MeshGeometry, axis = 0) {
  const points = pointsOf(mesh);
  const places = new Set(points.map((point) => point.join()));
  return points.every((point) => places.has(point.map((value, i) => (i === axis ? -value : value)).join()));
}

/** The promises that `Mesh` makes. */
export function expectSoundMesh(mesh: Mesh) {
  const { positions, faceStarts, corners, uvs, tints, slots, hardEdges } = mesh;
  expect(positions.every(Number.isFinite), 'positions are finite').toBe(true);
  expect([faceStarts[0], faceStarts.at(-1)]).toEqual([0, corners.length]);
  const isProper = (face: number[]) => face.length >= 3 && new Set(face).size === face.length;
  expect(facesOf(mesh).every(isProper), 'faces have three or more different vertices').toBe(true);
  expect(
    corners.every((vertex) => vertex < vertexCount(mesh)),
    'corners name vertices',
  ).toBe(true);
  expect(new Set(corners).size, 'every vertex is used').toBe(vertexCount(mesh));
  if (uvs) expect([uvs.length, uvs.every(Number.isFinite)]).toEqual([corners.length * 2, true]);
  if (tints) expect(tints.length).toBe(corners.length * 4);
  if (slots) expect(slots.length).toBe(faceCount(mesh));
  if (!hardEdges) return;
  expect(hardEdges.length).toBe(corners.length);
  const edges = directedEdges(mesh);
  const hardness = new Map(edges.map(([from, to], corner) => [`${from} ${to}`, hardEdges[corner]]));
  const agrees = ([from, to]: number[], corner: number) =>
    (hardness.get(`${to} ${from}`) ?? hardEdges[corner]) === hardEdges[corner];
  expect(edges.every(agrees), 'faces agree on their hard edges').toBe(true);
}

export function expectSoundSurface({ mesh, layers, sculptMask }: Surface) {
  expectSoundMesh(mesh);
  const count = vertexCount(mesh);
  expect(sculptMask.length).toBe(count);
  for (const { colors, mask } of layers) {
    expect([colors.length, colors.byteOffset % 4, mask?.values.length ?? count]).toEqual([
      count * 4,
      0,
      count,
    ]);
  }
}

/** Sound, closed and wound outward. */
export function expectSolid(mesh: Mesh) {
  expectSoundMesh(mesh);
  expect(isClosed(mesh), 'the mesh is closed').toBe(true);
  expect(volumeOf(mesh)).toBeGreaterThan(0);
}
