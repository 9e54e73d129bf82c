import {
  placementMatrix,
  type Placement,
  type SelectionMove,
  UNMOVED,
} from '@sculpt/core/editing/selection-move';
import type { Vec3 } from '@sculpt/core/math/vector';
import { type ReactElement, useEffect, useState } from 'react';

import { useLatest } from '../../components/use-latest';
import { VectorField } from '../../components/VectorField';
import { showFailure } from '../../store/dialogs';
import { getEditor } from '../../store/open-project';
import { PreviewSheet } from './PreviewSheet';

export interface TypedMove {
  readonly move: SelectionMove;
  readonly pivot: Vec3;
}

/** Moves, rotates and scales the selection by typed numbers, as one undo step. */
export function TransformSheet({ move, pivot, onClose }: TypedMove & { onClose: () => void }): ReactElement {
  const [placement, setPlacement] = useState(UNMOVED);
  const close = useLatest(onClose);

  useEffect(() => {
    // An undo or another edit takes the move as it stands.
    const stop = getEditor().subscribe(() => (move.isOpen ? undefined : close.current()));
    return () => {
      stop();
      move.cancel();
    };
  }, [close, move]);

  const change = (part: Partial<Placement>): void => {
    if (!move.isOpen) return onClose();
    const next = { ...placement, ...part };
    try {
      move.show(placementMatrix(next, pivot));
      setPlacement(next);
    } catch (error) {
      showFailure(error);
    }
  };
  const apply = (): void => {
    move.commit();
    onClose();
  };
  return (
    <PreviewSheet title="Transform" onApply={apply} onCancel={onClose}>
      <VectorField label="Move" value={placement.offset} onCommit={(offset) => change({ offset })} />
      <VectorField
        label="Rotate"
        unit="°"
        value={placement.degrees}
        onCommit={(degrees) => change({ degrees })}
      />
      <VectorField
        label="Scale"
        min={0}
        value={placement.factors}
        onCommit={(factors) => change({ factors })}
      />
    </PreviewSheet>
  );
}
