import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '../src/components/ErrorBoundary';
import { DropZone } from '../src/features/import/DropZone';
import { Overlays } from '../src/features/overlays/Overlays';
import { StorageGate } from '../src/features/saving/StorageGate';
import { navigationRef } from '../src/lib/navigation';
import { colors } from '../src/lib/theme';
import { Tabs } from './Tabs';

export function Root(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({ Nunito_600SemiBold, Nunito_700Bold, Nunito_800ExtraBold });

  useEffect(() => {
    void setBackgroundColorAsync(colors.surface);
  }, []);

  if (!fontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <ErrorBoundary>
          <NavigationContainer ref={navigationRef} documentTitle={{ enabled: false }}>
            <Overlays>
              <StorageGate>
                <Tabs />
                <DropZone />
              </StorageGate>
            </Overlays>
          </NavigationContainer>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
