import type { MoveTarget } from '@sculpt/core/editing/selection-move';
import { matrixOf } from '@sculpt/core/math/transform';
import type { Mesh } from '@sculpt/core/mesh/mesh';
import { SelectionMemory } from '@sculpt/core/modeling/selection/memory';
import type { ElementKind, Selection } from '@sculpt/core/modeling/selection/selection';
import { poseAt } from '@sculpt/core/project/pose';
import type { MeshObject } from '@sculpt/core/project/project';
import { create } from 'zustand';

import { getSelectedMesh, useSelectedMesh, useWorkspace } from '../../store/workspace';

interface EditState {
  kind: ElementKind;
  /** The next drag draws a box. */
  isBoxing: boolean;
  /** Why the last tool did nothing. */
  hint: string | null;
}

/** Every change to `selections` also sets this store, so that its listeners look again. */
export const useEdit = create<EditState>(() => ({ kind: 'face', isBoxing: false, hint: null }));

export const selections = new SelectionMemory();

/** All that Edit mode is working on. */
export interface Subject extends MoveTarget {
  readonly object: MeshObject;
  readonly mesh: Mesh;
}

export function getSubject(): Subject | null {
  const object = getSelectedMesh();
  if (!object) return null;
  const { mesh } = object.surface;
  return {
    object,
    objectId: object.id,
    mesh,
    toWorld: matrixOf(poseAt(object, useWorkspace.getState().frame)),
    selection: selections.recall(mesh, useEdit.getState().kind),
  };
}

export function useSelection(): Selection | null {
  const object = useSelectedMesh();
  return useEdit(({ kind }) => object && selections.recall(object.surface.mesh, kind));
}

export function changeSelection(change: (subject: Subject) => Selection): void {
  const subject = getSubject();
  if (!subject) return;
  selections.remember(subject.mesh, change(subject));
  useEdit.setState({ hint: null, isBoxing: false });
}

export function setKind(kind: ElementKind): void {
  useEdit.setState({ kind, hint: null });
}

export function setBoxing(isBoxing: boolean): void {
  useEdit.setState({ isBoxing, hint: null });
}

export function showHint(hint: string | null): void {
  useEdit.setState({ hint, isBoxing: false });
}
