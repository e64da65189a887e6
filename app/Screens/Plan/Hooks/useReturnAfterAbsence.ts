import { useServices } from '@Contexts/RuntimeContext';
import { MS_PER_MINUTE } from '@Domain/Time/units';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

const MIN_ABSENCE_MS = 30 * MS_PER_MINUTE;

/** Calls `onReturn` when the screen shows again after `MIN_ABSENCE_MS` covered or in background. */
export function useReturnAfterAbsence(onReturn: () => void): void {
  const { clock, lifecycle } = useServices();
  const isFocused = useIsFocused();
  const hiddenAtMs = useRef(Infinity);
  const reportReturn = useEffectEvent(onReturn);

  useEffect(() => {
    function recordHidden(): void {
      hiddenAtMs.current = clock.getInstant().elapsedMs;
    }

    function handleShown(): void {
      if (clock.getInstant().elapsedMs - hiddenAtMs.current >= MIN_ABSENCE_MS) {
        reportReturn();
      }
      hiddenAtMs.current = Infinity;
    }

    if (!isFocused) {
      recordHidden();
      return;
    }
    handleShown();
    const subscriptions = [lifecycle.onPause(recordHidden), lifecycle.onResume(handleShown)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [isFocused, clock, lifecycle]);
}
