import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Hand from 'lucide-react-native/icons/hand';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Shapes from 'lucide-react-native/icons/shapes';
import VectorSquare from 'lucide-react-native/icons/vector-square';
import type { ComponentType } from 'react';

import type { IconShape } from '../../components/Icon';
import type { Mode } from '../../store/workspace';
import { AnimateControls } from '../animate/AnimateControls';
import { EditControls } from '../edit/EditControls';
import { ObjectControls } from '../objects/ObjectControls';
import { PaintControls } from '../paint/PaintControls';
import { SculptControls } from '../sculpt/SculptControls';

export interface ModeEntry {
  id: Mode;
  label: string;
  icon: IconShape;
  /** Renders a `Toolbar`, then a `Dock`, and installs the mode's viewport tool. */
  Controls?: ComponentType;
}

export const MODES: readonly ModeEntry[] = [
  { id: 'object', label: 'Object', icon: Shapes, Controls: ObjectControls },

  { id: 'edit', label: 'Edit', icon: VectorSquare, Controls: EditControls },

  { id: 'sculpt', label: 'Sculpt', icon: Hand, Controls: SculptControls },

  { id: 'paint', label: 'Paint', icon: Paintbrush, Controls: PaintControls },

  { id: 'animate', label: 'Animate', icon: Clapperboard, Controls: AnimateControls },
];
