import { meshObjects } from '@sculpt/core/project/access';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { haptics } from '../../lib/haptics';
import { getProject, useOpenProject } from '../../store/open-project';
import { updateSettings, useSettings } from '../../store/settings';
import { getSelectedMesh } from '../../store/workspace';
import { startShape } from '../gallery/start-project';
import { type Cue, pastSheets, type Tour } from './tour';

export interface Run {
  readonly tour: Tour;
  /** The tour shows only while this project is open. */
  readonly projectId: string;
  /** How many steps are done. It never goes down. */
  readonly done: number;
  /** Null once all are done. */
  readonly cue: Cue | null;
}

export const useTour = create<{ run: Run | null }>(() => ({ run: null }));

const NO_MESH: Cue = { text: 'The shape is gone. Undo to bring it back.', control: 'Undo' };

export async function startTour(tour: Tour): Promise<void> {
  if (!(await startShape(tour.practice.shape, tour.practice.name))) return;
  tour.prepare();
  useTour.setState({ run: { tour, projectId: getProject().id, done: 0, cue: null } });
  reviewTour();
}

export function leaveTour(): void {
  useTour.setState({ run: null });
}

/** Moves on past whatever the user has done, and works out what to say now. */
export function reviewTour(): void {
  const { run } = useTour.getState();
  const { editor, project } = useOpenProject.getState();
  if (!editor || run?.projectId !== project.id || run.done === run.tour.steps.length) return;
  const { id, steps } = run.tour;
  const object = getSelectedMesh() ?? meshObjects(project).at(0);
  let { done } = run;
  // A draft may yet be taken back.
  while (object && !editor.hasDraft && steps[done]?.isDone(object)) done++;
  const cue = done < steps.length ? pastSheets(object ? steps[done].cue(object) : NO_MESH) : null;
  if (done === run.done && shallow(cue, run.cue)) return;
  useTour.setState({ run: { ...run, done, cue } });
  if (cue) return;
  haptics.succeeded();
  updateSettings({ toursSeen: [...new Set([...useSettings.getState().toursSeen, id])] });
}
