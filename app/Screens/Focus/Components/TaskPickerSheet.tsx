import { CategoryDot } from '@Components/CategoryDot';
import { OptionSheet } from '@Components/OptionSheet';
import { getEndMinute, type Task } from '@Domain/Planner/task';
import { useTasksOnDate } from '@Hooks/Planner/useTasks';
import { useToday } from '@Hooks/useClock';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

interface TaskPickerSheetProps {
  isVisible: boolean;
  selectedTask: Task | null;
  onSelect(task: Task | null): void;
  onClose(): void;
}

/** Offers today's planned tasks. */
export function TaskPickerSheet({
  selectedTask,
  onSelect,
  ...sheetProps
}: TaskPickerSheetProps): ReactElement {
  const navigation = useNavigation();
  const { formatTimeRange } = useTimeFormatter();
  const tasks = useTasksOnDate(useToday()).filter(({ status }) => status === 'planned');
  const options = tasks.map((task) => ({
    value: task.id,
    label: task.title,
    subtitle: formatTimeRange(task.startMinute, getEndMinute(task)),
    leading: <CategoryDot category={task.category} />,
  }));

  return (
    <OptionSheet
      {...sheetProps}
      title="Task"
      subtitle={tasks.length === 0 ? 'Nothing is planned for today' : 'From today’s plan'}
      action={{
        label: 'New task',
        onPress: () => navigation.navigate('TaskEditor', { prefill: { category: 'FOCUS' } }),
      }}
      options={[{ value: null, label: 'No task' }, ...options]}
      selectedValue={selectedTask?.id ?? null}
      onSelect={(taskId) => onSelect(tasks.find(({ id }) => id === taskId) ?? null)}
    />
  );
}
