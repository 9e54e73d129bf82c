import {
  framePoints,
  orbitAt,
  transformOf,
  turnAround,
  twistAround,
  uprightOrbit,
  worldDirection,
  zoomTowards,
  type Orbit,
} from '@sculpt/core/draw/orbit';
import { invert, matrixOf, transformPoint } from '@sculpt/core/math/transform';
import { add, distance, scale, type Vec3 } from '@sculpt/core/math/vector';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SEEDED = { seed: 11, numRuns: 100 };
const between = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const point = fc.tuple(between(-1, 1), between(-1, 1), between(-1, 1));
const orbits = fc
  .tuple(between(-3, 3), between(-1, 1), between(-3, 3))
  .map(([yaw, pitch, twist]) =>
    twistAround(turnAround(uprightOrbit(0, 0, [0, 0, 9]), [0, 0, 0], yaw, pitch), [0, 0, 0], twist),
  );

/** Where a point shows: its slopes to the right and up from the line of sight. */
function seen(orbit: Orbit, place: Vec3) {
  const [x, y, z] = transformPoint(invert(matrixOf(transformOf(orbit)))!, place);
  return [x / -z, y / -z];
}
const near = (values: readonly number[]) => values.map((value) => expect.closeTo(value, 5));

test('turning, twisting and zooming keep their pivot in place on the screen', () => {
  const check = (orbit: Orbit, pivot: Vec3, amount: number) => {
    const moves = [
      turnAround(orbit, pivot, amount, -amount),
      twistAround(orbit, pivot, amount),
      zoomTowards(orbit, pivot, 2 ** amount),
    ];
    for (const moved of moves) expect(seen(moved, pivot)).toEqual(near(seen(orbit, pivot)));
  };
  fc.assert(fc.property(orbits, point, between(-3, 3), check), SEEDED);
});

test('a twist turns the picture clockwise, and the camera stops over the pole', () => {
  const front = uprightOrbit(0, 0, [0, 0, 1]);
  expect(seen(twistAround(front, [0, 0, 0], Math.PI / 2), [0, 1, 0])).toEqual(near([1, 0]));
  expect(turnAround(front, [0, 0, 0], 0, -9).position).toEqual(near([0, 1, 0]));
});

test('an orbit can take over any camera’s view', () => {
  const check = (orbit: Orbit, place: Vec3) => {
    expect(seen(orbitAt(transformOf(orbit)), place)).toEqual(near(seen(orbit, place)));
  };
  fc.assert(fc.property(orbits, point, check), SEEDED);
});

test('framing stands upright and shows every point, at any scale and distance from the origin', () => {
  const check = (from: Orbit, shape: Vec3[], size: number, away: number) => {
    const points = shape.map((place) => add(scale(place, size), [away * size, 0, away * size]));
    const { orbit, center, radius } = framePoints(from, points, [0.2, 0.4]);
    const fill = Math.max(
      ...points
        .map((place) => seen(orbit, place))
        .flatMap(([x, y]) => [Math.abs(x) / 0.2, Math.abs(y) / 0.4]),
    );
    expect(fill).toBeLessThan(1.01);
    expect(fill > 0.9 || distance(orbit.position, center) < radius * 2).toBe(true);
    expect(worldDirection(orbit, [1, 0, 0])[1]).toBeCloseTo(0);
  };
  fc.assert(
    fc.property(
      orbits,
      fc.array(point, { minLength: 1 }),
      fc.constantFrom(1e-6, 1, 1e6),
      fc.constantFrom(0, 1e6),
      check,
    ),
    SEEDED,
  );
});
