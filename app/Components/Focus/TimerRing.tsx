import { Text } from '@Components/Text';
import { useTheme } from '@Contexts/ThemeContext';
import type { TimedPhase } from '@Domain/Focus/focusPhase';
import { isTimerPaused } from '@Domain/Focus/timer';
import { MS_PER_MINUTE } from '@Domain/Time/units';
import { useTimerTick } from '@Hooks/Focus/useTimerTick';
import type { ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { CountdownText } from './CountdownText';
import { ProgressRing } from './ProgressRing';

/** Fits "120:00" inside the ring. */
const FONT_SIZE_RATIO = 0.235;

interface TimerRingProps {
  phase: TimedPhase;
  size: number;
}

/** The remaining time of a session or a break, inside a ring that empties. */
export function TimerRing({ phase, size }: TimerRingProps): ReactElement {
  const { colors, categoryColors } = useTheme();
  const { timer, plannedMinutes } = phase;
  const plannedMs = plannedMinutes * MS_PER_MINUTE;
  const progress = useSharedValue(timer.maxRemainingMs / plannedMs);
  useTimerTick(timer, (remainingMs) => progress.set(remainingMs / plannedMs));

  const isPaused = isTimerPaused(timer);
  const runningColor = phase.type === 'break' ? colors.success : categoryColors.FOCUS;
  const fontSize = Math.round(size * FONT_SIZE_RATIO);

  return (
    <ProgressRing
      size={size}
      progress={progress}
      color={isPaused ? colors.textSecondary : runningColor}
    >
      <CountdownText
        timer={timer}
        variant="timer"
        tone={isPaused ? 'secondary' : 'primary'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.1) }}
      />
      <Text tone="secondary" maxFontSizeMultiplier={1.2}>
        of {plannedMinutes} minutes
      </Text>
    </ProgressRing>
  );
}
