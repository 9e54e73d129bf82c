import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Segmented } from '../../components/Segmented';
import { useLayout } from '../../components/use-layout';
import { setMode, useWorkspace } from '../../store/workspace';
import { LeaveButton } from '../saving/LeaveButton';
import { SaveIndicator } from '../saving/SaveIndicator';
import { floating } from './floating';
import { MODES } from './modes';
import { ViewControls } from './ViewControls';

const MODE_OPTIONS = MODES.map(({ id, label, icon }) => ({ value: id, label, icon }));
const NAMED_MODES_FROM = 820;

export function TopBar(): ReactElement {
  const { width, insets, wide, landscape } = useLayout();
  const mode = useWorkspace((state) => state.mode);
  const oneRow = wide || landscape;
  const saveState = <SaveIndicator />;
  const exportButton = null;
  return (
    <View style={floating.area} className="gap-2 px-row pt-row">
      <View style={floating.area} className="flex-row items-center gap-2">
        <View style={floating.area} className="flex-1 flex-row items-center gap-2">
          <LeaveButton />
          {oneRow ? saveState : null}
        </View>
        <Segmented
          label="Mode"
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
          iconsOnly={width - insets.left - insets.right < NAMED_MODES_FROM}
        />
        <View style={floating.area} className="flex-1 flex-row justify-end gap-2">
          {oneRow ? <ViewControls /> : null}
          {exportButton}
        </View>
      </View>
      {oneRow ? null : (
        <View style={floating.area} className="flex-row items-start gap-2">
          <View style={floating.area} className="flex-1 items-start">
            {saveState}
          </View>
          <ViewControls />
        </View>
      )}
    </View>
  );
}
