import { type Channel, keysOf } from '@sculpt/core/animation/keyframe';
import { transformOf, uprightOrbit, worldDirection } from '@sculpt/core/draw/orbit';
import { addCamera } from '@sculpt/core/editing/camera-edits';
import { setFrameRange, setHandle, setKey } from '@sculpt/core/editing/key-edits';
import type { Rgb } from '@sculpt/core/math/color';
import { rotate, rotationOfDegrees } from '@sculpt/core/math/rotation';
import type { Quat, Transform } from '@sculpt/core/math/transform';
import { add, type Vec3 } from '@sculpt/core/math/vector';
import type { Mesh } from '@sculpt/core/mesh/mesh';
import type { Project } from '@sculpt/core/project/project';

import { ball, hoop, joined, moved, puck, star, tube, turned, upTo } from './forms';
import { CREAM, INK, ORANGE, PINK, RED, SKY, TEAL, WHITE, YELLOW } from './palette';
import { newStudio, partsOf } from './studio';

const HOP = 32;
const HOPS = 2;
const LOOP = HOP * HOPS;
/** Frames into a hop, which starts at its top. */
const LANDING = 11;
const LEAVING = 21;
const DRUM_TOP = 1;
const STARS = [
  { degrees: -25, height: 0, color: YELLOW },
  { degrees: 85, height: 0.1, color: PINK },
  { degrees: 155, height: 1.1, color: SKY },
  { degrees: 265, height: 1.3, color: ORANGE },
];

const aroundY = (degrees: number): Quat => rotationOfDegrees([0, degrees, 0]);

/** Its origin is under its feet, so that it squashes towards them. */
function chick(): Mesh {
  const sides = [1, -1].flatMap((side): [Mesh, Rgb][] => [
    [moved(ball(0.075, 0.095, 0.05, 6), [side * 0.24, 0.93, 0.565], [-14, side * 22, 0]), INK],
    [moved(ball(0.026, 0.026, 0.02, 3), [side * 0.235, 0.97, 0.605]), WHITE],
    [moved(ball(0.1, 0.07, 0.03, 4), [side * 0.4, 0.76, 0.5], [0, side * 38, 0]), PINK],
    [moved(ball(0.32, 0.1, 0.2), [side * 0.76, 0.78, 0], [0, 0, side * 32]), YELLOW],
    [moved(ball(0.14, 0.065, 0.22, 6), [side * 0.24, 0.065, 0.2], [0, side * 18, 0]), ORANGE],
    [moved(ball(0.06, 0.15, 0.06, 4), [side * 0.11, 1.42, 0], [0, 0, side * -32]), RED],
  ]);
  return joined([
    [moved(ball(0.66, 0.65, 0.64, 14), [0, 0.72, 0]), YELLOW],
    [moved(ball(0.12, 0.07, 0.16, 6), [0, 0.8, 0.64]), ORANGE],
    [moved(ball(0.07, 0.19, 0.07, 4), [0, 1.48, 0]), RED],
    [moved(ball(0.16, 0.09, 0.26, 6), [0, 0.62, -0.68], [35, 0, 0]), YELLOW],
    ...sides,
  ]);
}

function laces(): Mesh {
  const post = (step: number): Vec3 => rotate(aroundY(step * 22.5), [0, step % 2 ? 0.16 : 0.86, 1.17]);
  return joined(upTo(16).map((step) => [tube([post(step), post(step + 1)], 0.035), CREAM]));
}

function shotFrom(yaw: number): Transform {
  const turn = uprightOrbit(yaw, -0.2);
  return transformOf({ ...turn, position: add([0, 1.7, 0], worldDirection(turn, [0, 0, 10.5])) });
}

/** A chick that bounces on a drum, in a loop of eased keys, under a camera that sways. */
export function animatedScene(): Project {
  const studio = newStudio('Animated scene');
  const part = partsOf(studio);
  const key = (id: string, channel: Channel, frame: number, value: readonly number[]): void =>
    studio.apply('Key', setKey(id, channel, frame, value));
  studio.apply('Range', setFrameRange(0, LOOP));

  const top: Vec3 = [0, DRUM_TOP + 0.8, 0];
  const bird = part('Chick', chick(), WHITE, { at: top });
  for (const start of upTo(HOPS).map((hop) => hop * HOP)) {
    key(bird.id, 'position', start, top);
    key(bird.id, 'position', start + LANDING, [0, DRUM_TOP, 0]);
    key(bird.id, 'position', start + LEAVING, [0, DRUM_TOP, 0]);
    key(bird.id, 'scale', start, [1, 1, 1]);
    key(bird.id, 'scale', start + LANDING, [0.92, 1.14, 0.92]);
    key(bird.id, 'scale', start + HOP / 2, [1.22, 0.68, 1.22]);
    key(bird.id, 'scale', start + LEAVING, [0.9, 1.18, 0.9]);
  }
  key(bird.id, 'position', LOOP, top);
  key(bird.id, 'scale', LOOP, [1, 1, 1]);
  // It lands and leaves at speed, which automatic handles would ease away.
  for (const { id, frame } of keysOf(bird.object.keyframes, 'position')) {
    if (frame % HOP === LANDING) bird.edit(setHandle(bird.id, id, 'inHandles', 1, [1 / 3, 0.53]));
    if (frame % HOP === LEAVING) bird.edit(setHandle(bird.id, id, 'outHandles', 1, [1 / 3, 0.53]));
  }
  for (const hop of upTo(HOPS + 1))
    key(bird.id, 'rotation', hop * HOP, rotationOfDegrees(hop % 2 ? [0, -20, 12] : [0, 25, -10]));

  // prettier-ignore
  part('Drum', turned([[1.1, 0.06], [1.1, 0.1], [1.1, 0.88], [1.1, 0.92]], 48), RED);
  part('Drumhead', puck(1.16, 0.05), CREAM, { at: [0, DRUM_TOP - 0.05, 0], roughness: 0.8 }).subsurf();
  part('Hoops', hoop(1.16, 0.11), TEAL, { at: [0, 0.11, 0] })
    .subsurf(1)
    .array(2, [0, 0.81, 0]);
  part('Laces', laces(), WHITE);

  const ring = STARS.map(({ degrees, height, color }): [Mesh, Rgb] => [
    moved(star(0.32), rotate(aroundY(degrees), [0, height, 1.5]), [0, 25, degrees]),
    color,
  ]);
  const stars = part('Stars', joined(ring), WHITE, { at: [0, 1.85, 0] }).subsurf();
  for (const quarter of upTo(5)) key(stars.id, 'rotation', (quarter * LOOP) / 4, aroundY(quarter * 90));
  // A steady turn has no ease where the loop joins.
  const turns = keysOf(stars.object.keyframes, 'rotation');
  stars.edit(setHandle(stars.id, turns[0].id, 'outHandles', 0, [1 / 3, 1 / 3]));
  stars.edit(setHandle(stars.id, turns[4].id, 'inHandles', 0, [1 / 3, -1 / 3]));

  studio.apply('Camera', addCamera(shotFrom(0.5), { kind: 'perspective', fieldOfView: 40 }));
  const cameraId = studio.project.activeCameraId as string;
  [0.5, 0.1, 0.5].forEach((yaw, half) => {
    const { position, rotation } = shotFrom(yaw);
    key(cameraId, 'position', (half * LOOP) / 2, position);
    key(cameraId, 'rotation', (half * LOOP) / 2, rotation);
  });
  return studio.project;
}
