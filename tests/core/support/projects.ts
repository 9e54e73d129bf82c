import { ProjectEditor, type EditorServices } from '@sculpt/core/editing/editor';
import type { Mesh } from '@sculpt/core/mesh/mesh';
import { getMeshObject } from '@sculpt/core/project/access';
import { createProject, withMesh } from '@sculpt/core/project/create';

export function countingIds(prefix = 'id') {
  let count = 0;
  return () => `${prefix}-${++count}`;
}

export function projectWith(mesh: Mesh, newId = countingIds()) {
  return withMesh(createProject(newId(), 'Test', '2027-01-01T00:00:00.000Z'), 'Mesh', mesh, newId);
}

/** An editor on a project of one mesh, with ways to read that object as it is now. */
export function editorWith(mesh: Mesh, services: Partial<EditorServices> = {}) {
  const newId = countingIds();
  const editor = new ProjectEditor(projectWith(mesh, newId), { newId, ...services });
  const objectId = editor.project.objects[0].id;
  const object = () => getMeshObject(editor.project, objectId);
  return { editor, objectId, object, surface: () => object().surface };
}
