import { LAST_FRAME } from '@sculpt/core/editing/key-edits';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { NumberField } from '../../components/NumberField';
import type { Option } from '../../components/option';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { getProject } from '../../store/open-project';
import { type OptionsProps, OptionsSheet } from './OptionsSheet';
import { exportMp4, type Motion, TURNTABLE_SECONDS } from './pictures';
import { usePictureSize, useViewpoint } from './use-picture';

const MOTIONS: Option<Motion['kind']>[] = [
  { value: 'animation', label: 'Animation' },
  { value: 'turntable', label: 'Turntable' },
];

export function Mp4Options(props: OptionsProps): ReactElement {
  const [{ objects, fps, frameStart, frameEnd }] = useState(getProject);
  const [kind, setKind] = useState<Motion['kind']>(
    objects.some(({ keyframes }) => keyframes.length > 1) ? 'animation' : 'turntable',
  );
  const [size, sizeControls] = usePictureSize('videoResolution');
  const [viewpoint, viewpointControl] = useViewpoint('camera');
  const [range, setRange] = useState({ first: frameStart, last: frameEnd });
  // A typed number is committed by the same press that exports, before the next render.
  const latestRange = useRef(range);
  const changeRange = (change: Partial<typeof range>): void =>
    setRange((latestRange.current = { ...latestRange.current, ...change }));

  const { first, last } = range;
  const seconds = kind === 'turntable' ? TURNTABLE_SECONDS : Number(((last - first + 1) / fps).toFixed(2));
  const start = (): Promise<boolean> =>
    exportMp4(size, kind === 'turntable' ? { kind } : { kind, viewpoint, ...latestRange.current });
  const field = { integer: true, className: 'flex-1' };
  return (
    <OptionsSheet {...props} format="MP4" start={start}>
      <Segmented label="Motion" options={MOTIONS} value={kind} onChange={setKind} />
      {kind === 'animation' ? (
        <>
          <View className="flex-row gap-2">
            <NumberField
              {...field}
              label="First frame"
              value={first}
              min={0}
              max={last}
              onCommit={(next) => changeRange({ first: next })}
            />
            <NumberField
              {...field}
              label="Last frame"
              value={last}
              min={first}
              max={LAST_FRAME}
              onCommit={(next) => changeRange({ last: next })}
            />
          </View>
          {viewpointControl}
        </>
      ) : null}
      {sizeControls}
      <Text tone="muted">{`${size.width} × ${size.height} pixels, ${seconds} s at ${fps} fps.`}</Text>
    </OptionsSheet>
  );
}
