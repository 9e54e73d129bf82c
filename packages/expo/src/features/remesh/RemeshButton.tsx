import { forecastRemesh, remeshObject, type RemeshForecast } from '@sculpt/core/editing/solid-edits';
import { vertexCount } from '@sculpt/core/mesh/mesh';
import { MODIFIER_NAMES } from '@sculpt/core/modeling/modifiers/settings';
import { evaluatedSurface } from '@sculpt/core/project/evaluate';
import type { MeshObject } from '@sculpt/core/project/project';
import Grid from 'lucide-react-native/icons/grid-3x3';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { runWithProgress } from '../../store/jobs';
import { getEditor } from '../../store/open-project';
import { applySlowEdit } from '../../store/slow-edit';
import { getSelectedMesh, useSelectedMesh } from '../../store/workspace';
import { requirePro, useProBadge } from '../purchase/gate';
import { ResolutionSlider } from './ResolutionSlider';

const LABEL = MODIFIER_NAMES.remesh;

/** A toolbar button, with its sheet, that gives the selected mesh a new, even surface. */
export function RemeshButton(): ReactElement {
  const object = useSelectedMesh();
  const [forecast, setForecast] = useState<RemeshForecast>();
  const open = async (): Promise<void> => {
    getEditor().settle();
    const current = getSelectedMesh();
    if (current && requirePro())
      setForecast(
        await runWithProgress('Measuring the mesh', forecastRemesh(evaluatedSurface(current).mesh)),
      );
  };
  return (
    <>
      <IconButton
        label={LABEL}
        icon={Grid}
        badge={useProBadge()}
        disabled={!object}
        onPress={() => void open()}
      />
      {object && forecast ? (
        <RemeshSheet object={object} forecast={forecast} onClose={() => setForecast(undefined)} />
      ) : null}
    </>
  );
}

interface RemeshSheetProps {
  object: MeshObject;
  forecast: RemeshForecast;
  onClose: () => void;
}

/** It stays open when the remesh is refused or cancelled, for another resolution. */
function RemeshSheet({ object, forecast, onClose }: RemeshSheetProps): ReactElement {
  const [resolution, setResolution] = useState(forecast.resolution);
  const [vertices] = useState(() => vertexCount(evaluatedSurface(object).mesh));
  const start = async (): Promise<void> => {
    if (await applySlowEdit(LABEL, object.id, remeshObject(object.id, resolution))) onClose();
  };
  return (
    <Sheet
      title={LABEL}
      onClose={onClose}
      footer={<Button kind="main" label={LABEL} onPress={() => void start()} />}
    >
      <ResolutionSlider value={resolution} verticesAt={forecast.verticesAt} onChange={setResolution} />
      <Text tone="muted">
        It has {vertices.toLocaleString('en')} now. Overlapping parts join and holes close. Paint and masks
        carry over, but parts thinner than one quad are lost.
      </Text>
      {object.modifiers.some(({ enabled }) => enabled) ? <Text>Its modifiers are applied first.</Text> : null}
    </Sheet>
  );
}
