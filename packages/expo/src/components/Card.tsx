import { type ReactElement, type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, Platform, type StyleProp, type ViewStyle } from 'react-native';

import { haptics } from '../lib/haptics';
import { pastelAt } from '../lib/theme';
import { Surface } from './Surface';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps {
  label: string;
  /** What it shows besides its name, for screen readers. */
  hint?: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** The card's place in its list, which picks its colour. White without one. */
  pastel?: number;
  /** Without padding, for a picture that reaches the outline. */
  flush?: boolean;
  disabled?: boolean;
  className?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A right click and a screen reader's action stand in for holding a finger down. */
function useLongPress(onLongPress: (() => void) | undefined): Partial<TouchableProps> {
  const held = useRef(false);
  if (!onLongPress) return {};
  const browser = {
    onContextMenu: (event: Event): void => {
      event.preventDefault();
      onLongPress();
    },
    // Otherwise the lifting finger clicks whatever the long press has just opened under it.
    onTouchEnd: (event: GestureResponderEvent): void => {
      if (held.current && event.cancelable) event.preventDefault();
      held.current = false;
    },
  };
  return {
    onLongPress: () => {
      held.current = true;
      haptics.lifted();
      onLongPress();
    },
    accessibilityActions: [{ name: 'longpress', label: 'More actions' }],
    onAccessibilityAction: onLongPress,
    ...(Platform.OS === 'web' ? browser : null),
  };
}

export function Card({ onLongPress, pastel, flush = false, children, ...control }: CardProps): ReactElement {
  const longPress = useLongPress(onLongPress);
  return (
    <Touchable hint="" faceClassName="grow" {...control} {...longPress}>
      {(pressed) => (
        <Surface
          fill={pastel === undefined ? 'surface' : pastelAt(pastel)}
          pressed={pressed}
          disabled={control.disabled}
          className={`grow ${flush ? 'overflow-hidden' : 'p-card'}`}
        >
          {children}
        </Surface>
      )}
    </Touchable>
  );
}
