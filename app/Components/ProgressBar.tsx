import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { clamp } from '@Domain/Common/clamp';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface ProgressBarProps {
  /** Clamped to 0–1; NaN counts as 0. */
  progress: number;
  color?: string;
  /** Without a label the bar is decorative, for use beside text that states the value. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, color, label, style }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(clamp(progress || 0, 0, 1) * 100);

  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.surfaceRaised }, style]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: color ?? colors.accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.full },
});
