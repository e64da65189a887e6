import { Button } from '@Components/Button';
import { CategoryDot } from '@Components/CategoryDot';
import { CheckboxRow } from '@Components/ChoiceRow';
import { EmptyState } from '@Components/EmptyState';
import { ListGroup } from '@Components/ListGroup';
import { SendPlanToPartner } from '@Components/Social/SendPlanToPartner';
import { Text } from '@Components/Text';
import { tryAction } from '@Components/Toast/trySave';
import { useServices } from '@Contexts/RuntimeContext';
import { CATEGORY_LABELS } from '@Domain/Planner/category';
import { occupiesTime } from '@Domain/Planner/freeTime';
import { getEndMinute } from '@Domain/Planner/task';
import type { IsoDate } from '@Domain/Time/types';
import { useTasksOnDate } from '@Hooks/Planner/useTasks';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';

import { createCalendarFile } from './createCalendarFile';
import { formatPlanText } from './formatPlanText';

export function SharePlanForm({ date, onDone }: { date: IsoDate; onDone(): void }): ReactElement {
  const { share, clock } = useServices();
  const formatter = useTimeFormatter();
  const tasks = useTasksOnDate(date);
  const [selectedIds, setSelectedIds] = useState(() =>
    tasks.filter(occupiesTime).map(({ id }) => id),
  );
  const selectedTasks = tasks.filter(({ id }) => selectedIds.includes(id));

  function toggleTask(taskId: string): void {
    setSelectedIds((ids) =>
      ids.includes(taskId) ? ids.filter((id) => id !== taskId) : [...ids, taskId],
    );
  }

  async function sharePlan(openShareSheet: () => Promise<void>): Promise<void> {
    if (await tryAction(openShareSheet, 'Couldn’t share the plan. Try again.')) {
      onDone();
    }
  }

  if (tasks.length === 0) {
    return (
      <EmptyState
        illustration="timeline"
        title="Nothing to share yet"
        message="Add a task to this day first."
        action={{ label: 'Back to the plan', onPress: onDone }}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {tasks.map((task) => (
          <CheckboxRow
            key={task.id}
            title={task.title}
            subtitle={`${formatter.formatTimeRange(task.startMinute, getEndMinute(task))} · ${CATEGORY_LABELS[task.category]}`}
            leading={<CategoryDot category={task.category} />}
            isChecked={selectedIds.includes(task.id)}
            onPress={() => toggleTask(task.id)}
          />
        ))}
      </ListGroup>
      <Text variant="detail" tone="secondary">
        {selectedTasks.length === 0
          ? 'Tick at least one task to share.'
          : 'Your notes are never shared.'}
      </Text>
      <Button
        label="Share as text"
        icon={Share2}
        isDisabled={selectedTasks.length === 0}
        onPress={() =>
          sharePlan(() => share.shareText(formatPlanText(date, selectedTasks, formatter)))
        }
      />
      <Button
        label="Share as calendar file"
        variant="secondary"
        icon={CalendarPlus}
        isDisabled={selectedTasks.length === 0}
        onPress={() =>
          sharePlan(() => share.shareFile(createCalendarFile(date, selectedTasks, clock)))
        }
      />
      <SendPlanToPartner date={date} tasks={selectedTasks} onSent={onDone} />
    </>
  );
}
