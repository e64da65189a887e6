import { SPACING } from '@Constants/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Text at the end of the line, such as "Ends 12:15". */
  detail?: string;
  action?: { label: string; onPress(): void };
}

/** The label of a group or field. Its margins assume a parent with a 12 dp gap. */
export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, action && styles.withAction]}>
      <Text role="heading" variant="detail" weight="medium" tone="secondary" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="detail" weight="medium" tone="secondary">
          {detail}
        </Text>
      ) : null}
      {action && (
        <Button variant="text" size="small" label={action.label} onPress={action.onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  // The button's touch target already supplies the vertical spacing.
  withAction: { marginTop: -SPACING.sm, marginBottom: -SPACING.lg },
  title: { flex: 1 },
});
