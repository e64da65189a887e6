import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface InviteCodeCardProps {
  label: string;
  code: string;
  onShare(): void;
  /** Omitted when the user may not replace the code. */
  onReplace?(): void;
}

export function InviteCodeCard({
  label,
  code,
  onShare,
  onReplace,
}: InviteCodeCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="detail" tone="secondary">
        {label}
      </Text>
      <Text variant="figure" selectable aria-label={[...code].join(' ')} style={styles.code}>
        {code}
      </Text>
      <View style={styles.actions}>
        <Button size="small" icon={Share2} label="Share code" onPress={onShare} />
        {onReplace && (
          <Button
            size="small"
            variant="secondary"
            icon={RefreshCw}
            label="Replace code"
            onPress={onReplace}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.md },
  code: { letterSpacing: 5 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
