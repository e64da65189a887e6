import { useStores } from '@Contexts/RuntimeContext';
import type { Task } from '@Domain/Planner/task';
import type { DateRange, IsoDate } from '@Domain/Time/types';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

/** Returns the tasks of `date` in start order, with series instances. */
export function useTasksOnDate(date: IsoDate): readonly Task[] {
  const { tasks } = useStores();
  return useStore(tasks, () => tasks.getTasksOnDate(date));
}

/** Returns the tasks of `range` in date order, then start order. */
export function useTasksInRange(range: DateRange): readonly Task[] {
  const { tasks } = useStores();
  return useStore(
    tasks,
    useShallow(() => tasks.getTasksInRange(range)),
  );
}

/** Returns the planned task in progress, else the next one today, else tomorrow's first. */
export function useNextTask(): Task | null {
  const { tasks, clock } = useStores();
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [tasks.subscribe(listener), clock.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [tasks, clock],
  );
  return useSyncExternalStore(subscribe, tasks.getNextTask);
}
