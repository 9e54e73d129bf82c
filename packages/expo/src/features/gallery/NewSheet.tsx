import type { Shape } from '@sculpt/core/mesh/shapes';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { SHAPE_NAMES } from './shape-names';
import { ShapePicture } from './ShapePicture';
import { startShape } from './start-project';

const SPHERE_USE = 'Smooth clay, ready to sculpt and paint';
const CAGE_ROWS: readonly (readonly Shape[])[] = [
  ['cube', 'cylinder'],
  ['plane', 'torus'],
];

export function NewSheet({ onClose }: { onClose: () => void }): ReactElement {
  const start = (shape: Shape): void => {
    onClose();
    void startShape(shape);
  };
  return (
    <Sheet title="Start from a shape" onClose={onClose}>
      <Card label={SHAPE_NAMES.sphere} hint={SPHERE_USE} pastel={0} onPress={() => start('sphere')}>
        <View className="flex-row items-center gap-card">
          <ShapePicture shape="sphere" size={76} />
          <View className="flex-1">
            <Text variant="heading">{SHAPE_NAMES.sphere}</Text>
            <Text tone="muted">{SPHERE_USE}</Text>
          </View>
        </View>
      </Card>
      {CAGE_ROWS.map((shapes, row) => (
        <View key={row} className="flex-row gap-row">
          {shapes.map((shape, column) => (
            <Card
              key={shape}
              label={SHAPE_NAMES[shape]}
              pastel={1 + row * 2 + column}
              onPress={() => start(shape)}
              className="flex-1"
            >
              <View className="items-center gap-1">
                <ShapePicture shape={shape} size={60} />
                <Text variant="action">{SHAPE_NAMES[shape]}</Text>
              </View>
            </Card>
          ))}
        </View>
      ))}
    </Sheet>
  );
}
