import { createOverlayStore, OverlayContext } from '@Contexts/OverlayContext';
import { RuntimeContext } from '@Contexts/RuntimeContext';
import { AppNavigation } from '@Routes/AppNavigation';
import { AppThemeProvider } from '@Routes/AppThemeProvider';
import { RootErrorBoundary } from '@Routes/RootErrorBoundary';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

export function App({ runtime }: { runtime: AppRuntime }): ReactElement {
  const [overlayStore] = useState(createOverlayStore);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <RootErrorBoundary services={runtime.services}>
            <RuntimeContext value={runtime}>
              <OverlayContext value={overlayStore}>
                <AppThemeProvider>
                  <AppNavigation />
                </AppThemeProvider>
              </OverlayContext>
            </RuntimeContext>
          </RootErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
