import { quat } from 'gl-matrix';
import { boundsOf } from '../math/bounds';
import { asQuat, combine, reverse, rotate } from '../math/rotation';
import type { Quat, Transform } from '../math/transform';
import { add, clamp, length, lerp, subtract, type Vec2, type Vec3 } from '../math/vector';

/** A free camera that turns as if the model stood on a turntable. Angles are in radians. */
export interface Orbit {
  readonly position: Vec3;
  readonly yaw: number;
  /** Below 0 it looks down. */
  readonly pitch: number;
  /** How the turntable leans, after a twist. */
  readonly tilt: Quat;
}

const UPRIGHT: Quat = [0, 0, 0, 1];

export function uprightOrbit(yaw: number, pitch: number, position: Vec3 = [0, 0, 0]): Orbit {
  return { position, yaw, pitch, tilt: UPRIGHT };
}

export function transformOf({ position, yaw, pitch, tilt }: Orbit): Transform {
  return {
    position,
    rotation: asQuat(quat.rotateX([], quat.rotateY([], tilt, yaw), pitch)),
    scale: [1, 1, 1],
  };
}

/** The orbit that sees what a camera at `transform` sees. */
export function orbitAt({ position, rotation }: Transform): Orbit {
  const [x, y, z] = rotate(rotation, [0, 0, 1]);
  const level = uprightOrbit(Math.atan2(x, z), -Math.asin(clamp(y, -1, 1)), position);
  return { ...level, tilt: between(transformOf(level).rotation, rotation) };
}

/** A direction in camera space (x right, y up, z backwards), in world space. */
export function worldDirection(orbit: Orbit, direction: Vec3): Vec3 {
  return rotate(transformOf(orbit).rotation, direction);
}

/** `pivot` keeps its place on the screen. The camera stops over the poles. */
export function turnAround(orbit: Orbit, pivot: Vec3, yaw: number, pitch: number): Orbit {
  const limit = Math.PI / 2;
  return swing(
    orbit,
    { ...orbit, yaw: orbit.yaw + yaw, pitch: clamp(orbit.pitch + pitch, -limit, limit) },
    pivot,
  );
}

/** Turns the picture clockwise around `pivot`. */
export function twistAround(orbit: Orbit, pivot: Vec3, angle: number): Orbit {
  const turn = quat.setAxisAngle([], worldDirection(orbit, [0, 0, 1]), angle);
  return swing(
    orbit,
    { ...orbit, tilt: asQuat(quat.normalize([], quat.multiply([], turn, orbit.tilt))) },
    pivot,
  );
}

/** Things at `anchor` grow by `factor`, and stay in place on the screen. */
export function zoomTowards(orbit: Orbit, anchor: Vec3, factor: number): Orbit {
  return { ...orbit, position: lerp(anchor, orbit.position, 1 / factor) };
}

export function slide(orbit: Orbit, right: number, up: number): Orbit {
  return { ...orbit, position: add(orbit.position, worldDirection(orbit, [right, up, 0])) };
}

export interface Framing {
  readonly orbit: Orbit;
  readonly center: Vec3;
  readonly radius: number;
}

/**
 * Stands upright, looking the same way, as near as shows every point. `slopes` are the tangents of half the
 * angles, across and down, that the points may fill.
 */
export function framePoints(from: Orbit, points: readonly Vec3[], slopes: Vec2): Framing {
  const { yaw, pitch } = from.tilt === UPRIGHT ? from : orbitAt(transformOf(from));
  const level = uprightOrbit(yaw, pitch);
  const { min, max } = boundsOf(points.flat());
  const center = lerp(min, max, 0.5);
  const intoView = asQuat(quat.conjugate([], transformOf(level).rotation));
  const arms = points.map((point) => rotate(intoView, subtract(point, center)));
  const radius = arms.reduce((longest, arm) => Math.max(longest, length(arm)), 0) || 1;
  const reach = Math.max(reachFor(arms, 0, slopes[0]), reachFor(arms, 1, slopes[1]), radius * 1.5);
  const eye: Vec3 = [middleOf(arms, 0, reach), middleOf(arms, 1, reach), reach];
  return { orbit: { ...level, position: add(center, worldDirection(level, eye)) }, center, radius };
}

/** The places along `axis`, lowest and highest, from which an eye at `reach` just sees the points within `slope`. */
function limitsOf(points: readonly Vec3[], axis: number, reach: number, slope: number): Vec2 {
  let [low, high] = [-Infinity, Infinity];
  for (const point of points) {
    const room = (reach - point[2]) * slope;
    if (point[axis] - room > low) low = point[axis] - room;
    if (point[axis] + room < high) high = point[axis] + room;
  }
  return [low, high];
}

function reachFor(points: readonly Vec3[], axis: number, slope: number): number {
  const [low, high] = limitsOf(points, axis, 0, slope);
  return (low - high) / (2 * slope);
}

/** Where along `axis` an eye at `reach` has as much room on either side of the points, near ones looking larger. */
function middleOf(points: readonly Vec3[], axis: number, reach: number): number {
  let middle = 0;
  for (let refinement = 0; refinement < 4; refinement++) {
    let [least, most] = [Infinity, -Infinity];
    for (const point of points) {
      const slope = (point[axis] - middle) / (reach - point[2]);
      if (slope < least) least = slope;
      if (slope > most) most = slope;
    }
    const [low, high] = limitsOf(points, axis, reach, (most - least) / 2);
    middle = (low + high) / 2;
  }
  return middle;
}

/** Carries the camera around `pivot` by the turn from one orientation to the other. */
function swing(from: Orbit, to: Orbit, pivot: Vec3): Orbit {
  const turn = between(transformOf(from).rotation, transformOf(to).rotation);
  return { ...to, position: add(pivot, rotate(turn, subtract(from.position, pivot))) };
}

function between(from: Quat, to: Quat): Quat {
  return combine(to, reverse(from));
}
