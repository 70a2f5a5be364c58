import { MAX_LENGTH } from '@/src/lib/limits';
import { describeBenefit, type SummaryContext } from '@/src/lib/promotions/summaries';
import { truncateText } from '@/src/lib/text';
import { describeWeeklyTimes, formatAbsoluteDate, formatTime } from '@/src/lib/time/format';
import { convertToLocalDateTime, convertToLocalRange } from '@/src/lib/time/zoned-time';
import type { Promotion, RestaurantEvent } from '@/src/types/promotion';
import type { PushMessage, PushRequest } from '@/src/types/push';
import type { Restaurant } from '@/src/types/restaurant';
import type { LocalDateTime } from '@/src/types/time';

/** A longer name would leave no room in `MAX_LENGTH.pushBody` for the discount. */
const MAX_RESTAURANT_NAME_LENGTH = 50;

/** Uses absolute dates, because a push can be read on a later day. */
function describeDates(promotion: Promotion, { displaySettings, now }: SummaryContext): string {
  const today = convertToLocalDateTime(now, displaySettings.timeZone).date;
  if (promotion.kind === 'happyHour') {
    const startText =
      promotion.validFrom > today ? `, from ${formatAbsoluteDate(promotion.validFrom, today)}` : '';
    return `, ${describeWeeklyTimes(promotion, displaySettings).replace('Every', 'every')}${startText}`;
  }

  const { start, end } = convertToLocalRange(promotion, displaySettings.timeZone);
  const formatDateTime = ({ date, time }: LocalDateTime): string =>
    `${formatAbsoluteDate(date, today)}, ${formatTime(time, displaySettings)}`;
  if (promotion.startsAt <= now.getTime()) return ` until ${formatDateTime(end)}`;
  if (start.date === end.date) {
    return ` on ${formatDateTime(start)}–${formatTime(end.time, displaySettings)}`;
  }
  return ` from ${formatDateTime(start)} until ${formatDateTime(end)}`;
}

/** For example "20% off Hummus at Cedar Grill until Tue 12 Jan, 22:00." */
export function createDefaultMessage(
  promotion: Promotion,
  restaurant: Pick<Restaurant, 'name' | 'address'>,
  summaryContext: SummaryContext,
): PushMessage {
  const name = truncateText(restaurant.name, MAX_RESTAURANT_NAME_LENGTH);
  const datesText = describeDates(promotion, summaryContext);
  const joinBody = (text: string, suffix: string): string =>
    truncateText(text, MAX_LENGTH.pushBody - suffix.length) + suffix;

  const title = truncateText(promotion.title, MAX_LENGTH.pushTitle);
  if (promotion.kind !== 'event') {
    return {
      title,
      body: joinBody(
        describeBenefit(promotion, summaryContext).replace(/[.!]+$/, ''),
        ` at ${name}${datesText}.`,
      ),
    };
  }
  const invitation =
    promotion.venue === restaurant.address
      ? `Join us at ${name}`
      : `Join ${name} at ${promotion.venue}`;
  return { title, body: joinBody(invitation, `${datesText}.`) };
}

/** The `requestId` is derived from the event, so that followers are told once, from whichever device. */
export function createCancellationRequest(
  event: RestaurantEvent,
  restaurantName: string,
  now: Date,
  timeZone: string,
): PushRequest {
  const date = formatAbsoluteDate(
    convertToLocalDateTime(event.startsAt, timeZone).date,
    convertToLocalDateTime(now, timeZone).date,
  );
  return {
    requestId: `cancel-${event.id}`,
    sourceType: event.kind,
    sourceId: event.id,
    title: truncateText(`Cancelled: ${event.title}`, MAX_LENGTH.pushTitle),
    body: `${restaurantName} has had to cancel this event on ${date}. We are sorry.`,
  };
}
