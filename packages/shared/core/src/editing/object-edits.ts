import { copySurface, type Surface } from '../layers/surface';
import { IDENTITY_TRANSFORM, type Transform } from '../math/transform';
import type { Mesh } from '../mesh/mesh';
import type { Modifier } from '../modeling/modifiers/modifier';
import { getById, removeById, replaceById, unusedName, updateObject } from '../project/access';
import { withMesh } from '../project/create';
import { checkProjectLimits } from '../project/limits';
import type { Material } from '../project/material';
import type { SceneObject } from '../project/project';
import { withoutUnused } from '../project/unused';
import type { Edit } from './editor';

/** Adds it as the last object, with a material of its own. */
export function addMesh(name: string, mesh: Mesh, transform: Transform = IDENTITY_TRANSFORM): Edit {
  return (project, newId) => {
    const added = withMesh(project, unusedName(project.objects, name), mesh, newId);
    const { id } = added.objects[project.objects.length];
    return updateObject(added, id, (object) => ({ ...object, transform }));
  };
}

/** Adds the copy as the last object. It has materials of its own, so it can be recoloured alone. */
export function duplicateObject(id: string): Edit {
  return (project, newId) => {
    const source = getById(project.objects, id);
    checkProjectLimits({ ...project, objects: [...project.objects, source] });
    const own = {
      id: newId(),
      name: unusedName(project.objects, source.name.replace(/ \d+$/, '')),
      keyframes: source.keyframes.map((key) => ({ ...key, id: newId() })),
    };
    if (source.kind === 'camera') return { ...project, objects: [...project.objects, { ...source, ...own }] };

    const materials = new Map(
      source.surface.materialIds.map((old) => [old, { ...getById(project.materials, old), id: newId() }]),
    );
    const copy = (surface: Surface): Surface => ({
      ...copySurface(surface, (layer) => layer.id),
      materialIds: surface.materialIds.map((old) => materials.get(old)?.id ?? old),
    });
    const modifiers = source.modifiers.map((modifier): Modifier => {
      if (!('result' in modifier) || !modifier.result) return { ...modifier, id: newId() };
      return {
        ...modifier,
        id: newId(),
        result: { ...modifier.result, surface: copy(modifier.result.surface) },
      };
    });
    return {
      ...project,
      objects: [...project.objects, { ...source, ...own, surface: copy(source.surface), modifiers }],
      materials: [...project.materials, ...materials.values()],
    };
  };
}

export function changeObject(id: string, change: Partial<Pick<SceneObject, 'name' | 'visible'>>): Edit {
  return (project) => updateObject(project, id, (object) => ({ ...object, ...change }));
}

export function deleteObject(id: string): Edit {
  return (project) =>
    withoutUnused({
      ...project,
      objects: removeById(project.objects, id).map((object) => withoutOperand(object, id)),
      activeCameraId: project.activeCameraId === id ? null : project.activeCameraId,
    });
}

export function changeMaterial(id: string, change: Partial<Omit<Material, 'id' | 'texture'>>): Edit {
  return (project) => ({
    ...project,
    materials: replaceById(project.materials, id, (material) => ({ ...material, ...change })),
  });
}

function withoutOperand(object: SceneObject, operandId: string): SceneObject {
  const usesIt = (modifier: Modifier): boolean =>
    modifier.type === 'boolean' && modifier.operandId === operandId;
  if (object.kind !== 'mesh' || !object.modifiers.some(usesIt)) return object;
  const off = { enabled: false, operandId: null, result: null };
  return {
    ...object,
    modifiers: object.modifiers.map((modifier) => (usesIt(modifier) ? { ...modifier, ...off } : modifier)),
  };
}
