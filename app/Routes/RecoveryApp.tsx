import type * as RecoveryModule from '@Screens/Recovery/RecoveryScreen';
import type { AppServices } from '@Services/AppServices';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

/** The root component in place of `App` when the runtime could not be created. */
export function RecoveryApp({ services }: { services: AppServices }): ReactElement {
  const { RecoveryScreen } = require('@Screens/Recovery/RecoveryScreen') as typeof RecoveryModule;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RecoveryScreen services={services} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
