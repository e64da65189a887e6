import { ProgressRing } from '@Components/Focus/ProgressRing';
import { Text } from '@Components/Text';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DelayCountdown } from '../Hooks/useDelayCountdown';

const RING_SIZE = 210;

export function DelayRing({ remainingSeconds, progress }: DelayCountdown): ReactElement {
  const { colors } = useTheme();
  const unit = remainingSeconds === 1 ? 'second' : 'seconds';

  return (
    <ProgressRing size={RING_SIZE} progress={progress} color={colors.accentText}>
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
