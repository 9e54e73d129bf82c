import type { Transform } from '../math/transform';
import { getById, unusedName, updateObject } from '../project/access';
import type { CameraObject, Lens } from '../project/project';
import type { Edit } from './editor';
import { isKeyed, poseObject, setKey } from './key-edits';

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

/** A shot is a place and a direction. If only one has keys, the other gets them too, so that those shots stay. */
export function aimCamera(id: string, frame: number, { position, rotation }: Transform): Edit {
  return (project, newId) => {
    const camera = getById(project.objects, id);
    const holds = (['position', 'rotation'] as const)
      .filter((channel) => !isKeyed(camera, channel))
      .flatMap((channel) => camera.keyframes.map((key) => setKey(id, channel, key.frame)));
    return [...holds, poseObject(id, frame, { position, rotation })].reduce(
      (edited, edit) => edit(edited, newId),
      project,
    );
  };
}

export function setActiveCamera(activeCameraId: string | null): Edit {
  return (project) => ({ ...project, activeCameraId });
}

export function setLens(cameraId: string, lens: Lens): Edit {
  return (project) =>
    updateObject(project, cameraId, (object) => (object.kind === 'camera' ? { ...object, lens } : object));
}
