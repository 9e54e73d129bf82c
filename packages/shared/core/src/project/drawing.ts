import { layingOut, type DrawLayout } from '../draw/layout';
import { finish, stage, type Job } from '../jobs/job';
import type { Surface } from '../layers/surface';
import { vertexCount } from '../mesh/mesh';
import { prepareMesh } from '../spatial/prepare';
import { meshObjects } from './access';
import { slotLooks } from './backdrop';
import { evaluate } from './evaluate';
import type { Project } from './project';

/** A smaller mesh is made ready in no time, when it is first drawn or touched. */
const LARGE_MESH = 2000;

/** The same object for as long as only the surface's positions, paint and mask change. */
export function drawLayoutOf(project: Project, surface: Surface): DrawLayout {
  return finish(layOutSurface(project, surface));
}

export function layOutSurface(project: Project, surface: Surface): Job<DrawLayout> {
  const isTextured = slotLooks(project, surface, () => null).some(({ texture }) => texture !== null);
  return layingOut(surface.mesh, isTextured);
}

/** Works out, in slices, what the first frame and the first touch would otherwise block on. */
export function* prepareDrawing(project: Project): Job<void> {
  const objects = meshObjects(project).filter(
    ({ visible, modifiers, surface }) =>
      visible && (modifiers.length > 0 || vertexCount(surface.mesh) >= LARGE_MESH),
  );
  for (const [index, object] of objects.entries()) {
    const at = (share: number): number => (index + share) / objects.length;
    const surface = yield* stage(at(0), at(0.2), evaluate(object));
    yield* stage(at(0.2), at(0.7), prepareMesh(surface.mesh));
    yield* stage(at(0.7), at(1), layOutSurface(project, surface));
  }
}
