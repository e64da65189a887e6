import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/RuntimeContext';
import { getYear } from '@Domain/Time/isoDate';
import { useToday } from '@Hooks/useClock';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { FieldProps } from './fieldProps';

const MIN_CELL_WIDTH = 140;

export function WhenField({ input, color, onChange }: FieldProps): ReactElement {
  const { dateTimePicker } = useServices();
  const formatter = useTimeFormatter();
  const { date, startMinute } = input;
  const isThisYear = getYear(date) === getYear(useToday());
  const dateText = isThisYear
    ? formatter.formatDate(date, 'short')
    : formatter.formatDateWithYear(date);
  const timeText = formatter.formatTime(startMinute);
  const cellStyle = [styles.cell, { minWidth: MIN_CELL_WIDTH * useWindowDimensions().fontScale }];

  async function pickDate(): Promise<void> {
    onChange({ date: (await dateTimePicker.pickDate(date)) ?? date });
  }

  async function pickStart(): Promise<void> {
    onChange({ startMinute: (await dateTimePicker.pickTime(startMinute)) ?? startMinute });
  }

  return (
    <>
      <SectionHeader title="When" />
      <View style={styles.row}>
        <ListGroup style={cellStyle}>
          <ListRow
            icon={Calendar}
            iconColor={color}
            title={dateText}
            aria-label={`Date, ${dateText}`}
            trailing={null}
            onPress={pickDate}
          />
        </ListGroup>
        <ListGroup style={cellStyle}>
          <ListRow
            icon={Clock}
            iconColor={color}
            title={timeText}
            aria-label={`Start, ${timeText}`}
            trailing={null}
            onPress={pickStart}
          />
        </ListGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flex: 1, justifyContent: 'center' },
});
