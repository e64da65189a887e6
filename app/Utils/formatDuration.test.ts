import { formatCountdown, formatMinutes } from './formatDuration';

describe('formatMinutes', () => {
  it.each([
    [0, '0m'],
    [45, '45m'],
    [59.6, '1h'],
    [245, '4h 05m'],
  ])('formats %d minutes as %s', (minuteCount, expectedText) => {
    expect(formatMinutes(minuteCount)).toBe(expectedText);
  });
});

describe('formatCountdown', () => {
  it.each([
    [0, '0:00'],
    [1, '0:01'],
    [1_104_000, '18:24'],
    [7_200_000, '120:00'],
  ])('formats %i ms as %s', (remainingMs, expectedText) => {
    expect(formatCountdown(remainingMs)).toBe(expectedText);
  });
});
