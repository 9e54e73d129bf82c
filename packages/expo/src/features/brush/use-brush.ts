import type { Symmetry } from '@sculpt/core/brush/settings';
import type { MeshObject } from '@sculpt/core/project/project';

import { type Brush, type BrushSize, sizeOf, useBrushes } from '../../store/brushes';
import { useSettings } from '../../store/settings';
import { useSymmetry } from './use-symmetry';

interface SharedSettings extends BrushSize {
  symmetry: Symmetry;
  pressureSize: boolean;
  pressureStrength: boolean;
}

/** The settings that sculpting and painting have in common. */
export function useBrush(object: MeshObject, brush: Brush): SharedSettings {
  const size = useBrushes((state) => sizeOf(state, brush));
  const { pressureSize, pressureStrength } = useSettings();
  const [symmetry] = useSymmetry(object);
  return { ...size, symmetry, pressureSize, pressureStrength };
}
