import { getSwipeDirection } from './getSwipeDirection';

const createRelease = (overrides) => ({
  translationX: 0,
  translationY: 0,
  velocityX: 0,
  velocityY: 0,
  ...overrides,
});

describe('getSwipeDirection', () => {
  it.each([
    [{ translationY: -120, translationX: 70 }, 'up'],
    [{ translationY: 120 }, 'down'],
    [{ translationX: 120, translationY: -70 }, 'right'],
    [{ translationX: -120 }, 'left'],
  ])('reads the translation %j as %s', (overrides, expected) => {
    expect(getSwipeDirection(createRelease(overrides))).toBe(expected);
  });

  it('accepts a short drag that is released at speed', () => {
    expect(getSwipeDirection(createRelease({ translationY: -20, velocityY: -900 }))).toBe('up');
  });

  it('ignores a short, slow drag', () => {
    expect(getSwipeDirection(createRelease({ translationY: -30 }))).toBeNull();
  });
});
