import { useStores } from '@Contexts/RuntimeContext';
import { getIsoWeekRange } from '@Domain/Time/period';
import { useToday } from '@Hooks/useClock';
import type { CachedLeaderboard } from '@Stores/Social/socialCacheStore';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

interface LeaderboardState {
  /** Offline, this can belong to an earlier week. */
  leaderboard: CachedLeaderboard | undefined;
  error: unknown;
}

/** Returns the cached leaderboard, and reloads it whenever it may have changed. */
export function useLeaderboard(groupId: string | null): LeaderboardState {
  const { socialCache } = useStores();
  const weekStart = getIsoWeekRange(useToday()).startDate;
  const revision = useStore(socialCache.status, (status) => status.leaderboardRevision);
  const leaderboard = useStore(socialCache, ({ leaderboards }) =>
    leaderboards.find((cached) => cached.groupId === groupId),
  );
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    let isLatestRequest = true;
    const reportError = (requestError: unknown): void => {
      if (isLatestRequest) {
        setError(requestError);
      }
    };
    socialCache.refreshLeaderboard(weekStart, groupId).then(() => reportError(null), reportError);
    return () => {
      isLatestRequest = false;
    };
  }, [socialCache, groupId, weekStart, revision]);

  return { leaderboard, error };
}
