import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { CountdownText } from '@Components/Focus/CountdownText';
import { Icon, type IconSource } from '@Components/Icon';
import { Text } from '@Components/Text';
import { trySave } from '@Components/Toast/trySave';
import { SPACING } from '@Constants/layout';
import { getToneColor, type Tone } from '@Constants/theme';
import { useStores } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { isProtectedTask } from '@Domain/Blocker/protectedTask';
import type { Instant } from '@Domain/Time/instant';
import { useStoppedOpenCounts } from '@Hooks/Insights/useUsageHistory';
import { useTasksOnDate } from '@Hooks/Planner/useTasks';
import { useToday } from '@Hooks/useClock';
import { usePermissionState } from '@Hooks/usePermissionState';
import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@Utils/formatCount';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PauseOptions } from './PauseOptions';

interface StatusFrameProps {
  tone: Tone;
  icon: IconSource;
  title: string;
  detail: ReactNode;
  children: ReactNode;
}

function StatusFrame({ tone, icon, title, detail, children }: StatusFrameProps): ReactElement {
  return (
    <Card tintColor={getToneColor(useTheme(), tone)} style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={icon} size={28} tone={tone} />
        <View style={styles.texts}>
          <Text role="heading" aria-live="polite" weight="semibold" style={styles.title}>
            {title}
          </Text>
          <Text variant="detail" tone={tone}>
            {detail}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

function InactiveStatus({ isRevoked }: { isRevoked: boolean }): ReactElement {
  const navigation = useNavigation();

  return (
    <StatusFrame
      tone="danger"
      icon={ShieldOff}
      title="Blocking is inactive"
      detail={
        isRevoked
          ? 'App detection was turned off, so nothing is blocked.'
          : 'Evenhour needs app detection to block anything.'
      }
    >
      <Button
        size="small"
        label="Review permissions"
        onPress={() => navigation.navigate('Permissions')}
      />
    </StatusFrame>
  );
}

function PausedStatus({ deadline }: { deadline: Instant }): ReactElement {
  const { blocker } = useStores();
  const timer = useMemo(() => ({ deadline, maxRemainingMs: Infinity }), [deadline]);

  return (
    <StatusFrame
      tone="warning"
      icon={CirclePause}
      title="Blocking is paused"
      detail={
        <>
          Back on in <CountdownText timer={timer} variant="detail" tone="warning" />
        </>
      }
    >
      <Button size="small" label="Resume now" onPress={() => trySave(blocker.resumeBlocking)} />
    </StatusFrame>
  );
}

function ActiveStatus(): ReactElement {
  const { blockedCount, dismissedCount } = useStoppedOpenCounts(useToday());
  const stoppedOpenCount = blockedCount + dismissedCount;

  return (
    <StatusFrame
      tone="success"
      icon={ShieldCheck}
      title="Blocking is on"
      detail={`${stoppedOpenCount === 0 ? 'No opens' : formatCount(stoppedOpenCount, 'open')} stopped today`}
    >
      <PauseOptions />
    </StatusFrame>
  );
}

/** A session and a protected task block short videos even when there is no rule. */
function useIsBlockerInUse(): boolean {
  const { blocker, blockRules, focus } = useStores();
  const hasRules = useStore(blockRules, (rules) => rules.length > 0);
  const hasSession = useStore(focus, (phase) => phase.type === 'session');
  const hasProtectedTask = useTasksOnDate(useToday()).some(isProtectedTask);
  const strictMode = useStore(blocker, (state) => state.strictMode);
  return hasRules || hasSession || hasProtectedTask || strictMode;
}

export function BlockingStatusCard(): ReactElement | null {
  const detectionState = usePermissionState('accessibility');
  const pausedUntil = useStore(useStores().blocker, (state) => state.pausedUntil);
  const isInUse = useIsBlockerInUse();

  if (detectionState === null) {
    return null;
  }
  if (detectionState !== 'granted') {
    return <InactiveStatus isRevoked={detectionState === 'revoked'} />;
  }
  if (pausedUntil !== null) {
    return <PausedStatus deadline={pausedUntil} />;
  }
  return isInUse ? <ActiveStatus /> : null;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  title: { fontSize: 18, lineHeight: 24 },
});
