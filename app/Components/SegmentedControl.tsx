import { RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the radio group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={[styles.track, { backgroundColor: colors.surface }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            {isSelected && (
              <View style={[styles.selection, { backgroundColor: colors.surfaceSelected }]} />
            )}
            <Text
              variant="detail"
              weight="medium"
              tone={isSelected ? 'primary' : 'secondary'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

// The track is 40 dp high inside the 48 dp touch targets. A longer label gets a wider segment.
const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: 3, marginVertical: -SPACING.xs },
  track: { ...StyleSheet.absoluteFill, top: 4, bottom: 4, borderRadius: RADIUS.full },
  target: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
  selection: { ...StyleSheet.absoluteFill, top: 7, bottom: 7, borderRadius: RADIUS.full },
});
