import { isColored } from '@sculpt/core/project/coloring';
import { create } from 'zustand';

import type { Look } from '../three/look';
import { getProject, useOpenProject } from './open-project';
import { type Mode, useWorkspace } from './workspace';

export interface ViewOptions {
  look: Look;
  wireframe: boolean;
  /** Through the project's active camera, if it has one. Moving the view turns this off. */
  throughCamera: boolean;
}

export const useView = create<ViewOptions>(() => ({ look: 'clay', wireframe: false, throughCamera: false }));

/** What the user has picked in each mode since the project was opened. */
let chosenLooks: Partial<Record<Mode, Look>> = {};

/** Clay would hide the paint. */
export function offersLook(mode: Mode, look: Look): boolean {
  return mode !== 'paint' || look !== 'clay';
}

export function setLook(look: Look): void {
  chosenLooks[useWorkspace.getState().mode] = look;
  useView.setState({ look });
}

export function setWireframe(wireframe: boolean): void {
  useView.setState({ wireframe });
}

export function setThroughCamera(throughCamera: boolean): void {
  useView.setState({ throughCamera });
}

function lookFor(mode: Mode): Look {
  const isShaping = mode === 'sculpt' || mode === 'edit';
  return chosenLooks[mode] ?? (isShaping && !isColored(getProject()) ? 'clay' : 'lit');
}

useWorkspace.subscribe(({ mode }, before) => {
  if (mode !== before.mode) useView.setState({ look: lookFor(mode) });
});

useOpenProject.subscribe(({ editor, project }, before) => {
  if (editor && editor !== before.editor) {
    chosenLooks = {};
    useView.setState({ look: lookFor(useWorkspace.getState().mode), wireframe: false, throughCamera: false });
  } else if (project.activeCameraId === null && useView.getState().throughCamera) setThroughCamera(false);
});
