import 'react-native-gesture-handler/jestSetup';

import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { Refusal } from '@sculpt/core/errors/refusal';
import type { Job } from '@sculpt/core/jobs/job';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '../../packages/expo/src/components/Button';
import { Menu } from '../../packages/expo/src/components/Menu';
import { NumberField } from '../../packages/expo/src/components/NumberField';
import { Sheet } from '../../packages/expo/src/components/Sheet';
import { Slider } from '../../packages/expo/src/components/Slider';
import { Overlays } from '../../packages/expo/src/features/overlays/Overlays';
import { runShortcut, useShortcut } from '../../packages/expo/src/features/shortcuts/use-shortcut';
import { prompt } from '../../packages/expo/src/store/dialogs';
import { runWithProgress } from '../../packages/expo/src/store/jobs';

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function show(children?: ReactNode) {
  return render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={PHONE}>
        <Overlays>{children}</Overlays>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
}

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const pressKey = (chord: string) => act(async () => void runShortcut(chord));

async function tap(name: string, role = 'button') {
  await fireEvent(screen.getByRole(role, { name }), 'pressIn');
  await fireEvent.press(screen.getByRole(role, { name }));
}

function Settings({ log }: { log: (entry: string) => void }) {
  const [open, setOpen] = useState(true);
  const [opacity, setOpacity] = useState(100);
  useShortcut('undo', () => log('undo'));
  const commit = (value: number) => {
    setOpacity(value);
    log(`opacity ${value}`);
  };
  return (
    <Sheet title="Layer" open={open} onClose={() => setOpen(false)}>
      <NumberField label="Opacity" min={0} max={100} integer value={opacity} onCommit={commit} />
      <Menu label="Blend mode" options={[{ value: 'add', label: 'Add' }]} value="" onChange={log} />
      <Button label="Apply" onPress={() => log(`apply ${opacity}`)} />
    </Sheet>
  );
}

test('a typed number is applied before a button acts, and when its sheet closes', async () => {
  const log = jest.fn();
  await show(<Settings log={log} />);
  await fireEvent.changeText(screen.getByLabelText('Opacity'), '40');
  await tap('Apply');
  await fireEvent.changeText(screen.getByLabelText('Opacity'), '140');
  await fireEvent(screen.getByLabelText('Opacity'), 'submitEditing');
  expect(screen.getByText('Enter 0 to 100.')).toBeTruthy();
  await fireEvent.changeText(screen.getByLabelText('Opacity'), '14');
  await pressKey('Escape');
  expect(log.mock.calls.flat()).toEqual(['opacity 40', 'apply 40', 'opacity 14']);
});

test('stacked sheets close one at a time, and hold shortcuts back until then', async () => {
  const log = jest.fn();
  await show(<Settings log={log} />);
  await tap('Blend mode', 'combobox');
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
  await pressKey('Escape');
  await pressKey('Mod+Z');
  await tap('Apply');
  await pressKey('Escape');
  await pressKey('Mod+Z');
  expect(log.mock.calls.flat()).toEqual(['apply 100', 'undo']);
});

test("a screen reader's adjustment of a slider is one whole drag", async () => {
  const log = jest.fn();
  await show(<Slider label="Strength" value={0.5} onStart={() => log('start')} onChange={log} onEnd={log} />);
  await fireEvent(screen.getByRole('adjustable', { name: 'Strength' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(log.mock.calls.flat()).toEqual(['start', 0.51, 0.51]);
});

test('a prompt takes no empty answer', async () => {
  const answered = jest.fn();
  await show();
  await act(async () => void prompt({ title: 'Rename', label: 'Name' }).then(answered));
  await tap('OK');
  expect(screen.getByText("Name can't be empty.")).toBeTruthy();
  await fireEvent.changeText(screen.getByLabelText('Name'), ' Robot ');
  await tap('OK');
  await pass(0);
  expect(answered.mock.calls).toEqual([['Robot']]);
});

test('a job starts only once its overlay is up, and Cancel stops it', async () => {
  const log = jest.fn();
  function* endless(): Job<string> {
    log('started');
    try {
      for (;;) yield new Promise((resolve) => setTimeout(resolve, 10));
    } finally {
      log('cleaned up');
    }
  }
  await show();
  await act(async () => void runWithProgress('Remeshing', endless()).then(log));
  expect(screen.getByRole('progressbar', { name: 'Remeshing' })).toBeTruthy();
  expect(log).not.toHaveBeenCalled();
  await pass(500);
  await tap('Cancel');
  await pass(50);
  expect(log.mock.calls.flat()).toEqual(['started', 'cleaned up', undefined]);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('a refused job shows its sentence and its cause', async () => {
  function* refused(): Job<void> {
    yield 0;
    throw new Refusal('unreadable', "Couldn't read this model.", 'Line 812 uses vertex 9001 of 9000.');
  }
  await show();
  await act(async () => void runWithProgress('Importing', refused()));
  await pass(200);
  expect(screen.getByRole('heading', { name: "Couldn't read this model." })).toBeTruthy();
  expect(screen.getByText('Line 812 uses vertex 9001 of 9000.')).toBeTruthy();
  await tap('OK');
});
