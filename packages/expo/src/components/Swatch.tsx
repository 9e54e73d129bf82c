import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';

interface SwatchProps {
  label: string;
  /** A CSS colour. */
  color: string;
  selected?: boolean;
  onPress: () => void;
}

export function Swatch({ color, ...control }: SwatchProps): ReactElement {
  return (
    <Touchable {...control}>
      {(pressed) => (
        <View
          className={`size-target rounded-pill border-2 p-[3px] ${
            control.selected || pressed ? 'border-outline bg-accent' : 'border-transparent'
          }`}
        >
          <View className="flex-1 rounded-pill border-2 border-outline" style={{ backgroundColor: color }} />
        </View>
      )}
    </Touchable>
  );
}
