import { useStores } from '@Contexts/RuntimeContext';
import type { Account } from '@Domain/Social/account';
import { listIncomingIds } from '@Domain/Social/overview';
import type { Overview } from '@Domain/Social/socialRecords';
import { useEffect } from 'react';
import { useStore } from 'zustand';

/** Returns null while signed out. */
export function useAccount(): Account | null {
  return useStore(useStores().socialSession);
}

/**
 * Returns the cached overview, which is null until its first load, and the latest failure to load
 * it. The overview is kept current while the component is mounted.
 */
export function useOverview(): { overview: Overview | null; error: unknown } {
  const { socialCache } = useStores();
  useEffect(() => socialCache.observe(), [socialCache]);
  return {
    overview: useStore(socialCache, (cache) => cache.overview),
    error: useStore(socialCache.status, (status) => status.error),
  };
}

/** Returns the ids of the invitations and received plans that the user has not seen. */
export function useUnseenIds(): string[] {
  const account = useAccount();
  const { overview } = useOverview();
  return account === null || overview === null
    ? []
    : listIncomingIds(overview).filter((id) => !account.seenIds.includes(id));
}
