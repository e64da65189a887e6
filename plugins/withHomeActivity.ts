import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withAndroidStyles } from 'expo/config-plugins';

const WALLPAPER_THEME_ITEMS = {
  'android:windowShowWallpaper': 'true',
  'android:windowBackground': '@android:color/transparent',
  'android:colorBackgroundCacheHint': '@null',
};

function withWallpaperTheme(config: ExpoConfig): ExpoConfig {
  return withAndroidStyles(config, (mod) => {
    const parent = AndroidConfig.Styles.getAppThemeGroup();
    for (const [name, value] of Object.entries(WALLPAPER_THEME_ITEMS)) {
      mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
        add: true,
        parent,
        name,
        value,
      });
    }
    return mod;
  });
}

function withStateNotNeeded(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity.$['android:stateNotNeeded'] = 'true';
    return mod;
  });
}

/**
 * Shows the wallpaper behind MainActivity and lets Android restart it without saved state.
 * A `backgroundColor` in the app config would cover the wallpaper.
 */
export default function withHomeActivity(config: ExpoConfig): ExpoConfig {
  return withStateNotNeeded(withWallpaperTheme(config));
}
