import { MODIFIER_NAMES } from '@sculpt/core/modeling/modifiers/settings';
import { findById, meshObjects } from '@sculpt/core/project/access';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { RowText } from '../../components/RowText';
import { Surface } from '../../components/Surface';
import { useProject } from '../../store/open-project';
import { useProBadge } from '../purchase/gate';
import { updateResults, useResultKeeper, useStaleResults } from './stale-results';

/** Keeps the open project's Boolean and Remesh results up to date, and shows when one is not. */
export function StaleNotice(): ReactElement | null {
  useResultKeeper();
  const badge = useProBadge();
  const first = useStaleResults((stale) => stale.at(0));
  const [name, type] = useProject((project) => {
    const object = first && findById(meshObjects(project), first.objectId);
    return [object?.name, object && findById(object.modifiers, first.modifierId)?.type] as const;
  });
  if (!first || !type) return null;
  return (
    <View aria-live="polite" className="mt-2 w-full max-w-sm self-center px-row">
      <Surface fill="custard" className="flex-row items-center gap-3 py-1.5 pl-3.5 pr-2">
        <RowText label={`${MODIFIER_NAMES[type]} is out of date`} detail={first.refusal?.message ?? name} />
        <Button label="Update" badge={badge} onPress={() => void updateResults()} />
      </Surface>
    </View>
  );
}
