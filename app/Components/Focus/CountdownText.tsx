import { Text, type TextProps } from '@Components/Text';
import { trySave } from '@Components/Toast/trySave';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { getTimerRemainingMs, type Timer } from '@Domain/Focus/timer';
import { useTimerTick } from '@Hooks/Focus/useTimerTick';
import { formatCountdown } from '@Utils/formatDuration';
import { type ReactElement, useState } from 'react';

interface CountdownTextProps extends Omit<TextProps, 'children'> {
  timer: Timer;
}

/** Shows "18:24", and renders only itself each second. */
export function CountdownText({ timer, ...textProps }: CountdownTextProps): ReactElement {
  const { clock } = useServices();
  const { focus, blocker } = useStores();
  const [text, setText] = useState(() =>
    formatCountdown(getTimerRemainingMs(timer, clock.getInstant())),
  );

  useTimerTick(timer, (remainingMs) => {
    setText(formatCountdown(remainingMs));
    if (remainingMs === 0) {
      // A pause has no alarm, and a session's alarm is late without the exact-alarm permission.
      trySave(focus.reconcile);
      trySave(blocker.reconcile);
    }
  });

  return (
    <Text role="timer" {...textProps}>
      {text}
    </Text>
  );
}
