import { subdivisionsNeeded } from '@sculpt/core/brush/detail';
import type { BrushSettings } from '@sculpt/core/brush/settings';
import { isFinerThanMesh } from '@sculpt/core/editing/strokes/fineness';
import type { Vec2 } from '@sculpt/core/math/vector';
import type { Mesh } from '@sculpt/core/mesh/mesh';
import { getMeshObject } from '@sculpt/core/project/access';

import { getProject } from '../../store/open-project';
import { showToast } from '../../store/toasts';
import { getSelectedMesh } from '../../store/workspace';
import { addDetail } from '../subdivide/add-detail';
import { sceneOf } from './stroke-driver';

const hinted = new WeakSet<Mesh['corners']>();

/** Says, once for each mesh, why a small brush left a ragged mark or none. */
export function hintIfTooFine(objectId: string, settings: BrushSettings, point: Vec2): void {
  const { mesh } = getMeshObject(getProject(), objectId).surface;
  if (hinted.has(mesh.corners) || !isFinerThanMesh(getProject(), sceneOf(objectId), settings, point)) return;
  hinted.add(mesh.corners);
  // A mesh that is coarse for every brush has had its own offer.
  if (subdivisionsNeeded(mesh) > 0) return;
  showToast('This brush is finer than the mesh.', {
    label: 'Add detail',
    onPress: () => {
      if (getSelectedMesh()?.id === objectId) void addDetail(objectId, 1);
    },
  });
}
