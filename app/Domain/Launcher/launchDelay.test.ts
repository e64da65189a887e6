import { findDelaySeconds, setDelaySeconds } from './launchDelay';

describe('setDelaySeconds', () => {
  it.each([3, 30, null])('replaces the delay with %s', (seconds) => {
    const delays = setDelaySeconds([{ packageName: 'a', seconds: 10 }], 'a', seconds);

    expect(findDelaySeconds(delays, 'a')).toBe(seconds);
  });

  it.each([2, 31, 4.5])('rejects %s seconds', (seconds) => {
    expect(() => setDelaySeconds([], 'a', seconds)).toThrow('Invalid');
  });
});
