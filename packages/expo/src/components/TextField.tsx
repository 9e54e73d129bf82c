import { type ReactElement, useRef, useState } from 'react';
import { Pressable, TextInput, type TextInputProps, View } from 'react-native';

import { colors, typeScale } from '../lib/theme';
import { useControlRef } from './control-registry';
import { FieldLabel } from './FieldLabel';
import { CONTROL_TEXT_GROWTH, Text } from './Text';

type InputProps = Pick<
  TextInputProps,
  'autoCapitalize' | 'autoFocus' | 'keyboardType' | 'maxLength' | 'placeholder'
>;

export interface FieldProps {
  label: string;
  /** Shown inside the field, in place of the label above it. May be empty where the label stands nearby. */
  prefix?: string;
  unit?: string;
  centered?: boolean;
  disabled?: boolean;
  className?: string;
}

interface TextFieldProps extends FieldProps, InputProps {
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  onBlur?: () => void;
  error?: string;
}

const { fontFamily, fontSize } = typeScale.action;

export function TextField({
  label,
  prefix,
  unit,
  centered = false,
  disabled = false,
  className,
  onChange,
  onSubmit,
  onBlur,
  error,
  ...input
}: TextFieldProps): ReactElement {
  const controlRef = useControlRef(label);
  const inputRef = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const border = focused ? 'border-outline bg-surface' : 'border-stage bg-well';
  return (
    <View className={className}>
      {prefix === undefined ? <FieldLabel label={label} /> : null}
      <Pressable
        ref={controlRef}
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        className={`h-target flex-row items-center gap-1.5 rounded-field border-2 px-2.5 ${
          error ? 'border-danger bg-surface' : border
        }`}
      >
        {prefix ? <Affix text={prefix} /> : null}
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={error !== undefined}
          readOnly={disabled}
          autoCorrect={false}
          selectTextOnFocus
          disableFullscreenUI
          returnKeyType="done"
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={CONTROL_TEXT_GROWTH}
          onChangeText={onChange}
          onSubmitEditing={() => onSubmit?.()}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          className="h-target w-0 grow p-0"
          style={{
            fontFamily,
            fontSize,
            color: disabled ? colors.muted : colors.outline,
            textAlign: centered ? 'center' : undefined,
          }}
          {...input}
        />
        {unit ? <Affix text={unit} /> : null}
      </Pressable>
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger" className="pt-1">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

function Affix({ text }: { text: string }): ReactElement {
  return (
    <Text aria-hidden variant="caption" tone="muted" maxFontSizeMultiplier={CONTROL_TEXT_GROWTH}>
      {text}
    </Text>
  );
}
