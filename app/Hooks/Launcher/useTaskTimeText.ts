import { useStores } from '@Contexts/RuntimeContext';
import { getEndMinute, type Task } from '@Domain/Planner/task';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { useStore } from 'zustand';

/** Returns "until 10:30", "at 11:00" or "tomorrow at 09:00" for the result of `useNextTask`. */
export function useTaskTimeText(task: Task): string {
  const { formatTime } = useTimeFormatter();

  return useStore(useStores().clock, ({ date, minute }) => {
    if (task.date > date) {
      return `tomorrow at ${formatTime(task.startMinute)}`;
    }
    return task.startMinute <= minute
      ? `until ${formatTime(getEndMinute(task))}`
      : `at ${formatTime(task.startMinute)}`;
  });
}
