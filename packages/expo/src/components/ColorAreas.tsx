import { colord, type HsvColor } from 'colord';
import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { clampFraction, DragArea, type DragCallbacks } from './DragArea';

interface AreaProps extends DragCallbacks<HsvColor> {
  color: HsvColor;
}

const KEY_STEP = 0.02;
const RAINBOW = [0, 60, 120, 180, 240, 300, 360].map(pureHue);

function pureHue(h: number): string {
  return colord({ h, s: 100, v: 100 }).toHex();
}

export function ShadeSquare({ color, ...callbacks }: AreaProps): ReactElement {
  const { h, s, v } = color;
  const valueAt = (x: number, y: number): HsvColor => ({ h, s: x * 100, v: (1 - y) * 100 });
  return (
    <DragArea
      {...callbacks}
      bothAxes
      label="Saturation and brightness"
      reading={{
        min: 0,
        max: 100,
        now: Math.round(s),
        text: `Saturation ${Math.round(s)}%, brightness ${Math.round(v)}%`,
      }}
      valueAt={valueAt}
      valueAfter={(right, up) =>
        valueAt(clampFraction(s / 100 + right * KEY_STEP), clampFraction(1 - v / 100 - up * KEY_STEP))
      }
      className="flex-1"
    >
      <View className="flex-1 overflow-hidden rounded-card border-2 border-outline">
        <Gradient stops={['white', pureHue(h)]} />
        <Gradient stops={['black', 'black']} fadeUp />
      </View>
      <Thumb x={s / 100} y={1 - v / 100} color={colord(color).toHex()} />
    </DragArea>
  );
}

export function HueBar({ color, ...callbacks }: AreaProps): ReactElement {
  const valueAt = (x: number): HsvColor => ({ ...color, h: x * 360 });
  return (
    <DragArea
      {...callbacks}
      label="Hue"
      reading={{ min: 0, max: 360, now: Math.round(color.h), text: `${Math.round(color.h)} degrees` }}
      valueAt={valueAt}
      valueAfter={(right, up) => valueAt(clampFraction(color.h / 360 + (right + up) * KEY_STEP))}
      className="h-target justify-center"
    >
      <View className="h-6 overflow-hidden rounded-pill border-2 border-outline">
        <Gradient stops={RAINBOW} />
      </View>
      <Thumb x={color.h / 360} y={0.5} color={pureHue(color.h)} />
    </DragArea>
  );
}

/** Fills its parent from left to right or, with `fadeUp`, from clear at the top to solid at the bottom. */
function Gradient({ stops, fadeUp = false }: { stops: string[]; fadeUp?: boolean }): ReactElement {
  const id = useId();
  return (
    <View className="absolute inset-0">
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={fadeUp ? 0 : 1} y2={fadeUp ? 1 : 0}>
            {stops.map((stop, index) => {
              const offset = index / (stops.length - 1);
              return <Stop key={index} offset={offset} stopColor={stop} stopOpacity={fadeUp ? offset : 1} />;
            })}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

function Thumb({ x, y, color }: { x: number; y: number; color: string }): ReactElement {
  return (
    <View
      className="absolute -ml-3.5 -mt-3.5 size-7 rounded-pill border-2 border-outline bg-surface p-[3px]"
      style={{ left: `${x * 100}%`, top: `${y * 100}%` }}
    >
      <View className="flex-1 rounded-pill" style={{ backgroundColor: color }} />
    </View>
  );
}
