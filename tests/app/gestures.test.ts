import { expect, test } from '@jest/globals';

import {
  Gestures,
  type PinchStep,
  type PointerInput,
} from '../../packages/expo/src/features/viewport/gestures';

/** The model covers the screen left of x = 500. */
function setUp() {
  const log: string[] = [];
  const pinches: PinchStep[] = [];
  const note = (name: string) => () => void log.push(name);
  const gestures = new Gestures({
    tool: {
      press: ({ point, pressure }) => point[0] < 500 && log.push(`press ${pressure}`) > 0,
      move: ({ point }) => log.push(`move ${point}`),
      release: ({ pressure }) => log.push(`release ${pressure}`),
      cancel: note('cancel'),
      tap: ({ point }) => log.push(`tap ${point}`),
    },
    startOrbit: note('startOrbit'),
    orbit: (shift) => log.push(`orbit ${shift}`),
    startPinch: (center) => log.push(`startPinch ${center}`),
    pinch: (step) => pinches.push(step),
    undo: note('undo'),
    redo: note('redo'),
  });
  return { gestures, log, pinches };
}

const finger = (id: number, x: number, y = 0, time = 0): PointerInput => ({
  id,
  point: [x, y],
  time,
  isPen: false,
  pressure: null,
});
const pen = (x: number, pressure: number): PointerInput => ({ ...finger(9, x), isPen: true, pressure });

test('one finger strokes on the model, and orbits or taps off it', () => {
  const { gestures, log } = setUp();
  for (const [from, to] of [
    [100, 103],
    [600, 640],
    [600, 603],
  ]) {
    gestures.down(finger(0, from));
    gestures.move([finger(0, to)]);
    gestures.up(finger(0, to));
  }
  expect(log).toEqual(['press null', 'move 103,0', 'release null', 'startOrbit', 'orbit 40,0', 'tap 600,0']);
});

test('a second finger takes back a stroke that has just begun, and the two pan and zoom', () => {
  const { gestures, log, pinches } = setUp();
  gestures.down(finger(0, 100));
  gestures.down(finger(1, 200, 0, 50));
  gestures.move([finger(0, 50, 30), finger(1, 250, 30)]);
  gestures.up(finger(1, 250, 30));
  gestures.move([finger(0, 90, 90)]);
  gestures.up(finger(0, 90, 90));
  expect(log).toEqual(['press null', 'cancel', 'startPinch 150,0']);
  expect(pinches).toEqual([{ shift: [0, 30], zoom: 2, twist: 0 }]);
});

test('a finger that lands in the middle of a stroke changes nothing', () => {
  const { gestures, log } = setUp();
  gestures.down(finger(0, 100));
  gestures.move([finger(0, 200, 0, 500)]);
  gestures.down(finger(1, 300, 0, 600));
  gestures.move([finger(1, 400)]);
  gestures.up(finger(1, 400));
  gestures.up(finger(0, 200));
  expect(log).toEqual(['press null', 'move 200,0', 'release null']);
});

test.each([
  [2, 100, ['undo']],
  [3, 100, ['redo']],
  [4, 100, []],
  [2, 2000, []],
])('%i fingers that lift after %i ms give %j', (count, time, wanted) => {
  const { gestures, log } = setUp();
  const ids = [...Array(count).keys()];
  for (const id of ids) gestures.down(finger(id, 100 + id * 60));
  gestures.move([finger(0, 104)]);
  for (const id of ids) gestures.up(finger(id, 100 + id * 60, 0, time));
  expect(log).toEqual(['press null', 'cancel', ...wanted]);
});

test('a finger that taps during an orbit does not undo', () => {
  const { gestures, log } = setUp();
  gestures.down(finger(0, 600));
  gestures.move([finger(0, 700)]);
  gestures.down(finger(1, 800));
  gestures.up(finger(1, 800));
  expect(log).toEqual(['startOrbit', 'orbit 100,0']);
});

test('the view twists only once the fingers have clearly turned', () => {
  const { gestures, pinches } = setUp();
  gestures.down(finger(0, 600));
  gestures.down(finger(1, 700));
  for (const angle of [0.2, 0.4, 0.6])
    gestures.move([finger(1, 600 + 100 * Math.cos(angle), 100 * Math.sin(angle))]);
  expect(pinches.map(({ twist }) => twist)).toEqual([0, 0, expect.closeTo(0.2)]);
});

test('a quick pan whose fingers are reported one at a time does not twist', () => {
  const { gestures, pinches } = setUp();
  gestures.down(finger(0, 600));
  gestures.down(finger(1, 660));
  for (const y of [40, 80]) {
    gestures.move([finger(0, 600, y)]);
    gestures.move([finger(1, 660, y)]);
  }
  expect(pinches.map(({ twist }) => twist)).toEqual([0, 0, 0, 0]);
});

test('a pen takes over from the palm, ignores touches, and lifts with its last pressure', () => {
  const { gestures, log } = setUp();
  gestures.down(finger(0, 300));
  gestures.down(pen(100, 0.3));
  gestures.down(finger(1, 320));
  gestures.move([finger(0, 350), pen(110, 0.6), finger(1, 390)]);
  gestures.up(finger(0, 350));
  gestures.up(pen(110, 0));
  expect(log).toEqual(['press null', 'cancel', 'press 0.3', 'move 110,0', 'release 0.6']);
});

test('a stroke that the system interrupts is taken back, and the next one starts clean', () => {
  const { gestures, log } = setUp();
  gestures.down(finger(0, 100));
  gestures.cancel();
  gestures.cancel();
  gestures.down(finger(1, 100));
  expect(log).toEqual(['press null', 'cancel', 'press null']);
});
