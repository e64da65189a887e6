import { type AppReference, getAppKey } from './appReference';
import type { AppRename } from './appRename';
import type { InstalledApp } from './installedApp';

/** An installed app with the user's preferences applied. */
export interface LauncherApp extends InstalledApp {
  key: string;
  /** The user's name for the app, or else `label`. */
  displayLabel: string;
  isHidden: boolean;
}

interface AppPreferences {
  renames: readonly AppRename[];
  hiddenApps: readonly AppReference[];
  languageTag: string;
}

/** Returns the apps in the locale's alphabetical order, a personal copy before its work copy. */
export function buildLauncherApps(
  apps: readonly InstalledApp[],
  { renames, hiddenApps, languageTag }: AppPreferences,
): LauncherApp[] {
  const customLabels = new Map(renames.map((rename) => [getAppKey(rename), rename.customLabel]));
  const hiddenKeys = new Set(hiddenApps.map(getAppKey));
  const collator = new Intl.Collator(languageTag, { numeric: true });

  return apps
    .map((app) => {
      const key = getAppKey(app);
      const displayLabel = customLabels.get(key) ?? app.label.trim();
      return { ...app, key, displayLabel, isHidden: hiddenKeys.has(key) };
    })
    .sort(
      (left, right) =>
        collator.compare(left.displayLabel, right.displayLabel) ||
        Number(left.isWorkProfile) - Number(right.isWorkProfile) ||
        collator.compare(left.key, right.key),
    );
}

/** Returns one app for each package, in the order of `apps`, preferring the personal copy. */
export function indexAppsByPackage(apps: readonly LauncherApp[]): Map<string, LauncherApp> {
  const appsByPackage = new Map<string, LauncherApp>();
  for (const app of apps) {
    const previous = appsByPackage.get(app.packageName);
    if (previous === undefined || (previous.isWorkProfile && !app.isWorkProfile)) {
      appsByPackage.delete(app.packageName);
      appsByPackage.set(app.packageName, app);
    }
  }
  return appsByPackage;
}
