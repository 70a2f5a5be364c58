import { daysInYear, millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { startOfMinute } from 'date-fns/startOfMinute';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { inRange } from 'es-toolkit/math';

import { MAX_COUNT } from '@/src/lib/limits';
import { findNextStart } from '@/src/lib/promotions/happy-hour-schedule';
import { isPushable } from '@/src/lib/promotions/status';
import { addLocalDays } from '@/src/lib/time/calendar';
import { convertToInstant, convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { Option } from '@/src/types/display';
import type { Promotion } from '@/src/types/promotion';
import type { ScheduledPush, ScheduledPushFields } from '@/src/types/push';
import type { RestaurantCalendar } from '@/src/types/restaurant';
import type { Instant, LocalTime } from '@/src/types/time';

import { PUSH_QUOTA_WINDOW_MS } from './eligibility';

const QUIET_HOURS = { start: '22:00', end: '08:00' };
const MORNING_TIME = '09:00';
const FAILURE_NOTICE_MS = 3 * millisecondsInDay;
const EVENT_REMINDER_MS = 2 * millisecondsInHour;

export function isQuietTime(time: LocalTime): boolean {
  return time >= QUIET_HOURS.start || time < QUIET_HOURS.end;
}

export function isValidSendTime(sendAt: Instant, now: Date): boolean {
  return sendAt > now.getTime() && sendAt <= now.getTime() + daysInYear * millisecondsInDay;
}

/** Returns true if a push at `sendAt` would put too many into any one quota window. */
export function exceedsPushLimit(sendAt: Instant, otherInstants: Instant[]): boolean {
  const isInWindow = (instant: Instant, windowStartsAt: Instant): boolean =>
    inRange(instant - windowStartsAt, PUSH_QUOTA_WINDOW_MS);
  return [sendAt, ...otherInstants]
    .filter((windowStartsAt) => isInWindow(sendAt, windowStartsAt))
    .some(
      (windowStartsAt) =>
        otherInstants.filter((instant) => isInWindow(instant, windowStartsAt)).length >=
        MAX_COUNT.pushesPerDay,
    );
}

export function getNextMorning(now: Date, timeZone: string): Instant {
  const { date, time } = convertToLocalDateTime(now, timeZone);
  return convertToInstant(
    { date: addLocalDays(date, time < MORNING_TIME ? 0 : 1), time: MORNING_TIME },
    timeZone,
  );
}

/** An event cannot be pushed once it has started, so its suggestions are earlier than `startsAt`. */
function listStartSuggestions(
  promotion: Promotion,
  now: Date,
  calendar: RestaurantCalendar,
): Option<Instant>[] {
  if (promotion.kind === 'event') {
    return [
      { label: '2 hours before', value: promotion.startsAt - EVENT_REMINDER_MS },
      { label: 'A day before', value: promotion.startsAt - millisecondsInDay },
    ];
  }
  const startsAt =
    promotion.kind === 'offer' ? promotion.startsAt : findNextStart(promotion, now, calendar);
  return startsAt === undefined ? [] : [{ label: 'When it starts', value: startsAt }];
}

/** Lists future instants at which `promotion` can be pushed, the most relevant first. */
export function suggestSendTimes(
  promotion: Promotion,
  now: Date,
  calendar: RestaurantCalendar,
): Option<Instant>[] {
  const suggestions = [
    ...listStartSuggestions(promotion, now, calendar),
    { label: 'In the morning', value: getNextMorning(now, calendar.timeZone) },
    { label: 'In an hour', value: startOfMinute(now).getTime() + millisecondsInHour },
  ];
  return uniqBy(suggestions, ({ value }) => value).filter(
    ({ value }) => isValidSendTime(value, now) && isPushable(promotion, new Date(value)),
  );
}

export function listPendingPushes(scheduledPushes: ScheduledPush[]): ScheduledPush[] {
  return sortBy(
    scheduledPushes.filter(({ status }) => status === 'scheduled'),
    ['sendAt'],
  );
}

export function pickScheduledFields({
  title,
  body,
  sendAt,
}: ScheduledPushFields): ScheduledPushFields {
  return { title, body, sendAt };
}

export function listRecentFailures(scheduledPushes: ScheduledPush[], now: Date): ScheduledPush[] {
  return scheduledPushes.filter(
    ({ status, sendAt }) => status === 'failed' && now.getTime() - sendAt < FAILURE_NOTICE_MS,
  );
}
