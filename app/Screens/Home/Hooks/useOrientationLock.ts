import { useServices } from '@Contexts/RuntimeContext';
import { useNavigationState } from '@react-navigation/native';
import type { OrientationLock } from '@Services/Display/DisplayService';
import { useEffect } from 'react';

/** These screens are part of the home screen, so a swipe to one of them must not rotate it. */
const LOCKED_ROUTE_NAMES = ['Home', 'AppList', 'WidgetPanel', 'LaunchDelay'];

export function useOrientationLock(lock: OrientationLock): void {
  const { display } = useServices();
  const isLockedRoute = useNavigationState(({ routes, index }) =>
    LOCKED_ROUTE_NAMES.includes(routes[index]?.name ?? ''),
  );

  useEffect(() => {
    display.setOrientationLock(isLockedRoute ? lock : 'free');
  }, [display, isLockedRoute, lock]);
}
