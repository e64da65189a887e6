import { formatYearTitle } from './describeCalendar';

describe('formatYearTitle', () => {
  it.each([
    [59, '2026'],
    [26_545, '2026 · 442h of focus'],
  ])('with %i focus minutes is "%s"', (focusMinutes, expectedTitle) => {
    expect(formatYearTitle('2026-03-01', focusMinutes)).toBe(expectedTitle);
  });
});
