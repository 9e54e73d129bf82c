import { Refusal } from '@sculpt/core/errors/refusal';
import { findById } from '@sculpt/core/project/access';
import type { SceneObject } from '@sculpt/core/project/project';
import { useRef } from 'react';

import { haptics } from '../../lib/haptics';
import { getProject } from '../../store/open-project';
import { showToast } from '../../store/toasts';
import { selectObject } from '../../store/workspace';
import { useViewportTool } from '../viewport/hooks';
import type { PointerSample, ViewportTool } from '../viewport/tool';
import { viewport } from '../viewport/viewport';

/**
 * Installs a tool that works on the selected mesh. Touching another mesh selects that one, and a touch that the
 * tool refuses says why. Both wait for the lift, since the finger may be the first of two.
 */
export function useMeshTool(objectId: string, tool: ViewportTool | null): void {
  const onLift = useRef<(() => void) | null>(null);
  useViewportTool(
    tool && {
      ...tool,
      press(sample) {
        const other = otherMeshAt(objectId, sample);
        onLift.current = other && (() => switchTo(other));
        try {
          return other !== null || (tool.press?.(sample) ?? false);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          onLift.current = () => explain(error);
          return true;
        }
      },
      move: (sample) => (onLift.current ? undefined : tool.move?.(sample)),
      release: (sample) => (onLift.current ?? tool.release)?.(sample),
      cancel: () => (onLift.current ? undefined : tool.cancel?.()),
    },
  );
}

function otherMeshAt(objectId: string, { point }: PointerSample): SceneObject | null {
  const { objects } = getProject();
  const touched = objects.length > 1 ? findById(objects, viewport.pick(point)?.objectId ?? null) : undefined;
  return touched?.kind === 'mesh' && touched.id !== objectId ? touched : null;
}

function switchTo({ id, name }: SceneObject): void {
  selectObject(id);
  showToast(`Now working on ${name}.`);
}

function explain({ message, detail }: Refusal): void {
  haptics.refused();
  showToast(detail ? `${message} ${detail}` : message);
}
