import type { Surface } from '../layers/surface';
import type { Modifier } from '../modeling/modifiers/modifier';
import type { Project, SceneObject } from '../project/project';
import type { Edit } from './editor';

/**
 * Adds another project's objects, materials, images and references after this one's. They get new ids, since a
 * project may be imported into itself, and keep their arrays, so `imported` is not to be used again.
 */
export function addImported(imported: Project): Edit {
  return (project, newId) => {
    const ids = new Map<string, string>();
    const renew = (id: string): string => ids.get(id) ?? (ids.set(id, newId()).get(id) as string);
    const surfaceOf = (surface: Surface): Surface => ({
      ...surface,
      materialIds: surface.materialIds.map(renew),
    });
    const modifierOf = (modifier: Modifier): Modifier => {
      if (!('result' in modifier)) return modifier;
      const result = modifier.result && { ...modifier.result, surface: surfaceOf(modifier.result.surface) };
      if (modifier.type !== 'boolean') return { ...modifier, result };
      return { ...modifier, result, operandId: modifier.operandId && renew(modifier.operandId) };
    };
    const objects = imported.objects.map((object): SceneObject => {
      const id = renew(object.id);
      if (object.kind !== 'mesh') return { ...object, id };
      return {
        ...object,
        id,
        surface: surfaceOf(object.surface),
        modifiers: object.modifiers.map(modifierOf),
      };
    });
    const materials = imported.materials.map(({ id, texture, ...material }) => ({
      ...material,
      id: renew(id),
      texture: texture && { ...texture, imageId: renew(texture.imageId) },
    }));
    const images = imported.images.map((image) => ({ ...image, id: renew(image.id) }));
    const references = imported.references.map((reference) => ({
      ...reference,
      id: renew(reference.id),
      imageId: renew(reference.imageId),
    }));
    return {
      ...project,
      objects: [...project.objects, ...objects],
      materials: [...project.materials, ...materials],
      images: [...project.images, ...images],
      references: [...project.references, ...references],
    };
  };
}
