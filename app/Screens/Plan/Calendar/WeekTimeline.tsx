import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import type { IsoDate } from '@Domain/Time/types';
import { MINUTES_PER_HOUR } from '@Domain/Time/units';
import { useBottomClearance } from '@Hooks/useBottomClearance';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { HOUR_HEIGHT, WeekColumn } from './WeekColumn';

export const HOUR_AXIS_WIDTH = 46;

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface WeekTimelineProps {
  dates: IsoDate[];
  /** The timeline opens at the hour of this minute. */
  firstStartMinute: number;
  onOpenDay(date: IsoDate): void;
}

export function WeekTimeline({
  dates,
  firstStartMinute,
  onOpenDay,
}: WeekTimelineProps): ReactElement {
  const formatter = useTimeFormatter();
  const paddingBottom = useBottomClearance();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function scrollToFirstTask(_width: number, height: number): void {
    if (height > 0 && !hasScrolledRef.current) {
      hasScrolledRef.current = true;
      const y = Math.floor(firstStartMinute / MINUTES_PER_HOUR) * HOUR_HEIGHT;
      scrollRef.current?.scrollTo({ y, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToFirstTask}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View aria-hidden style={styles.axis}>
        {HOURS.map((hour) => (
          <Text
            key={hour}
            variant="caption"
            tone="secondary"
            align="right"
            maxFontSizeMultiplier={1.1}
            style={styles.hour}
          >
            {formatter.formatHour(hour)}
          </Text>
        ))}
      </View>
      {dates.map((date) => (
        <WeekColumn key={date} date={date} onPress={() => onOpenDay(date)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', paddingTop: SPACING.sm, paddingRight: SPACING.md },
  axis: { width: HOUR_AXIS_WIDTH, marginTop: -SPACING.sm, paddingRight: SPACING.xs },
  hour: { height: HOUR_HEIGHT },
});
