import { DaySummary } from '@Components/Insights/DaySummary';
import { SwipeArea } from '@Components/SwipeArea';
import { addDays } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import { useToday } from '@Hooks/useClock';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayStrip } from './DayStrip';
import { LeftOvers } from './LeftOvers';
import { Timeline } from './Timeline';

interface DayViewProps {
  date: IsoDate;
  onDateChange(date: IsoDate): void;
}

export function DayView({ date, onDateChange }: DayViewProps): ReactElement {
  const today = useToday();
  const isLandscape = useIsLandscape();

  return (
    <View style={styles.view}>
      {!isLandscape && <DayStrip date={date} onDateChange={onDateChange} />}
      <DaySummary date={date} />
      {date === today && <LeftOvers today={today} />}
      <SwipeArea
        testID="day-swipe"
        onSwipe={(direction) => onDateChange(addDays(date, direction))}
        style={styles.view}
      >
        <Timeline key={date} date={date} />
      </SwipeArea>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
});
