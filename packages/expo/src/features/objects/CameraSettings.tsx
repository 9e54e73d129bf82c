import { aimCamera, FIELD_OF_VIEW_RANGE, setActiveCamera, setLens } from '@sculpt/core/editing/camera-edits';
import type { CameraObject } from '@sculpt/core/project/project';
import Focus from 'lucide-react-native/icons/focus';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { NumberField } from '../../components/NumberField';
import { Slider } from '../../components/Slider';
import { Toggle } from '../../components/Toggle';
import { useLiveEdit } from '../../store/live-edit';
import { applyEdit, useProject } from '../../store/open-project';
import { setThroughCamera, useView } from '../../store/view';
import { useWorkspace } from '../../store/workspace';
import { viewport } from '../viewport/viewport';
import { announceKeys } from './posing';

export function CameraSettings({ camera }: { camera: CameraObject }): ReactElement {
  const isActive = useProject((project) => project.activeCameraId === camera.id);
  const isLookedThrough = useView((view) => view.throughCamera) && isActive;
  const activate = (on: boolean): boolean =>
    applyEdit('Active camera', setActiveCamera(on ? camera.id : null));
  const lookThrough = (on: boolean): void => setThroughCamera(on && (isActive || activate(true)));
  const moveToView = (): void => {
    const { transform } = viewport.camera();
    if (!applyEdit('Move camera', aimCamera(camera.id, useWorkspace.getState().frame, transform))) return;
    announceKeys(camera, transform);
    setThroughCamera(isActive);
  };
  return (
    <>
      <Toggle label="Look through camera" value={isLookedThrough} onChange={lookThrough} />
      <Button label="Move camera to this view" icon={Focus} disabled={isLookedThrough} onPress={moveToView} />
      <LensSetting camera={camera} />
      <Toggle
        label="Active camera"
        detail="Exports can look through it."
        value={isActive}
        onChange={activate}
      />
    </>
  );
}

function LensSetting({ camera: { id, lens } }: { camera: CameraObject }): ReactElement {
  const { onChange, onEnd } = useLiveEdit('Lens', (fieldOfView: number) =>
    setLens(id, { kind: 'perspective', fieldOfView }),
  );
  if (lens.kind === 'orthographic') {
    const resize = (height: number): void => void applyEdit('Lens', setLens(id, { ...lens, height }));
    return <NumberField label="Height in view" value={lens.height} min={0.001} onCommit={resize} />;
  }
  return (
    <Slider
      label="Field of view"
      value={lens.fieldOfView}
      {...FIELD_OF_VIEW_RANGE}
      step={1}
      format={(degrees) => `${Math.round(degrees)}°`}
      onChange={onChange}
      onEnd={onEnd}
    />
  );
}
