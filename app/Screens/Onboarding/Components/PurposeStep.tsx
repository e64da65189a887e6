import { Text } from '@Components/Text';
import { DURATION_MS, RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { PictureStep } from './StepLayouts';

const STAGGER_MS = 90;

const PICTURED_TASKS = [
  { hour: 9, title: 'Write chapter 4', category: 'FOCUS', heightShare: 5 },
  { hour: 11, title: 'Design review', category: 'WORK', heightShare: 3 },
  { hour: 13, title: 'Lunch outside', category: 'NON_FOCUS', heightShare: 1 },
  { hour: 18, title: 'Evening run', category: 'GENERAL', heightShare: 1 },
] as const;

export function PurposeStep(): ReactElement {
  const { categoryColors, categoryFills } = useTheme();
  const { formatHour } = useTimeFormatter();

  return (
    <PictureStep
      title="A phone that follows your plan."
      message="A quiet home screen, your day on one timeline, and distractions blocked while you focus. No account needed."
    >
      <View style={styles.timeline}>
        {PICTURED_TASKS.map(({ hour, title, category, heightShare }, index) => (
          <Animated.View
            key={title}
            entering={FadeIn.duration(DURATION_MS.long).delay(index * STAGGER_MS)}
            style={[styles.row, { flexGrow: heightShare }]}
          >
            <Text allowFontScaling={false} variant="detail" tone="secondary" style={styles.time}>
              {formatHour(hour)}
            </Text>
            <View style={[styles.block, { backgroundColor: categoryFills[category] }]}>
              <Text allowFontScaling={false} weight="medium" color={categoryColors[category]}>
                {title}
              </Text>
            </View>
          </Animated.View>
        ))}
      </View>
    </PictureStep>
  );
}

const styles = StyleSheet.create({
  timeline: { flexGrow: 1, maxHeight: 320, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.lg },
  time: { width: 40, paddingTop: 12, textAlign: 'right' },
  block: { flex: 1, paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.block },
});
