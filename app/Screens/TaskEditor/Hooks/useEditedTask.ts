import { useStores } from '@Contexts/RuntimeContext';
import { findCarriedCopy } from '@Domain/Planner/carryForward';
import type { Task } from '@Domain/Planner/task';
import type { IsoDate } from '@Domain/Time/types';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

/** Returns the task of the editor's route. If it is carried meanwhile, the route takes its copy. */
export function useEditedTask(taskId: string, date: IsoDate): Task | null {
  const navigation = useNavigation<NavigationProp<ReactNavigation.ScreenParamList, 'TaskEditor'>>();
  const { tasks } = useStores();
  const currentTask = useStore(tasks, () => tasks.getTask(taskId, date));
  const [initialTask] = useState(currentTask);

  useEffect(() => {
    const copy = currentTask && findCarriedCopy(tasks.getState(), currentTask);
    if (copy && initialTask?.carriedToDate === null) {
      navigation.setParams({ taskId: copy.id, date: copy.date });
    }
  }, [navigation, tasks, currentTask, initialTask]);

  // The form stays on screen while it closes after a deletion or a move to another date.
  return currentTask ?? initialTask;
}
