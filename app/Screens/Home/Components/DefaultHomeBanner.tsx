import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { MIN_TOUCH_TARGET, RADIUS, SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useRequestPermission } from '@Hooks/Permissions/useRequestPermission';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export const BANNER_HEIGHT = MIN_TOUCH_TARGET;

export function DefaultHomeBanner(): ReactElement {
  const requestPermission = useRequestPermission();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label="Set as home app"
      onPress={() => requestPermission('home')}
      style={styles.target}
    >
      <View style={[styles.banner, { backgroundColor: colors.surface }]}>
        <Text
          variant="detail"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={styles.message}
        >
          Evenhour isn’t your home app
        </Text>
        <Text variant="detail" weight="semibold" tone="accent" maxFontSizeMultiplier={1.15}>
          Set it
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: BANNER_HEIGHT, maxWidth: 420, paddingHorizontal: SCREEN_MARGIN },
  banner: {
    height: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
  },
  message: { flex: 1 },
});
