import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** Follows the title on its baseline. */
  subtitle?: string;
  /** The trailing buttons. */
  children?: ReactNode;
}

/** The large, left-aligned header of a top-level screen. */
export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactElement {
  const isLandscape = useIsLandscape();

  return (
    <View style={[styles.header, isLandscape && styles.compact]}>
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    // An IconButton has 4 dp of touch target around its circle.
    paddingRight: SCREEN_MARGIN - SPACING.xs,
  },
  compact: { minHeight: 52 },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
