import { useServices, useStores } from '@Contexts/RuntimeContext';
import { getPausesToday } from '@Domain/Blocker/blockerState';
import { decideChange, type GuardedChange } from '@Domain/Blocker/strictModeGuard';
import { useCallback } from 'react';

/**
 * Returns the function that every screen awaits before a change that may weaken blocking. It shows
 * the confirmation phrase or the refusal itself, and resolves to true when the change may go ahead.
 */
export function useStrictModeGuard(): (change: GuardedChange) => Promise<boolean> {
  const { blocker, blockRules, blockProfiles, focus, guardPrompt } = useStores();
  const { clock } = useServices();

  return useCallback(
    async (change) => {
      const state = blocker.getState();
      const decision = decideChange(change, {
        strictMode: state.strictMode,
        pausesToday: getPausesToday(state, clock.getInstant()),
        hasActiveSession: focus.getState().type === 'session',
        rules: blockRules.getState(),
        profiles: blockProfiles.getState(),
        now: blocker.getTrustedLocalTime(),
      });
      return decision.type === 'allowed' || guardPrompt.open({ change, decision });
    },
    [blocker, blockRules, blockProfiles, focus, guardPrompt, clock],
  );
}
