import { channelValue, valueBetween } from '@sculpt/core/animation/curve';
import { graphOf, liveliestCurve } from '@sculpt/core/animation/graph';
import { playedFrame, snapFrame, spanOf, ticksOf } from '@sculpt/core/animation/timeline';
import type { Edit } from '@sculpt/core/editing/editor';
import { setHandle, setKey } from '@sculpt/core/editing/key-edits';
import { rotationOfDegrees } from '@sculpt/core/math/rotation';
import { createShape } from '@sculpt/core/mesh/shapes';
import fc from 'fast-check';
import { CubicBezierCurve, Quaternion, Vector2 } from 'three';
import { describe, expect, test } from 'vitest';

import { editorWith } from '../support/projects';

const SEED = { seed: 7, numRuns: 200 };
const between = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);

function keyed(edits: (id: string) => Edit[]) {
  const scene = editorWith(createShape('cube'));
  edits(scene.objectId).forEach((edit) => scene.editor.apply('Key', edit));
  return scene;
}

const moving = (keys: [frame: number, x: number][]) =>
  keyed((id) => keys.map(([frame, x]) => setKey(id, 'position', frame, [x, 0, 0])));
const turning = (keys: [frame: number, degrees: number][]) =>
  keyed((id) => keys.map(([frame, y]) => setKey(id, 'rotation', frame, rotationOfDegrees([0, y, 0]))));
type Scene = ReturnType<typeof keyed>;
const xAt = ({ object }: Scene, frame: number) => channelValue(object().keyframes, 'position', frame)![0];
function headingAt({ object }: Scene, frame: number) {
  const [, y, , w] = channelValue(object().keyframes, 'rotation', frame)!;
  return ((Math.atan2(y, w) * 360) / Math.PI + 720) % 360;
}

describe('interpolation', () => {
  test('two keys ease as 3t² - 2t³, and hold outside', () => {
    const scene = moving([
      [10, 2],
      [30, 10],
    ]);
    const expected = { 0: 2, 10: 2, 15: 3.25, 20: 6, 25: 8.75, 30: 10, 99: 10 };
    for (const [frame, x] of Object.entries(expected)) expect(xAt(scene, Number(frame))).toBeCloseTo(x, 6);
  });

  test("CSS's `ease` curve has its known value half way", () => {
    expect(valueBetween(0, [0.25, 0.1], [0.75, 0], 1, 0.5)).toBeCloseTo(0.8024034, 6);
  });

  test("any handles give the points of three's Bezier curve", () => {
    const handle = fc.tuple(between(0, 0.99), between(-5, 5));
    fc.assert(
      fc.property(
        between(-9, 9),
        handle,
        handle,
        between(-9, 9),
        between(0.01, 0.99),
        (a, out, into, b, t) => {
          const point = new CubicBezierCurve(
            new Vector2(0, a),
            new Vector2(out[0], a + out[1]),
            new Vector2(1 - into[0], b + into[1]),
            new Vector2(1, b),
          ).getPoint(t);
          expect(valueBetween(a, out, into, b, point.x)).toBeCloseTo(point.y, 5);
        },
      ),
      SEED,
    );
  });

  test('time cannot run backward, however far the handles reach', () => {
    fc.assert(
      fc.property(between(-3, 4), between(-3, 4), (first, second) => {
        const values = Array.from({ length: 41 }, (_, i) =>
          valueBetween(0, [first, 0], [second, 0], 1, i / 40),
        );
        expect(values).toEqual([...values].sort((a, b) => a - b));
      }),
      SEED,
    );
  });

  test('a turn takes the shorter way, eased', () => {
    const scene = turning([
      [0, 340],
      [40, 60],
    ]);
    expect(headingAt(scene, 10)).toBeCloseTo(340 + 80 * 0.15625, 4);
    expect(headingAt(scene, 20)).toBeCloseTo(20, 4);
  });

  test("any two rotations follow three's slerp", () => {
    const rotation = fc
      .tuple(between(-180, 180), between(-180, 180), between(-180, 180))
      .map(rotationOfDegrees);
    fc.assert(
      fc.property(rotation, rotation, (from, to) => {
        const [start, end] = [new Quaternion(...from), new Quaternion(...to)];
        fc.pre(Math.abs(start.dot(end)) > 1e-6);
        const { object } = keyed((id) => [setKey(id, 'rotation', 0, from), setKey(id, 'rotation', 8, to)]);
        const found = new Quaternion(...channelValue(object().keyframes, 'rotation', 2)!);
        expect(found.angleTo(start.slerp(end, 0.15625))).toBeLessThan(1e-4);
      }),
      SEED,
    );
  });
});

describe('automatic handles', () => {
  test('a steady move or spin does not slow at the keys on its way', () => {
    expect(
      xAt(
        moving([
          [0, 0],
          [10, 1],
          [20, 2],
          [30, 3],
        ]),
        13,
      ),
    ).toBeCloseTo(1.3, 6);
    expect(
      headingAt(
        turning([
          [0, 0],
          [10, 120],
          [20, 240],
          [30, 360],
        ]),
        13,
      ),
    ).toBeCloseTo(156, 4);
  });

  test('motion never overshoots a key, in whatever order the keys were set', () => {
    const keys = fc.uniqueArray(fc.tuple(fc.nat(60), between(-5, 5)), {
      minLength: 2,
      selector: ([frame]) => frame,
    });
    fc.assert(
      fc.property(keys, (unsorted) => {
        const scene = moving(unsorted);
        const sorted = scene.object().keyframes;
        sorted.slice(1).forEach((to, i) => {
          const ends = [sorted[i].value[0], to.value[0]];
          for (let frame = sorted[i].frame; frame < to.frame; frame += 0.5) {
            expect(xAt(scene, frame)).toBeGreaterThan(Math.min(...ends) - 1e-6);
            expect(xAt(scene, frame)).toBeLessThan(Math.max(...ends) + 1e-6);
          }
        });
      }),
      { ...SEED, numRuns: 50 },
    );
  });
});

describe('the graph', () => {
  test("a rotation's curve is the angle turned, and passes where its handle says", () => {
    const scene = turning([
      [0, 0],
      [30, 90],
    ]);
    const curve = { channel: 'rotation', component: 0 } as const;
    const [first, last] = graphOf(scene.object().keyframes, curve);
    expect(last.point[1]).toBeCloseTo(90);
    const handle = first.outHandles!.handleAt([10, 60]);
    scene.editor.apply('Shape', setHandle(scene.objectId, first.key.id, 'outHandles', 0, handle));
    expect(graphOf(scene.object().keyframes, curve)[0].outHandles!.point[1]).toBeCloseTo(60);
    expect(headingAt(scene, 15)).toBeCloseTo((0 + 3 * 60 + 3 * 90 + 90) / 8, 4);
  });

  test('it opens on the component that moves', () => {
    const { object } = keyed((id) => [
      setKey(id, 'scale', 0, [1, 1, 1]),
      setKey(id, 'scale', 9, [1.1, 3, 1]),
    ]);
    expect(liveliestCurve(object().keyframes)).toEqual({ channel: 'scale', component: 1 });
  });
});

describe('the timeline', () => {
  test('playback follows the clock and loops', () => {
    const timing = { fps: 24, frameStart: 10, frameEnd: 57 };
    expect([0, 0.5, 1.99, 2, 2.5].map((seconds) => playedFrame(timing, 10, seconds))).toEqual([
      10, 22, 57, 10, 22,
    ]);
  });

  test('it shows keys outside the range, labels round frames and catches on keys', () => {
    const { keyframes } = moving([
      [5, 0],
      [200, 1],
    ]).object();
    expect(spanOf({ frameStart: 10, frameEnd: 90 }, keyframes)).toEqual({ frameStart: 5, frameEnd: 200 });
    expect(ticksOf({ frameStart: 5, frameEnd: 9000 }, 5)).toEqual([2000, 4000, 6000, 8000]);
    expect([198.4, 190.4].map((frame) => snapFrame(frame, keyframes, 2))).toEqual([200, 190]);
  });
});
