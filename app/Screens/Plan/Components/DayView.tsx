import { Button } from '@Components/Button';
import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { addDays } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import { useBottomClearance } from '@Hooks/useBottomClearance';
import { useToday } from '@Hooks/useClock';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayStrip } from './DayStrip';
import { LeftOvers } from './LeftOvers';
import { SwipeArea } from './SwipeArea';
import { Timeline } from './Timeline';

interface DayViewProps {
  date: IsoDate;
  onDateChange(date: IsoDate): void;
}

export function DayView({ date, onDateChange }: DayViewProps): ReactElement {
  const today = useToday();
  const isLandscape = useIsLandscape();
  const bottomClearance = useBottomClearance();

  return (
    <View style={styles.view}>
      {!isLandscape && <DayStrip date={date} onDateChange={onDateChange} />}
      {date === today && <LeftOvers today={today} />}
      <SwipeArea
        testID="day-swipe"
        onSwipe={(direction) => onDateChange(addDays(date, direction))}
        style={styles.view}
      >
        <Timeline key={date} date={date} />
      </SwipeArea>
      {date !== today && (
        <Button
          size="small"
          icon={date < today ? ArrowRight : ArrowLeft}
          label="Today"
          accessibilityLabel="Go to today"
          onPress={() => onDateChange(today)}
          style={[styles.todayButton, { bottom: bottomClearance - SPACING.xxxl }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  todayButton: { position: 'absolute', right: SCREEN_MARGIN },
});
