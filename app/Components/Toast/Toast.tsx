import { Button } from '@Components/Button';
import { Icon } from '@Components/Icon';
import { Text } from '@Components/Text';
import { RADIUS, SPACING } from '@Constants/layout';
import { ThemeScope, useTheme } from '@Contexts/ThemeContext';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

interface ToastProps extends ToastOptions {
  message: string;
}

/** Drawn in the opposite theme, so that it stands out from cards and sheets. */
export function Toast({ message, isError = false, action }: ToastProps): ReactElement {
  const { scheme, colors } = useTheme();

  return (
    <ThemeScope scheme={scheme === 'dark' ? 'light' : 'dark'}>
      <View style={[styles.toast, { backgroundColor: colors.text }]}>
        {isError && <Icon icon={CircleAlert} tone="danger" />}
        <Text variant="detail" weight="medium" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="text"
            size="small"
            label={action.label}
            onPress={action.onPress}
            style={styles.action}
          />
        )}
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: '0 4px 16px #00000040',
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
  action: { maxWidth: '40%' },
});
