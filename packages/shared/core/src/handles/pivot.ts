import { isEmpty, type Bounds } from '../math/bounds';
import { matrixOf, transformPoint, type Transform } from '../math/transform';
import { distance, length, lerp, type Vec3 } from '../math/vector';

/**
 * Where the handles of a mesh with these `bounds`, in its own space, belong. That is its origin, unless the origin
 * lies well outside it, as it does for the parts of an OBJ file. Then it is the mesh's middle.
 */
export function pivotOf(pose: Transform, bounds: Bounds): Vec3 {
  if (isEmpty(bounds)) return pose.position;
  const middle = lerp(bounds.min, bounds.max, 0.5);
  const isOriginNear = length(middle) <= distance(middle, bounds.max) * 1.01;
  return isOriginNear ? pose.position : transformPoint(matrixOf(pose), middle);
}
