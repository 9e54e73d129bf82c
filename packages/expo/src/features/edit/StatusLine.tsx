import type { ElementKind, Selection } from '@sculpt/core/modeling/selection/selection';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { CONTROL_TEXT_GROWTH, Text } from '../../components/Text';
import { useSettings } from '../../store/settings';
import { floating } from '../editor/floating';
import { HandleKinds } from '../handles/HandleKinds';
import { selectLoops } from './actions';
import { showHint, useEdit } from './edit-store';

const HINT_MS = 5000;
const PLURALS: Record<ElementKind, string> = { vertex: 'vertices', edge: 'edges', face: 'faces' };

function describe({ kind, members }: Selection, isBoxing: boolean): string {
  if (isBoxing) return `Drag a box around ${PLURALS[kind]}.`;
  if (members.length === 0) return `Tap ${PLURALS[kind]} to select them.`;
  return `${members.length.toLocaleString('en')} ${members.length === 1 ? kind : PLURALS[kind]} selected`;
}

/** Says what is selected or what to select, beside the controls that need a selection. */
export function StatusLine({
  selection,
  children,
}: {
  selection: Selection;
  children?: ReactNode;
}): ReactElement {
  const { hint, isBoxing } = useEdit();
  const leftHanded = useSettings((settings) => settings.leftHanded);
  const hasHandles = !hint && !isBoxing && selection.members.length > 0;
  useEffect(() => {
    if (!hint) return;
    const timer = setTimeout(() => showHint(null), HINT_MS);
    return () => clearTimeout(timer);
  }, [hint]);
  return (
    <View
      style={floating.area}
      className={`min-h-target items-end gap-1.5 ${leftHanded ? 'flex-row-reverse' : 'flex-row'}`}
    >
      {children}
      <View
        style={floating.note}
        className={`shrink rounded-pill px-2.5 py-1 ${hint ? 'bg-outline' : 'bg-surface'}`}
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
      <View style={floating.note} className="-mx-1 grow" />
      {hasHandles ? (
        <View style={floating.area} className="flex-row gap-1.5 pr-0.5">
          {selection.kind === 'edge' ? <Chip label="Select loop" text="Loop" onPress={selectLoops} /> : null}
          <HandleKinds iconsOnly />
        </View>
      ) : null}
    </View>
  );
}
