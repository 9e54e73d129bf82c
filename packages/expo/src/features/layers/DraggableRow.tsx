import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/Icon';
import { haptics } from '../../lib/haptics';

export const ROW_PITCH = 54;
const ROW_GAP = 6;

/** The row being dragged: where it started and where it is, in rows from the top. */
export type RowDrag = { from: number; at: number } | null;

interface DraggableRowProps {
  name: string;
  place: number;
  /** Rows can be dropped from the top down to this place. One below it stays put, and has no handle. */
  lastPlace: number;
  drag: SharedValue<RowDrag>;
  onDrop: (place: number) => void;
  children: (handle: ReactNode) => ReactNode;
}

export function DraggableRow({
  name,
  place,
  lastPlace,
  drag,
  onDrop,
  children,
}: DraggableRowProps): ReactElement {
  const motion = useAnimatedStyle(() => {
    const dragged = drag.get();
    if (dragged?.from === place) return { zIndex: 1, top: dragged.at * ROW_PITCH };
    const landing = dragged ? Math.round(dragged.at) : place;
    const from = dragged?.from ?? place;
    const shift = from < place && place <= landing ? -1 : landing <= place && place < from ? 1 : 0;
    return { zIndex: 0, top: withTiming((place + shift) * ROW_PITCH, { duration: 120 }) };
  });

  const drop = (landing: number): void => {
    haptics.dropped();
    onDrop(landing);
    // The rows keep their dragged places until the new order has been rendered.
    requestAnimationFrame(() => drag.set(null));
  };
  const { lifted } = haptics;
  const pan = Gesture.Pan()
    .minDistance(1)
    .onStart(() => scheduleOnRN(lifted))
    .onUpdate(({ translationY }) =>
      drag.set({ from: place, at: Math.min(lastPlace, Math.max(0, place + translationY / ROW_PITCH)) }),
    )
    .onEnd((_, completed) => scheduleOnRN(drop, completed ? Math.round(drag.get()?.at ?? place) : place));

  const handle =
    place > lastPlace ? (
      <View className="w-9" />
    ) : (
      <GestureDetector gesture={pan.hitSlop({ left: 8 })}>
        <View
          collapsable={false}
          role="img"
          aria-label={`Drag ${name}`}
          className="h-target w-9 items-center justify-center"
        >
          <Icon icon={GripVertical} tone="muted" />
        </View>
      </GestureDetector>
    );
  return (
    <Animated.View style={[{ position: 'absolute', left: 0, right: 0, height: ROW_PITCH - ROW_GAP }, motion]}>
      {children(handle)}
    </Animated.View>
  );
}
