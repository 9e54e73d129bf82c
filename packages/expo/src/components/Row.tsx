import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from './Badge';
import { Icon, type IconShape } from './Icon';
import { RowText } from './RowText';
import type { Tone } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconShape;
  badge?: string;
  tone?: Tone;
  onPress?: () => void;
  role?: 'button' | 'radio';
  selected?: boolean;
  disabled?: boolean;
  /** Controls of their own, before and after the part that is pressed. */
  leading?: ReactNode;
  trailing?: ReactNode;
  className?: string;
}

export function Row({
  detail,
  icon,
  badge,
  tone = 'plain',
  leading,
  trailing,
  className = '',
  ...control
}: RowProps): ReactElement {
  const { label, selected, disabled, onPress } = control;
  const shownTone = disabled ? 'muted' : tone;
  const face = (pressed: boolean): ReactElement => (
    <View
      className={`min-h-12 flex-row items-center gap-3 py-1.5 ${leading ? 'pl-1' : 'pl-3.5'} ${
        trailing ? 'pr-1' : 'pr-3.5'
      } ${pressed || disabled ? 'opacity-50' : 'opacity-100'}`}
    >
      {icon ? <Icon icon={icon} tone={shownTone} /> : null}
      <RowText label={label} detail={detail} tone={shownTone} />
      {badge ? <Badge label={badge} /> : null}
    </View>
  );
  return (
    <View
      className={`flex-row items-center rounded-card border-2 ${
        selected ? 'border-outline bg-custard' : 'border-well bg-well'
      } ${className}`}
    >
      {leading}
      {onPress ? (
        <Touchable {...control} hint={detail ?? badge} className="flex-1">
          {face}
        </Touchable>
      ) : (
        <View className="flex-1">{face(false)}</View>
      )}
      {trailing}
    </View>
  );
}
