import { requireOptionalNativeModule } from 'expo';
import type * as KeyEvents from 'expo-key-event';
import { useEffect } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';

import { type ChordHandler, chordOf } from './chords';

export const COMMAND_KEY = Platform.OS === 'ios' ? '⌘' : 'Ctrl';

function useNativeKeys(onChord: ChordHandler): void {
  // Importing it throws where its native half is missing.
  const { useKeyEventListener } = require('expo-key-event') as typeof KeyEvents;
  const { startListening, stopListening } = useKeyEventListener(
    (event) => {
      // Android also turns Escape into its back button, which would close a second sheet.
      if (Platform.OS === 'android' && event.key === 'Escape') return;
      if (!TextInput.State.currentlyFocusedInput()) onChord(chordOf({ ...event, code: event.key }));
    },
    { captureModifiers: true, preventReload: true },
  );

  // The library listens through a hidden view, which loses focus to a text field and does not take it back.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      if (TextInput.State.currentlyFocusedInput()) return;
      stopListening();
      startListening();
    });
    return () => subscription.remove();
  }, [startListening, stopListening]);
}

/** Reports hardware keys, but none while the user is typing. Expo Go lacks the native module and reports none. */
export const useKeys: (onChord: ChordHandler) => void = requireOptionalNativeModule('ExpoKeyEvent')
  ? useNativeKeys
  : () => undefined;
