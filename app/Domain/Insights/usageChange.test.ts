import { buildUsageDay } from '@test/factories/usage';

import { getChangePercent } from './usageChange';

const NOW = { date: '2027-01-12', minute: 10 * 60 + 30 };

const createReader = (daysByDate) => (date) => (date in daysByDate ? [daysByDate[date]] : []);
const createRange = (startDate, endDate = startDate) => ({ startDate, endDate });

function compareDays(day, previousDay, now = NOW) {
  const readDays = createReader({ '2027-01-12': day, '2027-01-11': previousDay });
  return getChangePercent(readDays, createRange('2027-01-12'), createRange('2027-01-11'), now);
}

describe('getChangePercent', () => {
  it('compares two whole days', () => {
    const now = { date: '2027-01-13', minute: 0 };

    expect(compareDays(buildUsageDay({ 9: 39 }), buildUsageDay({ 20: 50 }), now)).toBe(-22);
  });

  it('compares today with yesterday up to the same time', () => {
    const yesterday = buildUsageDay({ 9: 10, 10: 20, 20: 60 });

    expect(compareDays(buildUsageDay({ 9: 30 }, 11), yesterday)).toBe(50);
  });

  it('leaves out the hours that the previous day lacks', () => {
    expect(compareDays(buildUsageDay({ 7: 20, 9: 60 }, 11), buildUsageDay({ 7: 20 }, 8))).toBe(0);
  });

  it('returns null when less than half of the period can be compared', () => {
    expect(compareDays(buildUsageDay({ 1: 20 }, 11), buildUsageDay({ 1: 40 }, 3))).toBeNull();
  });

  it('returns null when the previous period has under 10 minutes', () => {
    expect(compareDays(buildUsageDay({ 9: 30 }, 11), buildUsageDay({ 9: 9 }))).toBeNull();
  });

  it('compares a week in progress with the same weekdays', () => {
    const readDays = createReader({
      '2027-01-04': buildUsageDay({ 9: 40 }),
      '2027-01-09': buildUsageDay({ 9: 60 }),
      '2027-01-11': buildUsageDay({ 9: 30 }),
    });
    const range = createRange('2027-01-11', '2027-01-17');

    expect(getChangePercent(readDays, range, createRange('2027-01-04', '2027-01-10'), NOW)).toBe(
      -25,
    );
  });

  it('leaves out the days that a shorter previous month lacks', () => {
    const readDays = createReader({
      '2026-02-01': buildUsageDay({ 9: 20 }),
      '2026-03-01': buildUsageDay({ 9: 30 }),
      '2026-03-29': buildUsageDay({ 9: 60 }),
    });
    const range = createRange('2026-03-01', '2026-03-31');

    expect(getChangePercent(readDays, range, createRange('2026-02-01', '2026-02-28'), NOW)).toBe(
      50,
    );
  });
});
