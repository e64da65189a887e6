import { SPACING } from '@Constants/layout';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** An empty, error or permission-missing state, centred in the space that is left. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  style,
}: EmptyStateProps): ReactElement {
  const isLandscape = useIsLandscape();

  return (
    <View style={[styles.container, isLandscape && styles.row, style]}>
      <Illustration name={illustration} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center" style={styles.message}>
            {message}
          </Text>
        ) : null}
        {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  row: { flexDirection: 'row', gap: SPACING.xxxl, paddingVertical: SPACING.sm },
  texts: { maxWidth: '100%', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  message: { maxWidth: 320 },
  action: { minWidth: 180, marginTop: SPACING.md },
});
