import { addCamera } from '@sculpt/core/editing/camera-edits';
import type { Edit } from '@sculpt/core/editing/editor';
import { addMesh, deleteObject, duplicateObject } from '@sculpt/core/editing/object-edits';
import { spotForShape } from '@sculpt/core/handles/placement';
import { IDENTITY_TRANSFORM } from '@sculpt/core/math/transform';
import { createShape, type Shape } from '@sculpt/core/mesh/shapes';
import type { SceneObject } from '@sculpt/core/project/project';

import { prompt } from '../../store/dialogs';
import { applyEdit, getProject } from '../../store/open-project';
import { showToast } from '../../store/toasts';
import { setThroughCamera } from '../../store/view';
import { selectObject } from '../../store/workspace';
import { SHAPE_NAMES } from '../gallery/shape-names';
import { setHandleKind } from '../handles/handle-kind';
import { viewport } from '../viewport/viewport';

const LONGEST_NAME = 100;

export function addShape(shape: Shape): void {
  const view = viewport.view();
  const scene = viewport.bounds();
  const inMiddle = viewport.pick([view.width / 2, view.height / 2]);
  const { position, radius, needsFraming } = spotForShape(view, scene, inMiddle?.point ?? null);
  const mesh = createShape(shape);
  const sized = { ...mesh, positions: mesh.positions.map((value) => value * radius) };
  const name = SHAPE_NAMES[shape];
  const wasAdded = addAndSelect(`Add ${name}`, addMesh(name, sized, { ...IDENTITY_TRANSFORM, position }));
  if (wasAdded && needsFraming) viewport.frame();
}

export function addCameraAtView(): void {
  const { transform, lens } = viewport.camera();
  const isFirst = getProject().activeCameraId === null;
  if (!addAndSelect('Add camera', addCamera(transform, lens))) return;
  setThroughCamera(isFirst);
  showToast('Camera added at this view');
}

export function duplicate({ id }: SceneObject): void {
  if (addAndSelect('Duplicate', duplicateObject(id)))
    showToast('Duplicated. Drag a handle to move the copy.');
}

export function remove({ id }: SceneObject): void {
  applyEdit('Delete', deleteObject(id));
}

export async function rename(name: string, editFor: (name: string) => Edit): Promise<void> {
  const answer = await prompt({
    title: 'Rename',
    label: 'Name',
    value: name,
    action: 'Rename',
    maxLength: LONGEST_NAME,
  });
  if (answer !== undefined) applyEdit('Rename', editFor(answer));
}

function addAndSelect(label: string, edit: Edit): boolean {
  if (!applyEdit(label, edit)) return false;
  selectObject(getProject().objects.at(-1)?.id ?? null);
  setHandleKind('move');
  return true;
}
