import type { ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';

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
function longPressProps(onLongPress: () => void): Partial<TouchableProps> {
  const onContextMenu = (event: Event): void => {
    event.preventDefault();
    onLongPress();
  };
  return {
    onLongPress: () => {
      haptics.lifted();
      onLongPress();
    },
    accessibilityActions: [{ name: 'longpress', label: 'More actions' }],
    onAccessibilityAction: onLongPress,
    ...(Platform.OS === 'web' ? { onContextMenu } : null),
  };
}

export function Card({ onLongPress, pastel, flush = false, children, ...control }: CardProps): ReactElement {
  return (
    <Touchable
      hint=""
      faceClassName="grow"
      {...control}
      {...(onLongPress ? longPressProps(onLongPress) : null)}
    >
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
