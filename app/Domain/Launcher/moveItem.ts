/** Returns a copy of `items` with one item moved. `toIndex` is clamped to the list. */
export function moveItem<T>(items: readonly T[], fromIndex: number, toIndex: number): T[] {
  const result = [...items];
  result.splice(Math.max(0, toIndex), 0, ...result.splice(fromIndex, 1));
  return result;
}
