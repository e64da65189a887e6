import fc from 'fast-check';
import * as v from 'valibot';

import { addDays, getDaysBetween, getWeekday, isoDateSchema, listDates } from './isoDate';

describe('isoDateSchema', () => {
  it.each(['2027-01-12', '2028-02-29'])('accepts %s', (text) => {
    expect(v.is(isoDateSchema, text)).toBe(true);
  });

  it.each(['2027-02-29', '2027-13-01', '2027-1-2', '2027-01-12T10:00', ''])(
    'rejects "%s"',
    (text) => {
      expect(v.is(isoDateSchema, text)).toBe(false);
    },
  );
});

describe('addDays', () => {
  it('crosses a year boundary', () => {
    expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
  });

  it('is the inverse of getDaysBetween', () => {
    fc.assert(
      fc.property(fc.integer({ min: -30_000, max: 30_000 }), (dayCount) => {
        expect(getDaysBetween('2027-01-12', addDays('2027-01-12', dayCount))).toBe(dayCount);
      }),
    );
  });
});

describe('getWeekday', () => {
  it.each([
    ['2027-01-10', 0],
    ['2027-01-12', 2],
    ['1969-12-20', 6],
  ])('maps %s to %i', (date, expectedWeekday) => {
    expect(getWeekday(date)).toBe(expectedWeekday);
  });
});

describe('listDates', () => {
  it('includes both ends of the range', () => {
    const dates = listDates({ startDate: '2028-02-28', endDate: '2028-03-01' });

    expect(dates).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  });
});
