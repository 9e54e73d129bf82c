import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/use-layout';
import { redo, undo } from '../../store/open-project';
import { setWireframe, useView } from '../../store/view';
import { needsMesh, setMode, useWorkspace } from '../../store/workspace';
import { ResultWatch } from '../results/ResultWatch';
import { useShortcut } from '../shortcuts/use-shortcut';
import { ClearOfSheets } from '../viewport/ClearOfSheets';
import { Preparing } from '../viewport/Preparing';
import { viewport } from '../viewport/viewport';
import { ViewportView } from '../viewport/ViewportView';
import { Dock } from './Dock';
import { floating } from './floating';
import { MODES } from './modes';
import { TopBar } from './TopBar';

export function Editor(): ReactElement {
  const { insets } = useLayout();
  useEditorShortcuts();
  return (
    <View className="flex-1 overflow-hidden bg-stage">
      <ClearOfSheets>
        <ViewportView />
      </ClearOfSheets>
      <Preparing />
      <View style={[floating.area, { position: 'absolute', ...insets }]}>
        <TopBar />
        <ResultWatch />
        <View style={floating.area} className="flex-1 justify-end pt-2">
          <ModeControls />
        </View>
      </View>
    </View>
  );
}

function ModeControls(): ReactElement {
  const mode = useWorkspace((state) => state.mode);
  const lacksMesh = useWorkspace((state) => needsMesh(state.mode) && state.selectedId === null);
  const Controls = MODES.find(({ id }) => id === mode)?.Controls ?? Dock;
  if (!lacksMesh) return <Controls key={mode} />;
  return (
    <>
      <Surface className="mx-gutter my-auto max-w-xs gap-row self-center p-card">
        <Text className="text-center">This project has no mesh. Add a shape to work on.</Text>
        <Button kind="main" label="Go to Object mode" onPress={() => setMode('object')} />
      </Surface>
      <Dock />
    </>
  );
}

function useEditorShortcuts(): void {
  useShortcut('undo', undo);
  useShortcut('redo', redo);
  useShortcut('frame', () => viewport.frame());
  useShortcut('wireframe', () => setWireframe(!useView.getState().wireframe));
  useShortcut('objectMode', () => setMode('object'));
  useShortcut('editMode', () => setMode('edit'));
  useShortcut('sculptMode', () => setMode('sculpt'));
  useShortcut('paintMode', () => setMode('paint'));
  useShortcut('animateMode', () => setMode('animate'));
}
