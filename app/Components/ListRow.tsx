import { SPACING } from '@Constants/layout';
import type { Tone } from '@Constants/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked'
> {
  title: string;
  subtitle?: string;
  /** The current value, at the end of the row. */
  value?: string;
  /** Colours the title and the icon, as for a destructive action. */
  tone?: Tone;
  icon?: IconSource;
  iconColor?: string;
  /** Drawn before the title, such as a CategoryDot or an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. Not interactive. */
  trailing?: ReactNode;
  /** A control of its own, such as a Switch, beside the pressable part of the row. */
  control?: ReactNode;
  /** Drawn below the subtitle, such as a ProgressBar. */
  children?: ReactNode;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  tone,
  icon,
  iconColor,
  leading,
  trailing,
  control,
  children,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined && !control;
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone ?? 'accent'} color={iconColor} />}
      {leading}
      <View style={styles.texts}>
        <Text weight="medium" tone={tone} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.extra}>{children}</View> : null}
      </View>
      {value ? (
        <Text tone="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron ? <Icon icon={ChevronRight} /> : trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View {...accessibilityProps} style={styles.content}>
          {content}
        </View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
  extra: { paddingTop: SPACING.sm },
  value: { maxWidth: '50%' },
});
