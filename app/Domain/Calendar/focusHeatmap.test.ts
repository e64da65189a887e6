import { getHeatLevel, summarizeFocus } from './focusHeatmap';

const MINUTES_BY_DATE = new Map([
  ['2027-01-01', 0],
  ['2027-01-02', 25],
  ['2027-02-01', 50],
]);

describe('getHeatLevel', () => {
  it.each([
    [0, 0],
    [1, 1],
    [59, 1],
    [60, 2],
    [120, 3],
    [179, 3],
    [180, 4],
    [900, 4],
  ])('gives %i minutes level %i', (minutes, level) => {
    expect(getHeatLevel(minutes)).toBe(level);
  });
});

describe('summarizeFocus', () => {
  it('totals the days that have focus and finds the best', () => {
    expect(summarizeFocus(MINUTES_BY_DATE)).toEqual({
      totalMinutes: 75,
      focusDayCount: 2,
      bestDay: { date: '2027-02-01', minutes: 50 },
    });
  });

  it('has no best day when the given dates have no focus', () => {
    expect(summarizeFocus(MINUTES_BY_DATE, ['2027-01-01']).bestDay).toBeNull();
  });
});
