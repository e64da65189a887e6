import { tryAction } from '@Components/Toast/trySave';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { getAppKey } from '@Domain/Launcher/appReference';
import type { AppIdentity } from '@Domain/Launcher/installedApp';
import { findDelaySeconds } from '@Domain/Launcher/launchDelay';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useReturnHome } from './useReturnHome';

export type LabelledApp = AppIdentity & { displayLabel: string };

/** Returns a function that starts an app without its delay. It reports a failure to the user. */
export function useLaunchApp(): (app: LabelledApp) => Promise<boolean> {
  const { installedApps } = useServices();

  return useCallback(
    ({ packageName, activityName, profileSerial, displayLabel }) =>
      tryAction(
        () => installedApps.launchApp({ packageName, activityName, profileSerial }),
        `Couldn’t open ${displayLabel}. It may be uninstalled, paused or disabled.`,
      ),
    [installedApps],
  );
}

/** Returns the function behind every way of opening an app: it applies the launch delay. */
export function useOpenApp(): (app: LabelledApp) => Promise<void> {
  const { launcherPrefs } = useStores();
  const navigation = useNavigation();
  const launchApp = useLaunchApp();
  const returnHome = useReturnHome();

  return useCallback(
    async (app) => {
      Keyboard.dismiss();
      if (findDelaySeconds(launcherPrefs.launchDelays.getState(), app.packageName) !== null) {
        navigation.navigate('LaunchDelay', { appKey: getAppKey(app) });
      } else if (await launchApp(app)) {
        returnHome();
      }
    },
    [launcherPrefs, navigation, launchApp, returnHome],
  );
}
