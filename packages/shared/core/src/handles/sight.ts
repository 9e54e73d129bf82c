import { transformPoint } from '../math/transform';
import { add, cross, dot, normalize, scale, type Vec2, type Vec3 } from '../math/vector';
import { isPerspective, toScreen, worldPerPoint, type View } from '../math/view';

/** How the world looks on the screen close around one point. Directions are in world space. */
export interface Sight {
  readonly center: Vec2;
  /** The world-space length of one screen point there. */
  readonly perPoint: number;
  readonly right: Vec3;
  readonly up: Vec3;
  readonly toViewer: Vec3;
  /** Where a step goes on the screen. A unit step across the view is 1 long. */
  project(step: Vec3): Vec2;
  /** By what part of its depth a step takes the point away from the viewer. */
  recession(step: Vec3): number;
}

/** Null when the point is at or behind the eye. */
export function sightOf(view: View, point: Vec3): Sight | null {
  const { worldToCamera: m, projection } = view;
  const row = (i: number): Vec3 => [m[i], m[i + 4], m[i + 8]];
  const [right, up, back] = [row(0), row(1), row(2)];
  const [x, y, z] = transformPoint(m, point);
  if (isPerspective(view) && -z <= projection[14] / (projection[10] - 1)) return null;

  const nearness = isPerspective(view) ? -1 / z : 0;
  const across = add(right, scale(back, x * nearness));
  const upward = add(up, scale(back, y * nearness));
  return {
    center: toScreen(view, point),
    perPoint: worldPerPoint(view, point),
    right,
    up,
    toViewer: normalize(cross(across, upward)),
    project: (step) => [dot(step, across), -dot(step, upward)],
    recession: (step) => -dot(step, back) * nearness,
  };
}
