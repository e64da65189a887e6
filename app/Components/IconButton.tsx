import { RADIUS, SPACING } from '@Constants/layout';
import type { Tone } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 9;

interface IconButtonProps {
  icon: IconSource;
  /** The accessibility label. */
  label: string;
  onPress(): void;
  /** `filled` is for the background, `raised` for a card, and `plain` has no circle. */
  variant?: 'filled' | 'raised' | 'plain';
  tone?: Tone;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A 40 dp circle in a 48 dp target, so adjacent buttons need no gap. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  tone,
  badgeCount = 0,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const fills = { filled: colors.surface, raised: colors.surfaceRaised, plain: 'transparent' };

  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.circle, { backgroundColor: fills[variant] }]}>
        <Icon icon={icon} tone={tone} size={variant === 'plain' ? 24 : 20} />
      </View>
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text variant="caption" weight="semibold" tone="onAccent" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});
