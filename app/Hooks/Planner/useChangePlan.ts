import { showToast } from '@Components/Toast/showToast';
import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import { listTasksOnDate, type Plan } from '@Domain/Planner/plan';
import {
  invertChange,
  isChangeIntact,
  type PlanChange,
  previewChange,
} from '@Domain/Planner/planChange';
import type { ChangeContext } from '@Domain/Planner/taskChanges';
import { useStrictModeGuard } from '@Hooks/Blocker/useStrictModeGuard';
import { useCallback } from 'react';

/** With `undoMessage`, a toast offers Undo. Resolves to true when the change was stored. */
export type ChangePlan = (
  createChange: (plan: Plan, context: ChangeContext) => PlanChange,
  undoMessage?: string,
) => Promise<boolean>;

/** Returns the one function through which screens change tasks. It applies the Strict Mode guard. */
export function useChangePlan(): ChangePlan {
  const { tasks, blocker } = useStores();
  const guardChange = useStrictModeGuard();

  return useCallback<ChangePlan>(
    async (createChange, undoMessage) => {
      function confirmChange(change: PlanChange): Promise<boolean> {
        const { date } = blocker.getTrustedLocalTime();
        const next = listTasksOnDate(previewChange(tasks.getState(), change), date);
        return guardChange({ type: 'tasks', previous: tasks.getTasksOnDate(date), next });
      }

      const change = createChange(tasks.getState(), tasks.createChangeContext());
      if (!(await confirmChange(change))) {
        return false;
      }
      const inverse = invertChange(tasks.getState(), change);

      async function undoChange(): Promise<void> {
        if (!isChangeIntact(tasks.getState(), change)) {
          showToast('That can’t be undone, because the task has changed since.');
        } else if (await confirmChange(inverse)) {
          trySave(() => tasks.apply(inverse));
        }
      }

      const isStored = trySave(() => tasks.apply(change));
      if (isStored && undoMessage !== undefined) {
        showToast(undoMessage, { action: { label: 'Undo', onPress: () => void undoChange() } });
      }
      return isStored;
    },
    [tasks, blocker, guardChange],
  );
}
