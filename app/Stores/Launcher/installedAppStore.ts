import type { InstalledAppList } from '@Domain/Launcher/installedApp';
import {
  buildLauncherApps,
  indexAppsByPackage,
  type LauncherApp,
} from '@Domain/Launcher/launcherApp';
import { getMsBetween, type Instant } from '@Domain/Time/instant';
import { MS_PER_HOUR } from '@Domain/Time/units';
import type { ReadonlyStore } from '@Stores/Database/storeTypes';
import type { StoreDependencies } from '@Stores/storeDependencies';
import { createStore } from 'zustand/vanilla';

import type { LauncherPrefsStore } from './launcherPrefsStore';

/** `onAppsChanged` keeps the listing current, so this only bounds the effect of a missed event. */
const MAX_LISTING_AGE_MS = MS_PER_HOUR;

interface InstalledAppState {
  /** `failed` only while no listing has succeeded; afterwards the last good listing stays. */
  status: 'loading' | 'ready' | 'failed';
  listing: InstalledAppList | null;
  /** Every app, hidden ones included, in alphabetical order. */
  apps: readonly LauncherApp[];
  /** One app for each package, in alphabetical order. */
  appsByPackage: ReadonlyMap<string, LauncherApp>;
}

export interface InstalledAppStore extends ReadonlyStore<InstalledAppState> {
  /** Lists the apps again. Never rejects. */
  refresh(): Promise<void>;
  /** True when the last attempt to list the apps failed, or is at least an hour old. */
  isListingStale(): boolean;
  /** Rebuilds `apps` from the current renames, hidden apps and locale. */
  applyPreferences(): void;
}

export function createInstalledAppStore(
  { services, clock }: StoreDependencies,
  prefs: LauncherPrefsStore,
): InstalledAppStore {
  const { setState, ...store } = createStore<InstalledAppState>(() => ({
    status: 'loading',
    listing: null,
    apps: [],
    appsByPackage: new Map(),
  }));
  let listedAt: Instant | null = null;

  function setListing(listing: InstalledAppList): void {
    const apps = buildLauncherApps(listing.apps, {
      renames: prefs.renames.getState(),
      hiddenApps: prefs.hiddenApps.getState(),
      languageTag: clock.getState().languageTag,
    });
    setState({ status: 'ready', listing, apps, appsByPackage: indexAppsByPackage(apps) });
  }

  return {
    ...store,
    refresh: async () => {
      const listing = await services.installedApps.listApps().catch(() => null);
      const previousListing = store.getState().listing;
      // Every phone has launchable apps, so an empty listing is a failure too.
      if (listing === null || listing.apps.length === 0) {
        listedAt = null;
        if (previousListing === null) {
          setState({ status: 'failed' });
        }
        return;
      }
      listedAt = services.clock.getInstant();
      if (JSON.stringify(listing) !== JSON.stringify(previousListing)) {
        setListing(listing);
      }
    },
    isListingStale: () =>
      listedAt === null ||
      getMsBetween(listedAt, services.clock.getInstant()) >= MAX_LISTING_AGE_MS,
    applyPreferences: () => {
      const { listing } = store.getState();
      if (listing !== null) {
        setListing(listing);
      }
    },
  };
}
