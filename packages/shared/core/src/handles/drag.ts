import { turnAbout } from '../math/rotation';
import type { Quat } from '../math/transform';
import { add, dot, scale, type Vec2, type Vec3 } from '../math/vector';
import { axisOf, RING_RADIUS, ringBasis, type HandlePart } from './layout';
import type { HandleRig, Motion } from './motion';
import type { Sight } from './sight';

/** A drag of this many points doubles the size. */
const DOUBLING = 88;
/** Towards the horizon, a move stops at this many times its starting depth. */
const FARTHEST = 20;
/** A ring seen more from the side than this is pushed along like a wheel's rim, and not circled. */
const LEAST_FACING = 0.3;

/** A handle taken at `start`, as seen when it was taken. */
export interface Grab {
  readonly sight: Sight;
  readonly rig: HandleRig;
  readonly part: HandlePart;
  readonly start: Vec2;
}

/** It depends only on where the finger began and where it is, so going back to the start undoes the drag. */
export function motionAt(grab: Grab, point: Vec2): Motion {
  const shift: Vec2 = [point[0] - grab.start[0], point[1] - grab.start[1]];
  switch (grab.rig.kind) {
    case 'move':
      return { kind: 'move', offset: offsetOf(grab, shift) };
    case 'rotate':
      return { kind: 'rotate', rotation: rotationOf(grab, shift, point) };
    case 'scale':
      return { kind: 'scale', factors: factorsOf(grab, shift) };
  }
}

function offsetOf({ sight, rig, part }: Grab, shift: Vec2): Vec3 {
  if (typeof part !== 'number') {
    return scale(add(scale(sight.right, shift[0]), scale(sight.up, -shift[1])), sight.perPoint);
  }
  const axis = axisOf(rig, part);
  const onScreen = sight.project(axis);
  const flat = (along(onScreen, shift) * sight.perPoint) / Math.hypot(...onScreen);
  // In perspective the same step looks shorter the farther it goes.
  return scale(axis, flat / Math.max(1 - flat * sight.recession(axis), 1 / FARTHEST));
}

function rotationOf({ sight, rig, part, start }: Grab, shift: Vec2, point: Vec2): Quat {
  if (part === 'free') {
    const across = add(scale(sight.up, shift[0]), scale(sight.right, shift[1]));
    return turnAbout(across, Math.hypot(...shift) / RING_RADIUS);
  }
  const axis = part === 'view' ? sight.toViewer : axisOf(rig, part);
  const [front, onward] = ringBasis(sight, axis).map(sight.project);
  if (Math.abs(dot(axis, sight.toViewer)) < LEAST_FACING) {
    return turnAbout(axis, along(onward, shift) / RING_RADIUS);
  }
  const handedness = Math.sign(area(front, onward));
  const angleOf = ([x, y]: Vec2): number => {
    const spoke: Vec2 = [x - sight.center[0], y - sight.center[1]];
    return Math.atan2(area(front, spoke) * handedness, area(spoke, onward) * handedness);
  };
  return turnAbout(axis, angleOf(point) - angleOf(start));
}

/** Always above zero. The dot grows to the right and upward. */
function factorsOf({ sight, rig, part }: Grab, shift: Vec2): Vec3 {
  const isUniform = typeof part !== 'number';
  const outward: Vec2 = isUniform ? [1, -1] : sight.project(axisOf(rig, part));
  const factor = 2 ** (along(outward, shift) / DOUBLING);
  const on = (axis: number): number => (isUniform || part === axis ? factor : 1);
  return [on(0), on(1), on(2)];
}

function along(direction: Vec2, shift: Vec2): number {
  return (direction[0] * shift[0] + direction[1] * shift[1]) / Math.hypot(...direction);
}

function area(a: Vec2, b: Vec2): number {
  return a[0] * b[1] - a[1] * b[0];
}
