import { BackHeader } from '@Components/BackHeader';
import { EmptyState } from '@Components/EmptyState';
import { ScrollScreen } from '@Components/Screen';
import type { IsoDate } from '@Domain/Time/types';
import { useRouteParams } from '@Hooks/useRouteParams';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TaskForm } from './Components/TaskForm';
import { useEditedTask } from './Hooks/useEditedTask';

function StoredTaskEditor({ taskId, date }: { taskId: string; date: IsoDate }): ReactElement {
  const navigation = useNavigation();
  const task = useEditedTask(taskId, date);

  if (task !== null) {
    return <TaskForm task={task} prefill={{}} />;
  }
  return (
    <ScrollScreen header={<BackHeader />}>
      <EmptyState
        illustration="search"
        title="This task is no longer here"
        message="It was deleted or moved to another day."
        action={{
          label: 'Open the planner',
          onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Plan' })),
        }}
      />
    </ScrollScreen>
  );
}

export function TaskEditorScreen(): ReactElement {
  const params = useRouteParams<'TaskEditor'>();

  return params && 'taskId' in params ? (
    <StoredTaskEditor key={params.taskId} taskId={params.taskId} date={params.date} />
  ) : (
    <TaskForm task={null} prefill={params?.prefill ?? {}} />
  );
}
