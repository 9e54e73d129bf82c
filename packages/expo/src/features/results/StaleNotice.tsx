import { MODIFIER_NAMES } from '@sculpt/core/modeling/modifiers/settings';
import { findById, meshObjects } from '@sculpt/core/project/access';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { RowText } from '../../components/RowText';
import { Surface } from '../../components/Surface';
import { useProject } from '../../store/open-project';
import { useProBadge } from '../purchase/gate';
import { updateResults, useStaleResults } from './stale-results';

interface StaleNoticeProps {
  /** An object whose results are not on show. */
  exceptId?: string | null;
  className?: string;
}

/** Says that a Boolean or a Remesh is out of date, if one is, and updates them all in one tap. */
export function StaleNotice({ exceptId, className }: StaleNoticeProps): ReactElement | null {
  const badge = useProBadge();
  const first = useStaleResults((stale) => stale.find(({ objectId }) => objectId !== exceptId));
  const [name, type] = useProject((project) => {
    const object = first && findById(meshObjects(project), first.objectId);
    return [object?.name, object && findById(object.modifiers, first.modifierId)?.type] as const;
  });
  if (!first || !type) return null;
  return (
    <View aria-live="polite" className={className}>
      <Surface fill="custard" className="flex-row items-center gap-3 py-1.5 pl-3.5 pr-2">
        <RowText label={`${MODIFIER_NAMES[type]} is out of date`} detail={first.refusal?.message ?? name} />
        <Button label="Update" badge={badge} onPress={() => void updateResults()} />
      </Surface>
    </View>
  );
}
