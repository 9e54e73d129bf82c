import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { useLayout } from '../../components/use-layout';
import { redo, undo, useOpenProject } from '../../store/open-project';
import { useSettings } from '../../store/settings';
import { floating } from './floating';

interface DockProps {
  /** Chips or round buttons. They scroll sideways, next to undo and redo. */
  tools?: ReactNode;
  /** A row of the most used values; give sliders `flex-1`. A low window puts it beside the tools. */
  children?: ReactNode;
  /** Always has the Dock's whole width, as a timeline needs. */
  above?: ReactNode;
}

export function Dock({ tools, children, above }: DockProps): ReactElement {
  const { landscape } = useLayout();
  const leftHanded = useSettings((settings) => settings.leftHanded);
  const values = children ? (
    <View style={floating.area} className={`flex-row items-center gap-2 pb-0.5 ${landscape ? 'flex-1' : ''}`}>
      {children}
    </View>
  ) : null;
  return (
    <View
      style={floating.area}
      className={`w-full gap-1.5 self-center px-row pb-2 ${landscape ? 'max-w-7xl' : 'max-w-4xl'}`}
    >
      {above}
      {landscape ? null : values}
      <View
        style={floating.area}
        className={`items-start gap-2 ${leftHanded ? 'flex-row-reverse' : 'flex-row'}`}
      >
        <UndoRedo />
        {landscape ? values : null}
        {tools ? <Tools besideValues={landscape && values !== null}>{tools}</Tools> : null}
      </View>
    </View>
  );
}

function Tools({ besideValues, children }: { besideValues: boolean; children: ReactNode }): ReactElement {
  const { wide } = useLayout();
  const leftHanded = useSettings((settings) => settings.leftHanded);
  const share = wide ? 'max-w-[50%]' : 'max-w-[36%]';
  // Tools that scroll run off the screen's edge, and not off a margin.
  const bleeds = !wide && !leftHanded;
  return (
    <View style={floating.area} className={`shrink ${besideValues ? share : ''} ${bleeds ? '-mr-row' : ''}`}>
      <ChipRow>
        {children}
        {bleeds ? <View /> : null}
      </ChipRow>
    </View>
  );
}

function UndoRedo(): ReactElement {
  const canUndo = useOpenProject((state) => state.undoLabel !== null);
  const canRedo = useOpenProject((state) => state.redoLabel !== null);
  return (
    <View style={floating.area} className="flex-row gap-1.5 pb-0.5">
      <IconButton label="Undo" icon={Undo} disabled={!canUndo} onPress={undo} />
      <IconButton label="Redo" icon={Redo} disabled={!canRedo} onPress={redo} />
    </View>
  );
}
