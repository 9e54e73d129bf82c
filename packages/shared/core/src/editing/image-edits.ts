import type { Transform } from '../math/transform';
import { boxUvs } from '../mesh/box-uvs';
import { removeById, replaceById, unusedName } from '../project/access';
import { createTexture, type ImageAsset, type Material } from '../project/material';
import type { Reference, SceneObject } from '../project/project';
import { withoutUnused } from '../project/unused';
import type { Edit } from './editor';
import { checkPose } from './key-edits';

/** An image that is not in a project yet. */
export type Picture = Omit<ImageAsset, 'id' | 'role'>;

export const ALPHA_CUTOFF = 0.5;
const REFERENCE_OPACITY = 60;

/** The material turns white, since its colour tints the picture. Meshes that have it and no UVs get some. */
export function attachTexture(materialId: string, picture: Picture): Edit {
  return (project, newId) => {
    const image: ImageAsset = { ...picture, id: newId(), role: 'texture' };
    const textured = (material: Material): Material => ({
      ...material,
      baseColor: [255, 255, 255, 255],
      texture: createTexture(image.id),
      alphaCutoff: picture.mimeType === 'image/png' ? ALPHA_CUTOFF : null,
    });
    return withoutUnused({
      ...project,
      objects: project.objects.map((object) => withUvsFor(object, materialId)),
      materials: replaceById(project.materials, materialId, textured),
      images: [...project.images, image],
    });
  };
}

export function removeTexture(materialId: string): Edit {
  const bare = (material: Material): Material => ({ ...material, texture: null, alphaCutoff: null });
  return (project) =>
    withoutUnused({ ...project, materials: replaceById(project.materials, materialId, bare) });
}

/** Adds it as the last reference. */
export function addReference(picture: Picture, transform: Transform): Edit {
  return (project, newId) => {
    const image: ImageAsset = { ...picture, id: newId(), role: 'reference' };
    const reference: Reference = {
      id: newId(),
      name: unusedName(project.references, 'Reference'),
      visible: true,
      transform,
      imageId: image.id,
      opacity: REFERENCE_OPACITY,
    };
    return { ...project, images: [...project.images, image], references: [...project.references, reference] };
  };
}

export function changeReference(
  id: string,
  change: Partial<Pick<Reference, 'name' | 'visible' | 'opacity'>>,
): Edit {
  return (project) => ({
    ...project,
    references: replaceById(project.references, id, (reference) => ({ ...reference, ...change })),
  });
}

export function poseReference(id: string, change: Partial<Transform>): Edit {
  return (project) => {
    checkPose(change);
    const posed = (old: Reference): Reference => ({ ...old, transform: { ...old.transform, ...change } });
    return { ...project, references: replaceById(project.references, id, posed) };
  };
}

export function deleteReference(id: string): Edit {
  return (project) => withoutUnused({ ...project, references: removeById(project.references, id) });
}

function withUvsFor(object: SceneObject, materialId: string): SceneObject {
  if (object.kind !== 'mesh') return object;
  const { surface } = object;
  if (surface.mesh.uvs || !surface.materialIds.includes(materialId)) return object;
  return { ...object, surface: { ...surface, mesh: { ...surface.mesh, uvs: boxUvs(surface.mesh) } } };
}
