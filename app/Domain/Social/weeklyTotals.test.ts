import { addDays, getWeekday } from '@Domain/Time/isoDate';
import { buildFocusSession } from '@test/factories/social';
import fc from 'fast-check';

import { getWeeklyTotal, listRecentTotals, recordUploadedTotal } from './weeklyTotals';

const createReader = (minutesByDate) => (date) =>
  date in minutesByDate ? [buildFocusSession(minutesByDate[date])] : [];

test('splits Sunday and Monday into two weeks, across a year boundary', () => {
  const readSessions = createReader({ '2026-12-28': 10, '2027-01-03': 25, '2027-01-04': 50 });

  expect(listRecentTotals(readSessions, '2027-01-04')).toEqual([
    { weekStart: '2026-12-28', minutes: 35 },
    { weekStart: '2027-01-04', minutes: 50 },
  ]);
});

test('the week of any date starts on a Monday and counts that date once', () => {
  fc.assert(
    fc.property(fc.nat(4000), (dayCount) => {
      const date = addDays('2025-01-01', dayCount);
      const { weekStart, minutes } = getWeeklyTotal(createReader({ [date]: 25 }), date);
      expect([getWeekday(weekStart), minutes]).toEqual([1, 25]);
    }),
  );
});

test('recording an upload drops the weeks before last week', () => {
  const uploadedTotals = [
    { weekStart: '2026-12-28', minutes: 10 },
    { weekStart: '2027-01-04', minutes: 20 },
  ];

  expect(recordUploadedTotal(uploadedTotals, { weekStart: '2027-01-11', minutes: 30 })).toEqual([
    { weekStart: '2027-01-04', minutes: 20 },
    { weekStart: '2027-01-11', minutes: 30 },
  ]);
});
