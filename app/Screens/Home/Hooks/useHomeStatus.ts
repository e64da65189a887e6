import { useStores } from '@Contexts/RuntimeContext';
import { getPhaseTimer } from '@Domain/Focus/focusPhase';
import type { Task } from '@Domain/Planner/task';
import { useIsPermissionMissing } from '@Hooks/Blocker/useIsPermissionMissing';
import { useNextTask } from '@Hooks/Planner/useTasks';
import { useStore } from 'zustand';

/** Which of the lines below the date Home shows. */
export interface HomeStatus {
  nextTask: Task | null;
  hasCountdown: boolean;
  isBlockingOff: boolean;
  lineCount: number;
}

export function useHomeStatus(): HomeStatus {
  const { focus, blockRules } = useStores();
  const nextTask = useNextTask();
  const hasCountdown = useStore(focus, (phase) => getPhaseTimer(phase) !== null);
  const hasEnabledRule = useStore(blockRules, (rules) => rules.some((rule) => rule.enabled));
  const isBlockingOff = useIsPermissionMissing('accessibility') && hasEnabledRule;
  const lineCount = [nextTask, hasCountdown, isBlockingOff].filter(Boolean).length;

  return { nextTask, hasCountdown, isBlockingOff, lineCount };
}
