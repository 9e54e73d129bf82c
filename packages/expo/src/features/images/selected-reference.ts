import { findById } from '@sculpt/core/project/access';
import type { Reference } from '@sculpt/core/project/project';
import { create } from 'zustand';

import { getProject, useProject } from '../../store/open-project';
import { selectObject, useWorkspace } from '../../store/workspace';

/** In Object mode, either an object or a reference is selected. */
const useSelection = create<{ id: string | null }>(() => ({ id: null }));

export function selectReference(id: string | null): void {
  if (id !== null) selectObject(null);
  useSelection.setState({ id });
}

export function useSelectedReference(): Reference | null {
  const { id } = useSelection();
  return useProject((project) => findById(project.references, id) ?? null);
}

export function getSelectedReference(): Reference | null {
  return findById(getProject().references, useSelection.getState().id) ?? null;
}

useWorkspace.subscribe(({ mode, selectedId }) => {
  if (useSelection.getState().id !== null && (selectedId !== null || mode !== 'object'))
    selectReference(null);
});
