import { edgesOf } from '@sculpt/core/mesh/edges';
import { createShape } from '@sculpt/core/mesh/shapes';
import { expect, test } from 'vitest';
import { facesOf } from '../support/mesh-checks';
import { seededRandom } from '../support/random';
import { meshFrom, randomSolid } from '../support/surfaces';

test.each([1, 2, 3, 4, 5, 6])(
  'each corner knows its edge and face, and each edge its two sides (%i)',
  (seed) => {
    const mesh = randomSolid(seededRandom(seed));
    const { count, ends, uses, sides, edgeOfCorner, faceOfCorner } = edgesOf(mesh);
    const wanted = facesOf(mesh).flatMap((face, index) =>
      face.map((from, side) => [index, ...[from, face[(side + 1) % face.length]].sort((a, b) => a - b)]),
    );
    expect(
      Array.from(edgeOfCorner, (edge, c) => [faceOfCorner[c], ends[edge * 2], ends[edge * 2 + 1]]),
    ).toEqual(wanted);
    expect(count).toBe(mesh.corners.length / 2);
    expect(new Set(uses)).toEqual(new Set([2]));
    expect(new Set(sides).size).toBe(mesh.corners.length);
    expect(sides.every((corner, at) => edgeOfCorner[corner] === at >> 1)).toBe(true);
  },
);

test('a border has one side', () => {
  const { uses, sides } = edgesOf(createShape('plane'));
  expect([...uses]).toEqual([1, 1, 1, 1]);
  expect([...sides.filter((_, at) => at % 2 === 1)]).toEqual([-1, -1, -1, -1]);
});

test('an edge of three faces is one edge', () => {
  const points = [
    [0, 0, 0],
    [0, 1, 0],
    [1, 0, 0],
    [0, 0, 1],
    [-1, 0, 0],
  ] as const;
  const { uses } = edgesOf(
    meshFrom(points, [
      [0, 1, 2],
      [0, 1, 3],
      [1, 0, 4],
    ]),
  );
  expect([...uses].sort()).toEqual([1, 1, 1, 1, 1, 1, 3]);
});
