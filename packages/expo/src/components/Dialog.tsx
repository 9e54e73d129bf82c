import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, spacing } from '../lib/theme';
import { Coverable } from './Coverable';
import { KeyboardSafe } from './KeyboardSafe';
import { fadeInAfter, SPRING_IN } from './motion';
import { type OverlayRank, useOverlay } from './overlay-stack';
import { Surface } from './Surface';
import { Text } from './Text';
import { useLayout } from './use-layout';
import { useLentFocus } from './use-lent-focus';

interface DialogProps {
  title: string;
  message?: string;
  rank?: OverlayRank;
  /** Milliseconds for which it blocks the app unseen. */
  delay?: number;
  onDismiss: () => void;
  buttons: ReactNode;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  rank = 'dialog',
  delay = 0,
  onDismiss,
  buttons,
  children,
}: DialogProps): ReactElement {
  const { insets } = useLayout();
  const overlayId = useOverlay(rank, true, onDismiss);
  const focusRef = useLentFocus();
  return (
    <Coverable overlayId={overlayId}>
      <Animated.View style={[styles.scrim, delay > 0 ? fadeInAfter(delay) : null]}>
        <KeyboardSafe
          style={{
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: spacing.gutter,
            paddingTop: insets.top + spacing.row,
            paddingBottom: insets.bottom + spacing.row,
          }}
        >
          <Animated.View style={[styles.card, SPRING_IN]}>
            <Surface className="shrink">
              <View ref={focusRef} role="alertdialog" aria-label={title} aria-modal className="shrink">
                <ScrollView
                  className="grow-0"
                  contentContainerClassName="gap-card p-gutter"
                  keyboardShouldPersistTaps="handled"
                >
                  <View className="gap-1.5">
                    <Text variant="heading" role="heading" aria-level={2}>
                      {title}
                    </Text>
                    {message ? (
                      <Text tone="muted" selectable>
                        {message}
                      </Text>
                    ) : null}
                  </View>
                  {children}
                  <View className="flex-row flex-wrap-reverse gap-row">{buttons}</View>
                </ScrollView>
              </View>
            </Surface>
          </Animated.View>
        </KeyboardSafe>
      </Animated.View>
    </Coverable>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  card: { flexShrink: 1, width: '100%', maxWidth: 380 },
});
