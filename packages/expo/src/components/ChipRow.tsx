import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Scroller } from './Scroller';

interface ChipRowProps {
  /** How far the row reaches past its parent's padding, so that chips scroll to the very edge. */
  bleed?: number;
  className?: string;
  children: ReactNode;
}

export function ChipRow({ bleed = 0, className, children }: ChipRowProps): ReactElement {
  return (
    <View className={className} style={{ marginHorizontal: -bleed }}>
      <Scroller
        horizontal
        className="grow-0"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        // The extra two points are the chips' shadow.
        contentContainerStyle={{
          alignItems: 'center',
          gap: 8,
          paddingLeft: bleed,
          paddingRight: bleed + 2,
          paddingBottom: 2,
        }}
      >
        {children}
      </Scroller>
    </View>
  );
}
