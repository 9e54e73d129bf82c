import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useSettings } from '../../store/settings';
import { floating } from '../editor/floating';

/** A short row over the Dock. It keeps its height when empty, so that the toolbar above it stays put. */
export function OptionRow({ children }: { children: ReactNode }): ReactElement {
  const leftHanded = useSettings((settings) => settings.leftHanded);
  return (
    <View
      style={floating.area}
      className={`min-h-[46px] flex-row gap-2 pb-0.5 ${leftHanded ? 'justify-end' : ''}`}
    >
      {children}
    </View>
  );
}
