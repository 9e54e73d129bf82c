import type { Selection } from '@sculpt/core/modeling/selection/selection';
import { type ToolId, TOOLS } from '@sculpt/core/modeling/tools/tools';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Grid from 'lucide-react-native/icons/grid-2x2';
import Ruler from 'lucide-react-native/icons/ruler';
import RoundCorner from 'lucide-react-native/icons/square-round-corner';
import Split from 'lucide-react-native/icons/square-split-horizontal';
import SquareSquare from 'lucide-react-native/icons/square-square';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useEffect, useState } from 'react';

import { Chip } from '../../components/Chip';
import type { IconShape } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useLayout } from '../../components/use-layout';
import { Dock } from '../editor/Dock';
import { Toolbar } from '../editor/Toolbar';
import { ModifiersButton } from '../modifiers/ModifiersButton';
import { useShortcut } from '../shortcuts/use-shortcut';
import { SubdivideButton } from '../subdivide/SubdivideButton';
import { beginTypedMove, deleteSelected, selectEverything } from './actions';
import { setBoxing, useSelection } from './edit-store';
import { SelectionBar } from './SelectionBar';
import { StatusLine } from './StatusLine';
import { cancelTool, startTool, useTool } from './tool-store';
import { ToolSheet } from './ToolSheet';
import { TransformSheet, type TypedMove } from './TransformSheet';
import { useCage } from './use-cage';
import { useSelecting } from './use-selecting';
import { useSelectionHandles } from './use-selection-handles';

const TOOL_ICONS: readonly (readonly [ToolId, IconShape])[] = [
  ['extrude', ArrowUpFromLine],
  ['inset', SquareSquare],
  ['bevel', RoundCorner],
  ['loopCut', Split],
  ['subdivide', Grid],
];

export function EditControls(): ReactElement {
  const selection = useSelection();
  const toolId = useTool((state) => state.id);
  const [typedMove, setTypedMove] = useState<TypedMove | null>(null);
  useCage();
  useEffect(
    () => () => {
      cancelTool();
      setBoxing(false);
    },
    [],
  );
  if (selection && !toolId && !typedMove)
    return <SelectionControls selection={selection} onTransform={() => setTypedMove(beginTypedMove())} />;
  return (
    <>
      <Dock />
      {toolId ? <ToolSheet id={toolId} /> : null}
      {typedMove ? <TransformSheet {...typedMove} onClose={() => setTypedMove(null)} /> : null}
    </>
  );
}

interface SelectionControlsProps {
  selection: Selection;
  onTransform: () => void;
}

/** All that acts on the selection. It gives way while a change is previewed. */
function SelectionControls({ selection, onTransform }: SelectionControlsProps): ReactElement {
  const { wide, landscape } = useLayout();
  const isEmpty = selection.members.length === 0;
  useSelecting();
  useSelectionHandles();
  useShortcut('selectAll', selectEverything);
  useShortcut('delete', deleteSelected);
  useShortcut('extrude', () => void startTool('extrude'));
  return (
    <>
      <Toolbar>
        <IconButton label="Delete" icon={Trash} disabled={isEmpty} onPress={deleteSelected} />
        <IconButton label="Transform" icon={Ruler} disabled={isEmpty} onPress={onTransform} />
        <SubdivideButton />
        <ModifiersButton />
      </Toolbar>
      <Dock
        above={<StatusLine selection={selection}>{landscape ? <SelectionBar /> : null}</StatusLine>}
        tools={TOOL_ICONS.map(([id, icon]) => (
          <Chip
            key={id}
            label={TOOLS[id].name}
            icon={wide ? icon : undefined}
            onPress={() => void startTool(id)}
          />
        ))}
      >
        {landscape ? null : <SelectionBar />}
      </Dock>
    </>
  );
}
