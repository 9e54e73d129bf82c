import { Platform } from 'react-native';

/**
 * Resolves once waiting touches, renders and timers have run. On Android a timer would wait for the next frame.
 * On iOS no timer or frame comes for as long as one idle callback asks for another.
 */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) => {
    if (Platform.OS === 'ios') setTimeout(resolve);
    else requestIdleCallback(() => resolve(), { timeout: 16 });
  });
}
