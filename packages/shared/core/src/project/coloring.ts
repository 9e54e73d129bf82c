import { isShown } from '../layers/blend';
import type { PaintLayer } from '../layers/layer';
import { meshObjects } from './access';
import { createMaterial } from './material';
import type { Project } from './project';

/** Whether the project has paint, a texture or colours that a plain clay look would hide. */
export function isColored(project: Project): boolean {
  const plain = `${createMaterial('', '').baseColor}`;
  const surfaces = meshObjects(project).map(({ surface }) => surface);
  const used = new Set(surfaces.flatMap(({ materialIds }) => materialIds));
  return (
    project.materials.some(
      ({ id, baseColor, texture }) => used.has(id) && (texture || `${baseColor}` !== plain),
    ) || surfaces.some(({ mesh, layers }) => mesh.tints !== null || layers.filter(isShown).some(hasPaint))
  );
}

export function hasPaint({ colors }: PaintLayer): boolean {
  for (let alpha = 3, size = colors.length; alpha < size; alpha += 4) if (colors[alpha] !== 0) return true;
  return false;
}
