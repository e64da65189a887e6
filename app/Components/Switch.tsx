import { DURATION_MS, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface SwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

// react-native-paper's Switch is the platform widget, whose shape cannot be themed.
function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATION_MS.short }) },
    ],
  }));

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.surfaceRaised }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onAccent : colors.textSecondary },
          thumbStyle,
        ]}
      />
    </View>
  );
}

export function Switch({ label, value, onChange, isDisabled }: SwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <SwitchTrack isOn={value} />
    </Touchable>
  );
}

type SwitchRowProps = Omit<SwitchProps, 'label'> &
  Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'>;

/** A row that is one switch. For a row that also opens something, use ListRow's `control`. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      trailing={<SwitchTrack isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, height: 28, padding: 3, borderRadius: RADIUS.full },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full },
});
