import { Touchable } from '@Components/Touchable';
import { SPACING } from '@Constants/layout';
import { useCurrentMinute, useToday } from '@Hooks/useClock';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CLOCK_LINE_HEIGHT_RATIO, type HomeMetrics } from '../homeMetrics';
import type { HomeActions } from '../Hooks/useHomeActions';
import { HomeText } from './HomeText';

const CLOCK_LETTER_SPACING_RATIO = -0.034;
const DAY_PERIOD_SIZE_RATIO = 0.28;

/** The gestures, for screen readers. The clock carries them because it is read first. */
const ACCESSIBILITY_ACTIONS: { name: keyof HomeActions; label: string }[] = [
  { name: 'openAppList', label: 'All apps' },
  { name: 'openWidgetPanel', label: 'Widgets' },
  { name: 'openNotificationShade', label: 'Notifications' },
  { name: 'openHomeSettings', label: 'Home settings' },
];

interface HomeClockProps {
  metrics: HomeMetrics;
  actions: HomeActions;
}

export function HomeClock({ metrics, actions }: HomeClockProps): ReactElement {
  const formatter = useTimeFormatter();
  const minute = useCurrentMinute();
  const dateText = formatter.formatDate(useToday(), 'long');
  const { digits, dayPeriod } = formatter.formatTimeParts(minute);
  const { clockFontSize, dateFontSize } = metrics;

  return (
    <Touchable
      aria-label={`${formatter.formatTime(minute)}, ${dateText}`}
      accessibilityHint="Opens your alarms"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        actions[nativeEvent.actionName as keyof HomeActions]()
      }
      onPress={() => actions.openAlarms()}
      style={styles.clock}
    >
      <View style={styles.time}>
        <HomeText
          variant="clock"
          fontSize={clockFontSize}
          style={{
            lineHeight: clockFontSize * CLOCK_LINE_HEIGHT_RATIO,
            letterSpacing: clockFontSize * CLOCK_LETTER_SPACING_RATIO,
          }}
        >
          {digits}
        </HomeText>
        {dayPeriod !== null && (
          <HomeText fontSize={clockFontSize * DAY_PERIOD_SIZE_RATIO}>{dayPeriod}</HomeText>
        )}
      </View>
      <HomeText fontSize={dateFontSize} adjustsFontSizeToFit>
        {dateText}
      </HomeText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  clock: { alignSelf: 'flex-start', maxWidth: '100%' },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
});
