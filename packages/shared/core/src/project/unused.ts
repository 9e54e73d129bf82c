import { meshObjects } from './access';
import { storedSurfaces } from './limits';
import type { Project } from './project';

/** Drops the materials that no mesh has, and the images that no material or reference shows. */
export function withoutUnused(project: Project): Project {
  const surfaces = meshObjects(project).flatMap(storedSurfaces);
  const materials = keep(
    project.materials,
    surfaces.flatMap(({ materialIds }) => materialIds),
  );
  const imageUsers = [...project.references, ...materials.flatMap(({ texture }) => texture ?? [])];
  return {
    ...project,
    materials,
    images: keep(
      project.images,
      imageUsers.map(({ imageId }) => imageId),
    ),
  };
}

/** The same list if all of it is used, as a new one makes the viewport look at every mesh again. */
function keep<Item extends { readonly id: string }>(items: readonly Item[], ids: string[]): readonly Item[] {
  const used = new Set(ids);
  const kept = items.filter(({ id }) => used.has(id));
  return kept.length === items.length ? items : kept;
}
