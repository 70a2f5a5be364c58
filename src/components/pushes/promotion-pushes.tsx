import type { ReactNode } from 'react';

import { RowGroup } from '@/src/components/ui/row-group';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { usePromotionLogs, useScheduledPushes } from '@/src/hooks/queries/pushes';

import { PushLogRow } from './push-log-row';
import { ScheduledPushRow } from './scheduled-push-row';

export function PromotionPushes({
  promotionId,
  now,
}: {
  promotionId: string;
  now: Date;
}): ReactNode {
  const scheduledPushes = (useScheduledPushes() ?? []).filter(
    ({ sourceId }) => sourceId === promotionId,
  );
  const logs = usePromotionLogs(promotionId) ?? [];
  if (scheduledPushes.length + logs.length === 0) return null;

  return (
    <>
      <SectionHeading title="Its pushes" />
      <RowGroup>
        {scheduledPushes.map((push) => (
          <ScheduledPushRow key={push.id} push={push} now={now} />
        ))}
        {logs.map((log) => (
          <PushLogRow key={log.id} log={log} now={now} isReadOnly />
        ))}
      </RowGroup>
    </>
  );
}
