import { Icon, type IconSource } from '@Components/Icon';
import { Text } from '@Components/Text';
import { RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface StepHeadingProps {
  icon: IconSource;
  title: string;
  message: string;
}

export function StepHeading({ icon, title, message }: StepHeadingProps): ReactElement {
  const { colors, getTint } = useTheme();
  const isLandscape = useIsLandscape();

  return (
    <View aria-live="polite" style={styles.heading}>
      {!isLandscape && (
        <View style={[styles.badge, { backgroundColor: getTint(colors.accentText) }]}>
          <Icon icon={icon} size={26} tone="accent" />
        </View>
      )}
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="secondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, marginBottom: SPACING.sm },
  badge: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
