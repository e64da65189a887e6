import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const COUNTDOWN_SERVICE = {
  $: {
    'android:name': 'app.notifee.core.ForegroundService',
    'android:foregroundServiceType': 'specialUse',
    'tools:replace': 'android:foregroundServiceType',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': 'Countdown of a focus session of 5 to 120 minutes, started by the user',
      },
    },
  ],
};

/** Replaces Notifee's `shortService` type, which Android 14 times out after three minutes. */
export default function withCountdownService(config: ExpoConfig): ExpoConfig {
  const configWithPermission = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  ]);
  return withAndroidManifest(configWithPermission, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== COUNTDOWN_SERVICE.$['android:name'],
    );
    application.service = [...otherServices, COUNTDOWN_SERVICE];
    return mod;
  });
}
