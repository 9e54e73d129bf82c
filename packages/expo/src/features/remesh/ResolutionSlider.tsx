import { MODIFIER_RANGES } from '@sculpt/core/modeling/modifiers/settings';
import { type ReactElement, useState } from 'react';

import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';

interface ResolutionSliderProps {
  value: number;
  verticesAt: (resolution: number) => number;
  /** Called when a drag ends. */
  onChange: (resolution: number) => void;
}

/** A remesh's resolution, over the vertex count to expect from it. */
export function ResolutionSlider({ value, verticesAt, onChange }: ResolutionSliderProps): ReactElement {
  const { label, min, max } = MODIFIER_RANGES.resolution;
  const [dragged, setDragged] = useState<number | null>(null);
  const expected = Number(verticesAt(dragged ?? value).toPrecision(2));
  return (
    <>
      <Slider
        {...{ label, min, max, value }}
        step={1}
        curve={2}
        onChange={setDragged}
        onEnd={(resolution) => {
          setDragged(null);
          if (resolution !== value) onChange(resolution);
        }}
      />
      <Text variant="action">About {expected.toLocaleString('en')} vertices</Text>
    </>
  );
}
