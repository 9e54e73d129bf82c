import { AccessibilityInfo, type View } from 'react-native';

/** Moves the screen reader into a sheet or dialog, and returns what to call when it closes. */
export function lendFocus(view: View): () => void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  // The system finds its own way back.
  return () => undefined;
}
