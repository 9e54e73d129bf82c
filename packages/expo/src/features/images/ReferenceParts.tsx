import { changeReference } from '@sculpt/core/editing/image-edits';
import type { Reference } from '@sculpt/core/project/project';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';

import { Row } from '../../components/Row';
import { Slider } from '../../components/Slider';
import { useLiveEdit } from '../../store/live-edit';
import { applyEdit } from '../../store/open-project';
import { EyeButton } from '../objects/EyeButton';
import { selectReference, useSelectedReference } from './selected-reference';

export function ReferenceRow({ reference }: { reference: Reference }): ReactElement {
  const { id, name } = reference;
  const selected = useSelectedReference()?.id === id;
  const show = (visible: boolean): void =>
    void applyEdit(visible ? 'Show' : 'Hide', changeReference(id, { visible }));
  return (
    <Row
      label={name}
      icon={ImageIcon}
      selected={selected}
      onPress={() => selectReference(id)}
      trailing={<EyeButton subject={reference} onChange={show} />}
    />
  );
}

export function OpacitySlider({ reference }: { reference: Reference }): ReactElement {
  const { onChange, onEnd } = useLiveEdit('Opacity', (opacity: number) =>
    changeReference(reference.id, { opacity }),
  );
  return (
    <Slider
      label="Opacity"
      value={reference.opacity}
      max={100}
      step={1}
      format={(opacity) => `${opacity}%`}
      onChange={onChange}
      onEnd={onEnd}
    />
  );
}
