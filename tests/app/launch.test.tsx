import 'react-native-gesture-handler/jestSetup';

import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { Root } from '../../packages/expo/app/Root';

// Jest has no window to measure, so the provider would wait for ever.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

test("the app starts with the phone's modules and no DOM", async () => {
  render(<Root />);
  fireEvent.press(await screen.findByRole('tab', { name: 'Help' }, { timeout: 30_000 }));
  expect(await screen.findByRole('tab', { name: 'Help', selected: true })).toBeTruthy();
});
