import type { Symmetry } from '@sculpt/core/brush/settings';
import type { Axis } from '@sculpt/core/math/vector';
import type { MeshObject } from '@sculpt/core/project/project';
import { useEffect } from 'react';

import { chooseForMesh, startSymmetry, useMeshChoices } from '../../store/mesh-choices';

const OFF: Symmetry = [false, false, false];

export function useSymmetry(object: MeshObject): [Symmetry, (axis: Axis) => void] {
  const { symmetry = OFF } = useMeshChoices(object.id);
  useEffect(() => startSymmetry(object), [object]);
  const toggle = (axis: Axis): void => {
    const flipped = (other: Axis): boolean => symmetry[other] !== (other === axis);
    chooseForMesh(object.id, { symmetry: [flipped(0), flipped(1), flipped(2)] });
  };
  return [symmetry, toggle];
}
