import { boundsOf } from '@sculpt/core/math/bounds';
import {
  distance,
  dot,
  length,
  normalize,
  scale,
  subtract,
  vectorAt,
  type Vec3,
} from '@sculpt/core/math/vector';
import { vertexCount } from '@sculpt/core/mesh/mesh';
import { normalsOf } from '@sculpt/core/mesh/normals';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { BORDER, facesAround, neighboursOf, REGULAR, topologyOf } from '@sculpt/core/mesh/topology';
import { triangleVertices } from '@sculpt/core/mesh/triangulate';
import { nearestOnSurface } from '@sculpt/core/spatial/nearest';
import { refreshMesh } from '@sculpt/core/spatial/prepare';
import { raycast } from '@sculpt/core/spatial/raycast';
import { meshBounds, treeOf } from '@sculpt/core/spatial/tree';
import { Ray, Triangle, Vector3 } from 'three';
import { describe, expect, it } from 'vitest';
import { facesOf, pointsOf } from '../support/mesh-checks';
import { messy, moved, sheet, VARIED_MESHES } from '../support/meshes-to-brush';
import { seededRandom } from '../support/random';

describe.each(Object.entries(VARIED_MESHES))('%s', (_, make) => {
  const mesh = make();
  const random = seededRandom(7);
  const anywhere = (size: number) => scale([random() - 0.5, random() - 0.5, random() - 0.5], size);
  const vertices = triangleVertices({ ...mesh, corners: mesh.corners.slice() });
  const triangles = Array.from({ length: vertices.length / 3 }, (_, i) => {
    const [a, b, c] = [0, 1, 2].map(
      (side) => new Vector3(...vectorAt(mesh.positions, vertices[i * 3 + side])),
    );
    return new Triangle(a, b, c);
  }).filter((triangle) => triangle.getArea() > 0);

  it('lists the neighbours, faces and borders of every vertex', () => {
    const topology = topologyOf(mesh);
    const faces = facesOf(mesh);
    for (let vertex = 0; vertex < vertexCount(mesh); vertex++) {
      const own = faces.flatMap((face, index) => (face.includes(vertex) ? [index] : []));
      const ends = own.flatMap((index) => {
        const side = faces[index].indexOf(vertex);
        return [faces[index].at(side - 1), faces[index][(side + 1) % faces[index].length]];
      });
      expect([...facesAround(topology, vertex)]).toEqual(own);
      expect([...neighboursOf(topology, vertex)].sort()).toEqual([...new Set(ends)].sort());
      const isOpen = ends.some((end) => ends.indexOf(end) === ends.lastIndexOf(end));
      expect(topology.kinds[vertex] === BORDER).toBe(isOpen);
    }
  });

  it('casts rays as trying every triangle does', () => {
    for (let i = 0; i < 200; i++) {
      const origin = anywhere(6);
      const direction = normalize(subtract(anywhere(3), origin));
      const ray = new Ray(new Vector3(...origin), new Vector3(...direction));
      const hits = triangles.map(({ a, b, c }) => ray.intersectTriangle(a, b, c, false, new Vector3()));
      const expected = Math.min(...hits.map((hit) => hit?.distanceTo(ray.origin) ?? Infinity));
      const hit = raycast(mesh, { origin, direction });
      expect(hit?.distance ?? Infinity).toBeCloseTo(expected, 6);
      if (hit) expect(distance(hit.point, origin)).toBeCloseTo(expected, 6);
    }
  });

  it('finds the nearest point as trying every triangle does', () => {
    for (let i = 0; i < 100; i++) {
      const point = anywhere(4);
      const from = new Vector3(...point);
      const gaps = triangles.map((triangle) =>
        triangle.closestPointToPoint(from, new Vector3()).distanceTo(from),
      );
      const nearest = nearestOnSurface(mesh, point)!;
      expect(nearest.distance).toBeCloseTo(Math.min(...gaps), 6);
      expect(distance(nearest.point, point)).toBeCloseTo(nearest.distance, 6);
    }
  });

  it('refreshes to what a fresh mesh has', () => {
    const edited = make();
    const [normals, tree] = [normalsOf(edited), treeOf(edited)];
    for (let i = 6; i < 18; i++) edited.positions[i] += random();
    refreshMesh(edited, [2, 6]);
    const fresh = { ...edited, positions: edited.positions.slice() };
    expect(normals).toEqual(normalsOf(fresh));
    expect(tree.nodes).toEqual(treeOf(fresh).nodes);
    expect(meshBounds(edited)).toEqual(boundsOf(edited.positions));
  });
});

it.each([1e-30, 1e-9, 1, 1e9, 1e30])('gives a sphere of radius %d outward normals', (radius) => {
  const mesh = moved(quadSphere(8), (point) => scale(point, radius));
  expect(topologyOf(mesh).kinds.every((kind) => kind === REGULAR)).toBe(true);
  pointsOf(mesh).forEach((point, vertex) =>
    expect(dot(normalize(vectorAt(normalsOf(mesh), vertex)), normalize(point))).toBeCloseTo(1, 2),
  );
});

it('gives every vertex of a messy mesh a normal with a direction', () => {
  const mesh = messy(2);
  pointsOf(mesh).forEach((_, vertex) =>
    expect(length(normalize(vectorAt(normalsOf(mesh), vertex)))).toBeCloseTo(1, 5),
  );
});

it('lets no ray through a vertex or an edge', () => {
  const mesh = sheet(8);
  for (const [x, y] of pointsOf(mesh)) {
    const origin: Vec3 = [x, y * 0.5, 3];
    expect(raycast(mesh, { origin, direction: [0, 0, -2] })?.distance).toBeCloseTo(1.5);
  }
});
