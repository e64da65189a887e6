import { MIN_TOUCH_TARGET } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface SliderProps {
  label: string;
  /** The value as the user reads it, such as "35%". */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Fires on each step of a drag. */
  onChange(value: number): void;
}

export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
}: SliderProps): ReactElement {
  const { scheme, colors } = useTheme();

  return (
    <View>
      <View style={styles.labels}>
        <Text variant="detail" weight="medium" tone="secondary">
          {label}
        </Text>
        <Text variant="detail" weight="medium" tone="secondary">
          {valueText}
        </Text>
      </View>
      <NativeSlider
        aria-label={label}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={scheme === 'dark' ? colors.onAccent : colors.accent}
        thumbSize={22}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  slider: { height: MIN_TOUCH_TARGET, marginTop: -6, marginBottom: -10 },
});
