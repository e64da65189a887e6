import { EmptyState } from '@Components/EmptyState';
import { LoadingState } from '@Components/LoadingState';
import { useStores } from '@Contexts/RuntimeContext';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

/** What a list of apps shows in place of rows: loading, a failed listing, or no match. */
export function AppListPlaceholder({ query }: { query: string }): ReactElement {
  const { installedApps } = useStores();
  const status = useStore(installedApps, (state) => state.status);

  if (status === 'loading') {
    return <LoadingState label="Loading your apps" />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        illustration="search"
        title="Couldn’t list your apps"
        message="Android didn’t answer. Your pins and settings are safe."
        action={{ label: 'Try again', onPress: installedApps.refresh }}
      />
    );
  }
  return (
    <EmptyState
      illustration="search"
      title="No apps found"
      message={query.trim() === '' ? undefined : 'Check the spelling, or try the first letters.'}
    />
  );
}
