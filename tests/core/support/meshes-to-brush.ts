import { finish } from '@sculpt/core/jobs/job';
import type { Vec3 } from '@sculpt/core/math/vector';
import { NO_ATTRIBUTES, packFaces, type Mesh } from '@sculpt/core/mesh/mesh';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { orderSpatially } from '@sculpt/core/mesh/spatial-order';
import { facesOf, pointsOf } from './mesh-checks';
import { seededRandom } from './random';

export function meshFrom(
  points: readonly (readonly number[])[],
  faces: readonly (readonly number[])[],
): Mesh {
  const mesh = { ...NO_ATTRIBUTES, ...packFaces(faces), positions: Float32Array.from(points.flat()) };
  return finish(orderSpatially(mesh)).mesh;
}

export const moved = (mesh: Mesh, move: (point: Vec3) => Vec3) =>
  meshFrom(pointsOf(mesh).map(move), facesOf(mesh));

export function joined(a: Mesh, b: Mesh) {
  const points = pointsOf(a);
  const shifted = facesOf(b).map((face) => face.map((vertex) => vertex + points.length));
  return meshFrom([...points, ...pointsOf(b)], [...facesOf(a), ...shifted]);
}

/** An open square from -1 to 1 that faces +Z. */
export function sheet(cuts: number) {
  const row = cuts + 1;
  const at = (step: number) => (2 * step - cuts) / cuts;
  const points = Array.from({ length: row * row }, (_, i) => [at(i % row), at(Math.floor(i / row)), 0]);
  const firsts = Array.from({ length: cuts * cuts }, (_, i) => i + Math.floor(i / cuts));
  return meshFrom(
    points,
    firsts.map((first) => [first, first + 1, first + row + 1, first + row]),
  );
}

/** A closed lens, two units across and 0.04 thick in Z. */
export const thinSlab = (cuts: number) => moved(quadSphere(cuts), ([x, y, z]) => [x, y, z * 0.02]);

export function asTriangles(mesh: Mesh) {
  const faces = facesOf(mesh).flatMap(([first, ...rest]) => rest.slice(1).map((v, i) => [first, rest[i], v]));
  return meshFrom(pointsOf(mesh), faces);
}

/** A sphere with hills that hide one another. */
export function bumpy(cuts: number) {
  return moved(quadSphere(cuts), ([x, y, z]) => {
    const height = 1 + 0.25 * Math.sin(7 * x + 1) * Math.sin(6 * y) * Math.cos(5 * z);
    return [x * height, y * height, z * height];
  });
}

/** Holes, flipped and doubled faces, fins, faces of no area, a concave n-gon and one huge face. */
export function messy(seed: number) {
  const random = seededRandom(seed);
  const base = quadSphere(8);
  const points = pointsOf(base).map((point) => [...point]);
  const add = (...point: number[]) => points.push(point) - 1;
  const faces = facesOf(base).flatMap((face, index) => {
    const roll = random();
    const [a, b, c] = face;
    if (roll < 0.05 && index % 2 === 0) return [[a, b, c], face.slice(1)];
    if (roll < 0.1) return [[...face].reverse()];
    if (roll < 0.13) return [face, face];
    if (roll < 0.16) return [face, [a, b, add(...points[a].map((value) => value * 1.2))]];
    if (roll < 0.19) return [face, [a, add(...points[a]), add(...points[a])]];
    return [face];
  });
  // prettier-ignore
  const ell = [[1.2, 0], [2, 0], [2, 0.3], [1.5, 0.3], [1.5, 1], [1.2, 1]].map(([x, y]) => add(x, y, 0.2));
  return meshFrom(points, [...faces, ell, [add(-90, -2, 90), add(90, -2, 90), add(0, -2, -90)]]);
}

export const VARIED_MESHES = {
  sphere: () => quadSphere(12),
  triangles: () => asTriangles(bumpy(10)),
  sheet: () => sheet(20),
  cylinder: () => createShape('cylinder'),
  cube: () => createShape('cube'),
  messy: () => messy(1),
};
