import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors } from '../lib/theme';
import { Coverable } from './Coverable';
import { ErrorBoundary } from './ErrorBoundary';
import { IconButton } from './IconButton';
import { KeyboardSafe } from './KeyboardSafe';
import { useOverlay } from './overlay-stack';
import { Scroller } from './Scroller';
import { type DockSide, placeSheet } from './sheet-placement';
import { forgetSheet, measureSheet, type ShownSheet } from './sheet-store';
import { Text } from './Text';
import { finishTyping } from './typing';
import { useLayout } from './use-layout';
import { useLentFocus } from './use-lent-focus';

const ARRIVE = { duration: 240, easing: Easing.out(Easing.cubic) };
const LEAVE = { duration: 160, easing: Easing.out(Easing.quad) };
const CLOSING_DRAG = { distance: 80, velocity: 800 };
const DOCKED_SLIDE = 32;

interface SheetPanelProps {
  sheet: ShownSheet;
  dockSide: DockSide;
  hidden: boolean;
}

export function SheetPanel({ sheet, dockSide, hidden }: SheetPanelProps): ReactElement {
  const { id, leaving } = sheet;
  const { title, onClose, live = false, footer, children } = sheet.content;
  const layout = useLayout();
  const { docked, area, panel } = placeSheet(layout, live, dockSide);
  const overlayId = useOverlay('sheet', !live, onClose, !leaving);
  const focusRef = useLentFocus(!leaving);
  const height = sheet.size?.height ?? layout.height;

  /** 0 in place, 1 gone. */
  const away = useSharedValue(1);
  useEffect(() => {
    away.set(leaving ? withTiming(1, LEAVE) : withTiming(0, ARRIVE));
    if (!leaving) return;
    const timer = setTimeout(() => forgetSheet(id), LEAVE.duration);
    return () => clearTimeout(timer);
  }, [away, id, leaving]);

  const slide = dockSide === 'left' ? -DOCKED_SLIDE : DOCKED_SLIDE;
  const panelMotion = useAnimatedStyle(() => ({
    opacity: docked ? 1 - away.get() : 1,
    transform: [
      { translateX: docked ? away.get() * slide : 0 },
      { translateY: docked ? 0 : away.get() * height },
    ],
  }));
  const scrimMotion = useAnimatedStyle(() => ({ opacity: 1 - away.get() }));

  const close = (): void => {
    finishTyping();
    onClose();
  };
  const pullDown = Gesture.Pan()
    .enabled(!docked)
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => away.set(Math.max(0, translationY) / height))
    .onEnd(({ translationY, velocityY }) => {
      away.set(withTiming(0, ARRIVE));
      if (translationY > CLOSING_DRAG.distance || velocityY > CLOSING_DRAG.velocity) close();
    });

  // A closed sheet's children may read state that is gone, so it slides away empty.
  const body = leaving ? null : (
    <View
      ref={focusRef}
      collapsable={false}
      role="dialog"
      aria-label={title}
      aria-modal={!live}
      className="shrink"
    >
      <View className="flex-row items-center pr-3">
        <GestureDetector gesture={pullDown}>
          <View collapsable={false} className="min-h-14 flex-1 justify-center pl-gutter pt-2">
            <Text variant="heading" role="heading" aria-level={2} numberOfLines={2}>
              {title}
            </Text>
          </View>
        </GestureDetector>
        <IconButton flat label="Close" icon={X} onPress={close} className="mt-2" />
        {docked ? null : <View style={styles.handle} />}
      </View>
      <ErrorBoundary action="Close" onRecover={onClose}>
        <Scroller
          className="shrink grow-0"
          contentContainerClassName={`gap-row px-gutter pt-1 ${footer ? 'pb-row' : 'pb-gutter'}`}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </Scroller>
        {footer ? (
          <View className="gap-row border-t border-hairline px-gutter pb-3.5 pt-row">{footer}</View>
        ) : null}
      </ErrorBoundary>
    </View>
  );

  return (
    <Coverable overlayId={overlayId} hidden={hidden}>
      {live ? null : (
        <Animated.View style={[styles.scrim, leaving ? styles.untouchable : null, scrimMotion]}>
          {leaving ? null : (
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              className="flex-1 cursor-default"
              onPress={close}
            />
          )}
        </Animated.View>
      )}
      <KeyboardSafe style={area}>
        <Animated.View
          style={[panel, leaving ? [styles.untouchable, { height }] : null, panelMotion]}
          onLayout={(event) => measureSheet(id, event.nativeEvent.layout)}
        >
          {body}
        </Animated.View>
      </KeyboardSafe>
    </Coverable>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  untouchable: { pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    top: 8,
    left: '50%',
    width: 40,
    height: 5,
    marginLeft: -20,
    borderRadius: 3,
    backgroundColor: colors.hairline,
    pointerEvents: 'none',
  },
});
