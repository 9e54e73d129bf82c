import { quat } from 'gl-matrix';
import { boundsOf } from '../math/bounds';
import { asQuat, combine, reverse, rotate } from '../math/rotation';
import type { Quat, Transform } from '../math/transform';
import { add, clamp, distance, dot, lerp, scale, subtract, type Vec2, type Vec3 } from '../math/vector';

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
  const right = worldDirection(level, [1, 0, 0]);
  const up = worldDirection(level, [0, 1, 0]);
  const back = worldDirection(level, [0, 0, 1]);
  let radius = 0;
  let reach = 0;
  for (const point of points) {
    const arm = subtract(point, center);
    const room = Math.max(Math.abs(dot(arm, right)) / slopes[0], Math.abs(dot(arm, up)) / slopes[1]);
    reach = Math.max(reach, dot(arm, back) + room);
    radius = Math.max(radius, distance(point, center));
  }
  radius ||= 1;
  const position = add(center, scale(back, Math.max(reach, radius * 1.5)));
  return { orbit: { ...level, position }, center, radius };
}

/** Carries the camera around `pivot` by the turn from one orientation to the other. */
function swing(from: Orbit, to: Orbit, pivot: Vec3): Orbit {
  const turn = between(transformOf(from).rotation, transformOf(to).rotation);
  return { ...to, position: add(pivot, rotate(turn, subtract(from.position, pivot))) };
}

function between(from: Quat, to: Quat): Quat {
  return combine(to, reverse(from));
}
