import { addReference, attachTexture, deleteReference, type Picture } from '@sculpt/core/editing/image-edits';
import { poseForReference } from '@sculpt/core/handles/placement';
import type { Reference } from '@sculpt/core/project/project';

import { applyEdit, getProject, useOpenProject } from '../../store/open-project';
import { setLook, useView } from '../../store/view';
import { viewport } from '../viewport/viewport';
import { choosePicture } from './choose-picture';
import { selectReference } from './selected-reference';

export async function chooseTexture(materialId: string): Promise<void> {
  const picture = await chooseForOpenProject();
  if (!picture || !applyEdit('Add texture', attachTexture(materialId, picture))) return;
  if (useView.getState().look === 'clay') setLook('lit');
}

export async function chooseReference(): Promise<void> {
  const picture = await chooseForOpenProject();
  if (!picture) return;
  const { rotation } = viewport.camera().transform;
  const pose = poseForReference(viewport.view(), rotation, viewport.bounds(), picture.width / picture.height);
  if (applyEdit('Add reference', addReference(picture, pose)))
    selectReference(getProject().references.at(-1)?.id ?? null);
}

export function removeReference({ id }: Reference): void {
  applyEdit('Delete reference', deleteReference(id));
}

/** The user may leave the project while a large picture is being read. */
async function chooseForOpenProject(): Promise<Picture | null> {
  const { editor } = useOpenProject.getState();
  const picture = await choosePicture();
  return useOpenProject.getState().editor === editor ? picture : null;
}
