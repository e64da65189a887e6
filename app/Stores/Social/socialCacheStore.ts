import { leaderboardSchema, overviewSchema } from '@Domain/Social/socialRecords';
import type { IsoDate } from '@Domain/Time/types';
import type { Unsubscribe } from '@Services/unsubscribe';
import type { ReadonlyStore } from '@Stores/Database/storeTypes';
import type { StoreDependencies } from '@Stores/storeDependencies';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { SessionStore } from './sessionStore';

const cachedLeaderboardSchema = v.object({
  ...leaderboardSchema.entries,
  /** Null for the leaderboard of the user's partners. */
  groupId: v.nullable(v.string()),
  fetchedAtMs: v.number(),
});

export type CachedLeaderboard = v.InferOutput<typeof cachedLeaderboardSchema>;

const cacheSchema = v.object({
  overview: v.nullable(overviewSchema),
  leaderboards: v.array(cachedLeaderboardSchema),
});

type SocialCache = v.InferOutput<typeof cacheSchema>;

const EMPTY_CACHE: SocialCache = { overview: null, leaderboards: [] };

interface SyncStatus {
  /** The failure of the latest overview request, or null. */
  error: unknown;
  /** Increases whenever the leaderboards may be out of date. */
  leaderboardRevision: number;
  /** The number of mounted components that show server data. */
  observerCount: number;
}

/** The latest server data, kept on disk for use offline. */
export interface SocialCacheStore extends ReadonlyStore<SocialCache> {
  status: ReadonlyStore<SyncStatus>;
  /** Requests live updates until the returned function is called. */
  observe(): Unsubscribe;
  /** Loads the profile and the overview. Never rejects: a failure is reported in `status`. */
  refresh(): Promise<void>;
  refreshLeaderboard(weekStart: IsoDate, groupId: string | null): Promise<void>;
  invalidateLeaderboards(): void;
  clear(): void;
}

export function createSocialCacheStore(
  { services, database }: StoreDependencies,
  session: SessionStore,
): SocialCacheStore {
  const { save, ...store } = database.openValue({
    key: 'socialCache',
    schema: cacheSchema,
    defaultValue: EMPTY_CACHE,
    backupScope: 'never',
  });
  const { setState: setStatus, ...status } = createStore<SyncStatus>(() => ({
    error: null,
    leaderboardRevision: 0,
    observerCount: 0,
  }));
  let requestCount = 0;
  const latestSettledRequests = new Map<string, number>();

  /** Returns a function that reports whether no later request for `resourceKey` has settled. */
  function startRequest(resourceKey: string): () => boolean {
    requestCount += 1;
    const requestNumber = requestCount;
    return () => {
      const latestNumber = Math.max(requestNumber, latestSettledRequests.get(resourceKey) ?? 0);
      latestSettledRequests.set(resourceKey, latestNumber);
      return latestNumber === requestNumber;
    };
  }

  function invalidateLeaderboards(): void {
    setStatus(({ leaderboardRevision }) => ({ leaderboardRevision: leaderboardRevision + 1 }));
  }

  async function refresh(): Promise<void> {
    const settleAsLatest = startRequest('overview');
    const previousProfile = session.getState()?.profile;
    try {
      const api = session.getApi();
      const [profile, groups, partnerships, plans] = await Promise.all([
        api.getProfile(),
        api.listGroups(),
        api.listPartnerships(),
        api.listPlans(),
      ]);
      if (!settleAsLatest()) {
        return;
      }
      // A profile saved during the request is newer than this response.
      if (session.getState()?.profile === previousProfile) {
        session.saveProfile(profile);
      }
      const leaderboards = store
        .getState()
        .leaderboards.filter(
          ({ groupId }) => groupId === null || groups.some(({ id }) => id === groupId),
        );
      save({ overview: { groups, partnerships, plans }, leaderboards });
      setStatus({ error: null });
      invalidateLeaderboards();
    } catch (error) {
      if (settleAsLatest() && session.getState() !== null) {
        setStatus({ error });
      }
    }
  }

  async function refreshLeaderboard(weekStart: IsoDate, groupId: string | null): Promise<void> {
    const settleAsLatest = startRequest(groupId ?? 'partners');
    const leaderboard = await session.getApi().getLeaderboard(weekStart, groupId);
    if (settleAsLatest()) {
      const { overview, leaderboards } = store.getState();
      const fetchedAtMs = services.clock.getInstant().epochMs;
      const others = leaderboards.filter((other) => other.groupId !== groupId);
      save({ overview, leaderboards: [...others, { ...leaderboard, groupId, fetchedAtMs }] });
    }
  }

  return {
    ...store,
    status,
    refresh,
    refreshLeaderboard,
    invalidateLeaderboards,
    observe: () => {
      setStatus(({ observerCount }) => ({ observerCount: observerCount + 1 }));
      return () => setStatus(({ observerCount }) => ({ observerCount: observerCount - 1 }));
    },
    clear: () => {
      const { overview, leaderboards } = store.getState();
      if (overview !== null || leaderboards.length > 0) {
        save(EMPTY_CACHE);
      }
      setStatus({ error: null });
    },
  };
}
