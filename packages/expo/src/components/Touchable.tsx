import { type ReactElement, type ReactNode, useId, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, View, type ViewStyle } from 'react-native';

import { useControlRef } from './control-registry';
import { finishTyping } from './typing';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  /** The accessible name. */
  label: string;
  /** What it shows besides its name, such as a badge or a second line. */
  hint?: string;
  /** Whether it is on, for a control that can be. */
  selected?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** For the box around a face that has a hint. */
  faceClassName?: string;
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
  hint,
  role = 'button',
  selected,
  onPress,
  className,
  style,
  faceClassName,
  children,
  ...rest
}: TouchableProps): ReactElement {
  const ref = useControlRef(label);
  const faceId = useId();
  const [pressed, setPressed] = useState(false);
  const control = {
    ref,
    role,
    'aria-label': label,
    onPressIn: (): void => {
      finishTyping();
      setPressed(true);
    },
    onPressOut: (): void => setPressed(false),
    onPress: (): void => onPress?.(),
    // react-native-web presses only buttons with Space.
    onKeyDown: (event: { key?: string; preventDefault: () => void }): void => {
      if (event.key !== ' ' || role === 'button' || rest.disabled) return;
      event.preventDefault();
      onPress?.();
    },
    ...stateProps(role, selected),
    ...rest,
  };
  const face = children(pressed && !rest.disabled);

  if (hint === undefined) {
    return (
      <Pressable {...control} className={className} style={style}>
        {face}
      </Pressable>
    );
  }
  // Words inside a control must be part of its name, so a face that says more lies under it and describes it.
  return (
    <View className={className} style={style}>
      <View id={faceId} aria-hidden className={faceClassName}>
        {face}
      </View>
      <Pressable
        {...control}
        accessibilityHint={hint}
        aria-describedby={faceId}
        className="absolute inset-0"
      />
    </View>
  );
}
