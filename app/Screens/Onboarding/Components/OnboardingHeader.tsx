import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { Logo } from '@Components/Logo';
import { Text } from '@Components/Text';
import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOnboardingProgress } from '../Hooks/useOnboardingProgress';

export function OnboardingHeader(): ReactElement {
  const { colors } = useTheme();
  const { stepIndex, moveStep, complete } = useOnboardingProgress();
  const isLandscape = useIsLandscape();

  return (
    <View style={[styles.header, !isLandscape && styles.tall]}>
      {stepIndex === 0 ? (
        <View style={styles.brand}>
          <Logo size={22} />
          <Text weight="semibold">Evenhour</Text>
        </View>
      ) : (
        <View style={styles.back}>
          <IconButton
            variant="plain"
            icon={ChevronLeft}
            label="Back"
            onPress={() => moveStep(-1)}
          />
        </View>
      )}
      <Button
        variant="text"
        color={colors.textSecondary}
        label="Skip"
        onPress={complete}
        style={styles.skip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
  },
  skip: { alignItems: 'flex-end' },
  tall: { minHeight: 60 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // Aligns the chevron, not its touch target, with the screen margin.
  back: { marginLeft: -SPACING.lg },
});
