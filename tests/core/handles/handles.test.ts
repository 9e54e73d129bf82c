import { motionAt } from '@sculpt/core/handles/drag';
import { handleAt, type HandlePart, layOutHandles } from '@sculpt/core/handles/layout';
import { changeOf, type HandleRig, type Motion, motionMatrix } from '@sculpt/core/handles/motion';
import { pivotOf } from '@sculpt/core/handles/pivot';
import { poseForReference, spotForShape } from '@sculpt/core/handles/placement';
import { sightOf } from '@sculpt/core/handles/sight';
import { degreesOf, rotate, rotationOfDegrees, turnBetween } from '@sculpt/core/math/rotation';
import { IDENTITY_TRANSFORM, matrixOf, multiply } from '@sculpt/core/math/transform';
import { add, length, scale, type Vec2, type Vec3 } from '@sculpt/core/math/vector';
import { toScreen, type View } from '@sculpt/core/math/view';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { viewFrom } from '../support/strokes';

const SEED = { seed: 3, numRuns: 200 };
const ORIGIN: Vec3 = [0, 0, 0];
const FRONT = viewFrom();
const SLANTED = viewFrom([3, 2.5, 4]);
const near = (values: readonly number[], digits = 5) => values.map((value) => expect.closeTo(value, digits));
const angles = fc.tuple(
  ...[0, 1, 2].map(() => fc.integer({ min: -24, max: 24 }).map((n) => n * 15)),
) as unknown as fc.Arbitrary<Vec3>;

function drag<Kind extends Motion['kind']>(
  view: View,
  rig: HandleRig & { kind: Kind },
  part: HandlePart,
  from: Vec2,
  to: Vec2,
) {
  return motionAt({ sight: sightOf(view, rig.pivot)!, rig, part, start: from }, to) as Motion & {
    kind: Kind;
  };
}

describe('layout', () => {
  const layoutIn = (view: View, rig: HandleRig) => layOutHandles(sightOf(view, rig.pivot)!, rig);

  test('handles keep their size at any distance, and an arm that points at the viewer is left out', () => {
    for (const away of [0.001, 4, 1e6]) {
      const [x, y, dot] = layoutIn(viewFrom([0, 0, away]), { kind: 'move', pivot: ORIGIN });
      expect([x.path[1], y.path[1], dot.part]).toEqual([near([288, 200]), near([200, 112]), 'free']);
    }
  });

  test('a finger takes a handle from 22 points to either side', () => {
    const handles = layoutIn(FRONT, { kind: 'move', pivot: ORIGIN });
    const points: Vec2[] = [
      [270, 221],
      [270, 179],
      [270, 224],
      [215, 215],
      [210, 120],
    ];
    expect(points.map((point) => handleAt(handles, point)?.part)).toEqual([0, 0, undefined, 'free', 1]);
  });

  test('there are none at or behind the eye', () => {
    expect([sightOf(FRONT, [0, 0, 4]), sightOf(FRONT, [0, 0, 9])]).toEqual([null, null]);
  });
});

describe.each([
  ['perspective', SLANTED],
  ['orthographic', viewFrom([3, 2.5, 4], { isOrthographic: true })],
])('a drag in %s', (_, view) => {
  const pivot: Vec3 = [0.6, -0.4, 0.3];
  const center = toScreen(view, pivot);

  test('keeps the pivot under the finger, along each axis and freely', () => {
    const steps: Vec3[] = [
      [1.5, 0, 0],
      [0, -0.7, 0],
      [0, 0, -3],
    ];
    steps.forEach((step, axis) => {
      const finger = toScreen(view, add(pivot, step));
      expect(drag(view, { kind: 'move', pivot }, axis as HandlePart, center, finger).offset).toEqual(
        near(step),
      );
    });
    const { offset } = drag(view, { kind: 'move', pivot }, 'free', center, [50, 90]);
    expect(toScreen(view, add(pivot, offset))).toEqual(near([50, 90]));
  });

  test('turns a ring as far as the finger goes round it', () => {
    const onRing = (spoke: Vec3) => toScreen(view, add(pivot, scale(spoke, 1e-5)));
    const { rotation } = drag(view, { kind: 'rotate', pivot }, 1, onRing([0, 0, 1]), onRing([1, 0, 0]));
    expect(rotate(rotation, [0, 0, 1])).toEqual(near([1, 0, 0], 3));
  });
});

test('a move past the horizon stays ahead', () => {
  const { offset } = drag(SLANTED, { kind: 'move', pivot: ORIGIN }, 2, [200, 200], [9000, -9000]);
  expect(offset[2]).toBeLessThan(-10);
  expect(offset[2]).toBeGreaterThan(-1e5);
});

test('a ring seen from the side, and the dot, turn the near side with the finger', () => {
  for (const part of [1, 'free'] as const) {
    const { rotation } = drag(FRONT, { kind: 'rotate', pivot: ORIGIN }, part, [200, 200], [268, 200]);
    expect(turnBetween(IDENTITY_TRANSFORM.rotation, rotation)).toEqual(near([0, 1, 0]));
  }
});

test('scaling follows one axis or all, and never reaches zero', () => {
  const rig = { kind: 'scale', pivot: ORIGIN } as const;
  expect(drag(FRONT, rig, 1, [200, 112], [230, 24]).factors).toEqual(near([1, 2, 1]));
  const { factors } = drag(FRONT, rig, 'free', [200, 200], [-800, 1200]);
  expect(new Set(factors).size).toBe(1);
  expect(factors[0]).toBeGreaterThan(0);
});

test('a motion changes a transform just as its matrix changes space', () => {
  fc.assert(
    fc.property(angles, angles, fc.nat(2), (own, turn, kind) => {
      const pose = { position: [1, 2, 3], rotation: rotationOfDegrees(own), scale: [1, -2, 3] } as const;
      const motion = (
        [
          { kind: 'move', offset: turn },
          { kind: 'rotate', rotation: rotationOfDegrees(turn) },
          { kind: 'scale', factors: [2, 1, 0.5] },
        ] as const
      )[kind];
      const rig = { kind: motion.kind, pivot: [4, 0, -1], orientation: pose.rotation } as const;
      const expected = multiply(motionMatrix(motion, rig), matrixOf(pose));
      expect(matrixOf({ ...pose, ...changeOf(pose, motion, rig.pivot) })).toEqual(near(expected));
    }),
    SEED,
  );
});

test('typed angles read back as typed, and any angles read give the same rotation', () => {
  fc.assert(
    fc.property(angles, (typed) => {
      const rotation = rotationOfDegrees(typed);
      expect(degreesOf(rotation, typed)).toEqual(near(typed));
      expect(length(turnBetween(rotation, rotationOfDegrees(degreesOf(rotation))))).toBeLessThan(1e-6);
    }),
    SEED,
  );
  expect(degreesOf(rotationOfDegrees([0, 120, 0]))).toEqual(near([0, 120, 0]));
});

describe('placing', () => {
  const box = (half: number) => ({ min: [-half, -half, -half], max: [half, half, half] }) as const;

  test('a shape rests on top of a scene of any size', () => {
    for (const half of [2 ** -10, 1, 2 ** 12]) {
      const spot = spotForShape(viewFrom([0, half, 10 * half]), box(half), null);
      expect(spot).toEqual({ position: [0, 1.5 * half, 0], radius: half / 2, needsFraming: false });
    }
  });

  test('close up, it is small and sits on the surface in view', () => {
    const target: Vec3 = [40, 30, 100];
    const { position, radius } = spotForShape(viewFrom([40, 30, 101], { target }), box(100), target);
    expect([position, radius]).toEqual([target, 0.125]);
  });

  test('a wide reference fits across the view', () => {
    const { position, scale: size } = poseForReference(FRONT, IDENTITY_TRANSFORM.rotation, box(1), 3);
    expect(toScreen(FRONT, add(position, [size[0] * 1.5, 0, 0]))).toEqual(near([390, 200]));
  });

  test('handles sit at the origin, unless the mesh lies away from it', () => {
    expect(pivotOf(IDENTITY_TRANSFORM, { min: [0, -1, -1], max: [1, 1, 1] })).toEqual(ORIGIN);
    expect(pivotOf(IDENTITY_TRANSFORM, { min: [9, 0, 0], max: [11, 2, 2] })).toEqual([10, 1, 1]);
  });
});
