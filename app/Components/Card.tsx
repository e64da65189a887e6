import { RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  /** A theme colour whose tint replaces the surface colour. */
  tintColor?: string;
}

export function Card({ tintColor, style, ...viewProps }: CardProps): ReactElement {
  const { colors, getTint } = useTheme();
  const backgroundColor = tintColor ? getTint(tintColor) : colors.surface;
  return <View {...viewProps} style={[styles.card, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card },
});
