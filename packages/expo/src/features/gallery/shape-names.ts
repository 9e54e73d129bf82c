import type { Shape } from '@sculpt/core/mesh/shapes';

export const SHAPE_NAMES: Record<Shape, string> = {
  cube: 'Cube',
  sphere: 'Sphere',
  cylinder: 'Cylinder',
  plane: 'Plane',
  torus: 'Torus',
};
