import { useServices } from '@Contexts/RuntimeContext';
import { getTimerRemainingMs, isTimerPaused, type Timer } from '@Domain/Focus/timer';
import { MS_PER_SECOND } from '@Domain/Time/units';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onTick` at once, and then whenever the remaining time passes a whole second. It causes no
 * render, and it stops while the screen is covered or the app is in the background.
 */
export function useTimerTick(timer: Timer, onTick: (remainingMs: number) => void): void {
  const { clock, lifecycle } = useServices();
  const isFocused = useIsFocused();
  const reportTick = useEffectEvent(onTick);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function runTick(): void {
      clearTimeout(timeoutId);
      const remainingMs = getTimerRemainingMs(timer, clock.getInstant());
      reportTick(remainingMs);
      if (remainingMs > 0 && !isTimerPaused(timer) && isFocused && lifecycle.isInForeground()) {
        timeoutId = setTimeout(runTick, remainingMs % MS_PER_SECOND || MS_PER_SECOND);
      }
    }

    runTick();
    const unsubscribe = lifecycle.onResume(runTick);
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [timer, isFocused, clock, lifecycle]);
}
