import type { Transform } from '../math/transform';
import { unusedName, updateObject } from '../project/access';
import type { CameraObject, Lens } from '../project/project';
import type { Edit } from './editor';

/** In degrees. */
export const FIELD_OF_VIEW_RANGE = { min: 5, max: 120 } as const;

/** Adds it as the last object. A project's first camera becomes the active one. */
export function addCamera(transform: Transform, lens: Lens): Edit {
  return (project, newId) => {
    const name = unusedName(project.objects, 'Camera');
    const camera: CameraObject = {
      kind: 'camera',
      id: newId(),
      name,
      visible: true,
      transform,
      keyframes: [],
      lens,
    };
    return {
      ...project,
      objects: [...project.objects, camera],
      activeCameraId: project.activeCameraId ?? camera.id,
    };
  };
}

export function setActiveCamera(activeCameraId: string | null): Edit {
  return (project) => ({ ...project, activeCameraId });
}

export function setLens(cameraId: string, lens: Lens): Edit {
  return (project) =>
    updateObject(project, cameraId, (object) => (object.kind === 'camera' ? { ...object, lens } : object));
}
