import type { ReactNode } from 'react';

import { Typography } from '@/src/components/ui/typography';
import { useNow } from '@/src/hooks/use-now';
import { formatTimeZone } from '@/src/lib/time/format';
import { matchesDeviceClock } from '@/src/lib/time/zoned-time';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';

/** Names the restaurant's zone, but only if the phone's clock shows another time. */
export function TimeZoneNote(): ReactNode {
  const { timeZone } = useDisplaySettings();
  const now = useNow();
  if (matchesDeviceClock(timeZone, now)) return null;
  return <Typography variant="detail">{`Times are in ${formatTimeZone(timeZone)}.`}</Typography>;
}
