import { getContrastRatio } from './getContrastRatio';

describe('getContrastRatio', () => {
  it.each([
    ['#000000', '#FFFFFF', 21],
    ['#FFFFFF', '#767676', 4.54],
    ['#0000FF', '#FFFFFF', 8.59],
    ['#405DF0', '#405DF0', 1],
  ])('of %s and %s is %s', (first, second, expectedRatio) => {
    expect(getContrastRatio(first, second)).toBeCloseTo(expectedRatio, 2);
  });
});
