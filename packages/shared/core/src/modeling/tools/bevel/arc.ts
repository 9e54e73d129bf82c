import { add, clamp, lerp, scale, subtract, type Vec3 } from '../../../math/vector';

/**
 * The point `share` of the way along the arc from `from` to `to` whose tangents meet at `peak`. It is a circle's arc
 * of `angle` radians when the three allow it, and otherwise that arc stretched to fit them.
 */
export function arcPoint(from: Vec3, peak: Vec3, to: Vec3, angle: number, share: number): Vec3 {
  const half = clamp(angle, 0.01, 3) / 2;
  const turn = (2 * share - 1) * half;
  const along = (1 + Math.sin(turn) / Math.sin(half)) / 2;
  const rise = (Math.cos(turn) - Math.cos(half)) / (1 / Math.cos(half) - Math.cos(half));
  return add(lerp(from, to, along), scale(subtract(peak, lerp(from, to, 0.5)), rise));
}
