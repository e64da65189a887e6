import { SPACING } from '@Constants/layout';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HomeMetrics } from '../homeMetrics';

interface HomeLayoutProps {
  metrics: HomeMetrics;
  clock: ReactNode;
  statusLines: ReactNode;
  pins: ReactNode;
}

/** One column in portrait. In landscape the pins are beside the clock. */
export function HomeLayout({ metrics, clock, statusLines, pins }: HomeLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();

  return (
    <View style={[styles.content, isLandscape && styles.row]}>
      <View style={isLandscape ? styles.headerColumn : { paddingTop: metrics.topGap }}>
        {clock}
        {statusLines}
      </View>
      <View style={isLandscape ? styles.pinColumn : { paddingTop: metrics.pinGap }}>{pins}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACING.xxxl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxl },
  headerColumn: { flex: 2 },
  pinColumn: { flex: 3 },
});
