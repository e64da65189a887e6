import { useServices } from '@Contexts/RuntimeContext';
import { startTimer } from '@Domain/Focus/timer';
import { MS_PER_SECOND } from '@Domain/Time/units';
import { useTimerTick } from '@Hooks/Focus/useTimerTick';
import { useState } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

const TICK_ANIMATION = { duration: MS_PER_SECOND, easing: Easing.linear };

export interface DelayCountdown {
  remainingSeconds: number;
  /** Rises from 0 to 1. */
  progress: SharedValue<number>;
}

/** Counts down from the moment the calling component mounts. */
export function useDelayCountdown(delaySeconds: number): DelayCountdown {
  const { clock } = useServices();
  const [timer] = useState(() => startTimer(delaySeconds * MS_PER_SECOND, clock.getInstant()));
  const [remainingSeconds, setRemainingSeconds] = useState(delaySeconds);
  const progress = useSharedValue(0);

  useTimerTick(timer, (remainingMs) => {
    const seconds = Math.ceil(remainingMs / MS_PER_SECOND);
    setRemainingSeconds(seconds);
    // The animation ends at the value of the next tick.
    progress.set(withTiming(1 - Math.max(0, seconds - 1) / delaySeconds, TICK_ANIMATION));
  });

  return { remainingSeconds, progress };
}
