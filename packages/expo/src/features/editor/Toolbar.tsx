import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Scroller } from '../../components/Scroller';
import { useSettings } from '../../store/settings';
import { floating } from './floating';

/** A column of round buttons over the Dock, at the edge of the hand that holds the pen. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  const leftHanded = useSettings((settings) => settings.leftHanded);
  return (
    <View style={floating.area} className={`shrink ${leftHanded ? 'self-start' : 'self-end'}`}>
      <Scroller
        role="toolbar"
        aria-label="Toolbar"
        showsVerticalScrollIndicator={false}
        className="grow-0"
        contentContainerClassName="items-center gap-2 px-row pb-row"
      >
        {children}
      </Scroller>
    </View>
  );
}
