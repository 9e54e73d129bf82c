import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { cross, dot, subtract, vectorAt } from '@sculpt/core/math/vector';
import { packFaces } from '@sculpt/core/mesh/mesh';
import { createShape } from '@sculpt/core/mesh/shapes';
import { firstTriangleOf, triangleVertices, triangulate } from '@sculpt/core/mesh/triangulate';

/** Each triangle's signed area, for one polygon laid in the plane across `axis`, facing `sign`. */
function areasOf(outline: number[][], axis = 2, sign = 1) {
  const lift = ([x, y]: number[]) => [0, 1, 2].map((i) => [5, x * sign, y][(i - axis + 3) % 3]);
  const positions = Float32Array.from(outline.flatMap(lift));
  const vertices = triangleVertices({ positions, ...packFaces([outline.map((_, i) => i)]) });
  const normal = vectorAt(
    [0, 1, 2].map((i) => (i === axis ? sign : 0)),
    0,
  );
  return Array.from({ length: vertices.length / 3 }, (_, triangle) => {
    const [a, b, c] = [0, 1, 2].map((i) => vectorAt(positions, vertices[triangle * 3 + i]));
    return dot(cross(subtract(b, a), subtract(c, a)), normal) / 2;
  });
}

const total = (values: number[]) => values.reduce((sum, value) => sum + Math.abs(value), 0);

describe('triangulate', () => {
  it('covers only the inside of any star-shaped polygon, wound as the face is', () => {
    const radii = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 4, maxLength: 14 });
    fc.assert(
      fc.property(radii, fc.nat(2), fc.constantFrom(1, -1), (reach, axis, sign) => {
        const step = (2 * Math.PI) / reach.length;
        const areas = areasOf(
          reach.map((r, i) => [r * Math.cos(i * step), r * Math.sin(i * step)]),
          axis,
          sign,
        );
        expect(areas).toHaveLength(reach.length - 2);
        expect(Math.min(...areas)).toBeGreaterThan(-1e-4);
        const wedges = reach.map((r, i) => (r * reach[(i + 1) % reach.length] * Math.sin(step)) / 2);
        expect(total(areas)).toBeCloseTo(total(wedges), 3);
      }),
      { seed: 1 },
    );
  });

  it.each([0, 1, 2, 3])('splits a dart through its notch, starting at corner %i', (start) => {
    const dart = [
      [0, 0],
      [2, 1],
      [4, 0],
      [2, 3],
    ];
    expect(areasOf([...dart.slice(start), ...dart.slice(0, start)])).toEqual([2, 2]);
  });

  it.each([
    [
      'corners on its edges',
      [
        [0, 0],
        [1, 0],
        [2, 0],
        [2, 1],
        [2, 2],
        [0, 2],
        [0, 1],
      ],
      4,
    ],
    [
      'a hole reached by a bridge',
      [
        [0, 0],
        [3, 0],
        [3, 3],
        [0, 3],
        [0, 0],
        [1, 1],
        [1, 2],
        [2, 2],
        [2, 1],
        [1, 1],
      ],
      8,
    ],
    [
      'no area',
      [
        [0, 0],
        [1, 0],
        [2, 0],
        [3, 0],
        [4, 0],
      ],
      0,
    ],
  ])('gives n - 2 triangles for a polygon with %s', (_, outline, area) => {
    const areas = areasOf(outline);
    expect(areas).toHaveLength(outline.length - 2);
    expect(total(areas)).toBe(area);
  });

  it('lists triangles in face order, once per corners array', () => {
    const mesh = createShape('cylinder');
    const triangles = triangulate(mesh);
    for (let face = 0; face < mesh.faceStarts.length - 1; face++) {
      const own = triangles.subarray(firstTriangleOf(mesh, face) * 3, firstTriangleOf(mesh, face + 1) * 3);
      expect([Math.min(...own), Math.max(...own) + 1]).toEqual([
        mesh.faceStarts[face],
        mesh.faceStarts[face + 1],
      ]);
    }
    expect(triangulate({ ...mesh, positions: mesh.positions.slice() })).toBe(triangles);
  });
});
