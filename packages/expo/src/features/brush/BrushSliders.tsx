import { type BrushSettings, RADIUS_RANGE } from '@sculpt/core/brush/settings';
import { clamp } from '@sculpt/core/math/vector';
import type { ReactElement } from 'react';

import { Slider } from '../../components/Slider';
import { resizeBrush } from '../../store/brushes';
import { useShortcut } from '../shortcuts/use-shortcut';
import { viewport } from '../viewport/viewport';
import { showRingsAt } from './stroke-driver';

const KEY_GROWTH = 1.2;

interface BrushSlidersProps {
  objectId: string;
  settings: BrushSettings;
  /** For a tool that has no size. */
  withoutRadius?: boolean;
}

export function BrushSliders({ objectId, settings, withoutRadius }: BrushSlidersProps): ReactElement {
  const { brush, radius, strength } = settings;
  const setRadius = (next: number): void =>
    resizeBrush(brush, { radius: clamp(next, RADIUS_RANGE.min, RADIUS_RANGE.max) });
  useShortcut('brushSmaller', () => setRadius(Math.floor(radius / KEY_GROWTH)));
  useShortcut('brushLarger', () => setRadius(Math.ceil(radius * KEY_GROWTH)));

  const showSize = (next: number): void => {
    const { width, height } = viewport.view();
    showRingsAt(objectId, { ...settings, radius: next, symmetry: [false, false, false] }, [
      width / 2,
      height / 2,
    ]);
  };
  return (
    <>
      <Slider
        label="Radius"
        {...RADIUS_RANGE}
        step={1}
        curve={2}
        value={radius}
        disabled={withoutRadius}
        onChange={showSize}
        onEnd={(last) => {
          setRadius(last);
          viewport.setBrushRings([]);
        }}
        className="flex-1"
      />
      <Slider
        label="Strength"
        value={strength}
        format={(value) => `${Math.round(value * 100)}%`}
        onEnd={(last) => resizeBrush(brush, { strength: last })}
        className="flex-1"
      />
    </>
  );
}
