import { PhraseDialog } from '@Components/Blocker/PhraseDialog';
import { RefusalDialog } from '@Components/Blocker/RefusalDialog';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { getPausesToday } from '@Domain/Blocker/blockerState';
import {
  decideChange,
  type GuardDecision,
  type GuardedChange,
} from '@Domain/Blocker/strictModeGuard';
import { useDialog } from '@Hooks/useDialog';
import { useCallback } from 'react';

/**
 * Returns the function that every screen awaits before a change that may weaken blocking. It shows
 * the confirmation phrase or the refusal itself, and resolves to true when the change may go ahead.
 */
export function useStrictModeGuard(): (change: GuardedChange) => Promise<boolean> {
  const { blocker, blockRules, blockProfiles, focus } = useStores();
  const { clock } = useServices();
  const { present } = useDialog();

  return useCallback(
    async (change) => {
      function getDecision(): GuardDecision {
        const state = blocker.getState();
        return decideChange(change, {
          strictMode: state.strictMode,
          pausesToday: getPausesToday(state, clock.getInstant()),
          hasActiveSession: focus.getState().type === 'session',
          rules: blockRules.getState(),
          profiles: blockProfiles.getState(),
          now: blocker.getTrustedLocalTime(),
        });
      }

      if (getDecision().type === 'needsPhrase') {
        const isConfirmed = await present<true>((resolve) => (
          <PhraseDialog
            changeType={change.type}
            onConfirm={() => resolve(true)}
            onCancel={() => resolve(null)}
          />
        ));
        if (!isConfirmed) {
          return false;
        }
      }
      // Decided again, because a session may have started while the dialog was open.
      const decision = getDecision();
      if (decision.type === 'refused') {
        await present((resolve) => (
          <RefusalDialog reason={decision.reason} onClose={() => resolve(null)} />
        ));
        return false;
      }
      return true;
    },
    [blocker, blockRules, blockProfiles, focus, clock, present],
  );
}
