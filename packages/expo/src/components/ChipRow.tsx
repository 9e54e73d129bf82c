import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Scroller } from './Scroller';

/** Less than this much past the edge is only padding and shadow. */
const HIDDEN_SLACK = 24;

interface ChipRowProps {
  /** How far the row reaches past its parent's padding, so that chips scroll to the very edge. */
  bleed?: number;
  className?: string;
  children: ReactNode;
}

export function ChipRow({ bleed = 0, className, children }: ChipRowProps): ReactElement {
  const sizes = useRef({ window: Infinity, content: 0, scrolled: 0 });
  const [hasMore, setHasMore] = useState(false);
  const note = (change: Partial<typeof sizes.current>): void => {
    const { window, content, scrolled } = Object.assign(sizes.current, change);
    setHasMore(content - window - scrolled > HIDDEN_SLACK);
  };
  return (
    <View className={className} style={{ marginHorizontal: -bleed }}>
      <Scroller
        horizontal
        className="grow-0"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => note({ window: nativeEvent.layout.width })}
        onContentSizeChange={(content) => note({ content })}
        onScroll={({ nativeEvent }) => note({ scrolled: nativeEvent.contentOffset.x })}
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
      {/* A row whose last visible chip ends at the edge would otherwise look complete. */}
      {hasMore ? (
        <View style={{ pointerEvents: 'none' }} className="absolute bottom-0.5 right-0 top-0 justify-center">
          <View className="h-7 justify-center rounded-l-pill bg-outline pl-0.5">
            <Icon icon={ChevronRight} size={14} tone="inverse" />
          </View>
        </View>
      ) : null}
    </View>
  );
}
