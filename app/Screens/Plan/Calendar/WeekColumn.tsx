import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { useTheme } from '@Contexts/ThemeContext';
import { type BlockLayout, layOutTimeline } from '@Domain/Planner/timelineLayout';
import type { IsoDate } from '@Domain/Time/types';
import { MINUTES_PER_HOUR } from '@Domain/Time/units';
import { useTasksOnDate } from '@Hooks/Planner/useTasks';
import { useCurrentMinute, useToday } from '@Hooks/useClock';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { mixColors } from '@Utils/mixColors';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeBlock } from '../describeTask';
import { describeDay } from './describeCalendar';

export const HOUR_HEIGHT = 44;

/** A row height of 0 keeps the scale linear, so that all columns share one hour axis. */
const METRICS = { hourHeight: HOUR_HEIGHT, rowHeight: 0 };
const LINE_HEIGHT = 14;
const BLOCK_PADDING = 3;
const MIN_BLOCK_HEIGHT = 8;

function WeekBlock({ block }: { block: BlockLayout }): ReactElement {
  const { colors, categoryColors, categoryFills } = useTheme();
  const isLandscape = useIsLandscape();
  const { task, top, height, uncoveredHeight, insetFraction, isOverlapping } = block;
  const isSkipped = task.status === 'skipped';
  const color = isSkipped ? colors.textSecondary : categoryColors[task.category];
  const backgroundColor = isSkipped ? colors.surfaceRaised : categoryFills[task.category];
  // A narrow column shows one word a line, since wrapping would break inside the words.
  const lines = isLandscape ? [task.title] : task.title.split(' ');
  const lineCount = Math.floor(Math.max(0, uncoveredHeight - 2 * BLOCK_PADDING) / LINE_HEIGHT);

  return (
    <View
      style={[
        styles.block,
        { top, height: height - 1, left: `${insetFraction * 50}%`, backgroundColor },
        { borderColor: isOverlapping ? color : backgroundColor },
      ]}
    >
      {lines.slice(0, lineCount).map((line, index) => (
        <Text
          key={index}
          weight="medium"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={[styles.title, task.status === 'done' && styles.doneTitle]}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

function NowLine(): ReactElement {
  const top = (useCurrentMinute() / MINUTES_PER_HOUR) * HOUR_HEIGHT;
  return <View style={[styles.nowLine, { top, backgroundColor: useTheme().colors.accentText }]} />;
}

/** One day of the week. The whole column is one target, because its blocks can be a few dp tall. */
export function WeekColumn({ date, onPress }: { date: IsoDate; onPress(): void }): ReactElement {
  const { colors } = useTheme();
  const formatter = useTimeFormatter();
  const isToday = useToday() === date;
  const { blocks } = layOutTimeline(useTasksOnDate(date), METRICS);
  const descriptions = blocks.map((block) => describeBlock(block, formatter));

  return (
    <Touchable
      aria-label={describeDay(date, descriptions, formatter)}
      onPress={onPress}
      style={[
        styles.column,
        { backgroundColor: mixColors(colors.surface, colors.background, 0.5) },
      ]}
    >
      {blocks.map((block) => (
        <WeekBlock key={block.task.id} block={block} />
      ))}
      {isToday && <NowLine />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0, height: 24 * HOUR_HEIGHT, marginHorizontal: 1, borderRadius: 8 },
  block: {
    position: 'absolute',
    right: 0,
    minHeight: MIN_BLOCK_HEIGHT,
    overflow: 'hidden',
    paddingTop: BLOCK_PADDING,
    paddingLeft: 2,
    borderWidth: 1,
    borderRadius: 7,
  },
  title: { fontSize: 11, lineHeight: LINE_HEIGHT },
  doneTitle: { textDecorationLine: 'line-through' },
  nowLine: { position: 'absolute', left: 0, right: 0, height: 2, borderRadius: 1 },
});
