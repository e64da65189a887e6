import { findDelaySeconds, isDelayWeakened, setDelaySeconds } from './launchDelay';

describe('setDelaySeconds', () => {
  it.each([3, 30, null])('replaces the delay with %s', (seconds) => {
    const delays = setDelaySeconds([{ packageName: 'a', seconds: 10 }], 'a', seconds);

    expect(findDelaySeconds(delays, 'a')).toBe(seconds);
  });

  it.each([2, 31, 4.5])('rejects %s seconds', (seconds) => {
    expect(() => setDelaySeconds([], 'a', seconds)).toThrow('Invalid');
  });
});

describe('isDelayWeakened', () => {
  it.each([
    [10, null, true],
    [10, 5, true],
    [10, 10, false],
    [10, 20, false],
    [null, 3, false],
  ])('from %s to %s seconds is %s', (oldSeconds, newSeconds, expected) => {
    expect(isDelayWeakened(oldSeconds, newSeconds)).toBe(expected);
  });
});
