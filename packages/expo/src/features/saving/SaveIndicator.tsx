import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { CONTROL_TEXT_GROWTH, Text } from '../../components/Text';
import { RescueSheet } from './RescueSheet';
import { showRescue, useSaving } from './session';

export function SaveIndicator(): ReactElement {
  const kind = useSaving(({ state }) => state.kind);
  if (kind === 'failed') {
    return (
      <>
        <Button kind="danger" label="Not saved" icon={TriangleAlert} onPress={showRescue} />
        <RescueSheet />
      </>
    );
  }
  return (
    <View
      className="flex-row items-center gap-1 rounded-pill bg-surface/80 py-1 pl-2 pr-2.5"
      style={{ pointerEvents: 'none' }}
    >
      <Icon icon={kind === 'saved' ? Check : Ellipsis} size={14} />
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={CONTROL_TEXT_GROWTH}>
        {kind === 'saved' ? 'Saved' : 'Saving'}
      </Text>
    </View>
  );
}
