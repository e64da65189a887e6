import { getIsoWeek, getPeriodRange, listWeekdays, shiftPeriod } from './period';

describe('getPeriodRange', () => {
  it.each([
    ['day', 1, '2027-01-12', '2027-01-12'],
    ['week', 1, '2027-01-11', '2027-01-17'],
    ['week', 0, '2027-01-10', '2027-01-16'],
    ['week', 6, '2027-01-09', '2027-01-15'],
    ['month', 1, '2027-01-01', '2027-01-31'],
    ['year', 1, '2027-01-01', '2027-12-31'],
  ])('returns the %s with firstWeekday %i', (unit, firstWeekday, startDate, endDate) => {
    expect(getPeriodRange(unit, '2027-01-12', firstWeekday)).toEqual({ startDate, endDate });
  });
});

describe('shiftPeriod', () => {
  it('does not skip February when shifting from 31 January', () => {
    expect(shiftPeriod('month', '2027-01-31', 1)).toBe('2027-02-01');
  });

  it('keeps the weekday when shifting by a week', () => {
    expect(shiftPeriod('week', '2027-01-05', -1)).toBe('2026-12-29');
  });
});

describe('getIsoWeek', () => {
  it.each([
    ['2027-01-12', 2027, 2],
    ['2027-01-03', 2026, 53],
    ['2024-12-30', 2025, 1],
  ])('puts %s in %i, week %i', (date, year, week) => {
    expect(getIsoWeek(date)).toEqual({ year, week });
  });
});

describe('listWeekdays', () => {
  it('starts at firstWeekday', () => {
    expect(listWeekdays(1)).toEqual([1, 2, 3, 4, 5, 6, 0]);
  });
});
