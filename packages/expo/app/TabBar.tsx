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

  const inline = landscape || wide;
  return (
    <View
      role="navigation"
      className="items-center border-t-2 border-outline bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" className="w-full max-w-lg flex-row">
        {state.routes.map((route) => {
          const selected = route === current;
          const tone = selected ? 'plain' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={route.name}
              selected={selected}
              onPress={() => navigation.navigate(route.name)}
              className={`flex-1 items-center justify-center py-2 ${inline ? 'flex-row gap-2' : 'gap-0.5'}`}
            >
              {(pressed) => (
                <>
                  <View
                    className={`h-8 w-14 items-center justify-center rounded-pill border-2 ${
                      selected ? 'border-outline bg-accent' : `border-transparent ${pressed ? 'bg-well' : ''}`
                    }`}
                  >
                    <Icon icon={ICONS[route.name as TabName]} tone={tone} />
                  </View>
                  <Text
                    variant={inline ? 'action' : 'caption'}
                    tone={tone}
                    maxFontSizeMultiplier={CONTROL_TEXT_GROWTH}
                  >
                    {route.name}
                  </Text>
                </>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
