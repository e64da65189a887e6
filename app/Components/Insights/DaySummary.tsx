import { Icon } from '@Components/Icon';
import { Sheet } from '@Components/Sheet';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { MIN_TOUCH_TARGET, SCREEN_MARGIN, SPACING } from '@Constants/layout';
import type { IsoDate } from '@Domain/Time/types';
import { type DayReview, useDayReview } from '@Hooks/Insights/useDayReview';
import { useToday } from '@Hooks/useClock';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { formatUsageMs } from '@Utils/describeUsage';
import { formatCount } from '@Utils/formatCount';
import { formatMinutes } from '@Utils/formatDuration';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Activity, ActivityKey } from './ActivityLine';
import { DayReviewList } from './DayReviewList';

const LINE_HEIGHT = 36;
const MAX_HIGHLIGHT_COUNT = 3;

interface Highlight {
  text: string;
  activity?: Activity;
}

function listHighlights(review: DayReview): Highlight[] {
  const { taskCount, doneTaskCount, focusMinutes, distractionMs } = review;
  const stoppedCount = review.blockedCount + review.dismissedCount;
  const highlights: Highlight[] = [];
  if (taskCount > 0) {
    highlights.push({ text: `${doneTaskCount} of ${taskCount} done` });
  }
  if (focusMinutes > 0) {
    highlights.push({ text: `${formatMinutes(focusMinutes)} focus`, activity: 'focus' });
  }
  if (distractionMs !== null && distractionMs > 0) {
    highlights.push({
      text: `${formatUsageMs(distractionMs)} distracted`,
      activity: 'distraction',
    });
  }
  if (stoppedCount > 0) {
    highlights.push({ text: `${formatCount(stoppedCount, 'open')} stopped` });
  }
  return highlights.slice(0, MAX_HIGHLIGHT_COUNT);
}

/** One line about today or a past day, which opens the whole summary. */
export function DaySummary({ date }: { date: IsoDate }): ReactElement | null {
  const today = useToday();
  const formatter = useTimeFormatter();
  const review = useDayReview(date);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const highlights = listHighlights(review);
  if (date > today || highlights.length === 0) {
    return null;
  }

  return (
    <>
      <Touchable
        aria-label={`Day summary: ${highlights.map(({ text }) => text).join(', ')}`}
        hitSlop={(MIN_TOUCH_TARGET - LINE_HEIGHT) / 2}
        onPress={() => setIsSheetVisible(true)}
        style={styles.line}
      >
        <View style={styles.highlights}>
          {highlights.map(({ text, activity }) => (
            <View key={text} style={styles.highlight}>
              {activity && <ActivityKey activity={activity} />}
              <Text variant="caption" tone="secondary" weight="medium">
                {text}
              </Text>
            </View>
          ))}
        </View>
        <Icon icon={ChevronRight} size={16} tone="secondary" />
      </Touchable>
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Day summary"
        subtitle={formatter.formatDate(date, 'long')}
      >
        <DayReviewList review={review} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN,
  },
  highlights: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  highlight: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
