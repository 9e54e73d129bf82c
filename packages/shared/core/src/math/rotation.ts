import { quat, vec3 } from 'gl-matrix';
import type { Quat } from './transform';
import { clamp, normalize, type Vec3 } from './vector';

const DEGREES = 180 / Math.PI;

export function rotate(rotation: Quat, vector: Vec3): Vec3 {
  return vec3.transformQuat([0, 0, 0], vector, rotation) as [number, number, number];
}

/** Counter-clockwise seen from the tip of `axis`, in radians. */
export function turnAbout(axis: Vec3, angle: number): Quat {
  return asQuat(quat.setAxisAngle([], normalize(axis), angle));
}

/** The rotation that applies `inner` first. */
export function combine(outer: Quat, inner: Quat): Quat {
  return asQuat(quat.normalize([], quat.multiply([], outer, inner)));
}

export function reverse([x, y, z, w]: Quat): Quat {
  return [-x, -y, -z, w];
}

/** The shorter turn from one rotation to another: its axis, as long as its angle in radians. */
export function turnBetween(from: Quat, to: Quat): Vec3 {
  const [x, y, z, w] = combine(to, reverse(from));
  const sine = Math.hypot(x, y, z);
  const factor = sine < 1e-12 ? 0 : ((w < 0 ? -2 : 2) * Math.atan2(sine, Math.abs(w))) / sine;
  return [x * factor, y * factor, z * factor];
}

/** Turns about the world's X, then Y, then Z. */
export function rotationOfDegrees([x, y, z]: Vec3): Quat {
  return asQuat(quat.fromEuler([], x, y, z, 'zyx'));
}

/** Every rotation has two sets of angles. This gives the one nearer to `near`, so that Y = 120 stays as typed. */
export function degreesOf([x, y, z, w]: Quat, near: Vec3 = [0, 0, 0]): Vec3 {
  const sine = clamp(2 * (w * y - x * z), -1, 1);
  // With Y at a right angle, X and Z turn about the same line.
  const isLocked = Math.abs(sine) > 1 - 1e-12;
  const aboutZ = isLocked ? near[2] : Math.atan2(2 * (w * z + x * y), 1 - 2 * (y * y + z * z)) * DEGREES;
  const aboutY = isLocked ? 90 * Math.sign(sine) : Math.asin(sine) * DEGREES;
  const aboutX = isLocked
    ? 2 * Math.atan2(x, w) * DEGREES + Math.sign(sine) * aboutZ
    : Math.atan2(2 * (w * x + y * z), 1 - 2 * (x * x + y * y)) * DEGREES;

  const nearest = (angles: Vec3): Vec3 => {
    const wound = (i: number): number => angles[i] + 360 * Math.round((near[i] - angles[i]) / 360);
    return [wound(0), wound(1), wound(2)];
  };
  const gap = (angles: Vec3): number => angles.reduce((sum, angle, i) => sum + Math.abs(angle - near[i]), 0);
  const first = nearest([aboutX, aboutY, aboutZ]);
  const second = nearest([aboutX + 180, 180 - aboutY, aboutZ + 180]);
  return gap(second) < gap(first) ? second : first;
}

export function asQuat(values: quat): Quat {
  return values as [number, number, number, number];
}
