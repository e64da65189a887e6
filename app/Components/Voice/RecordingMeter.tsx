import { Text } from '@Components/Text';
import { RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { MS_PER_SECOND } from '@Domain/Time/units';
import type { Recording } from '@Services/AudioRecorder/AudioRecorder';
import { MAX_RECORDING_MS } from '@Stores/Social/voiceCaptureStore';
import { formatCountdown } from '@Utils/formatDuration';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SAMPLE_INTERVAL_MS = 120;
const BAR_COUNT = 38;
const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 60;

/** The waveform of the latest input levels, above the elapsed time. */
export function RecordingMeter({ recording }: { recording: Recording }): ReactElement {
  const { colors } = useTheme();
  const [meter, setMeter] = useState({ durationMs: 0, levels: [] as number[] });

  useEffect(() => {
    const timer = setInterval(() => {
      const { durationMs, level } = recording.getStatus();
      setMeter((previous) => ({
        durationMs,
        levels: [...previous.levels, level].slice(-BAR_COUNT),
      }));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recording]);

  function renderBar(_: unknown, index: number): ReactElement {
    const level = meter.levels[index];
    const height = Math.max(BAR_WIDTH, (level ?? 0) * MAX_BAR_HEIGHT);
    const backgroundColor = level === undefined ? colors.border : colors.accentText;
    return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
  }

  const elapsedMs = Math.floor(meter.durationMs / MS_PER_SECOND) * MS_PER_SECOND;
  return (
    <View style={styles.meter}>
      <View aria-hidden style={styles.waveform}>
        {Array.from({ length: BAR_COUNT }, renderBar)}
      </View>
      <Text role="timer" tone="secondary">
        <Text weight="semibold">{formatCountdown(elapsedMs)}</Text>
        {` / ${formatCountdown(MAX_RECORDING_MS)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignItems: 'center', gap: SPACING.lg },
  waveform: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: BAR_WIDTH },
  bar: { width: BAR_WIDTH, borderRadius: RADIUS.full },
});
