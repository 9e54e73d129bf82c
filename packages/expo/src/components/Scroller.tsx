import { type ReactElement, useContext, useMemo, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { type Port, Ports } from './control-registry';

/** A `ScrollView` whose controls `revealControl` can bring into view. */
export function Scroller({ children, onScroll, ...props }: ScrollViewProps): ReactElement {
  const horizontal = props.horizontal === true;
  const axis = horizontal ? 'x' : 'y';
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  const outer = useContext(Ports);
  const ports = useMemo(
    (): Port[] => [
      ...outer,
      {
        horizontal,
        view: () => scroll.current?.getNativeScrollRef(),
        scrollBy: (distance) =>
          scroll.current?.scrollTo({ [axis]: Math.max(0, offset.current + distance), animated: false }),
      },
    ],
    [outer, horizontal, axis],
  );
  return (
    <ScrollView
      {...props}
      ref={scroll}
      scrollEventThrottle={16}
      onScroll={(event) => {
        offset.current = event.nativeEvent.contentOffset[axis];
        onScroll?.(event);
      }}
    >
      <Ports value={ports}>{children}</Ports>
    </ScrollView>
  );
}
