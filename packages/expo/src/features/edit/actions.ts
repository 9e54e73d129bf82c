import { deleteSelection } from '@sculpt/core/editing/mesh-tools';
import { beginSelectionMove, pivotOf } from '@sculpt/core/editing/selection-move';
import { edgeLoops } from '@sculpt/core/modeling/selection/loops';
import { selectAll, selectNone } from '@sculpt/core/modeling/selection/selection';
import { getMeshObject } from '@sculpt/core/project/access';

import { showFailure } from '../../store/dialogs';
import { getEditor } from '../../store/open-project';
import { applySlowEdit } from '../../store/slow-edit';
import { changeSelection, getSubject } from './edit-store';
import type { TypedMove } from './TransformSheet';

export function selectEverything(): void {
  changeSelection(({ mesh, selection }) => selectAll(mesh, selection.kind));
}

export function selectNothing(): void {
  changeSelection(({ mesh, selection }) => selectNone(mesh, selection.kind));
}

export function selectLoops(): void {
  changeSelection(({ mesh, selection }) => edgeLoops(mesh, selection));
}

export function beginTypedMove(): TypedMove | null {
  const subject = getSubject();
  try {
    return (
      subject && {
        move: beginSelectionMove(getEditor(), 'Transform', subject),
        pivot: pivotOf(subject.mesh, subject),
      }
    );
  } catch (error) {
    showFailure(error);
    return null;
  }
}

export function deleteSelected(): void {
  const subject = getSubject();
  if (!subject || subject.selection.members.length === 0) return;
  const { objectId, mesh, selection } = subject;
  // Slow edits take turns, and a selection means nothing on the mesh that an earlier one has left.
  void applySlowEdit('Delete', objectId, function* (project) {
    const isSameMesh = getMeshObject(project, objectId).surface.mesh.corners === mesh.corners;
    return isSameMesh ? yield* deleteSelection(objectId, selection)(project) : project;
  });
}
