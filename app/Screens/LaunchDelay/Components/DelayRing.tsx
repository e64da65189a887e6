import { ProgressRing } from '@Components/Focus/ProgressRing';
import { Text } from '@Components/Text';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { startTimer } from '@Domain/Focus/timer';
import { MS_PER_SECOND } from '@Domain/Time/units';
import { useTimerTick } from '@Hooks/Focus/useTimerTick';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const TICK_ANIMATION = { duration: MS_PER_SECOND, easing: Easing.linear };

interface DelayRingProps {
  delaySeconds: number;
  size: number;
  onFinish(): void;
}

/** Counts down from the moment it mounts, and fills as it does. */
export function DelayRing({ delaySeconds, size, onFinish }: DelayRingProps): ReactElement {
  const { clock } = useServices();
  const { colors } = useTheme();
  const [timer] = useState(() => startTimer(delaySeconds * MS_PER_SECOND, clock.getInstant()));
  const [remainingSeconds, setRemainingSeconds] = useState(delaySeconds);
  const progress = useSharedValue(0);

  useTimerTick(timer, (remainingMs) => {
    const seconds = Math.ceil(remainingMs / MS_PER_SECOND);
    setRemainingSeconds(seconds);
    // The ring moves towards its position at the next tick.
    progress.set(withTiming(1 - Math.max(0, seconds - 1) / delaySeconds, TICK_ANIMATION));
    if (seconds === 0) {
      onFinish();
    }
  });
  const unit = remainingSeconds === 1 ? 'second' : 'seconds';

  return (
    <ProgressRing size={size} progress={progress} color={colors.accentText}>
      <View accessible role="timer" aria-label={`${remainingSeconds} ${unit}`}>
        <Text variant="timer" align="center" allowFontScaling={false}>
          {remainingSeconds}
        </Text>
        <Text tone="secondary" align="center" maxFontSizeMultiplier={1.2}>
          {unit}
        </Text>
      </View>
    </ProgressRing>
  );
}
