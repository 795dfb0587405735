/** The middle value, or the lower of the two in the middle, so it is always one that occurred. 0 for none. */
export function medianOf(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[(values.length - 1) >> 1] ?? 0;
}
