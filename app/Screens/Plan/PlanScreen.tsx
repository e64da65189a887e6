import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SettingsButton } from '@Components/SettingsButton';
import { TabHeader } from '@Components/TabHeader';
import { VoiceCaptureButton } from '@Components/Voice/VoiceCaptureButton';
import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/RuntimeContext';
import { getPeriodRange, type PeriodUnit } from '@Domain/Time/period';
import type { IsoDate } from '@Domain/Time/types';
import { useToday } from '@Hooks/useClock';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import { useRouteParams } from '@Hooks/useRouteParams';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthView } from './Calendar/MonthView';
import { WeekView } from './Calendar/WeekView';
import { YearView } from './Calendar/YearView';
import { DayView } from './Components/DayView';
import { TodayButton } from './Components/TodayButton';
import { getDayTitle } from './getDayTitle';
import { SharePlanButton } from './Sharing/SharePlanButton';

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

export function PlanScreen(): ReactElement {
  const navigation = useNavigation<NavigationProp<ReactNavigation.ScreenParamList, 'Plan'>>();
  const { dateTimePicker } = useServices();
  const formatter = useTimeFormatter();
  const isLandscape = useIsLandscape();
  const today = useToday();
  const date = useRouteParams<'Plan'>()?.date ?? today;
  const [view, setView] = useState<PeriodUnit>('day');

  // Today is stored as no date, so that the screen follows the clock past midnight.
  function showDate(nextDate: IsoDate): void {
    navigation.setParams({ date: nextDate === today ? undefined : nextDate });
  }

  async function pickDate(): Promise<void> {
    showDate((await dateTimePicker.pickDate(date)) ?? date);
  }

  function openDay(day: IsoDate): void {
    showDate(day);
    setView('day');
  }

  const periodProps = { date, onDateChange: showDate, onOpenDay: openDay };
  const viewControls = (
    <View style={[styles.controls, isLandscape ? styles.inHeader : styles.belowHeader]}>
      <SegmentedControl
        label="Planner view"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      <IconButton icon={CalendarSearch} label="Go to a date" onPress={pickDate} />
    </View>
  );

  return (
    <Screen
      header={
        <TabHeader {...(view === 'day' ? getDayTitle(date, today, formatter) : { title: 'Plan' })}>
          {isLandscape && viewControls}
          <VoiceCaptureButton date={date} />
          <SharePlanButton date={date} />
          <SettingsButton />
        </TabHeader>
      }
    >
      {!isLandscape && viewControls}
      {view === 'day' && <DayView date={date} onDateChange={showDate} />}
      {view === 'week' && <WeekView {...periodProps} />}
      {view === 'month' && <MonthView {...periodProps} />}
      {view === 'year' && <YearView {...periodProps} />}
      <TodayButton
        shownRange={getPeriodRange(view, date, formatter.firstWeekday)}
        onPress={() => showDate(today)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  belowHeader: {
    marginTop: -SPACING.xs,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN - SPACING.xs,
  },
  inHeader: { width: 300 },
  views: { flex: 1 },
});
