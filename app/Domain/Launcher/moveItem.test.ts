import { moveItem } from './moveItem';

describe('moveItem', () => {
  it.each([
    [0, 2, 'bca'],
    [2, 0, 'cab'],
    [0, -1, 'abc'],
    [2, 3, 'abc'],
  ])('moves index %s to index %s', (fromIndex, toIndex, expected) => {
    expect(moveItem([...'abc'], fromIndex, toIndex).join('')).toBe(expected);
  });
});
