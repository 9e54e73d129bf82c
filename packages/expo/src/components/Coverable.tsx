import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCovered } from './overlay-stack';

interface CoverableProps {
  /** The overlay that this is; none for the screen. */
  overlayId?: string;
  hidden?: boolean;
  children: ReactNode;
}

/** Fills the window, and is out of reach of keyboards and screen readers while a modal overlay covers it. */
export function Coverable({ overlayId, hidden = false, children }: CoverableProps): ReactElement {
  const covered = useCovered(overlayId);
  return (
    <View
      // A view that phones may flatten would rebuild its children, and the GL surface, when it is covered.
      collapsable={false}
      aria-hidden={covered}
      {...{ inert: covered }}
      style={[styles.window, hidden ? styles.hidden : null]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
