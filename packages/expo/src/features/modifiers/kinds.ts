import type { ModifierAddress, StackEdit } from '@sculpt/core/editing/modifier-edits';
import { addRemesh, createBoolean, removeBoolean } from '@sculpt/core/editing/solid-edits';
import type { Modifier } from '@sculpt/core/modeling/modifiers/modifier';
import { createArray, createSmooth, createSubsurf } from '@sculpt/core/modeling/modifiers/settings';
import { evaluatedSurface } from '@sculpt/core/project/evaluate';
import type { MeshObject } from '@sculpt/core/project/project';
import Copy from 'lucide-react-native/icons/copy';
import Flip from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Subtract from 'lucide-react-native/icons/squares-subtract';
import Squircle from 'lucide-react-native/icons/squircle';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ComponentType } from 'react';

import type { IconShape } from '../../components/Icon';
import { newId } from '../../lib/ids';
import { viewport } from '../viewport/viewport';
import { applySlowEdit } from '../../store/slow-edit';
import { BooleanSettings, booleanSummary } from '../boolean/BooleanSettings';
import { RemeshSettings } from '../remesh/RemeshSettings';
import { appendModifier, AXES } from './actions';
import { addMirror, MirrorChoices } from './MirrorChoices';
import {
  ArraySettings,
  MirrorSettings,
  type SettingsProps,
  SmoothSettings,
  SubsurfSettings,
} from './ModifierSettings';

export interface ModifierKind<Kind extends Modifier = Modifier> {
  icon: IconShape;
  /** What it is for, in the list of modifiers to add. */
  purpose: string;
  /** Adding, changing and applying it need Pro. */
  isPro?: boolean;
  add: (object: MeshObject) => Promise<void>;
  /** Other ways to add it, beside its name. */
  Choices?: ComponentType<{ object: MeshObject; onChoose: () => void }>;
  /** Its settings in a few words. */
  summary: (modifier: Kind) => string;
  Settings: ComponentType<SettingsProps<Kind>>;
  /** For a kind whose removal changes more than the stack. */
  remove?: (address: ModifierAddress) => StackEdit;
}

type Kinds = { [Type in Modifier['type']]: ModifierKind<Extract<Modifier, { type: Type }>> };

const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** In the order in which they are offered. */
export const MODIFIER_KINDS: Kinds = {
  mirror: {
    icon: Flip,
    purpose: 'Model one half',
    add: addMirror,
    Choices: MirrorChoices,
    summary: ({ axis }) => `${AXES[axis].label} axis`,
    Settings: MirrorSettings,
  },
  subsurf: {
    icon: Squircle,
    purpose: 'Round off a simple cage',
    add: (object) => appendModifier(object, createSubsurf(newId(), evaluatedSurface(object))),
    summary: ({ levels }) => counted(levels, 'level'),
    Settings: SubsurfSettings,
  },
  array: {
    icon: Copy,
    purpose: 'Repeat it in a row',
    add: async (object) => {
      await appendModifier(object, createArray(newId(), evaluatedSurface(object)));
      viewport.frame();
    },
    summary: ({ count }) => `${count} in a row`,
    Settings: ArraySettings,
  },
  smooth: {
    icon: Waves,
    purpose: 'Even out bumps',
    add: (object) => appendModifier(object, createSmooth(newId())),
    summary: ({ iterations }) => counted(iterations, 'iteration'),
    Settings: SmoothSettings,
  },
  boolean: {
    icon: Subtract,
    purpose: 'Combine, cut or intersect',
    isPro: true,
    add: (object) => appendModifier(object, createBoolean(newId())),
    summary: booleanSummary,
    Settings: BooleanSettings,
    remove: removeBoolean,
  },
  remesh: {
    icon: Grid,
    purpose: 'Cover it in even quads',
    isPro: true,
    add: async ({ id }) => void (await applySlowEdit('Add Remesh', id, addRemesh(id, newId()))),
    summary: ({ resolution }) => `Resolution ${resolution}`,
    Settings: RemeshSettings,
  },
};

export function kindOf({ type }: Modifier): ModifierKind {
  return MODIFIER_KINDS[type] as ModifierKind;
}
