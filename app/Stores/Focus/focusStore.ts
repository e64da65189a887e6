import {
  type ActiveSession,
  createSession,
  endSession,
  pauseSession,
  resumeSession,
  type SessionOptions,
} from '@Domain/Focus/activeSession';
import {
  type FocusPhase,
  focusPhaseSchema,
  getActiveSession,
  getBreakMinutes,
  IDLE_PHASE,
} from '@Domain/Focus/focusPhase';
import {
  countCompletedSessions,
  type FocusSession,
  focusSessionSchema,
} from '@Domain/Focus/focusSession';
import { checkpointTimer, getTimerRemainingMs, startTimer } from '@Domain/Focus/timer';
import type { Instant } from '@Domain/Time/instant';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@Domain/Time/units';
import type { ReadonlyStore, StoredHistory } from '@Stores/Database/storeTypes';
import type { StoreDependencies } from '@Stores/storeDependencies';

/** A break offer is withdrawn this long after its session has ended. */
const COMPLETION_TIMEOUT_MS = 2 * MS_PER_HOUR;

/** An action that does not apply to the current phase does nothing. A failed write throws. */
export interface FocusStore extends ReadonlyStore<FocusPhase> {
  /** Ended sessions by start date. */
  history: StoredHistory<FocusSession>;
  startSession(options: SessionOptions): void;
  pauseSession(): void;
  resumeSession(): void;
  stopSession(): void;
  startBreak(): void;
  /** Declines the break offer, or ends the break. */
  skipBreak(): void;
  /** Ends a phase whose time has passed, and checkpoints a running timer. Idempotent. */
  reconcile(): void;
}

export function createFocusStore({ database, services }: StoreDependencies): FocusStore {
  const { clock, ids } = services;
  const { save, ...store } = database.openValue({
    key: 'focusPhase',
    schema: focusPhaseSchema,
    defaultValue: IDLE_PHASE,
    backupScope: 'never',
  });
  const history = database.openHistory({
    key: 'focusSessions',
    schema: focusSessionSchema,
    backupScope: 'always',
  });

  function findRecord({ id, startDate }: ActiveSession): FocusSession | undefined {
    return history.read(startDate).find((record) => record.id === id);
  }

  /** The record is written first. If the second write fails, `reconcile` repeats it. */
  function finishSession(session: ActiveSession, now: Instant): void {
    const { startDate, plannedMinutes, task } = session;
    let record = findRecord(session);
    if (record === undefined) {
      record = endSession(session, now);
      history.save(startDate, [...history.read(startDate), record]);
    }
    const breakMinutes = getBreakMinutes(countCompletedSessions(history.read(startDate)));
    save(
      record.state === 'completed'
        ? { type: 'completion', plannedMinutes, endedAt: record.endedAt, task, breakMinutes }
        : IDLE_PHASE,
    );
  }

  function endExpiredTimer(now: Instant): void {
    const phase = store.getState();
    const hasExpired = 'timer' in phase && getTimerRemainingMs(phase.timer, now) === 0;
    if (phase.type === 'session' && (hasExpired || findRecord(phase) !== undefined)) {
      finishSession(phase, now);
    } else if (hasExpired) {
      save(IDLE_PHASE);
    }
  }

  function reconcile(): void {
    const now = clock.getInstant();
    endExpiredTimer(now);
    const phase = store.getState();
    if (phase.type === 'completion' && now.epochMs - phase.endedAt > COMPLETION_TIMEOUT_MS) {
      save(IDLE_PHASE);
    } else if ('timer' in phase) {
      const timer = checkpointTimer(phase.timer, now);
      if (timer !== phase.timer) {
        save({ ...phase, timer });
      }
    }
  }

  function withActiveSession(action: (session: ActiveSession, now: Instant) => void): void {
    const now = clock.getInstant();
    endExpiredTimer(now);
    const session = getActiveSession(store.getState());
    if (session !== null) {
      action(session, now);
    }
  }

  return {
    ...store,
    history,
    reconcile,
    startSession: (options) => {
      const now = clock.getInstant();
      endExpiredTimer(now);
      if (store.getState().type !== 'session') {
        save(createSession(ids.createId(), options, now, clock.toLocalTime(now.epochMs).date));
      }
    },
    pauseSession: () => withActiveSession((session, now) => save(pauseSession(session, now))),
    resumeSession: () => withActiveSession((session, now) => save(resumeSession(session, now))),
    stopSession: () => withActiveSession(finishSession),
    startBreak: () => {
      const phase = store.getState();
      if (phase.type === 'completion') {
        const timer = startTimer(phase.breakMinutes * MS_PER_MINUTE, clock.getInstant());
        save({ type: 'break', plannedMinutes: phase.breakMinutes, timer });
      }
    },
    skipBreak: () => {
      if (store.getState().type !== 'session') {
        save(IDLE_PHASE);
      }
    },
  };
}
