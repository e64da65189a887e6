import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { Sheet } from '@Components/Sheet';
import { Text } from '@Components/Text';
import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import { listLeftOverTasks, moveTasksToDate } from '@Domain/Planner/carryForward';
import { CATEGORY_LABELS } from '@Domain/Planner/category';
import type { Task } from '@Domain/Planner/task';
import { updateTask } from '@Domain/Planner/taskChanges';
import type { IsoDate } from '@Domain/Time/types';
import { useChangePlan } from '@Hooks/Planner/useChangePlan';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { formatCount } from '@Utils/formatCount';
import { formatMinutes } from '@Utils/formatDuration';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

const MAX_LISTED_TASK_COUNT = 20;

interface LeftOverSheetProps {
  tasks: Task[];
  today: IsoDate;
  onClose(): void;
}

function LeftOverSheet({ tasks, today, onClose }: LeftOverSheetProps): ReactElement {
  const formatter = useTimeFormatter();
  const changePlan = useChangePlan();
  const unlistedCount = tasks.length - MAX_LISTED_TASK_COUNT;

  function closeIfLast(handledTasks: Task[]): void {
    if (handledTasks.length === tasks.length) {
      onClose();
    }
  }

  function moveToToday(movedTasks: Task[]): void {
    closeIfLast(movedTasks);
    void changePlan(
      (plan, { nowMs }) => moveTasksToDate(plan, movedTasks, today, nowMs),
      `Moved ${formatCount(movedTasks.length, 'task')} to today`,
    );
  }

  function dismissTasks(dismissedTasks: Task[]): void {
    closeIfLast(dismissedTasks);
    void changePlan(
      (_, { nowMs }) => ({
        writes: dismissedTasks.flatMap(
          (task) => updateTask(task, { status: 'skipped' }, nowMs).writes,
        ),
      }),
      `Dismissed ${formatCount(dismissedTasks.length, 'task')}`,
    );
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title="Left over"
      subtitle="Unfinished tasks from earlier days"
    >
      <ListGroup>
        {tasks.slice(0, MAX_LISTED_TASK_COUNT).map((task) => (
          <ListRow
            key={task.id}
            title={task.title}
            subtitle={[
              formatter.formatDate(task.date, 'short'),
              formatMinutes(task.durationMinutes),
              CATEGORY_LABELS[task.category],
            ].join(' · ')}
          >
            <View style={styles.actions}>
              <Button
                variant="secondary"
                size="small"
                label="Move to today"
                accessibilityLabel={`Move to today: ${task.title}`}
                onPress={() => moveToToday([task])}
              />
              <Button
                variant="text"
                size="small"
                label="Dismiss"
                accessibilityLabel={`Dismiss: ${task.title}`}
                onPress={() => dismissTasks([task])}
              />
            </View>
          </ListRow>
        ))}
      </ListGroup>
      {unlistedCount > 0 && (
        <Text tone="secondary" align="center">{`And ${unlistedCount} more`}</Text>
      )}
      {tasks.length > 1 && (
        <>
          <Button label="Move all to today" onPress={() => moveToToday(tasks)} />
          <Button variant="text" label="Dismiss all" onPress={() => dismissTasks(tasks)} />
        </>
      )}
    </Sheet>
  );
}

/** The notice of unfinished tasks that carry-forward has left on earlier days, and their list. */
export function LeftOvers({ today }: { today: IsoDate }): ReactElement | null {
  const plan = useStore(useStores().tasks);
  const tasks = useMemo(() => listLeftOverTasks(plan, today), [plan, today]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (tasks.length === 0) {
    return null;
  }
  return (
    <>
      <Banner
        icon={CornerDownRight}
        message={`${formatCount(tasks.length, 'task')} left over`}
        action={{ label: 'Review', onPress: () => setIsSheetVisible(true) }}
        style={styles.banner}
      />
      {isSheetVisible && (
        <LeftOverSheet tasks={tasks} today={today} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    marginVertical: -SPACING.xs,
  },
});
