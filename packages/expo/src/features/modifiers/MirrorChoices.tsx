import type { Axis } from '@sculpt/core/math/vector';
import { createMirror } from '@sculpt/core/modeling/modifiers/settings';
import type { MeshObject } from '@sculpt/core/project/project';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { newId } from '../../lib/ids';
import { AXES, mirrorWithConsent } from './actions';

function isMirrored({ modifiers }: MeshObject, axis: Axis): boolean {
  return modifiers.some((modifier) => modifier.type === 'mirror' && modifier.axis === axis);
}

/** Without an axis, it takes the first that is free. */
export function addMirror(object: MeshObject, axis?: Axis): Promise<void> {
  const free = AXES.find(({ value }) => !isMirrored(object, value))?.value;
  return mirrorWithConsent(object.id, createMirror(newId(), axis ?? free ?? 0));
}

/** The axis is chosen before adding, since adding cuts the mesh along it. */
export function MirrorChoices({
  object,
  onChoose,
}: {
  object: MeshObject;
  onChoose: () => void;
}): ReactElement {
  return (
    <View className="flex-row gap-1.5 py-1.5 pr-2">
      {AXES.map(({ value, label }) => (
        <Chip
          key={label}
          label={`Mirror ${label}`}
          text={label}
          disabled={isMirrored(object, value)}
          onPress={() => {
            onChoose();
            void addMirror(object, value);
          }}
        />
      ))}
    </View>
  );
}
