import { subdivisionsNeeded } from '@sculpt/core/brush/detail';
import { MODIFIER_NAMES } from '@sculpt/core/modeling/modifiers/settings';
import type { MeshObject } from '@sculpt/core/project/project';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/use-layout';
import { chooseForMesh, useMeshChoices } from '../../store/mesh-choices';
import { applyDownTo, needsProToApply } from '../modifiers/apply';
import { useProBadge } from '../purchase/gate';
import { addDetail } from '../subdivide/add-detail';

/** What a mesh needs before brushes work well on it, offered in one tap. */
export function MeshOffer({ object }: { object: MeshObject }): ReactElement | null {
  const { id, surface, modifiers } = object;
  const { keepsCoarse, editsSource } = useMeshChoices(id);
  const badge = useProBadge();
  const levels = useMemo(() => subdivisionsNeeded(surface.mesh), [surface.mesh]);
  const paused = modifiers
    .filter(({ enabled, type }) => enabled && type !== 'mirror' && type !== 'array')
    .at(-1);

  if (paused && !editsSource) {
    return (
      <Offer
        message={`Brushes work on the mesh under ${MODIFIER_NAMES[paused.type]}. Apply it to work on the result.`}
        accept={[
          'Apply',
          () => applyDownTo(object, paused),
          needsProToApply(object, paused) ? badge : undefined,
        ]}
        decline={['Edit the source', () => chooseForMesh(id, { editsSource: true })]}
      />
    );
  }
  return levels > 0 && !keepsCoarse ? (
    <Offer
      message="This mesh is too coarse to show a stroke. More detail keeps its shape."
      accept={['Add detail', () => void addDetail(id, levels)]}
      decline={['Not now', () => chooseForMesh(id, { keepsCoarse: true })]}
    />
  ) : null;
}

type Choice = [label: string, onPress: () => void, badge?: string];

function Offer({
  message,
  accept,
  decline,
}: {
  message: string;
  accept: Choice;
  decline: Choice;
}): ReactElement {
  const { landscape } = useLayout();
  return (
    <Surface
      fill="custard"
      className={`w-full gap-2 self-center p-3 ${landscape ? 'max-w-2xl flex-row items-center py-2' : 'max-w-md'}`}
    >
      <Text role="status" className={landscape ? 'flex-1' : ''}>
        {message}
      </Text>
      <View className="flex-row justify-end gap-2">
        <Button label={decline[0]} onPress={decline[1]} />
        <Button kind="main" label={accept[0]} onPress={accept[1]} badge={accept[2]} />
      </View>
    </Surface>
  );
}
