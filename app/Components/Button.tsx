import { RADIUS, SPACING } from '@Constants/layout';
import type { Theme } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** `small` is a 36 dp pill inside a 48 dp target. */
  size?: 'large' | 'small';
  /** A theme colour, such as a category's: the fill of `primary`, the label of other variants. */
  color?: string;
  icon?: IconSource;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  { colors, getTint }: Theme,
  variant: ButtonVariant,
  color: string | undefined,
): { fill: string; content: string } {
  switch (variant) {
    case 'primary':
      return color
        ? { fill: color, content: colors.background }
        : { fill: colors.accent, content: colors.onAccent };
    case 'secondary':
      return { fill: colors.surfaceRaised, content: color ?? colors.text };
    case 'text':
      return { fill: 'transparent', content: color ?? colors.accentText };
    case 'danger':
      return { fill: getTint(colors.danger), content: colors.danger };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  color,
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { fill, content } = getButtonColors(useTheme(), variant, color);
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={style}
    >
      <View
        style={[
          styles.body,
          styles[size],
          variant === 'text' && styles.text,
          { backgroundColor: fill },
        ]}
      >
        {isLoading && <ActivityIndicator color={content} />}
        {!isLoading && icon && <Icon icon={icon} size={isSmall ? 16 : 20} color={content} />}
        <Text
          variant={isSmall ? 'detail' : 'body'}
          weight={isSmall && variant !== 'text' ? 'medium' : 'semibold'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  large: {
    minHeight: 54,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  small: {
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  text: { minHeight: 0, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
