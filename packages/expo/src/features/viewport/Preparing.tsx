import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { usePreparation } from './preparation';

const LABEL = 'Getting the model ready';

/** Stands in for a large model until it can be drawn. */
export function Preparing(): ReactElement | null {
  const progress = usePreparation((state) => state.progress);
  if (progress === null) return null;
  return (
    <View className="absolute inset-0 items-center justify-center" style={{ pointerEvents: 'none' }}>
      <Surface className="w-64 gap-row p-card">
        <Text className="text-center">{LABEL}</Text>
        <ProgressBar label={LABEL} value={progress} />
      </Surface>
    </View>
  );
}
