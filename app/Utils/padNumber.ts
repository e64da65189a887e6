/** "05" or "12". */
export function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}
