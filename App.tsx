import { createOverlayStore, OverlayContext } from '@Contexts/OverlayContext';
import { RuntimeContext } from '@Contexts/RuntimeContext';
import { useNavigationContainerRef } from '@react-navigation/native';
import { AppNavigation } from '@Routes/AppNavigation';
import { AppThemeProvider } from '@Routes/AppThemeProvider';
import { RootErrorBoundary } from '@Routes/RootErrorBoundary';
import type { RootNavigationRef, RootStackParamList } from '@Routes/routeParams';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

interface AppProps {
  runtime: AppRuntime;
  /** Lets the caller navigate. By default each root has a ref of its own. */
  navigationRef?: RootNavigationRef;
}

export function App({ runtime, navigationRef }: AppProps): ReactElement {
  const ownNavigationRef = useNavigationContainerRef<RootStackParamList>();
  const [overlayStore] = useState(createOverlayStore);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <RootErrorBoundary services={runtime.services}>
            <RuntimeContext value={runtime}>
              <OverlayContext value={overlayStore}>
                <AppThemeProvider>
                  <AppNavigation navigationRef={navigationRef ?? ownNavigationRef} />
                </AppThemeProvider>
              </OverlayContext>
            </RuntimeContext>
          </RootErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
