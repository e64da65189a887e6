import { Button } from '@Components/Button';
import { Sheet } from '@Components/Sheet';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RecordingMeter } from './RecordingMeter';
import { StopButton } from './StopButton';

export function VoiceCaptureSheet(): ReactElement {
  const { voiceCapture } = useStores();
  const { colors } = useTheme();
  const isLandscape = useIsLandscape();
  const state = useStore(voiceCapture);
  const isRecording = state.phase === 'recording';

  return (
    <Sheet isVisible={state.phase !== 'idle'} onClose={voiceCapture.cancel}>
      <View aria-live="polite" style={styles.heading}>
        <Text role="heading" variant="heading" align="center">
          {isRecording ? 'Listening' : 'Processing'}
        </Text>
        <Text tone="secondary" align="center">
          {isRecording ? 'Try “Gym at six for 45 minutes”' : 'Turning your words into a task'}
        </Text>
      </View>
      <View style={[styles.body, isLandscape ? styles.landscapeBody : styles.portraitBody]}>
        {isRecording ? (
          <>
            <RecordingMeter recording={state.recording} />
            <StopButton onPress={voiceCapture.stop} />
          </>
        ) : (
          <ActivityIndicator size={56} color={colors.accentText} />
        )}
      </View>
      <View style={styles.footer}>
        <Text variant="detail" tone="secondary" align="center">
          Sent only to be transcribed. No audio is kept.
        </Text>
        <Button variant="text" label="Cancel" onPress={voiceCapture.cancel} />
      </View>
    </Sheet>
  );
}

// The body keeps its height in both phases, so that the sheet does not move when recording stops.
const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  body: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  portraitBody: { minHeight: 228 },
  landscapeBody: { minHeight: 112, flexDirection: 'row', gap: SPACING.xxxl },
  footer: { marginBottom: -SPACING.md },
});
