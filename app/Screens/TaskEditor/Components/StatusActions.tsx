import { Banner } from '@Components/Banner';
import { Chip, ChipGroup } from '@Components/Chip';
import { useStores } from '@Contexts/RuntimeContext';
import { findCarriedCopy } from '@Domain/Planner/carryForward';
import type { Task } from '@Domain/Planner/task';
import { useToggleTaskStatus } from '@Hooks/Planner/useToggleTaskStatus';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

/** The actions on a stored task that take effect at once, without Save. */
export function StatusActions({ task, color }: { task: Task; color: string }): ReactElement {
  const navigation = useNavigation();
  const formatter = useTimeFormatter();
  const toggleStatus = useToggleTaskStatus();
  const copy = findCarriedCopy(useStore(useStores().tasks), task);

  function openFocusTimer(): void {
    const params = { taskId: task.id, taskDate: task.date };
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Focus', params }));
  }

  function openTask({ id, date }: Task): void {
    navigation.dispatch(StackActions.replace('TaskEditor', { taskId: id, date }));
  }

  return (
    <>
      {task.carriedToDate !== null && (
        <Banner
          icon={CornerDownRight}
          message={`This task was carried to ${formatter.formatDate(task.carriedToDate, 'short')}.`}
          action={copy ? { label: 'Open', onPress: () => openTask(copy) } : undefined}
        />
      )}
      <ChipGroup>
        <Chip
          role="checkbox"
          icon={Check}
          label="Done"
          color={color}
          isSelected={task.status === 'done'}
          onPress={() => toggleStatus(task, 'done')}
        />
        <Chip
          role="checkbox"
          icon={SkipForward}
          label={task.status === 'skipped' ? 'Skipped' : 'Skip'}
          color={color}
          isSelected={task.status === 'skipped'}
          onPress={() => toggleStatus(task, 'skipped')}
        />
        {task.status === 'planned' && (
          <Chip icon={Timer} label="Start focus" onPress={openFocusTimer} />
        )}
      </ChipGroup>
    </>
  );
}
