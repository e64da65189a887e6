import { SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The line between two rows, inset to their padding. */
export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: SPACING.lg },
});
