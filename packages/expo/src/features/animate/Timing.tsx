import { LAST_FRAME, setFrameRange, setFrameRate } from '@sculpt/core/editing/key-edits';
import { FRAME_RATES, type FrameRate } from '@sculpt/core/project/project';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NumberField } from '../../components/NumberField';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { applyEdit, useProject } from '../../store/open-project';
import { pause, scrubTo, useRestingFrame } from './playback';

const RATES = FRAME_RATES.map((value) => ({ value, label: `${value} fps` }));

export function Timing(): ReactElement {
  const { fps, start, end } = useProject(({ fps, frameStart, frameEnd }) => ({
    fps,
    start: frameStart,
    end: frameEnd,
  }));
  const frame = useRestingFrame();
  const setRate = (rate: FrameRate): void => {
    pause();
    applyEdit('Frame rate', setFrameRate(rate));
  };
  const setRange = (first: number, last: number): void =>
    void applyEdit('Frame range', setFrameRange(first, last));
  const field = { integer: true, className: 'flex-1' };
  return (
    <>
      <Segmented label="Frame rate" options={RATES} value={fps} onChange={setRate} />
      <View className="flex-row gap-2">
        <NumberField
          {...field}
          label="First frame"
          value={start}
          min={0}
          max={end - 1}
          onCommit={(first) => setRange(first, end)}
        />
        <NumberField
          {...field}
          label="Last frame"
          value={end}
          min={start + 1}
          max={LAST_FRAME}
          onCommit={(last) => setRange(start, last)}
        />
        <NumberField
          {...field}
          label="Go to frame"
          value={frame ?? start}
          min={start}
          max={end}
          onCommit={scrubTo}
        />
      </View>
      <Text tone="muted">{`Plays for ${((end - start + 1) / fps).toFixed(1)} seconds.`}</Text>
    </>
  );
}
