import {
  type BlockerState,
  blockerStateSchema,
  disableStrictMode,
  enableStrictMode,
  endPause,
  expireDeadlines,
  getTrustedInstant,
  INITIAL_BLOCKER_STATE,
  needsDayEnd,
  type PauseMinutes,
  startPause,
} from '@Domain/Blocker/blockerState';
import { addMs, type Instant } from '@Domain/Time/instant';
import type { LocalTime } from '@Domain/Time/types';
import { MINUTES_PER_DAY } from '@Domain/Time/units';
import type { ReadonlyStore } from '@Stores/Database/storeTypes';
import type { StoreDependencies } from '@Stores/storeDependencies';
import { shallow } from 'zustand/shallow';

/** The actions do not consult the Strict Mode guard: the caller does. A failed write throws. */
export interface BlockerStore extends ReadonlyStore<BlockerState> {
  /** The local time that blocking follows. In Strict Mode it ignores changes of the wall clock. */
  getTrustedLocalTime(): LocalTime;
  pauseBlocking(minutes: PauseMinutes): void;
  resumeBlocking(): void;
  setStrictMode(isEnabled: boolean): void;
  /** Clears past deadlines, and re-anchors the clock on a new day or boot. Idempotent. */
  reconcile(): void;
}

export function createBlockerStore({ database, services }: StoreDependencies): BlockerStore {
  const { clock } = services;
  const { save, ...store } = database.openValue({
    key: 'blockerState',
    schema: blockerStateSchema,
    defaultValue: INITIAL_BLOCKER_STATE,
    backupScope: 'never',
  });

  function getNextMidnight(now: Instant): Instant {
    const midnightEpochMs = clock.toEpochMs(clock.toLocalTime(now.epochMs).date, MINUTES_PER_DAY);
    return addMs(now, midnightEpochMs - now.epochMs);
  }

  function updateState(update: (state: BlockerState, now: Instant) => BlockerState): void {
    const now = clock.getInstant();
    const state = update(expireDeadlines(store.getState(), now), now);
    const nextState = needsDayEnd(state) ? { ...state, dayEndsAt: getNextMidnight(now) } : state;
    if (!shallow(nextState, store.getState())) {
      save(nextState);
    }
  }

  return {
    ...store,
    getTrustedLocalTime: () =>
      clock.toLocalTime(getTrustedInstant(store.getState(), clock.getInstant()).epochMs),
    pauseBlocking: (minutes) => updateState((state, now) => startPause(state, minutes, now)),
    resumeBlocking: () => updateState(endPause),
    setStrictMode: (isEnabled) => updateState(isEnabled ? enableStrictMode : disableStrictMode),
    reconcile: () => updateState((state) => state),
  };
}
