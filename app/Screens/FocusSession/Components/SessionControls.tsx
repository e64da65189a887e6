import { Button } from '@Components/Button';
import { trySave } from '@Components/Toast/trySave';
import { SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import type { TimedPhase } from '@Domain/Focus/focusPhase';
import { isTimerPaused } from '@Domain/Focus/timer';
import { useConfirmUnlessStrict } from '@Hooks/Blocker/useConfirmUnlessStrict';
import { useGuardedSave } from '@Hooks/Blocker/useGuardedSave';
import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

export function SessionControls({ phase }: { phase: TimedPhase }): ReactElement {
  const navigation = useNavigation();
  const { focus, blocker } = useStores();
  const strictMode = useStore(blocker, (state) => state.strictMode);
  const saveGuarded = useGuardedSave();
  const confirmUnlessStrict = useConfirmUnlessStrict();

  if (phase.type === 'break') {
    return (
      <Button variant="secondary" label="End break" onPress={() => trySave(focus.skipBreak)} />
    );
  }

  function stopAndClose(): void {
    focus.stopSession();
    // A session that completed while the dialog was open keeps its completion screen.
    if (focus.getState().type === 'idle') {
      navigation.goBack();
    }
  }

  async function confirmStop(): Promise<void> {
    const isConfirmed = await confirmUnlessStrict({
      title: 'Stop this session?',
      message: 'The time you have focused so far still counts.',
      confirmLabel: 'Stop session',
      cancelLabel: 'Keep going',
    });
    if (isConfirmed) {
      await saveGuarded({ type: 'stopSession' }, stopAndClose);
    }
  }

  const timerAction = isTimerPaused(phase.timer)
    ? { label: 'Resume', icon: Play, onPress: () => trySave(focus.resumeSession) }
    : {
        label: 'Pause',
        icon: Pause,
        onPress: () => saveGuarded({ type: 'pauseSession' }, focus.pauseSession),
      };

  return (
    <View style={styles.controls}>
      <Button
        variant="secondary"
        label="Stop"
        icon={Square}
        onPress={confirmStop}
        style={styles.button}
      />
      {!strictMode && <Button {...timerAction} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1 },
});
