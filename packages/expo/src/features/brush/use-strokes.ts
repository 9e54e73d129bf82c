import type { BrushSettings } from '@sculpt/core/brush/settings';
import { useEffect, useState } from 'react';

import { useBeforeDraw } from '../viewport/hooks';
import { hintIfTooFine } from './fine-brush-hint';
import { showRingsAt, StrokeDriver } from './stroke-driver';
import { useMeshTool } from './use-mesh-tool';

/** Strokes the mesh with these settings while the caller is mounted. Null puts the brush down. */
export function useStrokes(objectId: string, settings: BrushSettings | null, onStroke?: () => void): void {
  const [driver] = useState(() => new StrokeDriver());
  useBeforeDraw(() => driver.catchUp());
  useEffect(() => () => driver.finish(), [driver]);
  useMeshTool(
    objectId,
    settings && {
      press: (sample) => driver.begin(objectId, settings, sample),
      move: (sample) => driver.extend(sample),
      release: (sample) => {
        driver.lift(sample);
        hintIfTooFine(objectId, settings, sample.point);
        onStroke?.();
      },
      cancel: () => driver.takeBack(),
      hover: (sample) => showRingsAt(objectId, settings, sample?.point ?? null),
    },
  );
}
