import { tryAction } from '@Components/Toast/trySave';
import { useServices } from '@Contexts/RuntimeContext';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** What Home's gestures, links and accessibility actions do. */
export interface HomeActions {
  openAppList(): void;
  openWidgetPanel(): void;
  openNotificationShade(): void;
  openAlarms(): void;
  openHomeSettings(): void;
}

export function useHomeActions(openHomeSettings: () => void): HomeActions {
  const navigation = useNavigation();
  const { homeRole, haptics } = useServices();

  return useMemo(
    () => ({
      openAppList: () => navigation.navigate('AppList'),
      openWidgetPanel: () => navigation.navigate('WidgetPanel'),
      openNotificationShade: () =>
        tryAction(homeRole.expandNotificationShade, 'Couldn’t open your notifications.'),
      openAlarms: () => tryAction(homeRole.openAlarms, 'Couldn’t find a clock app with alarms.'),
      openHomeSettings: () => {
        haptics.play('impact');
        openHomeSettings();
      },
    }),
    [navigation, homeRole, haptics, openHomeSettings],
  );
}
