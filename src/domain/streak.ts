import { addDays } from './calendar-date';

/** Counts the consecutive `activeDates` that end today or yesterday. Order and duplicates do not matter. */
export function calculateStreak(activeDates: readonly string[], today: string): number {
  const dates = [...new Set(activeDates)]
    .filter((date) => date <= today)
    .sort()
    .reverse();
  const lastDate = dates[0] === today ? today : addDays(today, -1);

  // dates[index] is `index` days before lastDate exactly while index is inside the streak, so binary search finds its end.
  let low = 0;
  let high = dates.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (dates[middle] === addDays(lastDate, -middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}
