import { toUnsubscribe, type Unsubscribe } from '@Services/unsubscribe';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from './AppLifecycle';

function subscribeToStatus(expectedStatus: AppStateStatus, listener: () => void): Unsubscribe {
  return toUnsubscribe(
    AppState.addEventListener('change', (status) => {
      if (status === expectedStatus) {
        listener();
      }
    }),
  );
}

export function createDeviceLifecycle(): AppLifecycle {
  return {
    isInForeground: () => AppState.currentState === 'active',
    onResume: (listener) => subscribeToStatus('active', listener),
    onPause: (listener) => subscribeToStatus('background', listener),
  };
}
