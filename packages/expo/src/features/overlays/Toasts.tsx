import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { SPRING_IN } from '../../components/motion';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../components/use-layout';
import { colors, spacing } from '../../lib/theme';
import { hideToast, type Toast, useToasts } from '../../store/toasts';

/** Under the top bar, and far from the dock, sheets and the keyboard. */
const TOP = 68;

function readingTime({ message, action }: Toast): number {
  return Math.max(action ? 7000 : 3500, message.length * 70);
}

export function Toasts(): ReactElement {
  const toast = useToasts((state) => state.toast);
  const { insets } = useLayout();

  useEffect(() => {
    if (!toast) return;
    // A browser announces the status region instead.
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, readingTime(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  const action = toast?.action;
  return (
    <View
      role="status"
      style={[styles.place, action ? styles.touchable : styles.untouchable, { top: insets.top + TOP }]}
    >
      {toast ? (
        <Animated.View key={toast.message} style={[styles.toast, SPRING_IN]}>
          <Text tone="inverse" role="none" onPress={hideToast} className="shrink py-2.5">
            {toast.message}
          </Text>
          {action ? (
            <Touchable
              label={action.label}
              className="min-h-target min-w-target items-center justify-center"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              {(pressed) => (
                <Text variant="heading" style={{ color: pressed ? colors.custard : colors.accent }}>
                  {action.label}
                </Text>
              )}
            </Touchable>
          ) : null}
        </Animated.View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    maxWidth: '100%',
    paddingHorizontal: spacing.gutter,
    borderRadius: spacing.target / 2,
    backgroundColor: colors.outline,
  },
  touchable: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
});
