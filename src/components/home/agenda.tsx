import type { ReactNode } from 'react';

import { PromotionRow } from '@/src/components/promotions/promotion-row';
import { RowGroup } from '@/src/components/ui/row-group';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { isRunning, listUpcomingPromotions } from '@/src/lib/promotions/agenda';
import { describeEnd, type SummaryContext } from '@/src/lib/promotions/summaries';
import { formatInstant } from '@/src/lib/time/format';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import type { Promotion } from '@/src/types/promotion';

interface AgendaProps {
  promotions: Promotion[];
  summaryContext: SummaryContext;
  maxUpcomingCount?: number;
  Row?: typeof PromotionRow;
}

/** Lists the promotions that are running at `summaryContext.now`, and then the upcoming ones. */
export function Agenda({
  promotions,
  summaryContext,
  maxUpcomingCount,
  Row = PromotionRow,
}: AgendaProps): ReactNode {
  const { now, displaySettings } = summaryContext;
  const restaurant = useRestaurant();
  const runningRows = promotions
    .filter((promotion) => isRunning(promotion, now, restaurant))
    .map((promotion) => ({ promotion, scheduleLabel: describeEnd(promotion, summaryContext) }));
  const upcomingRows = listUpcomingPromotions(promotions, now, restaurant)
    .slice(0, maxUpcomingCount)
    .map(({ promotion, startsAt }) => ({
      promotion,
      scheduleLabel: `Starts ${formatInstant(startsAt, now, displaySettings)}`,
    }));

  function renderSection(title: string, rows: typeof runningRows): ReactNode {
    if (rows.length === 0) return null;
    return (
      <>
        <SectionHeading title={title} />
        <RowGroup>
          {rows.map((row) => (
            <Row key={row.promotion.id} {...row} summaryContext={summaryContext} />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <>
      {renderSection('Running now', runningRows)}
      {renderSection('Coming up', upcomingRows)}
    </>
  );
}
