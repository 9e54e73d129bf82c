import type { MeshObject } from '@sculpt/core/project/project';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useState } from 'react';

import { Chip } from '../../components/Chip';
import { usePaintTarget } from '../../store/mesh-choices';
import { useShortcut } from '../shortcuts/use-shortcut';
import { LayersSheet } from './LayersSheet';

/** Names the layer being painted, and opens the list. */
export function LayersButton({ object }: { object: MeshObject }): ReactElement {
  const [open, setOpen] = useState(false);
  const { layer } = usePaintTarget(object);
  useShortcut('layers', () => setOpen(!open));
  return (
    <>
      <Chip
        label="Layers"
        text={layer.name}
        hint={layer.name}
        icon={layer.visible ? Layers : EyeOff}
        selected={open}
        onPress={() => setOpen(!open)}
        className="max-w-56 shrink"
      />
      {open ? <LayersSheet object={object} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
