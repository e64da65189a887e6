import { Button } from '@Components/Button';
import { SplitLayout } from '@Components/Focus/SplitLayout';
import { AppUsageToday } from '@Components/Insights/AppUsageToday';
import { ScrollScreen } from '@Components/Screen';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { MIN_DELAY_SECONDS } from '@Domain/Launcher/launchDelay';
import { useDelaySeconds } from '@Hooks/Launcher/useDelaySeconds';
import { type LabelledApp, useLaunchApp } from '@Hooks/Launcher/useOpenApp';
import { usePinnedApps } from '@Hooks/Launcher/usePinnedApps';
import { useReturnHome } from '@Hooks/Launcher/useReturnHome';
import { useNextTask } from '@Hooks/Planner/useTasks';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import { useRouteParams } from '@Hooks/useRouteParams';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DelayRing } from './Components/DelayRing';
import { TaskReminder } from './Components/TaskReminder';
import { useDelayCountdown } from './Hooks/useDelayCountdown';
import { useRecordDismissal } from './Hooks/useRecordDismissal';

/** The height of a large Button, reserved so that nothing moves when "Open" appears. */
const OPEN_BUTTON_HEIGHT = 54;

interface DelayViewProps {
  app: LabelledApp;
  delaySeconds: number;
  onOpen(): void;
  onDismiss(): void;
}

function DelayView({ app, delaySeconds, onOpen, onDismiss }: DelayViewProps): ReactElement {
  const nextTask = useNextTask();
  const isLandscape = useIsLandscape();
  const countdown = useDelayCountdown(delaySeconds);
  const hasFinished = countdown.remainingSeconds === 0;

  useEffect(() => {
    if (hasFinished) {
      AccessibilityInfo.announceForAccessibility(`You can open ${app.displayLabel} now`);
    }
  }, [hasFinished, app.displayLabel]);

  const buttons = (
    <View style={isLandscape ? styles.buttonRow : styles.buttonColumn}>
      <Button label="Not now" onPress={onDismiss} style={isLandscape && styles.fill} />
      <View style={[styles.openSlot, isLandscape && styles.fill]}>
        {hasFinished && <Button variant="secondary" label="Open" onPress={onOpen} />}
      </View>
    </View>
  );
  const heading = (
    <View style={styles.heading}>
      <Text role="heading" variant="title" align="center" numberOfLines={3}>
        Open {app.displayLabel}?
      </Text>
      <AppUsageToday packageName={app.packageName} />
    </View>
  );

  return (
    <ScrollScreen footer={buttons}>
      <SplitLayout isCentered heading={heading} figure={<DelayRing {...countdown} />}>
        {nextTask !== null && <TaskReminder task={nextTask} />}
      </SplitLayout>
    </ScrollScreen>
  );
}

function AppDelay({ app }: { app: LabelledApp }): ReactElement {
  const { lifecycle } = useServices();
  const launchApp = useLaunchApp();
  const returnHome = useReturnHome();
  const cancelDismissal = useRecordDismissal(app.packageName);
  const delaySeconds = useDelaySeconds(app.packageName) ?? MIN_DELAY_SECONDS;
  // Time in the background does not count, so each resume mounts a new countdown.
  const [resumeCount, setResumeCount] = useState(0);
  useEffect(() => lifecycle.onResume(() => setResumeCount((count) => count + 1)), [lifecycle]);

  async function openApp(): Promise<void> {
    cancelDismissal();
    await launchApp(app);
    returnHome();
  }

  return (
    <DelayView
      key={resumeCount}
      app={app}
      delaySeconds={delaySeconds}
      onOpen={openApp}
      onDismiss={returnHome}
    />
  );
}

export function LaunchDelayScreen(): ReactElement | null {
  const { appKey } = useRouteParams<'LaunchDelay'>();
  const returnHome = useReturnHome();
  const installedApps = useStore(useStores().installedApps, (state) => state.apps);
  // A pin can be opened before the apps are listed.
  const app = [...usePinnedApps(), ...installedApps].find(({ key }) => key === appKey);
  const isUninstalled = app === undefined;

  useEffect(() => {
    if (isUninstalled) {
      returnHome();
    }
  }, [isUninstalled, returnHome]);

  return isUninstalled ? null : <AppDelay app={app} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { gap: SPACING.xs },
  buttonColumn: { flexDirection: 'column-reverse', gap: SPACING.sm },
  buttonRow: { flexDirection: 'row-reverse', gap: SPACING.md },
  openSlot: { minHeight: OPEN_BUTTON_HEIGHT },
});
