import { useStores } from '@Contexts/RuntimeContext';
import { listPinnedApps, type PinnedApp } from '@Domain/Launcher/pinnedApp';
import { useMemo } from 'react';
import { useStore } from 'zustand';

/** Returns the pins from storage, without waiting for the installed apps to be listed. */
export function usePinnedApps(): readonly PinnedApp[] {
  const { launcherPrefs, installedApps } = useStores();
  const pins = useStore(launcherPrefs.pins);
  const renames = useStore(launcherPrefs.renames);
  const listing = useStore(installedApps, (state) => state.listing);

  return useMemo(() => listPinnedApps(pins, renames, listing), [pins, renames, listing]);
}
