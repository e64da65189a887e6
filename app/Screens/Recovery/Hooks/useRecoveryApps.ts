import { buildLauncherApps, type LauncherApp } from '@Domain/Launcher/launcherApp';
import type { AppServices } from '@Services/AppServices';
import { useCallback, useEffect, useState } from 'react';

interface AppListing {
  status: 'loading' | 'ready' | 'failed';
  apps: readonly LauncherApp[];
}

/** Lists the installed apps without the stores, so without the user's renames and hidden apps. */
export function useRecoveryApps(services: AppServices): AppListing & { refresh(): void } {
  const { installedApps, clock } = services;
  const [listing, setListing] = useState<AppListing>({ status: 'loading', apps: [] });

  const refresh = useCallback(() => {
    installedApps
      .listApps()
      .then(({ apps }) => {
        const { languageTag } = clock.getFormatSettings();
        const preferences = { renames: [], hiddenApps: [], languageTag };
        setListing({ status: 'ready', apps: buildLauncherApps(apps, preferences) });
      })
      .catch((error: unknown) => {
        console.warn('listApps failed', error);
        setListing({ status: 'failed', apps: [] });
      });
  }, [installedApps, clock]);

  useEffect(() => {
    refresh();
    return installedApps.onAppsChanged(refresh);
  }, [installedApps, refresh]);

  return { ...listing, refresh };
}
