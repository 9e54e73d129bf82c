import type { Shape } from '@sculpt/core/mesh/shapes';
import type { MeshObject } from '@sculpt/core/project/project';

import type { IconShape } from '../../components/Icon';
import { useSheets } from '../../components/sheet-store';
import { useOpenProject } from '../../store/open-project';
import { type Mode, useWorkspace } from '../../store/workspace';
import { MODES } from '../editor/modes';

/** The next thing to do. */
export interface Cue {
  readonly text: string;
  /** The name of the control to point at. Without one, it points at the model. */
  readonly control?: string;
  readonly group?: string;
  /** The title of the sheet that holds the control. */
  readonly sheet?: string;
}

export interface Step {
  isDone(object: MeshObject): boolean;
  /** Asked again and again, so it leads back from wherever the user has gone, and whatever they have undone. */
  cue(object: MeshObject): Cue;
}

export interface Tour {
  /** Stored in `toursSeen`. */
  readonly id: string;
  readonly name: string;
  readonly summary: string;
  readonly icon: IconShape;
  readonly practice: { readonly name: string; readonly shape: Shape };
  /** Runs once the practice project is open. */
  prepare(): void;
  readonly steps: readonly Step[];
  readonly farewell: string;
}

export function lastEditWas(...labels: string[]): boolean {
  return labels.includes(useOpenProject.getState().undoLabel ?? '');
}

/** Null when already there, like the other cues that only lead the way. */
export function toMode(mode: Mode): Cue | null {
  if (useWorkspace.getState().mode === mode) return null;
  const control = MODES.find(({ id }) => id === mode)?.label;
  return { text: `Go back to ${control} mode.`, control };
}

/** `inside` while the sheet is open. Otherwise `text`, at the control that opens it and has its title. */
export function inSheet(sheet: string, text: string, inside: Cue): Cue {
  const isOpen = useSheets.getState().some(({ content, leaving }) => !leaving && content.title === sheet);
  return isOpen ? { sheet, ...inside } : { text, control: sheet };
}

/** Any other sheet is in the way, except that a live one leaves the model in reach. */
export function pastSheets(cue: Cue): Cue {
  const top = useSheets
    .getState()
    .filter(({ leaving }) => !leaving)
    .at(-1)?.content;
  if (!top || top.title === cue.sheet || (top.live && !cue.control)) return cue;
  return { text: `Close ${top.title} to go on.`, control: 'Close' };
}
