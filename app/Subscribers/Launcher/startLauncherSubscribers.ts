import type { Unsubscribe } from '@Services/unsubscribe';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import { createSerialTask } from '@Subscribers/createSerialTask';

/** Keeps the app list current, and the pins, hidden apps and renames in step with it. */
function startAppSubscribers({ services, stores }: AppRuntime): Unsubscribe[] {
  const { installedApps, launcherPrefs } = stores;
  const refreshApps = createSerialTask('App listing', installedApps.refresh);
  const reconcilePrefs = createSerialTask('Pin reconciliation', () => {
    const { listing } = installedApps.getState();
    if (listing !== null) {
      launcherPrefs.reconcile(listing);
    }
  });
  void refreshApps();

  return [
    services.installedApps.onAppsChanged(refreshApps),
    // A listing loads a label from every APK, which is too costly for each return to Home.
    services.lifecycle.onResume(() => {
      if (installedApps.isListingStale()) {
        void refreshApps();
      }
    }),
    installedApps.subscribe(reconcilePrefs),
    launcherPrefs.pins.subscribe(reconcilePrefs),
    launcherPrefs.renames.subscribe(installedApps.applyPreferences),
    launcherPrefs.hiddenApps.subscribe(installedApps.applyPreferences),
    stores.clock.subscribe((state, previousState) => {
      if (state.languageTag !== previousState.languageTag) {
        installedApps.applyPreferences();
      }
    }),
  ];
}

function startWallpaperSubscribers({ services, stores }: AppRuntime): Unsubscribe[] {
  const refreshColors = createSerialTask('Wallpaper refresh', async () => {
    const colors = await services.wallpaper.getColors();
    if (JSON.stringify(colors) !== JSON.stringify(stores.wallpaperColors.getState())) {
      stores.wallpaperColors.save(colors);
    }
  });
  void refreshColors();

  return [
    services.wallpaper.onColorsChanged(refreshColors),
    services.lifecycle.onResume(refreshColors),
  ];
}

function startWidgetSubscribers({ stores }: AppRuntime): Unsubscribe[] {
  const releaseBindings = createSerialTask('Widget release', stores.widgets.releaseUnusedBindings);
  void releaseBindings();

  return [stores.widgets.subscribe(releaseBindings)];
}

export function startLauncherSubscribers(runtime: AppRuntime): Unsubscribe[] {
  return [
    ...startAppSubscribers(runtime),
    ...startWallpaperSubscribers(runtime),
    ...startWidgetSubscribers(runtime),
  ];
}
