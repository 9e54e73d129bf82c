import {
  BRUSH_NAMES,
  INVERTED_NAMES,
  SCULPT_BRUSHES,
  type SculptBrush,
  type SculptSettings,
} from '@sculpt/core/brush/settings';
import { clearSculptMask, invertSculptMask } from '@sculpt/core/editing/strokes/whole-surface';
import type { MeshObject } from '@sculpt/core/project/project';
import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { Segmented } from '../../components/Segmented';
import { useBrushes } from '../../store/brushes';
import { applyEdit } from '../../store/open-project';
import { useSelectedMesh } from '../../store/workspace';
import { BrushButtons } from '../brush/BrushButtons';
import { BrushSliders } from '../brush/BrushSliders';
import { MeshOffer } from '../brush/MeshOffer';
import { OptionRow } from '../brush/OptionRow';
import { useBrush } from '../brush/use-brush';
import { useStrokes } from '../brush/use-strokes';
import { Dock } from '../editor/Dock';
import { Toolbar } from '../editor/Toolbar';
import { RemeshButton } from '../remesh/RemeshButton';
import { SubdivideButton } from '../subdivide/SubdivideButton';

export function SculptControls(): ReactElement | null {
  const object = useSelectedMesh();
  return object ? <Controls object={object} /> : null;
}

function Controls({ object }: { object: MeshObject }): ReactElement {
  const brush = useBrushes((state) => state.sculptBrush);
  const invert = useBrushes((state) => state.inverted);
  const settings: SculptSettings = { kind: 'sculpt', brush, invert, ...useBrush(object, brush) };
  useStrokes(object.id, settings);
  return (
    <>
      <Toolbar>
        <BrushButtons object={object} />
        <SubdivideButton />
        <RemeshButton />
      </Toolbar>
      <Dock
        above={
          <>
            <MeshOffer object={object} />
            <OptionRow>
              <BrushOptions objectId={object.id} brush={brush} invert={invert} />
            </OptionRow>
          </>
        }
        tools={SCULPT_BRUSHES.map((option) => (
          <Chip
            key={option}
            label={BRUSH_NAMES[option]}
            selected={option === brush}
            onPress={() => useBrushes.setState({ sculptBrush: option, inverted: false })}
          />
        ))}
      >
        <BrushSliders objectId={object.id} settings={settings} />
      </Dock>
    </>
  );
}

interface BrushOptionsProps {
  objectId: string;
  brush: SculptBrush;
  invert: boolean;
}

function BrushOptions({ objectId, brush, invert }: BrushOptionsProps): ReactElement | null {
  const opposite = INVERTED_NAMES[brush];
  if (!opposite) return null;
  return (
    <>
      <Segmented
        label="Direction"
        options={[
          { value: false, label: BRUSH_NAMES[brush] },
          { value: true, label: opposite },
        ]}
        value={invert}
        onChange={(inverted) => useBrushes.setState({ inverted })}
      />
      {brush === 'mask' ? (
        <>
          <Chip
            label="Clear mask"
            text="Clear"
            onPress={() => applyEdit('Clear mask', clearSculptMask(objectId))}
          />
          <Chip
            label="Invert mask"
            text="Invert"
            onPress={() => applyEdit('Invert mask', invertSculptMask(objectId))}
          />
        </>
      ) : null}
    </>
  );
}
