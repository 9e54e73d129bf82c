import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/use-layout';
import { colors, pastelAt } from '../../lib/theme';
import { GesturePicture } from './GesturePicture';
import { GESTURES } from './gestures';

export function GestureList(): ReactElement {
  const { wide } = useLayout();
  return (
    <Section title="Gestures">
      <View className="flex-row flex-wrap gap-row">
        {GESTURES.map(({ name, how, drawing }, index) => (
          <View
            key={name}
            accessible
            className={`grow rounded-card p-3 ${wide ? 'basis-1/5' : 'basis-2/5'}`}
            style={{ backgroundColor: colors[pastelAt(index)] }}
          >
            <View className="items-center pb-2">
              <GesturePicture drawing={drawing} />
            </View>
            <Text variant="action">{name}</Text>
            <Text variant="caption" tone="muted">
              {how}
            </Text>
          </View>
        ))}
      </View>
      <Text tone="muted">
        With a mouse, drag as with one finger, orbit with the right button, pan with the middle one, and
        scroll to zoom.
      </Text>
    </Section>
  );
}
