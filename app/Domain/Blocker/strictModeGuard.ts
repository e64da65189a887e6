import type { LocalTime } from '@Domain/Time/types';

import { type PauseMinutes, STRICT_PAUSE_MINUTES } from './blockerState';
import type { BlockProfile } from './blockProfile';
import type { BlockRule } from './blockRule';
import type { PolicyTask } from './protectedTask';
import {
  type BlockConfiguration,
  isProfileWeakened,
  isRuleWeakened,
  isTaskProtectionWeakened,
} from './weakening';

/** A change that may weaken blocking. `previous` is null for a creation, `next` for a deletion. */
export type GuardedChange =
  | { type: 'rule'; previous: BlockRule | null; next: BlockRule | null }
  | { type: 'profile'; previous: BlockProfile | null; next: BlockProfile | null }
  /** The affected task instances before and after the change, including today's of a series. */
  | { type: 'tasks'; previous: readonly PolicyTask[]; next: readonly PolicyTask[] }
  /** A delay of 0 seconds is no delay. */
  | { type: 'launchDelay'; previousSeconds: number; nextSeconds: number }
  | { type: 'pauseBlocking'; minutes: PauseMinutes }
  | { type: 'pauseSession' }
  | { type: 'stopSession' }
  | { type: 'disableStrictMode' }
  | { type: 'withdrawConsent' }
  | { type: 'restoreBackup' };

export interface GuardContext extends BlockConfiguration {
  strictMode: boolean;
  hasActiveSession: boolean;
  pausesToday: number;
  now: LocalTime;
}

export type RefusalReason = 'sessionActive' | 'pauseUsed' | 'pauseTooLong';

export type GuardDecision =
  { type: 'allowed' } | { type: 'needsPhrase' } | { type: 'refused'; reason: RefusalReason };

const ALLOWED: GuardDecision = { type: 'allowed' };
const NEEDS_PHRASE: GuardDecision = { type: 'needsPhrase' };
const REFUSED_IN_SESSION: GuardDecision = { type: 'refused', reason: 'sessionActive' };

function decidePause(minutes: PauseMinutes, context: GuardContext): GuardDecision {
  if (context.hasActiveSession) {
    return REFUSED_IN_SESSION;
  }
  if (context.pausesToday > 0) {
    return { type: 'refused', reason: 'pauseUsed' };
  }
  return minutes > STRICT_PAUSE_MINUTES ? { type: 'refused', reason: 'pauseTooLong' } : ALLOWED;
}

/** The one place that decides what Strict Mode permits. */
export function decideChange(change: GuardedChange, context: GuardContext): GuardDecision {
  if (!context.strictMode) {
    return ALLOWED;
  }
  const whenWeakened = context.hasActiveSession ? REFUSED_IN_SESSION : NEEDS_PHRASE;

  switch (change.type) {
    case 'rule':
      // During a session a rule can be added, but no existing rule can be edited.
      return change.previous !== null &&
        (context.hasActiveSession || isRuleWeakened(change.previous, change.next, context))
        ? whenWeakened
        : ALLOWED;
    case 'profile':
      return change.previous !== null && isProfileWeakened(change.previous, change.next, context)
        ? whenWeakened
        : ALLOWED;
    case 'tasks':
      return isTaskProtectionWeakened(change.previous, change.next, context, context.now)
        ? whenWeakened
        : ALLOWED;
    case 'launchDelay':
      return change.nextSeconds < change.previousSeconds ? whenWeakened : ALLOWED;
    case 'pauseBlocking':
      return decidePause(change.minutes, context);
    case 'pauseSession':
      return REFUSED_IN_SESSION;
    case 'disableStrictMode':
    case 'restoreBackup':
      return whenWeakened;
    case 'stopSession':
    case 'withdrawConsent':
      return NEEDS_PHRASE;
  }
}
