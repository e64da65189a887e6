import type { TimelineMetrics } from '@Domain/Planner/timelineLayout';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

const HOUR_HEIGHT = 72;
const ROW_HEIGHT = 36;
/** The height of a title line with the detail line. It also exceeds the minimum touch target. */
export const TWO_LINE_HEIGHT = 50;

/** The time labels grow less than other text, to leave the lane its width. */
export const MAX_TIME_LABEL_SCALE = 1.2;

interface ScaledTimelineMetrics extends TimelineMetrics {
  fontScale: number;
  /** The distance from the screen's edge to the lane. */
  gutterWidth: number;
}

/** The timeline grows with the font scale, so that a block holds the same lines at any scale. */
export function useTimelineMetrics(): ScaledTimelineMetrics {
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  const { uses24HourClock } = useTimeFormatter();

  return useMemo(
    () => ({
      fontScale,
      hourHeight: HOUR_HEIGHT * fontScale,
      rowHeight: ROW_HEIGHT * fontScale,
      rowSpacing: TWO_LINE_HEIGHT * fontScale,
      gutterWidth: (uses24HourClock ? 72 : 80) * Math.min(fontScale, MAX_TIME_LABEL_SCALE),
    }),
    [fontScale, uses24HourClock],
  );
}
