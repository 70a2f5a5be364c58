import { formatCount } from '@/src/lib/text';
import { addLocalDays, countDaysBetween } from '@/src/lib/time/calendar';
import type { FollowerCount } from '@/src/types/restaurant';

const STORED_DAY_COUNT = 90;
const TREND_DAY_COUNT = 30;

export interface FollowerTrend {
  /** `x` and `y` run from 0 to 1, where 1 is the latest date and the highest count. */
  points: { x: number; y: number }[];
  /** For example "+12 in 30 days". */
  changeText: string;
}

/** Replaces any count of the same date, and keeps only the counts of the last `dayCount` dates. */
export function appendFollowerCount(
  counts: FollowerCount[],
  latestCount: FollowerCount,
  dayCount = STORED_DAY_COUNT,
): FollowerCount[] {
  const cutoffDate = addLocalDays(latestCount.date, -dayCount);
  return [
    ...counts.filter(({ date }) => date > cutoffDate && date < latestCount.date),
    latestCount,
  ];
}

/** Returns undefined until there are two dates and any follower. */
export function buildFollowerTrend(
  storedCounts: FollowerCount[],
  latestCount: FollowerCount,
): FollowerTrend | undefined {
  const entries = appendFollowerCount(storedCounts, latestCount, TREND_DAY_COUNT + 1);
  const [firstCount = latestCount] = entries;
  const counts = entries.map(({ count }) => count);
  const [minCount, maxCount] = [Math.min(...counts), Math.max(...counts)];
  const dayCount = countDaysBetween(firstCount.date, latestCount.date);
  if (dayCount === 0 || maxCount === 0) return undefined;

  const change = latestCount.count - firstCount.count;
  const changeText =
    change === 0
      ? 'No change'
      : `${change > 0 ? '+' : '−'}${Math.abs(change).toLocaleString('en')}`;
  return {
    points: entries.map(({ date, count }) => ({
      x: countDaysBetween(firstCount.date, date) / dayCount,
      y: maxCount === minCount ? 0.5 : (count - minCount) / (maxCount - minCount),
    })),
    changeText: `${changeText} in ${formatCount(dayCount, 'day')}`,
  };
}
