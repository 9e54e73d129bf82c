import { ProjectEditor } from '@sculpt/core/editing/editor';
import { addModifier } from '@sculpt/core/editing/modifier-edits';
import type { SlowEdit } from '@sculpt/core/editing/slow-edit';
import { createBoolean, setOperand } from '@sculpt/core/editing/solid-edits';
import { runJob } from '@sculpt/core/jobs/run-job';
import type { Rgba } from '@sculpt/core/math/color';
import { IDENTITY_TRANSFORM, type Transform } from '@sculpt/core/math/transform';
import type { Mesh } from '@sculpt/core/mesh/mesh';
import type { BooleanModifier } from '@sculpt/core/modeling/modifiers/modifier';
import { meshObjects, updateMeshObject } from '@sculpt/core/project/access';
import { withMesh } from '@sculpt/core/project/create';
import { evaluatedSurface } from '@sculpt/core/project/evaluate';
import { countingIds, projectWith } from './projects';

export function fillColor(colors: Uint8Array, color: Rgba) {
  for (let at = 0; at < colors.length; at += 4) colors.set(color, at);
}

/** An editor on two objects, "Mesh" and "Tool", and ways to give the first a Boolean with the second. */
export function pairOf(target: Mesh, tool: Mesh, placed: Partial<Transform> = {}) {
  const newId = countingIds();
  const plain = withMesh(projectWith(target, newId), 'Tool', tool, newId);
  const [objectId, toolId] = plain.objects.map(({ id }) => id);
  const editor = new ProjectEditor(
    updateMeshObject(plain, toolId, (object) => ({
      ...object,
      transform: { ...IDENTITY_TRANSFORM, ...placed },
    })),
    { newId },
  );
  const address = { objectId, modifierId: 'boolean' };
  const object = () => meshObjects(editor.project)[0];
  const run = async (edit: SlowEdit) => {
    const edited = await runJob(edit(editor.project));
    editor.apply('Edit', () => edited);
  };
  return {
    editor,
    objectId,
    toolId,
    address,
    object,
    run,
    tool: () => meshObjects(editor.project)[1],
    shown: () => evaluatedSurface(object()),
    place: (id: string, change: Partial<Transform>) =>
      editor.apply('Move', (project) =>
        updateMeshObject(project, id, (moved) => ({
          ...moved,
          transform: { ...moved.transform, ...change },
        })),
      ),
    addBoolean: (operation: BooleanModifier['operation']) =>
      run((project) =>
        setOperand(
          address,
          toolId,
        )(addModifier(objectId, { ...createBoolean('boolean'), operation })(project)),
      ),
  };
}
