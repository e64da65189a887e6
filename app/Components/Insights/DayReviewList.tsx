import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import type { DayReview } from '@Hooks/Insights/useDayReview';
import { formatUsageMs } from '@Utils/describeUsage';
import { formatDurationMs, formatMinutes } from '@Utils/formatDuration';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Activity, ActivityKey } from './ActivityLine';

function Figure({ text, activity }: { text: string; activity?: Activity }): ReactElement {
  return (
    <View style={styles.figure}>
      {activity && <ActivityKey activity={activity} />}
      <Text weight="semibold">{text}</Text>
    </View>
  );
}

function describeDistraction(review: DayReview): string | undefined {
  if (review.distractionMs === null) {
    return 'No usage was recorded';
  }
  return review.plannedFocusMs > 0
    ? `${formatUsageMs(review.distractionInFocusTasksMs)} during Focus tasks`
    : undefined;
}

export function DayReviewList({ review }: { review: DayReview }): ReactElement {
  const { plannedFocusMs, distractionMs, blockedCount, dismissedCount } = review;

  return (
    <>
      <ListGroup>
        <ListRow
          title="Tasks done"
          trailing={<Figure text={`${review.doneTaskCount} of ${review.taskCount}`} />}
        />
        <ListRow
          title="Focus"
          subtitle={`${plannedFocusMs > 0 ? formatDurationMs(plannedFocusMs) : 'None'} planned`}
          trailing={<Figure activity="focus" text={formatMinutes(review.focusMinutes)} />}
        />
        <ListRow
          title="Distraction"
          subtitle={describeDistraction(review)}
          trailing={
            distractionMs !== null && (
              <Figure activity="distraction" text={formatUsageMs(distractionMs)} />
            )
          }
        />
        <ListRow
          title="Opens stopped"
          subtitle={`${blockedCount} blocked · ${dismissedCount} dismissed`}
          trailing={<Figure text={String(blockedCount + dismissedCount)} />}
        />
      </ListGroup>
      <Text variant="detail" tone="secondary">
        Beside the timeline, a solid line marks focus sessions and dots mark distraction.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
