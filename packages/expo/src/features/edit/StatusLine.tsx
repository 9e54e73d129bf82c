import type { ElementKind, Selection } from '@sculpt/core/modeling/selection/selection';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { CONTROL_TEXT_GROWTH, Text } from '../../components/Text';
import { floating } from '../editor/floating';
import { selectLoops } from './actions';
import { useEdit } from './edit-store';

const PLURALS: Record<ElementKind, string> = { vertex: 'vertices', edge: 'edges', face: 'faces' };

function describe({ kind, members }: Selection, isBoxing: boolean): string {
  if (isBoxing) return `Drag a box around ${PLURALS[kind]}.`;
  if (members.length === 0) return `Tap ${PLURALS[kind]} to select them.`;
  return `${members.length.toLocaleString('en')} ${members.length === 1 ? kind : PLURALS[kind]} selected`;
}

/** Says what is selected, or what to select. */
export function StatusLine({ selection }: { selection: Selection }): ReactElement {
  const { hint, isBoxing } = useEdit();
  const canLoop = !hint && selection.kind === 'edge' && selection.members.length > 0;
  return (
    <View style={floating.area} className="h-target flex-row items-end justify-between gap-2">
      <View
        style={floating.note}
        className={`shrink rounded-pill px-3 py-1 ${hint ? 'bg-outline' : 'bg-surface'}`}
      >
        <Text
          aria-live="polite"
          variant={hint ? 'body' : 'caption'}
          tone={hint ? 'inverse' : 'plain'}
          maxFontSizeMultiplier={CONTROL_TEXT_GROWTH}
        >
          {hint ?? describe(selection, isBoxing)}
        </Text>
      </View>
      {canLoop ? <Chip label="Select edge loop" text="Edge loop" onPress={selectLoops} /> : null}
    </View>
  );
}
