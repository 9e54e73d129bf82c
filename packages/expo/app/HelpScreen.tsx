import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '../src/components/Text';
import { useLayout } from '../src/components/use-layout';
import { About } from '../src/features/help/About';
import { GestureList } from '../src/features/help/GestureList';
import { Handedness } from '../src/features/help/Handedness';
import { ShortcutList } from '../src/features/help/ShortcutList';
import { ProSection } from '../src/features/purchase/ProSection';
import { TourList } from '../src/features/tours/TourList';

export function HelpScreen(): ReactElement {
  const { insets } = useLayout();
  return (
    <View
      role="main"
      className="flex-1"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <ScrollView tabIndex={0} contentContainerClassName="w-full max-w-4xl gap-gutter self-center p-gutter">
        <Text variant="title" role="heading" aria-level={1}>
          Help
        </Text>
        <TourList />
        <Handedness />
        <ProSection />
        <GestureList />
        <ShortcutList />
        <About />
      </ScrollView>
    </View>
  );
}
