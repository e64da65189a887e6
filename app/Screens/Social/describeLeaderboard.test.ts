import { createTimeFormatter } from '@Utils/createTimeFormatter';

import { describeStanding, describeUpdateTime } from './describeLeaderboard';

const buildEntry = (userId, rank, minutes) => ({ userId, displayName: userId, rank, minutes });

test.each([
  ['2nd of 2 · 25m behind first', [buildEntry('a', 1, 225), buildEntry('self', 2, 200)]],
  ['1st of 2 · 1h 10m ahead', [buildEntry('self', 1, 200), buildEntry('a', 2, 130)]],
  ['Joint 1st of 2', [buildEntry('a', 1, 50), buildEntry('self', 1, 50)]],
  ['Nobody else is sharing yet', [buildEntry('self', 1, 50), buildEntry('a', null, null)]],
  [null, [buildEntry('a', 1, 50), buildEntry('self', null, null)]],
])('describes a standing as %p', (expected, entries) => {
  expect(describeStanding(entries, 'self')).toBe(expected);
});

test.each([
  [3, '3rd'],
  [11, '11th'],
  [13, '13th'],
  [22, '22nd'],
])('writes rank %i as %s', (rank, expected) => {
  expect(describeStanding([buildEntry('a', 1, 50), buildEntry('self', rank, 5)], 'self')).toContain(
    expected,
  );
});

test.each([
  ['2027-01-12', 612, 'Updated just now'],
  ['2027-01-12', 580, 'Updated at 09:40'],
  ['2027-01-11', 612, 'Updated Mon 11 Jan at 10:12'],
])('describes an update on %s at minute %i as %p', (date, minute, expected) => {
  const formatter = createTimeFormatter({
    languageTag: 'en-GB',
    uses24HourClock: true,
    firstWeekday: 1,
  });

  expect(describeUpdateTime({ date, minute }, { date: '2027-01-12', minute: 612 }, formatter)).toBe(
    expected,
  );
});
