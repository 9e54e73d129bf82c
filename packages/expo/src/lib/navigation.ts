import { createNavigationContainerRef, NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

export type TabName = 'Gallery' | 'Editor' | 'Help';
export type TabRoutes = Record<TabName, undefined>;

export const navigationRef = createNavigationContainerRef<TabRoutes>();

export function goToTab(tab: TabName): void {
  if (navigationRef.isReady()) navigationRef.navigate(tab);
}

/** Tabs stay mounted when left. This is false inside such a tab, and true outside any tab. */
export function useTabShown(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void): (() => void) => {
      const stops = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
