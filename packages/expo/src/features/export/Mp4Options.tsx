import { LAST_FRAME } from '@sculpt/core/editing/key-edits';
import { type ReactElement, useState } from 'react';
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
  const [first, setFirst] = useState(frameStart);
  const [last, setLast] = useState(frameEnd);
  const [isFirstRefused, setFirstRefused] = useState(false);
  const [isLastRefused, setLastRefused] = useState(false);

  const seconds = kind === 'turntable' ? TURNTABLE_SECONDS : Number(((last - first + 1) / fps).toFixed(2));
  const start = (): Promise<boolean> =>
    exportMp4(size, kind === 'turntable' ? { kind } : { kind, viewpoint, first, last });
  const field = { integer: true, className: 'flex-1' };
  return (
    <OptionsSheet {...props} format="MP4" start={start} disabled={isFirstRefused || isLastRefused}>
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
              onCommit={setFirst}
              onRefusal={setFirstRefused}
            />
            <NumberField
              {...field}
              label="Last frame"
              value={last}
              min={first}
              max={LAST_FRAME}
              onCommit={setLast}
              onRefusal={setLastRefused}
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
