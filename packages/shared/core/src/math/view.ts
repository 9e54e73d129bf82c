import { invert, multiply, transformPoint, type Matrix } from './transform';
import { normalize, subtract, type Vec2, type Vec3 } from './vector';

/** What a camera shows on a screen. Screen points start at the top left. */
export interface View {
  /** World space to camera space, where the camera looks along -Z. */
  readonly worldToCamera: Matrix;
  /** Camera space to OpenGL clip space; perspective or orthographic. */
  readonly projection: Matrix;
  readonly width: number;
  readonly height: number;
}

export interface Ray {
  readonly origin: Vec3;
  readonly direction: Vec3;
}

export function isPerspective(view: View): boolean {
  return view.projection[11] !== 0;
}

/** The world-space ray under a screen point, from the near plane. */
export function rayThrough(view: View, [x, y]: Vec2): Ray {
  const clipToCamera = invert(view.projection);
  const cameraToWorld = invert(view.worldToCamera);
  if (!clipToCamera || !cameraToWorld) throw new Error('The view has no depth.');
  const at = (depth: number): Vec3 =>
    transformPoint(
      cameraToWorld,
      transformPoint(clipToCamera, [(x / view.width) * 2 - 1, 1 - (y / view.height) * 2, depth]),
    );
  const origin = at(-1);
  return { origin, direction: normalize(subtract(at(0), origin)) };
}

export function toScreen(view: View, point: Vec3): Vec2 {
  const [x, y] = transformPoint(multiply(view.projection, view.worldToCamera), point);
  return [((x + 1) / 2) * view.width, ((1 - y) / 2) * view.height];
}

/** The world-space length of one screen point at the depth of `point`. */
export function worldPerPoint(view: View, point: Vec3): number {
  const depth = isPerspective(view) ? -transformPoint(view.worldToCamera, point)[2] : 1;
  return (2 * depth) / (view.projection[5] * view.height);
}
