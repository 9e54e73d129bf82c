import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { NumberField } from './NumberField';
import { RowText } from './RowText';

interface StepperProps {
  label: string;
  detail?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  disabled?: boolean;
  className?: string;
}

/** A whole number that is stepped or typed. */
export function Stepper({ detail, onChange, className = '', ...field }: StepperProps): ReactElement {
  const { label, value, min, max, disabled } = field;
  return (
    <View className={`flex-row items-start gap-2 ${className}`}>
      <View className="min-h-target flex-1 flex-row items-center">
        <RowText label={label} detail={detail} />
      </View>
      <IconButton
        label={`Decrease ${label}`}
        icon={Minus}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <NumberField {...field} integer centered prefix="" onCommit={onChange} className="w-16" />
      <IconButton
        label={`Increase ${label}`}
        icon={Plus}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
