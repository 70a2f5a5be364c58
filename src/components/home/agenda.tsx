import type { ReactNode } from 'react';

import { PromotionRow } from '@/src/components/promotions/promotion-row';
import { RowGroup } from '@/src/components/ui/row-group';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { isRunning, listUpcoming } from '@/src/lib/promotions/agenda';
import { describeEnd, type SummaryContext } from '@/src/lib/promotions/summaries';
import { formatInstant } from '@/src/lib/time/format';
import type { Promotion } from '@/src/types/promotion';

interface AgendaProps {
  promotions: Promotion[];
  context: SummaryContext;
  maxUpcomingCount?: number;
  Row?: typeof PromotionRow;
}

/** What is running at `context.now`, and what starts next. */
export function Agenda({
  promotions,
  context,
  maxUpcomingCount,
  Row = PromotionRow,
}: AgendaProps): ReactNode {
  const { now, display } = context;
  const running = promotions
    .filter((promotion) => isRunning(promotion, now, display.timeZone))
    .map((promotion) => ({ promotion, timing: describeEnd(promotion, context) }));
  const upcoming = listUpcoming(promotions, now, display.timeZone)
    .slice(0, maxUpcomingCount)
    .map(({ promotion, startsAt }) => ({
      promotion,
      timing: `Starts ${formatInstant(startsAt, now, display)}`,
    }));

  function renderSection(title: string, rows: typeof running): ReactNode {
    if (rows.length === 0) return null;
    return (
      <>
        <SectionHeading title={title} />
        <RowGroup>
          {rows.map((row) => (
            <Row key={row.promotion.id} {...row} context={context} />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <>
      {renderSection('Running now', running)}
      {renderSection('Coming up', upcoming)}
    </>
  );
}
