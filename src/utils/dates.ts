const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Counts the local midnights between two moments: 0 on the same day, 1 for the day before. */
export function countDaysBetween(earlier: Date, later: Date): number {
  const getMidnight = (date: Date): number => new Date(date).setHours(0, 0, 0, 0);
  // Rounding absorbs the hour of a change to or from summer time.
  return Math.round((getMidnight(later) - getMidnight(earlier)) / MS_PER_DAY);
}
