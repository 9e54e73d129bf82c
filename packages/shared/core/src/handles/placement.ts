import { isEmpty, type Bounds } from '../math/bounds';
import type { Quat, Transform } from '../math/transform';
import { add, dot, lerp, scale, subtract, type Vec3 } from '../math/vector';
import { rayThrough, type View } from '../math/view';
import { sightOf, type Sight } from './sight';

/** Where a new shape goes, and half of its width. */
export interface Spot {
  readonly position: Vec3;
  readonly radius: number;
}

/** The part of the screen, from each edge, where controls may cover a new shape. */
const MARGIN = { across: 0.1, down: 0.18 };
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
  if (isEmpty(scene)) return { position: [0, 0, 0], radius: 1 };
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
    if (sight && isClearOfEdges(view, sight) && dot(side, sight.toViewer) > -0.3) return { position, radius };
  }
  return { position: middle, radius };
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

function isClearOfEdges({ width, height }: View, { center: [x, y] }: Sight): boolean {
  return Math.abs(x / width - 0.5) < 0.5 - MARGIN.across && Math.abs(y / height - 0.5) < 0.5 - MARGIN.down;
}
