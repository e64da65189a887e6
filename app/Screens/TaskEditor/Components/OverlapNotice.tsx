import { Banner } from '@Components/Banner';
import { listOverlappingTasks } from '@Domain/Planner/freeTime';
import { getEndMinute, type TaskInput } from '@Domain/Planner/task';
import { useTasksOnDate } from '@Hooks/Planner/useTasks';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

interface OverlapNoticeProps {
  input: TaskInput;
  /** The edited task, which does not overlap itself. */
  taskId?: string;
}

export function OverlapNotice({ input, taskId }: OverlapNoticeProps): ReactElement | null {
  const formatter = useTimeFormatter();
  const otherTasks = useTasksOnDate(input.date).filter(({ id }) => id !== taskId);
  const [firstTask, ...laterTasks] = listOverlappingTasks(otherTasks, input);

  if (firstTask === undefined) {
    return null;
  }
  const detail =
    laterTasks.length > 0
      ? ` and ${laterTasks.length} more`
      : ` at ${formatter.formatTimeRange(firstTask.startMinute, getEndMinute(firstTask))}`;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={`Overlaps “${firstTask.title}”${detail}`}
    />
  );
}
