import { buildUsageDay, minutes } from '@test/factories/usage';

import { summarizePeriod } from './periodUsage';

const WEEK = { startDate: '2027-01-11', endDate: '2027-01-17' };

function summarizeWeek(daysByDate, distractions = []) {
  const readDays = (date) => (date in daysByDate ? [daysByDate[date]] : []);
  return summarizePeriod({ readDays, readDistractions: () => distractions }, WEEK, '2027-01-15');
}

describe('summarizePeriod', () => {
  it('returns null without data', () => {
    expect(summarizeWeek({})).toBeNull();
  });

  it('averages the complete days, without gaps, partial days or today', () => {
    const usage = summarizeWeek({
      '2027-01-11': buildUsageDay({ 9: 60 }),
      '2027-01-13': buildUsageDay({ 9: 20 }),
      '2027-01-14': buildUsageDay({ 9: 1 }, 10),
      '2027-01-15': buildUsageDay({ 9: 2 }),
    });

    expect(usage).toMatchObject({ dailyAverageMs: minutes(40), screenTimeMs: minutes(83) });
  });

  it('averages the partial days when no day is complete', () => {
    const usage = summarizeWeek({ '2027-01-15': buildUsageDay({ 9: 12 }, 10) });

    expect(usage.dailyAverageMs).toBe(minutes(12));
  });

  it('ignores a date after today, which a wrong clock can leave', () => {
    expect(summarizeWeek({ '2027-01-16': buildUsageDay({ 9: 12 }) })).toBeNull();
  });

  it('never reports more distraction than screen time', () => {
    const distraction = { packageName: 'video', startMs: 0, endMs: minutes(30), minute: 0 };

    const usage = summarizeWeek({ '2027-01-11': buildUsageDay({ 9: 12 }) }, [distraction]);

    expect(usage.distractionMs).toBe(minutes(12));
  });
});
