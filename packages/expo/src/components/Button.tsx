import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../lib/theme';
import { Badge } from './Badge';
import { Icon, type IconShape } from './Icon';
import { Surface } from './Surface';
import { Text, type Tone, TONES } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  main: { fill: 'outline', tone: 'inverse' },
  plain: { fill: 'surface', tone: 'plain' },
  danger: { fill: 'blush', tone: 'danger' },
} satisfies Record<string, { fill: ColorName; tone: Tone }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconShape;
  badge?: string;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'plain',
  icon,
  badge,
  busy = false,
  disabled = false,
  className,
}: ButtonProps): ReactElement {
  const tone = disabled ? 'muted' : KINDS[kind].tone;
  return (
    <Touchable
      label={label}
      hint={badge}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={className}
    >
      {(pressed) => (
        <Surface
          radius="pill"
          fill={KINDS[kind].fill}
          pressed={pressed}
          disabled={disabled}
          className="min-h-target flex-row items-center justify-center gap-2 px-card py-2"
        >
          {busy ? <ActivityIndicator aria-hidden color={TONES[tone]} /> : null}
          {icon && !busy ? <Icon icon={icon} tone={tone} /> : null}
          <Text variant="action" tone={tone} className="shrink text-center">
            {label}
          </Text>
          {badge ? <Badge label={badge} /> : null}
        </Surface>
      )}
    </Touchable>
  );
}
