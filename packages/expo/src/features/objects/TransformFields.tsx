import { degreesOf, rotationOfDegrees } from '@sculpt/core/math/rotation';
import type { Transform } from '@sculpt/core/math/transform';
import type { Vec3 } from '@sculpt/core/math/vector';
import { type ReactElement, useState } from 'react';

import { VectorField } from '../../components/VectorField';

interface TransformFieldsProps {
  transform: Transform;
  /** A camera has no size. */
  hasScale?: boolean;
  onChange: (label: string, change: Partial<Transform>) => void;
}

export function TransformFields({
  transform,
  hasScale = true,
  onChange,
}: TransformFieldsProps): ReactElement {
  const [typedAngles, setTypedAngles] = useState<Vec3>();
  const turn = (angles: Vec3): void => {
    setTypedAngles(angles);
    onChange('Rotate', { rotation: rotationOfDegrees(angles) });
  };
  return (
    <>
      <VectorField
        label="Position"
        value={transform.position}
        onCommit={(position) => onChange('Move', { position })}
      />
      <VectorField
        label="Rotation"
        unit="°"
        value={degreesOf(transform.rotation, typedAngles)}
        onCommit={turn}
      />
      {hasScale ? (
        <VectorField
          label="Scale"
          value={transform.scale}
          onCommit={(scale) => onChange('Scale', { scale })}
        />
      ) : null}
    </>
  );
}
