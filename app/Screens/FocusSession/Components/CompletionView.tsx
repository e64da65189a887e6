import { Button } from '@Components/Button';
import { CategoryDot } from '@Components/CategoryDot';
import { CheckboxRow } from '@Components/ChoiceRow';
import { SplitLayout } from '@Components/Focus/SplitLayout';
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
import { useFocusSessionsOnDate } from '@Hooks/Focus/useFocusHistory';
import { useTasksOnDate } from '@Hooks/Planner/useTasks';
import { useToggleTaskStatus } from '@Hooks/Planner/useToggleTaskStatus';
import { useToday } from '@Hooks/useClock';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@Utils/formatCount';
import { formatMinutes } from '@Utils/formatDuration';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SessionHeader } from './SessionHeader';

function CompletionHeading({ plannedMinutes }: { plannedMinutes: number }): ReactElement {
  const { categoryColors, categoryFills } = useTheme();

  return (
    <View style={styles.heading}>
      <View style={[styles.badge, { backgroundColor: categoryFills.FOCUS }]}>
        <Icon icon={Check} size={40} color={categoryColors.FOCUS} />
      </View>
      <Text role="heading" aria-live="polite" variant="title" align="center">
        Session complete
      </Text>
      <Text tone="secondary" align="center">
        You focused for {plannedMinutes} minutes.
      </Text>
    </View>
  );
}

function TaskDoneRow({ task }: { task: Task }): ReactElement {
  const toggleTaskStatus = useToggleTaskStatus();
  const isDone = task.status === 'done';

  return (
    <CheckboxRow
      title={task.title}
      subtitle={isDone ? 'Done' : 'Mark as done'}
      leading={<CategoryDot category={task.category} />}
      isChecked={isDone}
      onPress={() => toggleTaskStatus(task, 'done')}
    />
  );
}

function BreakOffer({ breakMinutes }: { breakMinutes: number }): ReactElement {
  const navigation = useNavigation();
  const { focus } = useStores();

  function skipBreak(): void {
    if (trySave(focus.skipBreak)) {
      navigation.goBack();
    }
  }

  return (
    <View>
      <Button
        label={`Take a ${breakMinutes}-minute break`}
        icon={Coffee}
        onPress={() => trySave(focus.startBreak)}
      />
      <Button variant="text" label="Skip the break" onPress={skipBreak} />
    </View>
  );
}

export function CompletionView({ completion }: { completion: Completion }): ReactElement {
  const isLandscape = useIsLandscape();
  const today = useToday();
  const sessions = useFocusSessionsOnDate(today);
  const task = useTasksOnDate(completion.task?.date ?? today).find(
    ({ id }) => id === completion.task?.id,
  );
  const breakOffer = <BreakOffer breakMinutes={completion.breakMinutes} />;

  return (
    <ScrollScreen
      header={<SessionHeader />}
      contentContainerStyle={styles.content}
      footer={!isLandscape && breakOffer}
    >
      <SplitLayout figure={<CompletionHeading plannedMinutes={completion.plannedMinutes} />}>
        <ListGroup>
          {task && <TaskDoneRow task={task} />}
          {sessions.length > 0 && (
            <ListRow
              title={`${formatMinutes(sumFocusMinutes(sessions))} of focus today`}
              subtitle={`${formatCount(countCompletedSessions(sessions), 'session')} completed`}
            />
          )}
        </ListGroup>
        {isLandscape && breakOffer}
      </SplitLayout>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  heading: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.lg },
  badge: { padding: SPACING.xl, marginBottom: SPACING.md, borderRadius: RADIUS.full },
});
