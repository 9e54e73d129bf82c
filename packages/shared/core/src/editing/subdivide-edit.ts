import { stage, type Job } from '../jobs/job';
import { remapSurface } from '../layers/remap';
import type { Surface } from '../layers/surface';
import { findEdges } from '../mesh/edges';
import type { SubdivisionStyle } from '../mesh/subdivision/points';
import { subdivideMesh } from '../mesh/subdivision/subdivide';
import type { Modifier } from '../modeling/modifiers/modifier';
import { sizeOf, subdividedSize, trianglesOf } from '../modeling/modifiers/size';
import { seamOf } from '../modeling/seam';
import { getMeshObject, updateSurface } from '../project/access';
import { checkLimit, checkNewMeshSize } from '../project/limits';
import type { SlowEdit } from './slow-edit';

const EDGES_SHARE = 0.1;

/** Subdivides an object's source mesh, with its layers, masks and UVs. */
export function subdivideObject(objectId: string, style: SubdivisionStyle, levels = 1): SlowEdit {
  return function* (project) {
    const object = getMeshObject(project, objectId);
    const size = subdividedSize(sizeOf(object.surface.mesh), levels);
    // The vertex count needs the edges, which are not worth listing for a result with too many triangles.
    checkLimit('triangles', trianglesOf(size));
    yield* stage(0, EDGES_SHARE, findEdges(object.surface.mesh));
    checkNewMeshSize(project, object, size);
    const progressAfter = (level: number): number =>
      EDGES_SHARE + ((1 - EDGES_SHARE) * (4 ** level - 1)) / (4 ** levels - 1);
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
  const seams = seamOf(surface.mesh.positions, modifiers);
  const rebuild = yield* stage(0, 0.7, subdivideMesh(surface.mesh, style, seams));
  return (yield* stage(0.7, 1, remapSurface(surface, rebuild))).surface;
}
