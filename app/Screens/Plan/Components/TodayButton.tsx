import { Button } from '@Components/Button';
import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import type { DateRange } from '@Domain/Time/types';
import { useBottomClearance } from '@Hooks/useBottomClearance';
import { useToday } from '@Hooks/useClock';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface TodayButtonProps {
  shownRange: DateRange;
  onPress(): void;
}

/** Floats above the tab bar while today is outside `shownRange`. */
export function TodayButton({ shownRange, onPress }: TodayButtonProps): ReactElement | null {
  const today = useToday();
  const bottomClearance = useBottomClearance();

  if (shownRange.startDate <= today && today <= shownRange.endDate) {
    return null;
  }
  return (
    <Button
      size="small"
      icon={shownRange.endDate < today ? ArrowRight : ArrowLeft}
      label="Today"
      accessibilityLabel="Go to today"
      onPress={onPress}
      style={[styles.button, { bottom: bottomClearance - SPACING.xxxl }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SCREEN_MARGIN },
});
