import type { AppLifecycle } from '@Services/Lifecycle/AppLifecycle';
import { toUnsubscribe } from '@Services/unsubscribe';
import * as QuickActions from 'expo-quick-actions';

import type { QuickActionId, QuickActionService } from './QuickActionService';

const ACTIONS: { id: QuickActionId; title: string; icon: string }[] = [
  { id: 'planner', title: 'Planner', icon: 'ic_launcher' },
  { id: 'focusTimer', title: 'Focus Timer', icon: 'ic_launcher' },
];

function findActionId(action: QuickActions.Action | undefined): QuickActionId | null {
  return ACTIONS.find(({ id }) => id === action?.id)?.id ?? null;
}

function waitForResume(lifecycle: AppLifecycle): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.onResume(() => {
      unsubscribe();
      resolve();
    });
  });
}

export function createDeviceQuickActions(lifecycle: AppLifecycle): QuickActionService {
  let initialActionId = findActionId(QuickActions.initial);

  return {
    register: async () => {
      // The library builds each shortcut from the current activity, which a headless start lacks.
      if (!lifecycle.isInForeground()) {
        await waitForResume(lifecycle);
      }
      await QuickActions.setItems(ACTIONS);
    },
    getInitialAction: () => {
      const actionId = initialActionId;
      initialActionId = null;
      return actionId;
    },
    onAction: (listener) =>
      toUnsubscribe(
        QuickActions.addListener((action) => {
          const actionId = findActionId(action);
          if (actionId) {
            listener(actionId);
          }
        }),
      ),
  };
}
