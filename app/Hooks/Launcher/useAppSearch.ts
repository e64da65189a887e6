import { createAppSearch } from '@Domain/Launcher/appSearch';
import type { LauncherApp } from '@Domain/Launcher/launcherApp';
import { useMemo } from 'react';

/** Returns the ranked matches of `query`. The index is rebuilt when `apps` changes identity. */
export function useAppSearch(apps: readonly LauncherApp[], query: string): readonly LauncherApp[] {
  const searchApps = useMemo(() => createAppSearch(apps), [apps]);
  return useMemo(() => searchApps(query), [searchApps, query]);
}
