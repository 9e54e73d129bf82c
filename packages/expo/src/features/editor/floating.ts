import { StyleSheet } from 'react-native';

export const floating = StyleSheet.create({
  /** Lays controls out over the viewport, and lets the touches between them through. */
  area: { pointerEvents: 'box-none' },
  /** Only to be read. */
  note: { pointerEvents: 'none' },
});
