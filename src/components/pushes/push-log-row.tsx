import { upperFirst } from 'es-toolkit/string';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { getEditorRoute } from '@/src/components/promotions/routes';
import { ListRow } from '@/src/components/ui/list-row';
import { summarizeDelivery } from '@/src/lib/pushes/describe-delivery';
import { formatInstant } from '@/src/lib/time/format';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import type { PushLog } from '@/src/types/push';

interface PushLogRowProps {
  log: PushLog;
  now: Date;
  /** This is set inside the promotion's own editor, where the row would only open the same screen. */
  isReadOnly?: boolean;
}

export function PushLogRow({ log, now, isReadOnly }: PushLogRowProps): ReactNode {
  const router = useRouter();
  const timeText = upperFirst(formatInstant(log.sentAt, now, useDisplaySettings()));

  return (
    <ListRow
      icon="notifications-outline"
      tone={log.status === 'rejected' ? 'error' : undefined}
      title={log.title}
      detail={`${log.body}\n${timeText} · ${summarizeDelivery(log, now)}`}
      onPress={
        isReadOnly ? undefined : () => router.navigate(getEditorRoute(log.sourceType, log.sourceId))
      }
    />
  );
}
