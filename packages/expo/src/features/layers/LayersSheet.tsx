import type { MeshObject } from '@sculpt/core/project/project';
import type { ReactElement } from 'react';

import { Sheet } from '../../components/Sheet';
import { usePaintTarget } from '../../store/mesh-choices';
import { LayerActions } from './LayerActions';
import { LayerBlending } from './LayerBlending';
import { LayerList } from './LayerList';

export function LayersSheet({ object, onClose }: { object: MeshObject; onClose: () => void }): ReactElement {
  const target = usePaintTarget(object);
  const { layer } = target;
  return (
    <Sheet
      live
      title="Layers"
      onClose={onClose}
      footer={
        <>
          <LayerBlending key={layer.id} objectId={object.id} layer={layer} />
          <LayerActions object={object} layer={layer} onPaintMask={onClose} />
        </>
      }
    >
      <LayerList object={object} target={target} />
    </Sheet>
  );
}
