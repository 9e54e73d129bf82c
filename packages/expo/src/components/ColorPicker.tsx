import { colord, type HsvColor } from 'colord';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { spacing } from '../lib/theme';
import { ChipRow } from './ChipRow';
import { hexOf, readHex, type Rgb, rgbOf } from './color-text';
import { HueBar, ShadeSquare } from './ColorAreas';
import type { DragCallbacks } from './DragArea';
import { LIVE_SHARE } from './sheet-placement';
import { Swatch } from './Swatch';
import { TextField } from './TextField';
import { useLayout } from './use-layout';
import { useTypedValue } from './use-typed-value';

/** Paints to start from. They are the user's material and no part of the theme. */
const PALETTE = Object.entries({
  Red: '#E5383B',
  Orange: '#F77F2A',
  Yellow: '#FFD23F',
  Green: '#4CAF50',
  Teal: '#1FB5A8',
  Blue: '#2F6FED',
  Purple: '#8E4EC6',
  Pink: '#F58FB8',
  Peach: '#F2C29B',
  Brown: '#7A4A2B',
  White: '#FFFFFF',
  Gray: '#808080',
  Black: '#000000',
});

/** The square takes what the rest of the picker and a live sheet's own parts leave of that sheet. */
const AROUND_SQUARE = 264;
const SQUARE = { shortest: 88, tallest: 200 };

interface ColorPickerProps extends DragCallbacks<Rgb> {
  value: Rgb;
  recent?: readonly Rgb[];
}

export function ColorPicker({
  value,
  recent = [],
  onStart,
  onChange,
  onEnd,
}: ColorPickerProps): ReactElement {
  // Bytes forget the hue of a grey and the saturation of black, so the thumbs keep their own place.
  const [picked, setPicked] = useState<{ color: HsvColor; dragging: boolean } | null>(null);
  const current =
    picked && (picked.dragging || hexOf(rgbOf(picked.color)) === hexOf(value)) ? picked.color : null;
  const color = current ?? colord(hexOf(value)).toHsv();
  const hex = hexOf(current ? rgbOf(current) : value);

  const { height, landscape } = useLayout();
  const spareHeight = height * (landscape ? 1 : LIVE_SHARE) - AROUND_SQUARE;

  const drag: DragCallbacks<HsvColor> = {
    onStart,
    onChange: (next) => {
      setPicked({ color: next, dragging: true });
      onChange?.(rgbOf(next));
    },
    onEnd: (last) => {
      setPicked({ color: last, dragging: false });
      onEnd?.(rgbOf(last));
    },
  };
  const choose = (chosen: Rgb): void => {
    onStart?.();
    onChange?.(chosen);
    onEnd?.(chosen);
  };
  const typedHex = useTypedValue(hex.slice(1), readHex, choose);
  const swatches = (named: [name: string, color: string][]): ReactElement => (
    <View className="flex-row">
      {named.map(([name, swatch]) => (
        <Swatch
          key={name}
          label={name}
          color={swatch}
          selected={swatch === hex}
          onPress={() => choose(rgbOf(swatch))}
        />
      ))}
    </View>
  );

  return (
    <View className="gap-0.5">
      <View
        className="mt-2.5"
        style={{ height: Math.min(SQUARE.tallest, Math.max(SQUARE.shortest, spareHeight)) }}
      >
        <ShadeSquare color={color} {...drag} />
      </View>
      <HueBar color={color} {...drag} />
      <View className="flex-row items-start gap-2 pb-1.5">
        <View
          className="size-target rounded-field border-2 border-outline"
          style={{ backgroundColor: hex }}
        />
        <TextField {...typedHex} label="Hex" prefix="#" autoCapitalize="characters" className="w-28" />
        <ChipRow className="flex-1">
          {swatches([...new Set(recent.map(hexOf))].map((used) => [`Recent ${used}`, used]))}
        </ChipRow>
      </View>
      <ChipRow bleed={spacing.gutter}>{swatches(PALETTE)}</ChipRow>
    </View>
  );
}
