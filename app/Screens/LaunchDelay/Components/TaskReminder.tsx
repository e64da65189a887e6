import { Card } from '@Components/Card';
import { Text } from '@Components/Text';
import { useTheme } from '@Contexts/ThemeContext';
import type { Task } from '@Domain/Planner/task';
import { useTaskTimeText } from '@Hooks/Launcher/useTaskTimeText';
import type { ReactElement } from 'react';

export function TaskReminder({ task }: { task: Task }): ReactElement {
  const color = useTheme().categoryColors[task.category];
  const timeText = useTaskTimeText(task);

  return (
    <Card accessible tintColor={color}>
      <Text variant="detail" color={color}>
        On your plan {timeText}
      </Text>
      <Text weight="semibold" numberOfLines={2}>
        {task.title}
      </Text>
    </Card>
  );
}
