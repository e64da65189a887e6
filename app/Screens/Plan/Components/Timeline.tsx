import { EmptyState } from '@Components/EmptyState';
import { ActualStrip } from '@Components/Insights/ActualStrip';
import { Text } from '@Components/Text';
import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { DEFAULT_START_MINUTE } from '@Domain/Planner/taskForm';
import { getOffsetAtMinute, layOutTimeline } from '@Domain/Planner/timelineLayout';
import type { IsoDate } from '@Domain/Time/types';
import { MINUTES_PER_DAY } from '@Domain/Time/units';
import { useTasksOnDate } from '@Hooks/Planner/useTasks';
import { useBottomClearance } from '@Hooks/useBottomClearance';
import { useToday } from '@Hooks/useClock';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAdjustTask } from '../Hooks/useAdjustTask';
import { useReturnAfterAbsence } from '../Hooks/useReturnAfterAbsence';
import { useTimelineDrag } from '../Hooks/useTimelineDrag';
import { useTimelineMetrics } from '../Hooks/useTimelineMetrics';
import { TIMELINE_TOP_PADDING, useTimelineScroll } from '../Hooks/useTimelineScroll';
import { TaskBlock } from './TaskBlock';
import { TimelineGrid } from './TimelineGrid';
import { DragTimeMarker, NowMarker } from './TimeMarkers';

const EMPTY_PROMPT = 'Tap the timeline to plan';

/** Lets touches through to the timeline beneath it. */
function EmptyPrompt({ left, bottom }: { left: number; bottom: number }): ReactElement {
  const { colors } = useTheme();
  const isLandscape = useIsLandscape();

  return (
    <View style={[styles.prompt, { left, bottom }]}>
      <View style={{ backgroundColor: colors.background }}>
        {isLandscape ? (
          <Text variant="heading" align="center" style={styles.promptText}>
            {EMPTY_PROMPT}
          </Text>
        ) : (
          <EmptyState illustration="timeline" title={EMPTY_PROMPT} style={styles.promptText} />
        )}
      </View>
    </View>
  );
}

/** One day's 24 hours in a single lane. Mount it with `date` as its key. */
export function Timeline({ date }: { date: IsoDate }): ReactElement {
  const { clock } = useStores();
  const isToday = useToday() === date;
  const tasks = useTasksOnDate(date);
  const metrics = useTimelineMetrics();
  const bottomClearance = useBottomClearance();
  const { scale, blocks } = useMemo(() => layOutTimeline(tasks, metrics), [tasks, metrics]);

  const firstStartMinute = tasks[0]?.startMinute ?? DEFAULT_START_MINUTE;
  const initialMinute = isToday ? clock.getState().minute : firstStartMinute;
  const scroll = useTimelineScroll({ scale, blocks }, initialMinute);
  const adjustTask = useAdjustTask();
  const drag = useTimelineDrag(scale, scroll, adjustTask);
  const { ref: scrollRef, onScroll, onLayout, scrollToMinute } = scroll;

  useReturnAfterAbsence(() => {
    if (isToday) {
      scrollToMinute(clock.getState().minute);
    }
  });

  return (
    <>
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={onScroll}
        onLayout={onLayout}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingTop: TIMELINE_TOP_PADDING, paddingBottom: bottomClearance }}
      >
        <View style={{ height: getOffsetAtMinute(scale, MINUTES_PER_DAY) }}>
          <TimelineGrid date={date} scale={scale} />
          <ActualStrip date={date} scale={scale} />
          <View style={[styles.lane, { left: metrics.gutterWidth }]}>
            {blocks.map((block) => (
              <TaskBlock key={block.task.id} block={block} drag={drag} onAdjust={adjustTask} />
            ))}
          </View>
          {isToday && <NowMarker scale={scale} />}
          <DragTimeMarker scale={scale} preview={drag.preview} />
        </View>
      </Animated.ScrollView>
      {tasks.length === 0 && <EmptyPrompt left={metrics.gutterWidth} bottom={bottomClearance} />}
    </>
  );
}

const styles = StyleSheet.create({
  lane: { ...StyleSheet.absoluteFill, right: SCREEN_MARGIN, pointerEvents: 'box-none' },
  prompt: {
    ...StyleSheet.absoluteFill,
    top: '25%',
    right: SCREEN_MARGIN,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  promptText: { padding: SPACING.md },
});
