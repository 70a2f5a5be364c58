import { upperFirst } from 'es-toolkit/string';
import type { ReactNode } from 'react';

import { ListRow } from '@/src/components/ui/list-row';
import { formatInstant } from '@/src/lib/time/format';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import type { PushLog } from '@/src/types/push';

function describeDelivery({ sentCount, failedCount }: PushLog): string {
  if (sentCount + failedCount === 0) return 'no result yet';
  return `${sentCount.toLocaleString('en')} sent, ${failedCount.toLocaleString('en')} failed`;
}

export function PushLogRow({ log, now }: { log: PushLog; now: Date }): ReactNode {
  const sentAt = upperFirst(formatInstant(log.sentAt, now, useDisplaySettings()));
  return (
    <ListRow
      icon="notifications-outline"
      title={log.title}
      detail={`${log.body}\n${sentAt} · ${describeDelivery(log)}`}
    />
  );
}
