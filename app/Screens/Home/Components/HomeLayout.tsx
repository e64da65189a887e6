import { SPACING } from '@Constants/layout';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HomeMetrics } from '../homeMetrics';

interface HomeLayoutProps {
  metrics: HomeMetrics;
  /** Moves the clock and the pins up into the part that the settings sheet leaves in view. */
  isPreviewing: boolean;
  clock: ReactNode;
  statusLines: ReactNode;
  pins: ReactNode;
}

/** One column in portrait. In landscape the pins are beside the clock. */
export function HomeLayout({
  metrics,
  isPreviewing,
  clock,
  statusLines,
  pins,
}: HomeLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  const getGapStyle = (gap: number): { paddingTop: number } => ({
    paddingTop: isPreviewing ? Math.min(gap, SPACING.sm) : gap,
  });

  return (
    <View style={[styles.content, isLandscape && (isPreviewing ? styles.topRow : styles.row)]}>
      <View style={isLandscape ? styles.headerColumn : getGapStyle(metrics.topGap)}>
        {clock}
        {!isPreviewing && statusLines}
      </View>
      <View style={isLandscape ? styles.pinColumn : getGapStyle(metrics.pinGap)}>{pins}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACING.xxxl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxl },
  topRow: { flexDirection: 'row', gap: SPACING.xxl },
  headerColumn: { flex: 2 },
  pinColumn: { flex: 3 },
});
