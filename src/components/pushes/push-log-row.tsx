import { upperFirst } from 'es-toolkit/string';
import type { ReactNode } from 'react';

import { ListRow } from '@/src/components/ui/list-row';
import { summarizeDelivery } from '@/src/lib/pushes/describe-delivery';
import { formatInstant } from '@/src/lib/time/format';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import type { PushLog } from '@/src/types/push';

export function PushLogRow({ log, now }: { log: PushLog; now: Date }): ReactNode {
  const sentAt = upperFirst(formatInstant(log.sentAt, now, useDisplaySettings()));
  return (
    <ListRow
      icon="notifications-outline"
      title={log.title}
      detail={`${log.body}\n${sentAt} · ${summarizeDelivery(log, now)}`}
    />
  );
}
