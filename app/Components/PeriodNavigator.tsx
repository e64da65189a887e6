import { SPACING } from '@Constants/layout';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface PeriodNavigatorProps {
  title: string;
  /** Completes the buttons' labels, as in "Previous week". */
  periodName: string;
  onPrevious(): void;
  onNext(): void;
  isPreviousDisabled?: boolean;
  isNextDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PeriodNavigator({
  title,
  periodName,
  onPrevious,
  onNext,
  isPreviousDisabled,
  isNextDisabled,
  style,
}: PeriodNavigatorProps): ReactElement {
  return (
    <View style={[styles.navigator, style]}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={`Previous ${periodName}`}
        isDisabled={isPreviousDisabled}
        onPress={onPrevious}
      />
      <Text role="heading" aria-live="polite" weight="semibold" align="center" style={styles.title}>
        {title}
      </Text>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={`Next ${periodName}`}
        isDisabled={isNextDisabled}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the chevrons, not their touch targets, with the screen margin.
  navigator: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.md,
    marginVertical: -SPACING.xs,
  },
  title: { flex: 1 },
});
