import { EmptyState } from '@Components/EmptyState';
import { ScrollScreen } from '@Components/Screen';
import { useFocusPhase } from '@Hooks/Focus/useFocusPhase';
import { useFocusPrefs } from '@Hooks/Focus/useFocusPrefs';
import { useStartSession } from '@Hooks/Focus/useStartSession';
import type { ReactElement } from 'react';

import { CompletionView } from './Components/CompletionView';
import { SessionHeader } from './Components/SessionHeader';
import { TimerView } from './Components/TimerView';

function IdleView(): ReactElement {
  const [{ plannedMinutes }] = useFocusPrefs();
  const startSession = useStartSession();

  return (
    <ScrollScreen header={<SessionHeader />}>
      <EmptyState
        illustration="shield"
        title="Ready when you are"
        message="The next session keeps your length and block profile."
        action={{ label: `Focus for ${plannedMinutes} minutes`, onPress: () => startSession() }}
      />
    </ScrollScreen>
  );
}

export function FocusSessionScreen(): ReactElement {
  const phase = useFocusPhase();

  switch (phase.type) {
    case 'idle':
      return <IdleView />;
    case 'completion':
      return <CompletionView completion={phase} />;
    case 'session':
    case 'break':
      return <TimerView phase={phase} />;
  }
}
