import { createTimeFormatter } from './createTimeFormatter';

const british = createTimeFormatter({
  languageTag: 'en-GB',
  uses24HourClock: true,
  firstWeekday: 1,
});
const american = createTimeFormatter({
  languageTag: 'en-US',
  uses24HourClock: false,
  firstWeekday: 0,
});

describe('formatTime', () => {
  it('pads the hour on a 24-hour clock', () => {
    expect(british.formatTime(545)).toBe('09:05');
  });

  it.each([
    [0, '12:00 am'],
    [720, '12:00 pm'],
    [1439, '11:59 pm'],
    [1440, '12:00 am'],
  ])('formats minute %i as %s on a 12-hour clock', (minute, expectedText) => {
    expect(american.formatTime(minute)).toBe(expectedText);
  });
});

describe('formatTimeRange', () => {
  it('states a shared day period once', () => {
    expect(american.formatTimeRange(540, 630)).toBe('9:00 – 10:30 am');
  });

  it('states both day periods when they differ', () => {
    expect(american.formatTimeRange(660, 735)).toBe('11:00 am – 12:15 pm');
  });
});

describe('formatDate', () => {
  it('puts the day first in the United Kingdom', () => {
    expect(british.formatDate('2027-01-12', 'long')).toBe('Tuesday, 12 January');
  });

  it('puts the month first in the United States', () => {
    expect(american.formatDate('2027-01-12', 'short')).toBe('Tue, Jan 12');
  });
});

describe('formatDateRange', () => {
  it('states a shared month once', () => {
    const text = british.formatDateRange({ startDate: '2027-01-11', endDate: '2027-01-17' });

    expect(text).toBe('11 – 17 January');
  });

  it('states both months when they differ', () => {
    const text = british.formatDateRange({ startDate: '2026-12-28', endDate: '2027-01-03' });

    expect(text).toBe('28 Dec – 3 Jan');
  });
});
