import { previewVertices } from '@sculpt/core/draw/layer-preview';
import { moveLayer } from '@sculpt/core/editing/layer-edits';
import { matrixOf, multiply } from '@sculpt/core/math/transform';
import { poseAt } from '@sculpt/core/project/pose';
import type { MeshObject } from '@sculpt/core/project/project';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { ControlGroup } from '../../components/control-registry';
import type { PaintTarget } from '../../store/mesh-choices';
import { applyEdit } from '../../store/open-project';
import { useWorkspace } from '../../store/workspace';
import { viewport } from '../viewport/viewport';
import { DraggableRow, ROW_PITCH, type RowDrag } from './DraggableRow';
import { LayerRow } from './LayerRow';

/** The top layer first, and Base at the bottom. */
export function LayerList({ object, target }: { object: MeshObject; target: PaintTarget }): ReactElement {
  const { mesh, layers } = object.surface;
  const drag = useSharedValue<RowDrag>(null);
  const top = layers.length - 1;
  const seen = useMemo(
    () =>
      previewVertices(
        mesh,
        multiply(viewport.view().worldToCamera, matrixOf(poseAt(object, useWorkspace.getState().frame))),
      ),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- thumbnails keep the view that the list opened with
    [mesh],
  );
  return (
    <View style={{ height: layers.length * ROW_PITCH - 6 }}>
      {[...layers].reverse().map((layer, place) => (
        <DraggableRow
          key={layer.id}
          name={layer.name}
          place={place}
          lastPlace={top - 1}
          drag={drag}
          onDrop={(landing) =>
            applyEdit('Move layer', moveLayer({ objectId: object.id, layerId: layer.id }, top - landing))
          }
        >
          {(handle) => (
            <ControlGroup value={layer.id}>
              <LayerRow objectId={object.id} layer={layer} target={target} seen={seen} handle={handle} />
            </ControlGroup>
          )}
        </DraggableRow>
      ))}
    </View>
  );
}
