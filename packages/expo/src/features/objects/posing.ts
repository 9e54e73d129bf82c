import { CHANNELS } from '@sculpt/core/animation/keyframe';
import { isKeyed, poseObject } from '@sculpt/core/editing/key-edits';
import { changeOf, type HandleKind, type HandleRig } from '@sculpt/core/handles/motion';
import { pivotOf } from '@sculpt/core/handles/pivot';
import type { Transform } from '@sculpt/core/math/transform';
import type { Vec3 } from '@sculpt/core/math/vector';
import { poseAt } from '@sculpt/core/project/pose';
import type { SceneObject } from '@sculpt/core/project/project';
import { meshBounds } from '@sculpt/core/spatial/tree';
import { useRef } from 'react';

import { haptics } from '../../lib/haptics';
import { applyEdit } from '../../store/open-project';
import { showToast } from '../../store/toasts';
import { getSelectedObject, useWorkspace } from '../../store/workspace';
import { useHandleKind } from '../handles/handle-kind';
import { useHandles } from '../handles/use-handles';

/** Poses an object at the current frame, as one undo step. */
export function applyPose(label: string, object: SceneObject, change: Partial<Transform>): void {
  if (applyEdit(label, poseObject(object.id, useWorkspace.getState().frame, change)))
    announceKeys(object, change);
}

/** Handles on the selected object. */
export function useObjectHandles(enabled = true): void {
  const { kind } = useHandleKind();
  const dragged = useRef<{ object: SceneObject; change: Partial<Transform> } | null>(null);
  useHandles({
    rig: () => (enabled ? rigOf(getSelectedObject(), kind) : null),
    begin: ({ pivot }) => {
      const object = getSelectedObject() as SceneObject;
      const { frame } = useWorkspace.getState();
      const pose = poseAt(object, frame);
      return (motion) => {
        const change = changeOf(pose, motion, pivot);
        dragged.current = { object, change };
        return poseObject(object.id, frame, change);
      };
    },
    onEnd: () => {
      if (dragged.current) announceKeys(dragged.current.object, dragged.current.change);
    },
  });
}

function rigOf(object: SceneObject | null, kind: HandleKind): HandleRig | null {
  if (!object?.visible || (object.kind === 'camera' && kind === 'scale')) return null;
  const pose = poseAt(object, useWorkspace.getState().frame);
  return {
    kind,
    pivot: pivotFor(object, pose, kind),
    orientation: kind === 'scale' ? pose.rotation : undefined,
  };
}

/** Keys turn and scale an object about its origin, so the handles that make them must too. */
function pivotFor(object: SceneObject, pose: Transform, kind: HandleKind): Vec3 {
  const isAnimating = useWorkspace.getState().mode === 'animate' || object.keyframes.length > 0;
  if (object.kind === 'camera' || (isAnimating && kind !== 'move')) return pose.position;
  return pivotOf(pose, meshBounds(object.surface.mesh));
}

export function announceKeys(object: SceneObject, change: Partial<Transform>): void {
  if (!CHANNELS.some((channel) => change[channel] && isKeyed(object, channel))) return;
  const { mode, frame } = useWorkspace.getState();
  haptics.keySet();
  // In Animate mode the timeline shows it.
  if (mode !== 'animate') showToast(`Key set at frame ${frame}`);
}
