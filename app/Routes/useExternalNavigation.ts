import { useOverlayStore } from '@Contexts/OverlayContext';
import { useServices } from '@Contexts/RuntimeContext';
import type { NotificationEvent } from '@Services/Notifications/NotificationService';
import type { QuickActionId } from '@Services/QuickActions/QuickActionService';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import type { RootNavigationRef, RootStackParamList } from './routeParams';

type StackRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

const QUICK_ACTION_ROUTES: Record<QuickActionId, StackRoute> = {
  planner: { name: 'Tabs', params: { screen: 'Plan' } },
  focusTimer: { name: 'Tabs', params: { screen: 'Focus' } },
};

function getNotificationRoute(event: NotificationEvent | null): StackRoute | null {
  switch (event?.type) {
    case 'reminderPressed':
      return { name: 'TaskEditor', params: { taskId: event.taskId, date: event.taskDate } };
    case 'countdownPressed':
      return { name: 'FocusSession' };
    default:
      return null;
  }
}

/** Navigates on the Home event, app shortcuts and notification presses, also at a cold start. */
export function useExternalNavigation(navigationRef: RootNavigationRef): void {
  const { homeRole, notifications, quickActions } = useServices();
  const overlayStore = useOverlayStore();

  useEffect(() => {
    /** Closes everything but the first route, which stays mounted: Home, or Onboarding. */
    function resetStack(...routes: StackRoute[]): void {
      Keyboard.dismiss();
      overlayStore.getState().overlays.forEach((overlay) => overlay.close());
      const baseRoutes = (navigationRef.getRootState()?.routes ?? [])
        .slice(0, 1)
        .map(({ key, name }) => ({ key, name }));
      navigationRef.resetRoot({ index: routes.length, routes: [...baseRoutes, ...routes] });
    }

    function openQuickAction(id: QuickActionId | null): void {
      if (id !== null) {
        resetStack(QUICK_ACTION_ROUTES[id]);
      }
    }

    function openNotification(event: NotificationEvent | null): void {
      const route = getNotificationRoute(event);
      if (route !== null) {
        resetStack(route);
      }
    }

    openQuickAction(quickActions.getInitialAction());
    Promise.all([
      notifications.getInitialEvent().then(openNotification),
      quickActions.register(),
    ]).catch((error: unknown) => console.warn('Navigation start-up failed', error));

    const subscriptions = [
      homeRole.onHomeEvent(() => resetStack()),
      quickActions.onAction(openQuickAction),
      notifications.onEvent(openNotification),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigationRef, overlayStore, homeRole, notifications, quickActions]);
}
