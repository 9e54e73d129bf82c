import { type Edit, ProjectEditor } from '@sculpt/core/editing/editor';
import type { HistoryCache } from '@sculpt/core/editing/shelf';
import { createProject } from '@sculpt/core/project/create';
import type { Project } from '@sculpt/core/project/project';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { newId } from '../lib/ids';
import { nextTurn } from '../lib/next-turn';
import { showFailure } from './dialogs';
import { readImage } from './image-pixels';

interface OpenProject {
  editor: ProjectEditor | null;
  /** The editor's tree. Strokes write to its arrays in place, and so change nothing here. */
  project: Project;
  undoLabel: string | null;
  redoLabel: string | null;
}

const BLANK = createProject('', '', '');

export const useOpenProject = create<OpenProject>(() => ({
  editor: null,
  project: BLANK,
  undoLabel: null,
  redoLabel: null,
}));

/** Takes the place of any project that is open, which the caller has saved. */
export function openProject(project: Project, options: { historyCache?: HistoryCache } = {}): ProjectEditor {
  useOpenProject.getState().editor?.close();
  const editor = new ProjectEditor(project, { newId, readImage, ...options });
  const publish = (): void =>
    useOpenProject.setState({
      editor,
      project: editor.project,
      undoLabel: editor.nextLabel('undo'),
      redoLabel: editor.nextLabel('redo'),
    });
  editor.subscribe((change) => {
    if (change.kind !== 'vertices') publish();
  });
  publish();
  return editor;
}

export function closeProject(): void {
  useOpenProject.getState().editor?.close();
  useOpenProject.setState({ editor: null, undoLabel: null, redoLabel: null });
  // Sheets close a moment after the Editor does, and read the tree until then.
  void nextTurn().then(() => {
    if (!useOpenProject.getState().editor) useOpenProject.setState({ project: BLANK });
  });
}

/** For handlers of the Editor's controls, which exist only while a project is open. */
export function getEditor(): ProjectEditor {
  const { editor } = useOpenProject.getState();
  if (!editor) throw new Error('No project is open.');
  return editor;
}

export function getProject(): Project {
  return useOpenProject.getState().project;
}

/** A selector may build a new list or record of things in the tree: its items are compared. */
export function useProject<Value>(selector: (project: Project) => Value): Value {
  return useOpenProject(useShallow((state) => selector(state.project)));
}

/** Makes one undo step, or tells the user why not. Says whether the edit was made. */
export function applyEdit(label: string, edit: Edit): boolean {
  try {
    getEditor().apply(label, edit);
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}

export function undo(): void {
  useOpenProject.getState().editor?.undo().catch(showFailure);
}

export function redo(): void {
  useOpenProject.getState().editor?.redo().catch(showFailure);
}
