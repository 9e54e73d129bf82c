import { stage, type Job } from '../jobs/job';
import { getMeshObject } from '../project/access';
import { evaluate } from '../project/evaluate';
import { checkProjectLimits } from '../project/limits';
import type { Project } from '../project/project';

/** An edit that is worked out as a job. The project that it returns is then handed to the editor. */
export type SlowEdit = (project: Project) => Job<Project>;

/** Checks an edited project's limits and works out one object's modifiers, so that showing it blocks nothing. */
export function* readyToShow(edited: Project | Job<Project>, objectId: string): Job<Project> {
  const isJob = 'next' in edited;
  const project = isJob ? yield* stage(0, 0.7, edited) : edited;
  checkProjectLimits(project);
  yield* stage(isJob ? 0.7 : 0, 1, evaluate(getMeshObject(project, objectId)));
  return project;
}
