import { useStores } from '@Contexts/RuntimeContext';
import { findDelaySeconds } from '@Domain/Launcher/launchDelay';
import { useStore } from 'zustand';

export function useDelaySeconds(packageName: string): number | null {
  return useStore(useStores().launcherPrefs.launchDelays, (delays) =>
    findDelaySeconds(delays, packageName),
  );
}
