import { useStores } from '@Contexts/RuntimeContext';
import { useStore } from 'zustand';

/** Returns `packageName` itself when the app is not installed. */
export function useAppLabel(packageName: string): string {
  return useStore(
    useStores().installedApps,
    ({ appsByPackage }) => appsByPackage.get(packageName)?.displayLabel ?? packageName,
  );
}
