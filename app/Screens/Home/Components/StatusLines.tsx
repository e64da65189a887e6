import { CategoryDot } from '@Components/CategoryDot';
import { CountdownText } from '@Components/Focus/CountdownText';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@Constants/layout';
import { getPhaseTimer } from '@Domain/Focus/focusPhase';
import { isTimerPaused } from '@Domain/Focus/timer';
import type { Task } from '@Domain/Planner/task';
import { useFocusPhase } from '@Hooks/Focus/useFocusPhase';
import { useTaskTimeText } from '@Hooks/Launcher/useTaskTimeText';
import { useNavigation } from '@react-navigation/native';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HomeMetrics } from '../homeMetrics';
import type { HomeStatus } from '../Hooks/useHomeStatus';
import { getFontStyle, HomeText } from './HomeText';

const MARKER_SIZE = 14;
const WORD_GAP_RATIO = 0.32;

interface StatusLineProps {
  metrics: HomeMetrics;
  marker: ReactNode;
  title: string;
  onPress(): void;
  /** Follows the title, and stays whole when the title is shortened. */
  children: ReactNode;
}

function StatusLine({ metrics, marker, title, onPress, children }: StatusLineProps): ReactElement {
  const { statusRowHeight, statusFontSize } = metrics;

  return (
    <Touchable
      hitSlop={Math.max(0, MIN_TOUCH_TARGET - statusRowHeight) / 2}
      onPress={onPress}
      style={[styles.line, { minHeight: statusRowHeight, gap: statusFontSize * WORD_GAP_RATIO }]}
    >
      <View style={styles.marker}>{marker}</View>
      <HomeText fontSize={statusFontSize} weight="medium" style={styles.title}>
        {title}
      </HomeText>
      <HomeText fontSize={statusFontSize} style={styles.detail}>
        {children}
      </HomeText>
    </Touchable>
  );
}

function NextTaskLine({ task, metrics }: { task: Task; metrics: HomeMetrics }): ReactElement {
  const navigation = useNavigation();
  const timeText = useTaskTimeText(task);

  return (
    <StatusLine
      metrics={metrics}
      marker={<CategoryDot category={task.category} />}
      title={task.title}
      onPress={() => navigation.navigate('Tabs', { screen: 'Plan', params: { date: task.date } })}
    >
      {timeText}
    </StatusLine>
  );
}

function CountdownLine({ metrics }: { metrics: HomeMetrics }): ReactElement | null {
  const navigation = useNavigation();
  const phase = useFocusPhase();
  const timer = getPhaseTimer(phase);
  if (timer === null) {
    return null;
  }
  const runningTitle = phase.type === 'break' ? 'On a break' : 'Focusing';

  return (
    <StatusLine
      metrics={metrics}
      marker={<CategoryDot category={phase.type === 'break' ? 'GENERAL' : 'FOCUS'} />}
      title={isTimerPaused(timer) ? 'Focus paused' : runningTitle}
      onPress={() => navigation.navigate('FocusSession')}
    >
      ·{' '}
      <CountdownText
        timer={timer}
        allowFontScaling={false}
        style={getFontStyle(metrics.statusFontSize)}
      />{' '}
      left
    </StatusLine>
  );
}

interface StatusLinesProps {
  status: HomeStatus;
  metrics: HomeMetrics;
}

export function StatusLines({ status, metrics }: StatusLinesProps): ReactElement | null {
  const navigation = useNavigation();
  if (status.lineCount === 0) {
    return null;
  }

  return (
    <View style={[styles.lines, { paddingTop: metrics.statusGap }]}>
      {status.nextTask !== null && <NextTaskLine task={status.nextTask} metrics={metrics} />}
      {status.hasCountdown && <CountdownLine metrics={metrics} />}
      {status.isBlockingOff && (
        <StatusLine
          metrics={metrics}
          marker={<Icon icon={ShieldOff} size={MARKER_SIZE} />}
          title="Blocking is off"
          onPress={() => navigation.navigate('Permissions')}
        >
          · Turn on
        </StatusLine>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { alignItems: 'flex-start' },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  marker: { width: MARKER_SIZE, alignItems: 'center', marginLeft: -3, marginRight: SPACING.xs },
  title: { flexShrink: 1 },
  detail: { flexShrink: 0 },
});
