import { EmptyState } from '@Components/EmptyState';
import { ScrollScreen } from '@Components/Screen';
import { useFocusSessionsOnDate } from '@Hooks/Focus/useFocusHistory';
import { useFocusPrefs } from '@Hooks/Focus/useFocusPrefs';
import { useStartSession } from '@Hooks/Focus/useStartSession';
import { useTasksOnDate } from '@Hooks/Planner/useTasks';
import { useToday } from '@Hooks/useClock';
import type { ReactElement } from 'react';

import { SessionHeader } from './SessionHeader';

/** Offers the next session, for the task of the last one while that task is still planned. */
export function IdleView(): ReactElement {
  const [{ plannedMinutes }] = useFocusPrefs();
  const startSession = useStartSession();
  const today = useToday();
  const lastTaskId = useFocusSessionsOnDate(today).at(-1)?.taskId;
  const task = useTasksOnDate(today).find(
    ({ id, status }) => id === lastTaskId && status === 'planned',
  );

  return (
    <ScrollScreen header={<SessionHeader />}>
      <EmptyState
        illustration="shield"
        title="Ready when you are"
        message={
          task ? `Carry on with “${task.title}”.` : 'Your length and block profile stay the same.'
        }
        action={{ label: `Focus for ${plannedMinutes} minutes`, onPress: () => startSession(task) }}
      />
    </ScrollScreen>
  );
}
