import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type Tone } from './Text';

interface RowTextProps {
  label: string;
  detail?: string;
  tone?: Tone;
}

/** The name, and the line under it, of anything laid out as a row. */
export function RowText({ label, detail, tone }: RowTextProps): ReactElement {
  return (
    <View className="flex-1">
      <Text variant="action" tone={tone} numberOfLines={2}>
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
