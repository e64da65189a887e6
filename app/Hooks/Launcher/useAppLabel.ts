import { useStores } from '@Contexts/RuntimeContext';
import { useCallback } from 'react';
import { useStore } from 'zustand';

/** Returns a function from a package name to its label, or to itself if it is not installed. */
export function useAppLabelLookup(): (packageName: string) => string {
  const appsByPackage = useStore(useStores().installedApps, (state) => state.appsByPackage);
  return useCallback(
    (packageName) => appsByPackage.get(packageName)?.displayLabel ?? packageName,
    [appsByPackage],
  );
}

export function useAppLabel(packageName: string): string {
  return useAppLabelLookup()(packageName);
}
