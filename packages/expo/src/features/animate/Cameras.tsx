import { findById } from '@sculpt/core/project/access';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Menu } from '../../components/Menu';
import { Text } from '../../components/Text';
import { useProject } from '../../store/open-project';
import { selectObject, useWorkspace } from '../../store/workspace';
import { addCameraAtView } from '../objects/actions';
import { CameraSettings } from '../objects/CameraSettings';

export function Cameras(): ReactElement {
  const cameras = useProject(({ objects }) => objects.filter((object) => object.kind === 'camera'));
  const activeId = useProject((project) => project.activeCameraId);
  const selectedId = useWorkspace((state) => state.selectedId);
  const camera = findById(cameras, selectedId) ?? findById(cameras, activeId) ?? cameras.at(0);
  const options = cameras.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      {camera && cameras.length > 1 ? (
        <Menu compact label="Camera" options={options} value={camera.id} onChange={selectObject} />
      ) : null}
      {camera ? (
        <CameraSettings key={camera.id} camera={camera} />
      ) : (
        <Text tone="muted">
          A camera keeps a view for pictures and videos, and can be keyed like any object.
        </Text>
      )}
      {camera && camera.id !== selectedId ? (
        <Button label="Select to key" onPress={() => selectObject(camera.id)} />
      ) : null}
      <Button
        kind={camera ? 'plain' : 'main'}
        label="Add camera at this view"
        icon={Plus}
        onPress={addCameraAtView}
      />
    </>
  );
}
