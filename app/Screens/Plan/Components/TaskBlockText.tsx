import { Icon, type IconSource } from '@Components/Icon';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import { TYPE_SCALE } from '@Constants/typography';
import { CATEGORY_LABELS } from '@Domain/Planner/category';
import { getEndMinute } from '@Domain/Planner/task';
import type { BlockLayout } from '@Domain/Planner/timelineLayout';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Repeat from 'lucide-react-native/icons/repeat';
import Shield from 'lucide-react-native/icons/shield';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listTaskMarks, type TaskMark, type TaskMarkType } from '../describeTask';
import { TWO_LINE_HEIGHT, useTimelineMetrics } from '../Hooks/useTimelineMetrics';

const MARK_ICONS: Record<TaskMarkType, IconSource> = {
  overlap: TriangleAlert,
  carried: CornerDownRight,
  skipped: SkipForward,
  repeat: Repeat,
  protected: Shield,
};

/** These marks are written out in place of the time range. The others are icons only. */
const WRITTEN_MARK_TYPES: TaskMarkType[] = ['skipped', 'overlap', 'carried'];

const MAX_TITLE_LINE_COUNT = 3;

export function TaskBlockText({
  block,
  color,
}: {
  block: BlockLayout;
  color: string;
}): ReactElement {
  const { task } = block;
  const formatter = useTimeFormatter();
  const { fontScale } = useTimelineMetrics();
  const marks = listTaskMarks(block, formatter);
  const spareHeight = Math.round(block.uncoveredHeight / fontScale) - TWO_LINE_HEIGHT;
  const extraLineCount = Math.max(0, Math.floor(spareHeight / TYPE_SCALE.body.lineHeight));

  const renderIcon = ({ type }: TaskMark): ReactElement => (
    <Icon key={type} icon={MARK_ICONS[type]} size={14} color={color} />
  );
  const title = (
    <Text
      weight="semibold"
      tone={task.status === 'planned' ? 'primary' : 'secondary'}
      numberOfLines={Math.min(MAX_TITLE_LINE_COUNT, 1 + extraLineCount)}
      style={[styles.title, task.status === 'done' && styles.done]}
    >
      {task.title}
    </Text>
  );

  if (spareHeight < 0) {
    return (
      <View style={[styles.line, styles.besideCheckbox, { marginTop: 5 * fontScale }]}>
        {title}
        {block.insetFraction === 0 && (
          <Text variant="detail" color={color}>
            {formatter.formatTime(task.startMinute)}
          </Text>
        )}
        {marks.map(renderIcon)}
      </View>
    );
  }

  const writtenMark = marks.find(({ type }) => WRITTEN_MARK_TYPES.includes(type));
  const timeRange = formatter.formatTimeRange(task.startMinute, getEndMinute(task));
  return (
    <View style={{ marginTop: 5 * fontScale }}>
      <View style={styles.besideCheckbox}>{title}</View>
      <View style={styles.line}>
        {writtenMark && renderIcon(writtenMark)}
        <Text variant="detail" color={color} numberOfLines={1} style={styles.shrink}>
          {writtenMark?.label ?? `${timeRange} · ${CATEGORY_LABELS[task.category]}`}
        </Text>
        {marks.filter((mark) => mark !== writtenMark).map(renderIcon)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  besideCheckbox: { marginRight: SPACING.xxl + SPACING.xs },
  shrink: { flexShrink: 1 },
  // A right-to-left title stays above its detail line.
  title: { flexShrink: 1, textAlign: 'left' },
  done: { textDecorationLine: 'line-through' },
});
