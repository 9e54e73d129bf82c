import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CONTROL_TEXT_GROWTH, Text } from './Text';

export function Badge({ label }: { label: string }): ReactElement {
  return (
    <View className="self-center rounded-pill border border-outline bg-heather px-2 py-px">
      <Text variant="caption" maxFontSizeMultiplier={CONTROL_TEXT_GROWTH}>
        {label}
      </Text>
    </View>
  );
}
