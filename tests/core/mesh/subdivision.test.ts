import { putMirror } from '@sculpt/core/editing/mirror-edits';
import { subdivideObject } from '@sculpt/core/editing/subdivide-edit';
import { finish } from '@sculpt/core/jobs/job';
import { blendUvs } from '@sculpt/core/layers/interpolate';
import { boundsOf } from '@sculpt/core/math/bounds';
import { distance } from '@sculpt/core/math/vector';
import { vertexCount, type Mesh } from '@sculpt/core/mesh/mesh';
import { createShape, quadSphere, SHAPES } from '@sculpt/core/mesh/shapes';
import { orderSpatially } from '@sculpt/core/mesh/spatial-order';
import type { SubdivisionStyle } from '@sculpt/core/mesh/subdivision/points';
import { subdivideMesh } from '@sculpt/core/mesh/subdivision/subdivide';
import { createMirror } from '@sculpt/core/modeling/modifiers/settings';
import { sizeOf, subdividedSize } from '@sculpt/core/modeling/modifiers/size';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { largestDifference } from '../support/layers';
import {
  expectSolid,
  expectSoundMesh,
  expectSoundSurface,
  isSymmetric,
  pointsOf,
  volumeOf,
} from '../support/mesh-checks';
import { seededRandom } from '../support/random';
import { meshFrom, objectWith, placesOf, randomlyPainted, randomSolid } from '../support/surfaces';

function subdivided(mesh: Mesh, style: SubdivisionStyle = 'smooth', levels = 1) {
  const { run, objectId, source } = objectWith(mesh);
  run(subdivideObject(objectId, style, levels));
  return source().mesh;
}

/** How many points there are of each kind, where signs and the order of axes do not matter. */
function census(mesh: Mesh) {
  const counts: Record<string, number> = {};
  for (const point of pointsOf(mesh)) {
    const kind = point
      .map((value) => Number(Math.abs(value).toFixed(5)))
      .sort()
      .join(' ');
    counts[kind] = (counts[kind] ?? 0) + 1;
  }
  return counts;
}

test("a cube takes Catmull-Clark's known values, and shades smooth", () => {
  const mesh = subdivided(createShape('cube'));
  expect(census(mesh)).toEqual({ '0.55556 0.55556 0.55556': 8, '0 0.75 0.75': 12, '0 0 1': 6 });
  expect(mesh.hardEdges).toBeNull();
});

test("a cube's corners close in on their limit, at one half", () => {
  const diagonal = pointsOf(subdivided(createShape('cube'), 'smooth', 5)).find(
    ([x, y, z]) => x > 0 && x === y && y === z,
  );
  expect(diagonal?.[0]).toBeCloseTo(0.5, 3);
});

test("a tetrahedron takes Catmull-Clark's known values", () => {
  const points = [
    [1, 1, 1],
    [1, -1, -1],
    [-1, 1, -1],
    [-1, -1, 1],
  ] as const;
  const mesh = subdivided(
    meshFrom(points, [
      [0, 1, 2],
      [0, 3, 1],
      [0, 2, 3],
      [1, 3, 2],
    ]),
  );
  expect(census(mesh)).toEqual({
    '0.25926 0.25926 0.25926': 4,
    '0 0 0.66667': 6,
    '0.33333 0.33333 0.33333': 4,
  });
});

test('a border follows its own curve, and the corners of a sheet stay', () => {
  const points = [
    [0, 0, 0],
    [1, 0, 8],
    [2, 0, 0],
    [0, 1, 0],
    [1, 1, 0],
    [2, 1, 0],
  ] as const;
  const places = pointsOf(
    subdivided(
      meshFrom(points, [
        [0, 1, 4, 3],
        [1, 2, 5, 4],
      ]),
    ),
  );
  for (const point of [
    [0, 0, 0],
    [0.5, 0, 4],
    [1, 0, 6],
    [1, 0.5, 3],
    [1, 1, 0],
  ])
    expect(places).toContainEqual(point);
});

test('sheets that meet at an edge stay joined along it', () => {
  const points = [
    [0, 0, 0],
    [0, 2, 0],
    [1, 1, 0],
    [0, 1, 1],
    [-1, 1, -1],
  ] as const;
  const mesh = subdivided(
    meshFrom(points, [
      [0, 1, 2],
      [0, 1, 3],
      [1, 0, 4],
    ]),
    'smooth',
    2,
  );
  expectSoundMesh(mesh);
  const spine = pointsOf(mesh).filter(([x, , z]) => x === 0 && z === 0);
  expect(spine.map(([, y]) => y).sort()).toEqual([0, 0.5, 1, 1.5, 2]);
});

test('flat subdivision keeps the shape and the hard edges', () => {
  const mesh = subdivided(createShape('cube'), 'flat', 2);
  expect(volumeOf(mesh)).toBeCloseTo(8, 6);
  expect(mesh.hardEdges?.filter(Boolean)).toHaveLength(12 * 4 * 2);
});

test.each(SHAPES)('the %s stays exactly symmetric', (shape) => {
  expect(isSymmetric(subdivided(createShape(shape), 'smooth', shape === 'sphere' ? 1 : 3))).toBe(true);
});

test.each([
  ['a sphere', quadSphere(4), [0]],
  ['a quarter of a sphere', quadSphere(4), [0, 1]],
  [
    'a curved sheet',
    subdivided(
      meshFrom(
        [
          [-2, 0, 0],
          [0, 0, 1],
          [2, 0, 0],
          [-1, 1, 0],
          [0, 2, 2],
          [1, 1, 0],
        ],
        [
          [0, 1, 4, 3],
          [1, 2, 5, 4],
        ],
      ),
    ),
    [0],
  ],
] as const)('under Mirror, %s subdivides as the whole would', (_, whole, axes) => {
  const { run, objectId, shown } = objectWith(whole);
  for (const axis of axes) run(putMirror(objectId, createMirror(`mirror ${axis}`, axis)));
  run(subdivideObject(objectId, 'smooth', 2));
  expect(placesOf(shown().mesh)).toEqual(placesOf(subdivided(whole, 'smooth', 2)));
});

test('a solid stays solid, has the predicted size, and undoes exactly', async () => {
  const styles = fc.constantFrom<SubdivisionStyle>('smooth', 'flat');
  const property = fc.asyncProperty(fc.nat(), styles, async (seed, style) => {
    const random = seededRandom(seed);
    const solid = randomSolid(random);
    const { editor, run, objectId, source } = objectWith(solid, randomlyPainted(solid, random));
    const before = structuredClone(editor.project);
    run(subdivideObject(objectId, style));
    expectSoundSurface(source());
    expectSolid(source().mesh);
    expect(vertexCount(source().mesh)).toBe(subdividedSize(sizeOf(solid), 1).vertices());
    await editor.undo();
    expect(editor.project).toEqual(before);
  });
  await fc.assert(property, { seed: 4, numRuns: 15 });
});

test('paint, masks and UVs that vary evenly across a mesh still do after flat subdivision', () => {
  const property = fc.property(fc.nat(), (seed) => {
    const solid = randomSolid(seededRandom(seed));
    const ramps = (mesh: Mesh) => {
      const points = pointsOf(mesh).map((point) => point.map((value) => Math.round(128 + 100 * value)));
      return {
        colors: Uint8Array.from(points.flatMap((point) => [...point, 255])),
        values: Uint8Array.from(points, ([, y]) => y),
        uvs: Float32Array.from(
          [...mesh.corners].flatMap((v) => [mesh.positions[v * 3], mesh.positions[v * 3 + 2]]),
        ),
      };
    };
    const { colors, values, uvs } = ramps(solid);
    const [base] = objectWith(solid).source().layers;
    const layers = [base, { ...base, id: 'top', colors, mask: { values, enabled: true } }];
    const { run, objectId, source } = objectWith({ ...solid, uvs }, { layers, sculptMask: values.slice() });
    run(subdivideObject(objectId, 'flat'));
    const after = source();
    const wanted = ramps(after.mesh);
    expect(largestDifference(wanted.colors, after.layers[1].colors)).toBeLessThanOrEqual(1);
    expect(largestDifference(wanted.values, after.layers[1].mask?.values ?? [])).toBeLessThanOrEqual(1);
    expect(largestDifference(wanted.values, after.sculptMask)).toBeLessThanOrEqual(1);
    expect(largestDifference(wanted.uvs, after.mesh.uvs ?? [])).toBeLessThan(1e-6);
  });
  fc.assert(property, { seed: 5, numRuns: 10 });
});

test('UVs and tints are blended alike', () => {
  const { mesh } = randomlyPainted(createShape('cylinder'), seededRandom(1));
  const { cornerWeights, blendedUvs } = finish(subdivideMesh(mesh!, 'smooth'));
  const byWeights = finish(blendUvs(mesh!.uvs!, { ...cornerWeights!, order: null }));
  expect(largestDifference(byWeights, blendedUvs!)).toBeLessThan(1e-6);
});

test('an inherited order keeps runs of vertices about as compact as a sorted one', () => {
  const spread = ({ positions }: Mesh) => {
    let sum = 0;
    for (let at = 0; at < positions.length; at += 96) {
      const { min, max } = boundsOf(positions.subarray(at, at + 96));
      sum += distance(min, max);
    }
    return sum;
  };
  const mesh = subdivided(createShape('sphere'), 'smooth', 2);
  expect(spread(mesh) / spread(finish(orderSpatially(mesh)).mesh)).toBeLessThan(1.3);
});

test('a result past the limits is refused before any work', () => {
  const { editor, objectId } = objectWith(createShape('cube'));
  expect(() => subdivideObject(objectId, 'flat', 10)(editor.project).next()).toThrow('This is too large.');
});
