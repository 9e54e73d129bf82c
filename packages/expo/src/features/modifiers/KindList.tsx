import type { Modifier } from '@sculpt/core/modeling/modifiers/modifier';
import { MODIFIER_NAMES } from '@sculpt/core/modeling/modifiers/settings';
import type { MeshObject } from '@sculpt/core/project/project';
import type { ReactElement } from 'react';

import { Row } from '../../components/Row';
import { requirePro, useProBadge } from '../purchase/gate';
import { MODIFIER_KINDS } from './kinds';

/** The modifiers that can be added. */
export function KindList({ object, onChoose }: { object: MeshObject; onChoose: () => void }): ReactElement {
  const badge = useProBadge();
  return (
    <>
      {Object.entries(MODIFIER_KINDS).map(([type, { icon, purpose, isPro, add, Choices }]) => (
        <Row
          key={type}
          label={MODIFIER_NAMES[type as Modifier['type']]}
          detail={purpose}
          icon={icon}
          badge={isPro ? badge : undefined}
          trailing={Choices ? <Choices object={object} onChoose={onChoose} /> : null}
          onPress={() => {
            if (isPro && !requirePro()) return;
            onChoose();
            void add(object);
          }}
        />
      ))}
    </>
  );
}
