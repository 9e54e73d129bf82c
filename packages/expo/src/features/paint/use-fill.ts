import type { PaintSettings } from '@sculpt/core/brush/settings';
import { fill } from '@sculpt/core/editing/strokes/whole-surface';

import { applyEdit } from '../../store/open-project';
import { useMeshTool } from '../brush/use-mesh-tool';
import { viewport } from '../viewport/viewport';

/** A touch on the mesh fills the layer as it lifts. Null puts the tool down. */
export function useFill(objectId: string, settings: PaintSettings | null, onFill: () => void): void {
  useMeshTool(
    objectId,
    settings && {
      press: ({ point }) => viewport.pick(point)?.objectId === objectId,
      release: () => {
        if (applyEdit('Fill', fill(objectId, settings))) onFill();
      },
    },
  );
}
