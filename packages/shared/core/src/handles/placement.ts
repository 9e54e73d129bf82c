import { isEmpty, type Bounds } from '../math/bounds';
import type { Quat, Transform } from '../math/transform';
import { add, dot, lerp, scale, subtract, type Vec3 } from '../math/vector';
import { rayThrough, type View } from '../math/view';
import { sightOf, type Sight } from './sight';

/** Where a new shape goes, and half of its width. */
export interface Spot {
  readonly position: Vec3;
  readonly radius: number;
  /** It is so near the screen's edge that controls may cover it. */
  readonly needsFraming: boolean;
}

/** As parts of the way from the screen's middle to its edge. */
const IN_VIEW = 0.9;
const CLEAR_OF_CONTROLS = 0.45;
/** A side that faces away more than this is hidden by the scene. */
const BEHIND = -0.3;
const SIDES: readonly Vec3[] = [
  [0, 1, 0],
  [1, 0, 0],
  [-1, 0, 0],
  [0, 0, 1],
  [0, 0, -1],
];

/**
 * On top of the scene or beside it, if that is in view. Otherwise in the middle of the view, half sunk into
 * `surfacePoint`, which is what the middle of the screen shows.
 */
export function spotForShape(view: View, scene: Bounds, surfacePoint: Vec3 | null): Spot {
  if (isEmpty(scene)) return { position: [0, 0, 0], radius: 1, needsFraming: true };
  const center = lerp(scene.min, scene.max, 0.5);
  const half = subtract(scene.max, center);
  const size = Math.max(...half) || 1;
  const middle = surfacePoint ?? middleOfView(view, center, size);
  const span = (sightOf(view, middle)?.perPoint ?? Infinity) * Math.min(view.width, view.height);
  // A power of two keeps the shape's coordinates round.
  const radius = 2 ** Math.floor(Math.log2(Math.min(size / 2, span / 4)));

  for (const side of SIDES) {
    const position = add(center, scale(side, Math.abs(dot(half, side)) + radius));
    const sight = sightOf(view, position);
    if (!sight || dot(side, sight.toViewer) < BEHIND) continue;
    const offCenter = offCenterOf(view, sight);
    if (offCenter < IN_VIEW) return { position, radius, needsFraming: offCenter > CLEAR_OF_CONTROLS };
  }
  return { position: middle, radius, needsFraming: false };
}

/** Faces a camera that has `rotation`, in the middle of its view at the scene's depth, and nearly fills the view. */
export function poseForReference(view: View, rotation: Quat, scene: Bounds, aspect: number): Transform {
  const center: Vec3 = isEmpty(scene) ? [0, 0, 0] : lerp(scene.min, scene.max, 0.5);
  const size = isEmpty(scene) ? 1 : Math.max(...subtract(scene.max, center)) || 1;
  const position = middleOfView(view, center, size);
  const points = Math.min(view.height * 0.65, (view.width * 0.95) / aspect);
  const height = (sightOf(view, position)?.perPoint ?? size / points) * points;
  return { position, rotation, scale: [height, height, height] };
}

/** At the depth of `center`, or `size` ahead if that is behind the viewer. */
function middleOfView(view: View, center: Vec3, size: number): Vec3 {
  const { origin, direction } = rayThrough(view, [view.width / 2, view.height / 2]);
  const depth = dot(subtract(center, origin), direction);
  return add(origin, scale(direction, depth > 0 ? depth : size));
}

function offCenterOf({ width, height }: View, { center: [x, y] }: Sight): number {
  return Math.max(Math.abs((2 * x) / width - 1), Math.abs((2 * y) / height - 1));
}
