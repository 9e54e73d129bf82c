import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

import { useControlRef } from './control-registry';
import { finishTyping } from './typing';
import { useLatest } from './use-latest';

/** One drag, tap or key press is one start, any number of changes, and one end. */
export interface DragCallbacks<Value> {
  onStart?: () => void;
  onChange?: (value: Value) => void;
  onEnd?: (value: Value) => void;
}

interface DragAreaProps<Value> extends DragCallbacks<Value> {
  label: string;
  /** What a screen reader says of the value. */
  reading: { min: number; max: number; now: number; text: string };
  /** The value at a point, both of whose coordinates run from 0 to 1. */
  valueAt: (x: number, y: number) => Value;
  /** The value so many steps right and up from the present one. */
  valueAfter: (right: number, up: number) => Value;
  /** Takes vertical drags too, which otherwise scroll what holds it. */
  bothAxes?: boolean;
  disabled?: boolean;
  className?: string;
  children: ReactNode;
}

const KEY_STEPS: Record<string, [right: number, up: number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowDown: [0, -1],
  ArrowUp: [0, 1],
  Home: [-Infinity, 0],
  End: [Infinity, 0],
};

export function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** The behaviour of a slider, without its look: dragging, tapping, arrow keys and screen readers' adjustments. */
export function DragArea<Value>(props: DragAreaProps<Value>): ReactElement {
  const {
    label,
    reading,
    valueAt,
    valueAfter,
    bothAxes = false,
    disabled = false,
    className,
    children,
  } = props;
  const ref = useControlRef(label);
  const latest = useLatest(props);
  const size = useRef({ width: 1, height: 1 });
  const dragged = useRef<{ value: Value } | null>(null);

  const change = (value: Value): void => {
    if (dragged.current?.value === value) return;
    if (!dragged.current) {
      finishTyping();
      latest.current.onStart?.();
    }
    dragged.current = { value };
    latest.current.onChange?.(value);
  };
  const end = (): void => {
    const last = dragged.current;
    dragged.current = null;
    if (last) latest.current.onEnd?.(last.value);
  };
  const moveTo = ({ x, y }: { x: number; y: number }): void =>
    change(valueAt(clampFraction(x / size.current.width), clampFraction(y / size.current.height)));
  const step = (right: number, up: number): void => {
    if (disabled) return;
    change(valueAfter(right, up));
    end();
  };

  // A drag that is cut short by its sheet closing must still end its undo step.
  const latestEnd = useLatest(end);
  useEffect(() => () => latestEnd.current(), [latestEnd]);

  /* eslint-disable react-hooks/refs -- a gesture keeps its callbacks for later and never calls them in a render */
  const pan = Gesture.Pan().enabled(!disabled).runOnJS(true).onStart(moveTo).onUpdate(moveTo).onEnd(end);
  const tap = Gesture.Tap()
    .enabled(!disabled)
    .runOnJS(true)
    .maxDuration(60_000)
    .maxDistance(12)
    .onEnd((event, tapped) => {
      // In a browser, Enter and Space arrive as a tap on the middle.
      if (!tapped || event.pointerType === PointerType.KEY) return;
      moveTo(event);
      end();
    });
  /* eslint-enable react-hooks/refs */
  const drag = bothAxes ? pan.minDistance(1) : pan.activeOffsetX([-4, 4]).failOffsetY([-12, 12]);

  const onKeyDown = (event: KeyboardEvent): void => {
    if (!(event.key in KEY_STEPS)) return;
    event.preventDefault();
    step(...KEY_STEPS[event.key]);
  };

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction={bothAxes ? 'none' : 'pan-y'}>
      <View
        ref={ref}
        collapsable={false}
        accessible
        aria-label={label}
        aria-disabled={disabled}
        aria-valuetext={reading.text}
        {...(Platform.OS === 'web'
          ? {
              role: 'slider',
              tabIndex: 0,
              onKeyDown,
              // Phones take only whole numbers here, and read the text.
              'aria-valuemin': reading.min,
              'aria-valuemax': reading.max,
              'aria-valuenow': reading.now,
            }
          : { accessibilityRole: 'adjustable' })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1, 0)}
        onLayout={({ nativeEvent }) => {
          size.current = nativeEvent.layout;
        }}
        className={className}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
