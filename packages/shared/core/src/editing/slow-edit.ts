import { stage, type Job } from '../jobs/job';
import { findEdges } from '../mesh/edges';
import { getMeshObject } from '../project/access';
import { layOutSurface } from '../project/drawing';
import { evaluate } from '../project/evaluate';
import { checkProjectLimits } from '../project/limits';
import type { Project } from '../project/project';
import { prepareMesh } from '../spatial/prepare';

/** An edit that is worked out as a job. The project that it returns is then handed to the editor. */
export type SlowEdit = (project: Project) => Job<Project>;

/** Checks an edited project's limits, and readies one object so that showing or brushing it blocks nothing. */
export function* readyToShow(edited: Project | Job<Project>, objectId: string): Job<Project> {
  const isJob = 'next' in edited;
  const project = isJob ? yield* stage(0, 0.4, edited) : edited;
  const object = getMeshObject(project, objectId);
  const begun = isJob ? 0.4 : 0;
  // The limits would otherwise list the edges in one go, to predict the count.
  if (object.modifiers.some(({ type, enabled }) => enabled && type === 'subsurf'))
    yield* stage(begun, begun, findEdges(object.surface.mesh));
  checkProjectLimits(project);
  const surface = yield* stage(begun, 0.5, evaluate(object));
  yield* stage(0.5, 0.75, prepareMesh(surface.mesh));
  yield* stage(0.75, 0.9, layOutSurface(project, surface));
  yield* stage(0.9, 1, prepareMesh(object.surface.mesh));
  return project;
}
