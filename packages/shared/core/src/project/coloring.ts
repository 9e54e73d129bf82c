import { isShown } from '../layers/blend';
import { hasPaint } from '../layers/layer';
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
