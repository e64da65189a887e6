import { SPACING } from '@Constants/layout';
import { getToneColor } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  title?: string;
  tone?: 'accent' | 'warning' | 'danger' | 'success';
  icon?: IconSource;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** An inline notice with at most one action. */
export function Banner({
  message,
  title,
  tone = 'accent',
  icon = Info,
  action,
  style,
}: BannerProps): ReactElement {
  const color = getToneColor(useTheme(), tone);

  return (
    <Card tintColor={color} style={[styles.banner, style]}>
      <Icon icon={icon} color={color} />
      <View aria-live="polite" style={styles.texts}>
        {title ? <Text weight="semibold">{title}</Text> : null}
        <Text variant="detail">{message}</Text>
      </View>
      {action && (
        <Button
          variant="text"
          size="small"
          color={color}
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 0 },
  texts: { flex: 1, paddingVertical: SPACING.md },
  action: { maxWidth: '35%' },
});
