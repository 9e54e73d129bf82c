import { beforeEach, expect, jest, test } from '@jest/globals';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { choosePicture } from '../../packages/expo/src/features/images/choose-picture';
import { useDialogs } from '../../packages/expo/src/store/dialogs';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
const nextDialog = () =>
  new Promise((resolve) => useDialogs.subscribe(resolve)).then(() => useDialogs.getState()[0]);

function answerAccess(granted: boolean) {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted } as never);
}

beforeEach(() => void jest.clearAllMocks());

test.each([
  ['follows', '', 1],
  ['declines', undefined, 0],
])('denied access is explained with a link to Settings, which the user %s', async (_, answer, openings) => {
  answerAccess(false);
  const choosing = choosePicture();
  const dialog = await nextDialog();
  expect(dialog).toMatchObject({ title: 'Photo access is off', action: 'Open Settings' });
  dialog.answer(answer);

  expect(await choosing).toBeNull();
  expect(openSettings).toHaveBeenCalledTimes(openings);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('with access the picker opens, and cancelling it says nothing', async () => {
  answerAccess(true);
  expect(await choosePicture()).toBeNull();
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  expect(useDialogs.getState()).toEqual([]);
});
