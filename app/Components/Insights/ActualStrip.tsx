import { SCREEN_MARGIN } from '@Constants/layout';
import { useServices } from '@Contexts/RuntimeContext';
import {
  locateDistractions,
  locateIntervals,
  type TimelineRange,
} from '@Domain/Insights/dayReview';
import { getOffsetAtMinute, type TimeScale } from '@Domain/Planner/timelineLayout';
import { addDays } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@Domain/Time/units';
import { useFocusTimeLookup } from '@Hooks/Focus/useFocusHistory';
import { useDistractions } from '@Hooks/Insights/useUsageHistory';
import { useToday } from '@Hooks/useClock';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import type { TimeFormatter } from '@Utils/createTimeFormatter';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { ActivityLine } from './ActivityLine';

const FOCUS_X = 7;
const DISTRACTION_X = 13;
const MAX_DESCRIBED_RANGE_COUNT = 6;

function buildPath(ranges: TimelineRange[], x: number, scale: TimeScale): string {
  const getY = (timeMs: number): number => getOffsetAtMinute(scale, timeMs / MS_PER_MINUTE);
  return ranges.map(({ startMs, endMs }) => `M${x} ${getY(startMs)}V${getY(endMs)}`).join('');
}

function describeRanges(name: string, ranges: TimelineRange[], formatter: TimeFormatter): string {
  const times = ranges
    .slice(0, MAX_DESCRIBED_RANGE_COUNT)
    .map(({ startMs, endMs }) =>
      formatter.formatTimeRange(
        Math.floor(startMs / MS_PER_MINUTE),
        Math.ceil(endMs / MS_PER_MINUTE),
      ),
    );
  const remainder = ranges.length > times.length ? ` and ${ranges.length - times.length} more` : '';
  return `${name}: ${times.join(', ') || 'none'}${remainder}.`;
}

interface ActualStripProps {
  date: IsoDate;
  scale: TimeScale;
}

/** Focus sessions and distraction where they happened. It fills the timeline's right margin. */
export function ActualStrip({ date, scale }: ActualStripProps): ReactElement | null {
  const { clock } = useServices();
  const formatter = useTimeFormatter();
  const today = useToday();
  const readFocusTime = useFocusTimeLookup();
  // A session is stored under its start date, and can run past midnight.
  const sessions = [...readFocusTime(addDays(date, -1)), ...readFocusTime(date)];
  const focusIntervals = sessions.flatMap(({ intervals }) => intervals);
  const focusRanges = locateIntervals(focusIntervals, date, clock.toLocalTime);
  const distractionRanges = locateDistractions(useDistractions(date));
  if (date > today || focusRanges.length + distractionRanges.length === 0) {
    return null;
  }
  const description = [
    describeRanges('Focus sessions', focusRanges, formatter),
    describeRanges('Distraction', distractionRanges, formatter),
  ].join(' ');

  return (
    <View accessible role="img" aria-label={description} style={styles.strip}>
      <Svg width={SCREEN_MARGIN} height={getOffsetAtMinute(scale, MINUTES_PER_DAY)}>
        <ActivityLine activity="focus" path={buildPath(focusRanges, FOCUS_X, scale)} />
        <ActivityLine
          activity="distraction"
          path={buildPath(distractionRanges, DISTRACTION_X, scale)}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
