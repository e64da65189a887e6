import { formatTimeInWords } from './formatTimeInWords';

describe('formatTimeInWords', () => {
  it.each([
    [0, 'It’s midnight'],
    [5, 'Five past midnight'],
    [540, 'It’s nine o’clock'],
    [612, 'Ten past ten'],
    [630, 'Half past ten'],
    [635, 'Twenty-five to eleven'],
    [705, 'Quarter to noon'],
    [795, 'Quarter past one'],
    [1439, 'It’s midnight'],
  ])('formats minute %s as "%s"', (minute, expected) => {
    expect(formatTimeInWords(minute)).toBe(expected);
  });
});
