import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/use-layout';
import { COMMAND_KEY } from '../../lib/keys';
import { SHORTCUTS } from '../shortcuts/shortcuts';

const KEY_CAPS: Record<string, string> = {
  Mod: COMMAND_KEY,
  Escape: 'Esc',
  ArrowLeft: 'Left',
  ArrowRight: 'Right',
};

export function ShortcutList(): ReactElement {
  const { wide } = useLayout();
  const shortcuts = Object.values(SHORTCUTS);
  const half = Math.ceil(shortcuts.length / 2);
  const columns = wide ? [shortcuts.slice(0, half), shortcuts.slice(half)] : [shortcuts];
  return (
    <Section title="Keyboard shortcuts">
      <View className="flex-row gap-10">
        {columns.map((column, index) => (
          <View key={index} className="flex-1">
            {column.map(({ keys, description }) => (
              <View
                key={description}
                accessible
                className="flex-row items-center gap-1 border-b border-hairline py-2"
              >
                <Text className="flex-1">{description}</Text>
                {keys[0].split('+').map((key) => (
                  <View
                    key={key}
                    className="min-w-7 items-center rounded-lg border-2 border-b-4 border-outline px-1.5 py-0.5"
                  >
                    <Text variant="caption">{KEY_CAPS[key] ?? key}</Text>
                  </View>
                ))}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Section>
  );
}
