import { Button } from '@Components/Button';
import { CategoryDot } from '@Components/CategoryDot';
import { CheckboxRow } from '@Components/ChoiceRow';
import { Icon } from '@Components/Icon';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { ScrollScreen } from '@Components/Screen';
import { Text } from '@Components/Text';
import { trySave } from '@Components/Toast/trySave';
import { RADIUS, SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { Completion } from '@Domain/Focus/focusPhase';
import { countCompletedSessions, sumFocusMinutes } from '@Domain/Focus/focusSession';
import type { Task } from '@Domain/Planner/task';
import { updateTask } from '@Domain/Planner/taskChanges';
import { useFocusSessionsOnDate } from '@Hooks/Focus/useFocusHistory';
import { useGuardedSave } from '@Hooks/Blocker/useGuardedSave';
import { useTasksOnDate } from '@Hooks/Planner/useTasks';
import { useToday } from '@Hooks/useClock';
import { useNavigation } from '@react-navigation/native';
import { formatMinutes } from '@Utils/formatDuration';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SessionHeader } from './SessionHeader';

function TaskDoneRow({ task }: { task: Task }): ReactElement {
  const { tasks } = useStores();
  const saveGuarded = useGuardedSave();
  const isDone = task.status === 'done';
  const patch = { status: isDone ? 'planned' : 'done' } as const;

  return (
    <CheckboxRow
      title={task.title}
      subtitle={isDone ? 'Done' : 'Mark as done'}
      leading={<CategoryDot category={task.category} />}
      isChecked={isDone}
      onPress={() =>
        saveGuarded({ type: 'tasks', previous: [task], next: [{ ...task, ...patch }] }, () =>
          tasks.apply(updateTask(task, patch, tasks.createChangeContext().nowMs)),
        )
      }
    />
  );
}

export function CompletionView({ completion }: { completion: Completion }): ReactElement {
  const navigation = useNavigation();
  const { focus } = useStores();
  const { categoryColors, categoryFills } = useTheme();
  const today = useToday();
  const sessions = useFocusSessionsOnDate(today);
  const task = useTasksOnDate(completion.task?.date ?? today).find(
    ({ id }) => id === completion.task?.id,
  );

  function skipBreak(): void {
    if (trySave(focus.skipBreak)) {
      navigation.goBack();
    }
  }

  return (
    <ScrollScreen
      header={<SessionHeader />}
      contentContainerStyle={styles.content}
      footer={
        <>
          <Button
            label={`Take a ${completion.breakMinutes}-minute break`}
            icon={Coffee}
            onPress={() => trySave(focus.startBreak)}
          />
          <Button variant="text" label="Skip the break" onPress={skipBreak} />
        </>
      }
    >
      <View style={styles.heading}>
        <View style={[styles.badge, { backgroundColor: categoryFills.FOCUS }]}>
          <Icon icon={Check} size={40} color={categoryColors.FOCUS} />
        </View>
        <Text role="heading" aria-live="polite" variant="title" align="center">
          Session complete
        </Text>
        <Text tone="secondary" align="center">
          You focused for {completion.plannedMinutes} minutes.
        </Text>
      </View>
      {task && (
        <ListGroup>
          <TaskDoneRow task={task} />
        </ListGroup>
      )}
      {sessions.length > 0 && (
        <ListGroup>
          <ListRow title="Focus today" value={formatMinutes(sumFocusMinutes(sessions))} />
          <ListRow title="Sessions completed" value={String(countCompletedSessions(sessions))} />
        </ListGroup>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  heading: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.lg },
  badge: { padding: SPACING.xl, marginBottom: SPACING.md, borderRadius: RADIUS.full },
});
