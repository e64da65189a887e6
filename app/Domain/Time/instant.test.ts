import { getRemainingMs } from './instant';

const deadline = { epochMs: 1_000_000, elapsedMs: 9000, bootCount: 1 };

describe('getRemainingMs', () => {
  it('ignores the wall clock within one boot', () => {
    expect(getRemainingMs(deadline, { epochMs: 5_000_000, elapsedMs: 4000, bootCount: 1 })).toBe(
      5000,
    );
  });

  it('uses the wall clock after a reboot', () => {
    expect(getRemainingMs(deadline, { epochMs: 998_000, elapsedMs: 10, bootCount: 2 })).toBe(2000);
  });

  it('returns 0 after the deadline', () => {
    expect(getRemainingMs(deadline, { epochMs: 0, elapsedMs: 9001, bootCount: 1 })).toBe(0);
  });
});
