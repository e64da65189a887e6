import { SPACING } from '@Constants/layout';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface SplitLayoutProps {
  figure: ReactNode;
  /** Above the figure in portrait. */
  heading?: ReactNode;
  /** Below the figure in portrait. */
  children?: ReactNode;
  /** Centres the content vertically, with wider gaps. */
  isCentered?: boolean;
}

/** One column in portrait. In landscape the figure is on the left and everything else beside it. */
export function SplitLayout({
  figure,
  heading,
  children,
  isCentered,
}: SplitLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();

  if (isLandscape) {
    return (
      <View style={[styles.row, isCentered && styles.centeredRow]}>
        <View>{figure}</View>
        <View style={[styles.column, styles.fill]}>
          {heading}
          {children}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.column, isCentered && styles.centeredColumn]}>
      {heading}
      {figure}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xxxl },
  centeredRow: { flexGrow: 1, alignItems: 'center', paddingLeft: SPACING.xxxl },
  column: { gap: SPACING.md },
  centeredColumn: { flexGrow: 1, justifyContent: 'space-evenly' },
  fill: { flex: 1 },
});
