import { Card } from '@Components/Card';
import { ProgressBar } from '@Components/ProgressBar';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface FigureCardProps {
  title: string;
  figure: string;
  caption: string;
  bar?: { progress: number; color: string };
}

export function FigureCard({ title, figure, caption, bar }: FigureCardProps): ReactElement {
  return (
    <Card accessible aria-label={`${title}: ${figure}, ${caption}`} style={styles.card}>
      <Text variant="detail" tone="secondary">
        {title}
      </Text>
      <Text variant="heading">{figure}</Text>
      {bar && <ProgressBar {...bar} style={styles.bar} />}
      <Text variant="caption" tone="secondary">
        {caption}
      </Text>
    </Card>
  );
}

export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  card: { flex: 1, gap: 2 },
  bar: { marginVertical: SPACING.xs },
});
