import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from 'react-native';

interface KeyboardSafeProps {
  style: ViewStyle;
  children: ReactNode;
}

/** The part of the window above the keyboard. Touches pass through it. */
export function KeyboardSafe({ style, children }: KeyboardSafeProps): ReactElement {
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" style={styles.area}>
      <View style={[styles.area, style]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, pointerEvents: 'box-none' } });
