import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { getAdjustedEdge } from '@Domain/Planner/timeAdjustment';
import type { BlockLayout } from '@Domain/Planner/timelineLayout';
import { useToggleTaskStatus } from '@Hooks/Planner/useToggleTaskStatus';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { describeBlock } from '../describeTask';
import type { AdjustTask } from '../Hooks/useAdjustTask';
import { LONG_PRESS_MS, type TimelineDrag } from '../Hooks/useTimelineDrag';
import { useTimelineMetrics } from '../Hooks/useTimelineMetrics';
import { TaskBlockText } from './TaskBlockText';

const BORDER_WIDTH = 1.5;

/** What a drag does, for screen readers. */
const ADJUSTMENT_ACTIONS = [
  { name: 'moveEarlier', label: 'Move 15 minutes earlier', mode: 'move', minutes: -15 },
  { name: 'moveLater', label: 'Move 15 minutes later', mode: 'move', minutes: 15 },
  { name: 'shorten', label: 'Shorten by 15 minutes', mode: 'resize', minutes: -15 },
  { name: 'lengthen', label: 'Lengthen by 15 minutes', mode: 'resize', minutes: 15 },
] as const;

interface TaskBlockProps {
  block: BlockLayout;
  drag: TimelineDrag;
  onAdjust: AdjustTask;
}

export function TaskBlock({ block, drag, onAdjust }: TaskBlockProps): ReactElement {
  const { task, top, height, insetFraction } = block;
  const { preview } = drag;
  const navigation = useNavigation();
  const formatter = useTimeFormatter();
  const toggleStatus = useToggleTaskStatus();
  const { rowHeight } = useTimelineMetrics();
  const { colors, categoryColors, categoryFills } = useTheme();

  const taskId = task.id;
  const isSkipped = task.status === 'skipped';
  const color = isSkipped ? colors.textSecondary : categoryColors[task.category];
  const backgroundColor = isSkipped ? colors.surface : categoryFills[task.category];
  const restingBorderColor = colors.background;
  // The layout keeps the space below a short block free of other blocks.
  const hitSlop = { bottom: Math.max(0, MIN_TOUCH_TARGET - height) };

  const dragStyle = useAnimatedStyle(() => {
    const current = preview.get();
    const dragged = current?.taskId === taskId ? current : null;
    return {
      zIndex: dragged ? 1 : 0,
      borderColor: dragged ? color : restingBorderColor,
      height: dragged?.mode === 'resize' ? Math.max(rowHeight, height + dragged.distance) : height,
      transform: [{ translateY: dragged?.mode === 'move' ? dragged.distance : 0 }],
    };
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = ADJUSTMENT_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) {
      void onAdjust(task, action.mode, getAdjustedEdge(task, action.mode) + action.minutes);
    }
  }

  return (
    <GestureDetector gesture={drag.createGesture(block)}>
      <Animated.View
        testID={`block-${task.title}`}
        hitSlop={hitSlop}
        style={[styles.block, { top, left: `${insetFraction * 100}%`, backgroundColor }, dragStyle]}
      >
        <Touchable
          aria-label={describeBlock(block, formatter)}
          accessibilityActions={ADJUSTMENT_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          hitSlop={hitSlop}
          onPress={() => navigation.navigate('TaskEditor', { taskId, date: task.date })}
          // A long press belongs to the drag, so its release is not a press.
          delayLongPress={LONG_PRESS_MS}
          onLongPress={() => undefined}
          style={styles.body}
        >
          <TaskBlockText block={block} color={color} />
        </Touchable>
        {!isSkipped && (
          <Touchable
            role="checkbox"
            aria-label={`Done: ${task.title}`}
            aria-checked={task.status === 'done'}
            hitSlop={hitSlop}
            onPress={() => toggleStatus(task, 'done')}
            style={styles.checkbox}
          >
            <View style={[styles.checkIcon, { height: rowHeight - 2 * BORDER_WIDTH }]}>
              <Icon icon={task.status === 'done' ? CircleCheck : Circle} color={color} />
            </View>
          </Touchable>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    right: 0,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.block,
  },
  body: {
    flex: 1,
    minHeight: 0,
    justifyContent: 'flex-start',
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
  },
  checkbox: {
    position: 'absolute',
    top: 0,
    right: 0,
    height: '100%',
    minHeight: 0,
    maxHeight: MIN_TOUCH_TARGET,
    justifyContent: 'flex-start',
  },
  checkIcon: { alignItems: 'center', justifyContent: 'center' },
});
