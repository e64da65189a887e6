import { RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** With `isSelected` the chip is a radio button unless `role` is set; without it, a button. */
  isSelected?: boolean;
  role?: 'radio' | 'checkbox';
  /** A theme colour: the selected chip is tinted and outlined in it, not filled with the accent. */
  color?: string;
  /** The unselected fill. `background` is for a chip on a card. */
  fill?: 'surface' | 'background';
  icon?: IconSource;
  /** Drawn before the label, such as a CategoryDot. */
  leading?: ReactNode;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = 'radio',
  color,
  fill = 'surface',
  icon,
  leading,
  isDisabled,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const { colors, getTint } = useTheme();
  const selectedColors = color
    ? { backgroundColor: getTint(color), borderColor: color }
    : { backgroundColor: colors.accent };
  const contentColor = isSelected ? (color ?? colors.onAccent) : colors.text;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          leading ? styles.withLeading : null,
          isSelected ? selectedColors : { backgroundColor: colors[fill] },
        ]}
      >
        {leading}
        {icon && <Icon icon={icon} size={16} color={contentColor} />}
        <Text
          variant="detail"
          weight="medium"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Lays chips out in wrapping lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.full,
  },
  withLeading: { paddingHorizontal: 9 },
  label: { flexShrink: 1 },
  // The negative margin cancels the part of each touch target that is outside its chip.
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -SPACING.xs },
});
