import { addDays, getWeekday, listDates } from '@Domain/Time/isoDate';
import { getMonthRange } from '@Domain/Time/period';
import fc from 'fast-check';

import { buildMonthGrid, listMonthStarts } from './monthGrid';

const dateArbitrary = fc.nat(4000).map((dayCount) => addDays('2020-01-01', dayCount));

describe('buildMonthGrid', () => {
  it.each([
    [1, 4],
    [0, 5],
  ])('with first weekday %i, gives February 2027 %i rows', (firstWeekday, rowCount) => {
    expect(buildMonthGrid('2027-02-10', firstWeekday)).toHaveLength(rowCount);
  });

  it('holds each date of the month once, in order', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.nat(6), (date, firstWeekday) => {
        const dates = buildMonthGrid(date, firstWeekday).flat().filter(Boolean);

        expect(dates).toEqual(listDates(getMonthRange(date)));
      }),
    );
  });

  it('puts a date in the column of its weekday', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.nat(6), (date, firstWeekday) => {
        const week = buildMonthGrid(date, firstWeekday).find((row) => row.includes(date));

        expect((week.indexOf(date) + firstWeekday) % 7).toBe(getWeekday(date));
      }),
    );
  });
});

describe('listMonthStarts', () => {
  it('ends in December of the same year', () => {
    expect(listMonthStarts('2028-02-29').at(-1)).toBe('2028-12-01');
  });
});
