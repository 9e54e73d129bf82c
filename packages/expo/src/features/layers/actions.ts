import {
  addLayer,
  deleteLayer,
  duplicateLayer,
  editLayers,
  type LayerAddress,
  setLayer,
} from '@sculpt/core/editing/layer-edits';
import type { Job } from '@sculpt/core/jobs/job';
import type { Backdrop } from '@sculpt/core/layers/composite';
import type { PaintLayer } from '@sculpt/core/layers/layer';
import type { Merged } from '@sculpt/core/layers/merge';
import { findById, getMeshObject } from '@sculpt/core/project/access';
import { backdropOf } from '@sculpt/core/project/backdrop';

import { newId } from '../../lib/ids';
import { confirm, prompt } from '../../store/dialogs';
import { runWithProgress } from '../../store/jobs';
import { chooseLayer } from '../../store/mesh-choices';
import { applyEdit, getEditor, getProject } from '../../store/open-project';

type Layers = readonly PaintLayer[];

const layersOf = (objectId: string): Layers => getMeshObject(getProject(), objectId).surface.layers;

export function addAbove(address: LayerAddress): void {
  const id = newId();
  if (applyEdit('Add layer', addLayer(address, id))) chooseLayer(address.objectId, id);
}

export function duplicate(address: LayerAddress): void {
  const id = newId();
  if (applyEdit('Duplicate layer', duplicateLayer(address, id))) chooseLayer(address.objectId, id);
}

export function remove(address: LayerAddress): void {
  const before = layersOf(address.objectId);
  if (applyEdit('Delete layer', deleteLayer(address))) chooseSurvivor(address, before);
}

export async function rename(address: LayerAddress, value: string): Promise<void> {
  const name = await prompt({ title: 'Rename layer', label: 'Name', value, action: 'Rename' });
  if (name) applyEdit('Rename layer', setLayer(address, { name }));
}

export async function merge(
  label: string,
  address: LayerAddress,
  work: (layers: Layers, backdrop: Backdrop) => Job<Merged>,
): Promise<void> {
  const editor = getEditor();
  editor.settle();
  const { project } = editor;
  const { surface } = getMeshObject(project, address.objectId);
  const merged = await runWithProgress(
    label,
    work(surface.layers, backdropOf(project, surface, editor.readImage)),
  );
  if (!merged || (merged.flattensDetail && !(await agreesToFlatten())) || editor.project !== project) return;
  if (
    applyEdit(
      label,
      editLayers(address.objectId, () => merged.layers),
    )
  )
    chooseSurvivor(address, surface.layers);
}

function agreesToFlatten(): Promise<boolean> {
  return confirm({
    title: 'Merge and lose texture detail?',
    message:
      'A texture or a color border shows through these blend modes. Under the merged paint it will be only as sharp as the mesh.',
    action: 'Merge',
  });
}

/** A layer that is gone hands over to the nearest one below it, preferring one that shows. */
function chooseSurvivor({ objectId, layerId }: LayerAddress, before: Layers): void {
  const now = layersOf(objectId);
  if (findById(now, layerId)) return;
  const below = before
    .slice(
      0,
      before.findIndex(({ id }) => id === layerId),
    )
    .filter(({ id }) => findById(now, id));
  chooseLayer(objectId, (below.filter(({ visible }) => visible).at(-1) ?? now[0]).id);
}
