import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function ProgressBar({ label, value }: ProgressBarProps): ReactElement {
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-5 overflow-hidden rounded-pill border-2 border-outline bg-well"
    >
      <View className="h-full min-w-4 rounded-pill bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
