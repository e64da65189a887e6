import { FakeDeviceClock } from '@dev/Fakes/FakeDeviceClock';
import { sumBy } from '@Domain/Common/collections';
import { buildInterval, minutes } from '@test/factories/usage';
import fc from 'fast-check';

import { buildUsageDays, getScreenTimeMs, isCompleteDay } from './usageDay';

function buildDays(intervals, clock = new FakeDeviceClock()) {
  const coveredRange = { startMs: intervals[0].startMs, endMs: intervals.at(-1).endMs };
  return buildUsageDays({ coveredRange, intervals, getLabel: () => null }, clock.toLocalTime);
}

function buildDaysForVisit(visit, timeZone = 'Europe/Berlin') {
  const clock = new FakeDeviceClock({ timeZone });
  return buildDays([buildInterval(clock, visit)], clock);
}

describe('buildUsageDays', () => {
  it('splits 23:50-00:20 into 10 and 20 minutes, with the open on the first date', () => {
    const days = buildDaysForVisit(['Video', '2027-01-11T23:50', 30]);

    expect(days.get('2027-01-11').apps).toMatchObject([
      { foregroundMs: minutes(10), openCount: 1 },
    ]);
    expect(days.get('2027-01-12').apps).toMatchObject([
      { foregroundMs: minutes(20), openCount: 0 },
    ]);
  });

  it.each(['Europe/Berlin', 'Asia/Kathmandu'])('splits at the local hours of %s', (timeZone) => {
    const days = buildDaysForVisit(['Video', '2027-01-12T09:45', 90], timeZone);

    expect(days.get('2027-01-12').hourlyMs.slice(8, 13)).toEqual([
      null,
      minutes(15),
      minutes(60),
      minutes(15),
      null,
    ]);
  });

  it.each([
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('gives %s, a DST day, %i hours and counts it as complete', (date, hourCount) => {
    const day = buildDaysForVisit(['Video', `${date}T00:00`, 30 * 60]).get(date);

    expect(getScreenTimeMs(day)).toBe(minutes(hourCount * 60));
    expect(isCompleteDay(day)).toBe(true);
  });

  it('sums short visits without rounding them', () => {
    const intervals = [0, 60_000, 120_000].map((startMs) => ({
      packageName: 'com.example.chat',
      startMs,
      endMs: startMs + 20_001,
      countsAsOpen: true,
    }));

    expect(getScreenTimeMs(buildDays(intervals).get('1970-01-01'))).toBe(60_003);
  });

  it('preserves the total, and gives no date more than its length', () => {
    const startArbitrary = fc.constantFrom(
      ['Europe/Berlin', '2027-03-27T20:00'],
      ['Europe/Berlin', '2027-10-30T20:00'],
      ['Australia/Lord_Howe', '2027-04-03T20:00'],
      ['America/Santiago', '2027-09-04T20:00'],
    );
    const durationsArbitrary = fc.array(fc.integer({ min: 1, max: minutes(600) }), {
      minLength: 1,
      maxLength: 8,
    });

    fc.assert(
      fc.property(startArbitrary, durationsArbitrary, ([timeZone, time], durationsMs) => {
        const clock = new FakeDeviceClock({ timeZone, time });
        const intervals = durationsMs.map((durationMs, index) => {
          const startMs = clock.getEpochMs() + sumBy(durationsMs.slice(0, index), Number);
          return { packageName: 'app', startMs, endMs: startMs + durationMs, countsAsOpen: true };
        });

        const days = buildDays(intervals, clock);

        expect(sumBy([...days.values()], getScreenTimeMs)).toBe(sumBy(durationsMs, Number));
        for (const [date, { apps }] of days) {
          const dayLengthMs = clock.toEpochMs(date, 1440) - clock.toEpochMs(date, 0);
          expect(apps[0].foregroundMs).toBeLessThanOrEqual(dayLengthMs);
        }
      }),
    );
  });
});
