import { stage, type Job } from '../jobs/job';
import { remapSurface } from '../layers/remap';
import type { Surface } from '../layers/surface';
import type { SubdivisionStyle } from '../mesh/subdivision/points';
import { subdivideMesh } from '../mesh/subdivision/subdivide';
import { seamsOf } from '../modeling/modifiers/mirror-plane';
import type { Modifier } from '../modeling/modifiers/modifier';
import { sizeOf, subdividedSize } from '../modeling/modifiers/size';
import { getMeshObject, updateSurface } from '../project/access';
import { checkNewMeshSize } from '../project/limits';
import type { SlowEdit } from './slow-edit';

/** Subdivides an object's source mesh, with its layers, masks and UVs. */
export function subdivideObject(objectId: string, style: SubdivisionStyle, levels = 1): SlowEdit {
  return function* (project) {
    const object = getMeshObject(project, objectId);
    checkNewMeshSize(project, object, subdividedSize(sizeOf(object.surface.mesh), levels));
    const progressAfter = (level: number): number => (4 ** level - 1) / (4 ** levels - 1);
    let { surface } = object;
    for (let level = 0; level < levels; level++) {
      surface = yield* stage(
        progressAfter(level),
        progressAfter(level + 1),
        subdivideSurface(surface, style, object.modifiers),
      );
    }
    return updateSurface(project, objectId, () => surface);
  };
}

function* subdivideSurface(
  surface: Surface,
  style: SubdivisionStyle,
  modifiers: readonly Modifier[],
): Job<Surface> {
  const seams = seamsOf(surface.mesh.positions, modifiers);
  const rebuild = yield* stage(0, 0.7, subdivideMesh(surface.mesh, style, seams));
  return (yield* stage(0.7, 1, remapSurface(surface, rebuild))).surface;
}
