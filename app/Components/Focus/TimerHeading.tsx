import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/RuntimeContext';
import { getPhaseTitle, type TimedPhase } from '@Domain/Focus/focusPhase';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const LONG_TITLE_LENGTH = 36;

/** The name of a session or a break, and when it ends. */
export function TimerHeading({ phase }: { phase: TimedPhase }): ReactElement {
  const { clock } = useServices();
  const { formatTime } = useTimeFormatter();
  const { deadline } = phase.timer;
  const title = getPhaseTitle(phase);

  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
        align="center"
      >
        {title}
      </Text>
      <Text aria-live="polite" tone="secondary" align="center">
        {deadline ? `Ends at ${formatTime(clock.toLocalTime(deadline.epochMs).minute)}` : 'Paused'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
});
