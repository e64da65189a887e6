import { useFocusPhase } from '@Hooks/Focus/useFocusPhase';
import type { ReactElement } from 'react';

import { CompletionView } from './Components/CompletionView';
import { IdleView } from './Components/IdleView';
import { TimerView } from './Components/TimerView';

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
