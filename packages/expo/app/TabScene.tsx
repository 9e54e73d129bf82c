import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorBoundary } from '../src/components/ErrorBoundary';
import { goToTab, useTabShown } from '../src/lib/navigation';

export function TabScene({ children }: { children: ReactNode }): ReactElement {
  // In a browser a tab that was left stays in the page, where the Tab key would reach it.
  const inert = !useTabShown();
  return (
    <View className="flex-1" {...{ inert }}>
      <ErrorBoundary action="Back to Gallery" onRecover={() => goToTab('Gallery')}>
        {children}
      </ErrorBoundary>
    </View>
  );
}
