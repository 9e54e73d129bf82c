import type { PaintSettings } from '@sculpt/core/brush/settings';
import type { MeshObject } from '@sculpt/core/project/project';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import Eraser from 'lucide-react-native/icons/eraser';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Pipette from 'lucide-react-native/icons/pipette';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import type { IconShape } from '../../components/Icon';
import { Segmented } from '../../components/Segmented';
import { Toggle } from '../../components/Toggle';
import { noteColorUsed, type PaintTool, useBrushes } from '../../store/brushes';
import { chooseLayer, usePaintTarget } from '../../store/mesh-choices';
import { useSelectedMesh } from '../../store/workspace';
import { BrushButtons } from '../brush/BrushButtons';
import { BrushSliders } from '../brush/BrushSliders';
import { MeshOffer } from '../brush/MeshOffer';
import { OptionRow } from '../brush/OptionRow';
import { useBrush } from '../brush/use-brush';
import { useStrokes } from '../brush/use-strokes';
import { Dock } from '../editor/Dock';
import { Toolbar } from '../editor/Toolbar';
import { LayersButton } from '../layers/LayersButton';
import { SubdivideButton } from '../subdivide/SubdivideButton';
import { ColorButton } from './ColorButton';
import { toggleEyedropper, useEyedropper } from './use-eyedropper';
import { useFill } from './use-fill';

const TOOLS: readonly { tool: PaintTool; label: string; icon: IconShape }[] = [
  { tool: 'brush', label: 'Brush', icon: Paintbrush },
  { tool: 'eraser', label: 'Eraser', icon: Eraser },
  { tool: 'blur', label: 'Blur', icon: Droplet },
  { tool: 'fill', label: 'Fill', icon: PaintBucket },
];

const MASK_CHOICES = [
  { value: 'hide', label: 'Hide' },
  { value: 'reveal', label: 'Reveal' },
] as const;

export function PaintControls(): ReactElement | null {
  const object = useSelectedMesh();
  return object ? <Controls object={object} /> : null;
}

function Controls({ object }: { object: MeshObject }): ReactElement {
  const { paintTool, color, visibleOnly } = useBrushes();
  const { layer, maskPaint } = usePaintTarget(object);
  const brush = paintTool === 'fill' ? 'brush' : paintTool;
  const shared = useBrush(object, brush);
  const settings: PaintSettings = {
    kind: 'paint',
    brush,
    color,
    visibleOnly,
    layerId: layer.id,
    mask: maskPaint,
    ...shared,
  };

  const isSampling = useEyedropper(object.id);
  const tool = isSampling ? null : paintTool;
  const onPaint = (): void => {
    if (brush === 'brush' && !maskPaint) noteColorUsed();
  };
  useStrokes(object.id, tool && tool !== 'fill' ? settings : null, onPaint);
  useFill(object.id, tool === 'fill' ? settings : null, onPaint);

  return (
    <>
      <Toolbar>
        <BrushButtons object={object}>
          <Toggle
            label="Visible surface"
            detail="Paints only what you can see, and spares the far side"
            value={visibleOnly}
            onChange={(value) => useBrushes.setState({ visibleOnly: value })}
          />
        </BrushButtons>
        <SubdivideButton />
      </Toolbar>
      <Dock
        above={
          <>
            <MeshOffer object={object} />
            <OptionRow>
              {maskPaint ? (
                <>
                  <Segmented
                    label="Paint mask"
                    options={MASK_CHOICES}
                    value={maskPaint}
                    onChange={(choice) => chooseLayer(object.id, layer.id, choice)}
                  />
                  <IconButton
                    label="Finish the mask"
                    icon={Check}
                    onPress={() => chooseLayer(object.id, layer.id)}
                  />
                </>
              ) : (
                <>
                  <ColorButton />
                  <IconButton
                    label="Eyedropper"
                    icon={Pipette}
                    selected={isSampling}
                    onPress={toggleEyedropper}
                  />
                </>
              )}
              <LayersButton object={object} />
            </OptionRow>
          </>
        }
        tools={TOOLS.map(({ tool: option, ...button }) => (
          <IconButton
            key={option}
            {...button}
            selected={option === tool}
            disabled={option === 'eraser' && layer.alphaLock && !maskPaint}
            onPress={() => useBrushes.setState({ paintTool: option, eyedropper: false })}
          />
        ))}
      >
        <BrushSliders objectId={object.id} settings={settings} withoutRadius={tool === 'fill'} />
      </Dock>
    </>
  );
}
