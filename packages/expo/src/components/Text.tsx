import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typeScale } from '../lib/theme';

export const TONES = {
  plain: colors.outline,
  muted: colors.muted,
  danger: colors.danger,
  inverse: colors.surface,
};

export type Tone = keyof typeof TONES;

/** How far labels inside fixed controls follow the system's text size. */
export const CONTROL_TEXT_GROWTH = 1.3;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'plain', style, ...rest }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typeScale[variant], { color: TONES[tone] }, style]}
      {...rest}
    />
  );
}
