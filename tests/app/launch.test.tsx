import 'react-native-gesture-handler/jestSetup';
import './support/styles';

import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { AppState, type AppStateStatus } from 'react-native';

import { Root } from '../../packages/expo/app/Root';
import { dismissTopOverlay } from '../../packages/expo/src/components/overlay-stack';
import { renderPixels } from '../../packages/expo/src/features/viewport/capture';
import { viewport } from '../../packages/expo/src/features/viewport/viewport';
import { createGl } from './support/gl';

// Jest has no window to measure, so the provider would wait for ever.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-gl', () => ({ GLView: () => null }));

const SHEETS = {
  Object: ['Outliner', 'Properties', 'Modifiers', 'Reference and texture', 'Add', 'View'],
  Edit: ['Subdivide'],
  Sculpt: ['Brush settings'],
  Paint: ['Color', 'Layers'],
  Animate: ['Cameras', 'Frame rate and range'],
};
const PATIENT = { timeout: 60_000 };

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
const listeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});
afterEach(() => {
  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function tap(name: string, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }, PATIENT));
  await pass(300);
}

async function becomes(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => listeners.forEach((listener) => listener(state)));
}

/** Makes a cube, and returns the calls that its viewport has made of expo-gl. */
async function startCube() {
  const { gl, calls } = createGl();
  render(<Root />);
  await tap('New');
  await tap('Cube');
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  fireEvent(await screen.findByLabelText('Viewport', {}, PATIENT), 'layout', { nativeEvent: { layout } });
  await act(async () => screen.UNSAFE_getByType(GLView).props.onContextCreate(gl));
  await waitFor(() => expect(calls).toContain('endFrameEXP'), PATIENT);
  return calls;
}

async function leave() {
  await tap('Back to Gallery');
  await screen.findByRole('button', { name: 'Cube' }, PATIENT);
}

test("every mode and its sheets open with the phone's modules and no DOM", async () => {
  await startCube();
  for (const [mode, sheets] of Object.entries(SHEETS)) {
    await tap(mode, 'radio');
    for (const sheet of sheets) {
      await tap(sheet);
      expect(screen.getByRole('button', { name: 'Close' })).toBeTruthy();
      await act(async () => dismissTopOverlay());
      await pass(300);
    }
  }
  await leave();
  await tap('Help', 'tab');
  expect(screen.getByRole('tab', { name: 'Help', selected: true })).toBeTruthy();
}, 300_000);

test('iOS is asked to draw nothing until the app is in front again', async () => {
  const calls = await startCube();
  await becomes('inactive');
  calls.length = 0;
  viewport.requestDraw();
  const picture = renderPixels({ width: 8, height: 8 });
  await pass(5000);
  expect(calls).toEqual([]);

  await becomes('active');
  await pass(100);
  await picture;
  expect(calls).toEqual(expect.arrayContaining(['readPixels', 'endFrameEXP']));
  await leave();
});
