import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useControlRef } from './control-registry';
import { finishTyping } from './typing';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  /** The accessible name. */
  label: string;
  /** Whether it is on, for a control that can be. */
  selected?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: (pressed: boolean) => ReactNode;
}

/** Browsers and phones each have their own way to say that a role is on. */
function stateProps(role: PressableProps['role'], selected: boolean | undefined): object {
  if (selected === undefined) return {};
  if (role === 'button') return { 'aria-pressed': selected, accessibilityState: { selected } };
  return role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
}

/** The base of everything that can be tapped. It has no look of its own. */
export function Touchable({
  label,
  role = 'button',
  selected,
  onPress,
  children,
  ...rest
}: TouchableProps): ReactElement {
  const ref = useControlRef(label);
  return (
    <Pressable
      ref={ref}
      role={role}
      aria-label={label}
      onPressIn={finishTyping}
      onPress={() => onPress?.()}
      {...stateProps(role, selected)}
      {...rest}
    >
      {({ pressed }) => children(pressed)}
    </Pressable>
  );
}
