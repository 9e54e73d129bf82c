import type { Edit } from '@sculpt/core/editing/editor';
import { changeReference, poseReference } from '@sculpt/core/editing/image-edits';
import { changeObject } from '@sculpt/core/editing/object-edits';
import { poseAt } from '@sculpt/core/project/pose';
import type { Reference, SceneObject } from '@sculpt/core/project/project';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { applyEdit } from '../../store/open-project';
import { useSelectedObject, useWorkspace } from '../../store/workspace';
import { OpacitySlider } from '../images/ReferenceParts';
import { useSelectedReference } from '../images/selected-reference';
import { rename } from './actions';
import { CameraSettings } from './CameraSettings';
import { EyeButton } from './EyeButton';
import { MaterialChoice } from './MaterialChoice';
import { MaterialSettings } from './MaterialSettings';
import { applyPose } from './posing';
import { TransformFields } from './TransformFields';

export function Properties(): ReactElement {
  const object = useSelectedObject();
  const reference = useSelectedReference();
  const [showsTransform, setShowsTransform] = useState(true);
  if (reference) return <ReferenceProperties key={reference.id} reference={reference} />;
  if (!object) return <Text tone="muted">Tap an object to see its properties.</Text>;
  const parts = [
    { value: true, label: 'Transform' },
    { value: false, label: object.kind === 'mesh' ? 'Material' : 'Camera' },
  ];
  return (
    <>
      <NameRow subject={object} editFor={(change) => changeObject(object.id, change)} />
      <Segmented label="Properties" options={parts} value={showsTransform} onChange={setShowsTransform} />
      {showsTransform ? (
        <Pose key={object.id} object={object} />
      ) : (
        <Appearance key={object.id} object={object} />
      )}
    </>
  );
}

function Pose({ object }: { object: SceneObject }): ReactElement {
  const frame = useWorkspace((state) => state.frame);
  return (
    <TransformFields
      transform={poseAt(object, frame)}
      hasScale={object.kind === 'mesh'}
      onChange={(label, change) => applyPose(label, object, change)}
    />
  );
}

function Appearance({ object }: { object: SceneObject }): ReactElement {
  if (object.kind === 'camera') return <CameraSettings camera={object} />;
  return (
    <MaterialChoice object={object}>{(material) => <MaterialSettings material={material} />}</MaterialChoice>
  );
}

function ReferenceProperties({ reference }: { reference: Reference }): ReactElement {
  const { id, transform } = reference;
  return (
    <>
      <NameRow subject={reference} editFor={(change) => changeReference(id, change)} />
      <OpacitySlider reference={reference} />
      <TransformFields
        transform={transform}
        onChange={(label, change) => applyEdit(label, poseReference(id, change))}
      />
    </>
  );
}

interface NameRowProps {
  subject: SceneObject | Reference;
  editFor: (change: { name: string } | { visible: boolean }) => Edit;
}

function NameRow({ subject, editFor }: NameRowProps): ReactElement {
  const askName = (): void => void rename(subject.name, (name) => editFor({ name }));
  const show = (visible: boolean): void => void applyEdit(visible ? 'Show' : 'Hide', editFor({ visible }));
  return (
    <Row
      label={subject.name}
      trailing={
        <>
          <IconButton flat label="Rename" icon={Pencil} onPress={askName} />
          <EyeButton subject={subject} onChange={show} />
        </>
      }
    />
  );
}
