import { TOOLS } from '@sculpt/core/modeling/tools/tools';
import VectorSquare from 'lucide-react-native/icons/vector-square';

import { selectObject } from '../../store/workspace';
import { getSubject } from '../edit/edit-store';
import { useTool } from '../edit/tool-store';
import { THREE_QUARTERS } from '../viewport/navigator';
import { viewport } from '../viewport/viewport';
import { type Cue, inSheet, lastEditWas, type Step, toMode, type Tour } from './tour';

/** In radians. Less than this may be a slip of the finger. */
const CLEAR_TURN = 0.25;
const TAP_FACE: Cue = { text: 'Tap a face to select it.' };

function hasOrbited(): boolean {
  const { current, isFramed } = viewport.navigator;
  const turn = Math.hypot(current.yaw - THREE_QUARTERS.yaw, current.pitch - THREE_QUARTERS.pitch);
  return viewport.isShowing && !isFramed && turn > CLEAR_TURN;
}

function toFace(): Cue | null {
  const selection = getSubject()?.selection;
  if (selection?.kind !== 'face') return { text: 'Choose to select by face.', control: 'Face' };
  return selection.members.length === 0 ? TAP_FACE : null;
}

/** A step that any of the tools completes. It points at the first. */
function toolStep(text: string, ...names: string[]): Step {
  return {
    isDone: () => lastEditWas(...names),
    cue() {
      const { id } = useTool.getState();
      const tool = id && TOOLS[id];
      if (tool?.amount && names.includes(tool.name))
        return {
          text: `Set the ${tool.amount.name.toLowerCase()}, then tap Apply.`,
          control: 'Apply',
          sheet: tool.name,
        };
      return toMode('edit') ?? toFace() ?? { text, control: names[0] };
    },
  };
}

export const MODELING_TOUR: Tour = {
  id: 'modeling',
  name: 'Learn modeling',
  summary: 'Reshape a cube with Extrude, Inset and a modifier.',
  icon: VectorSquare,
  practice: { name: 'Modeling practice', shape: 'cube' },
  // A selected cube has handles, which would take the first drag.
  prepare: () => selectObject(null),
  steps: [
    { isDone: hasOrbited, cue: () => ({ text: 'Drag with one finger to look around the cube.' }) },
    {
      isDone: () => toMode('edit') === null,
      cue: () => ({ text: 'Switch to Edit mode to change its shape.', control: 'Edit' }),
    },
    { isDone: () => toFace() === null, cue: () => toMode('edit') ?? toFace() ?? TAP_FACE },
    toolStep('Tap Extrude to pull that face out.', TOOLS.extrude.name),
    toolStep('Inset draws a face inside it. Or try Bevel.', TOOLS.inset.name, TOOLS.bevel.name),
    {
      isDone: ({ modifiers }) => modifiers.length > 0,
      cue: () =>
        toMode('edit') ??
        inSheet('Modifiers', 'Open Modifiers, for changes that stay live.', {
          text: 'Add Subdivision Surface to round it off.',
          control: 'Subdivision Surface',
        }),
    },
  ],
  farewell: 'That is modeling. Keep editing, and the modifier follows.',
};
