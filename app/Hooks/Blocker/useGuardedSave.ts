import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import type { BlockRule } from '@Domain/Blocker/blockRule';
import type { GuardedChange } from '@Domain/Blocker/strictModeGuard';

import { useStrictModeGuard } from './useStrictModeGuard';

/** Returns a function that runs `save` if Strict Mode permits `change`. True means stored. */
export function useGuardedSave(): (change: GuardedChange, save: () => void) => Promise<boolean> {
  const guardChange = useStrictModeGuard();
  return async (change, save) => (await guardChange(change)) && trySave(save);
}

interface RuleActions {
  saveRule(rule: BlockRule): Promise<boolean>;
  deleteRule(rule: BlockRule): Promise<boolean>;
}

export function useRuleActions(): RuleActions {
  const { blockRules } = useStores();
  const saveGuarded = useGuardedSave();

  return {
    saveRule: (rule) => {
      const previous = blockRules.getState().find(({ id }) => id === rule.id) ?? null;
      return saveGuarded({ type: 'rule', previous, next: rule }, () => blockRules.upsert(rule));
    },
    deleteRule: (rule) =>
      saveGuarded({ type: 'rule', previous: rule, next: null }, () => blockRules.remove(rule.id)),
  };
}
