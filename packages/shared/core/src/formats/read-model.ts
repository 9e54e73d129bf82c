import type { Job } from '../jobs/job';
import { createProject } from '../project/create';
import { checkLimit, checkProjectLimits } from '../project/limits';
import type { NewId, Project } from '../project/project';
import { readGltf } from './gltf/read-gltf';
import { modelNameOf, modelTypeOf } from './model/file-type';
import { describeLeftOut } from './model/left-out';
import { noFaces, unreadable } from './model/refusals';
import { ImportedScene } from './model/scene';
import { readObj } from './obj/read-obj';

export interface ImportOptions {
  readonly newId: NewId;
  /** ISO 8601. */
  readonly createdAt: string;
}

export interface Imported {
  readonly project: Project;
  /** One line for the user on what did not come in. */
  readonly leftOut: string | null;
}

/** Makes a new project of an OBJ, GLB or self-contained glTF file, or throws a `Refusal` that names the cause. */
export function* readModel(
  bytes: Uint8Array,
  fileName: string,
  { newId, createdAt }: ImportOptions,
): Job<Imported> {
  checkLimit('modelFileBytes', bytes.length);
  // An OBJ may hold nothing. Anything else that is empty did not download.
  if (bytes.length === 0 && !/\.obj$/i.test(fileName)) throw unreadable('The file is empty.');
  const name = modelNameOf(fileName);
  const scene = new ImportedScene(name, newId);
  const type = modelTypeOf(bytes);
  yield* type === 'obj' ? readObj(bytes, scene) : readGltf(bytes, type, scene);

  const { objects, materials, images, leftOut } = scene;
  if (!objects.some(({ kind }) => kind === 'mesh')) {
    if (leftOut.has('curves')) throw noFaces('It holds curves. Export it as a polygon mesh.');
    throw noFaces(leftOut.has('pointsAndLines') ? 'It holds only points or lines.' : null);
  }
  const project = { ...createProject(newId(), name, createdAt), objects, materials, images };
  checkProjectLimits(project);
  return { project, leftOut: describeLeftOut(leftOut) };
}
