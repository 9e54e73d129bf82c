import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Box from 'lucide-react-native/icons/box';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconShape } from '../src/components/Icon';
import { CONTROL_TEXT_GROWTH, Text } from '../src/components/Text';
import { Touchable } from '../src/components/Touchable';
import { useLayout } from '../src/components/use-layout';
import type { TabName } from '../src/lib/navigation';

const ICONS: Record<TabName, IconShape> = { Gallery: LayoutGrid, Editor: Box, Help: LifeBuoy };

/** A screen hides it with the option `tabBarStyle: { display: 'none' }`. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement | null {
  const { insets, landscape, wide } = useLayout();
  const current = state.routes[state.index];
  if (StyleSheet.flatten(descriptors[current.key].options.tabBarStyle as ViewStyle)?.display === 'none')
    return null;

  return (
    <View
      role="navigation"
      className="items-center border-t-2 border-outline bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" className="w-full max-w-lg flex-row">
        {state.routes.map((route) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            selected={route === current}
            inline={landscape || wide}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  selected: boolean;
  /** With the name beside the icon, not under it. */
  inline: boolean;
  onPress: () => void;
}

function TabButton({ name, selected, inline, onPress }: TabButtonProps): ReactElement {
  const tone = selected ? 'plain' : 'muted';
  const text = (
    <Text variant={inline ? 'action' : 'caption'} tone={tone} maxFontSizeMultiplier={CONTROL_TEXT_GROWTH}>
      {name}
    </Text>
  );
  return (
    <Touchable
      role="tab"
      label={name}
      selected={selected}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 py-2"
    >
      {(pressed) => (
        <>
          <View
            className={`flex-row items-center gap-2 rounded-pill border-2 px-card ${inline ? 'h-10' : 'h-8'} ${selected ? 'border-outline bg-accent' : `border-transparent ${pressed ? 'bg-well' : ''}`}`}
          >
            <Icon icon={ICONS[name]} tone={tone} />
            {inline ? text : null}
          </View>
          {inline ? null : text}
        </>
      )}
    </Touchable>
  );
}
