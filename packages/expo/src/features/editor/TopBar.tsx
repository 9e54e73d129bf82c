import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Segmented } from '../../components/Segmented';
import { CONTROL_TEXT_GROWTH, Text } from '../../components/Text';
import { useLayout } from '../../components/use-layout';
import { setMode, useWorkspace } from '../../store/workspace';
import { ExportButton } from '../export/ExportButton';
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
          <ExportButton />
        </View>
      </View>
      {oneRow ? null : (
        <View style={floating.area} className="flex-row items-start gap-2">
          <View style={floating.area} className="flex-1 flex-row flex-wrap items-start gap-1.5">
            <ModeName />
            {saveState}
          </View>
          <ViewControls />
        </View>
      )}
    </View>
  );
}

/** For a screen too narrow to name the modes in their switcher. */
function ModeName(): ReactElement {
  const label = useWorkspace(({ mode }) => MODES.find(({ id }) => id === mode)?.label);
  return (
    <View aria-hidden style={floating.note} className="rounded-pill bg-outline px-2.5 py-1">
      <Text variant="caption" tone="inverse" maxFontSizeMultiplier={CONTROL_TEXT_GROWTH}>
        {`${label} mode`}
      </Text>
    </View>
  );
}
