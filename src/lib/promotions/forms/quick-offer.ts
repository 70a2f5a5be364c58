import { millisecondsInHour } from 'date-fns/constants';
import { compact } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { MAX_LENGTH } from '@/src/lib/limits';
import { formatPrice } from '@/src/lib/money/format-price';
import { parsePrice } from '@/src/lib/money/parse-price';
import { findNextClosing } from '@/src/lib/restaurant/opening-state';
import { truncateText } from '@/src/lib/text';
import { listWeekDates } from '@/src/lib/time/calendar';
import { convertToInstant, convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { parseInteger } from '@/src/lib/validation';
import type { MoneySettings } from '@/src/types/display';
import type { RestaurantCalendar } from '@/src/types/restaurant';
import type { LocalDateTime } from '@/src/types/time';

import type { OfferFormValues } from './offer-form';

export const PERCENT_PRESETS = ['10', '20', '25', '50'];

export interface DurationPreset {
  label: string;
  titleSuffix: string;
  end: LocalDateTime;
}

/** Omits "Until closing" if `findNextClosing` finds no closing time after `start`. */
export function listDurationPresets(
  start: LocalDateTime,
  calendar: RestaurantCalendar,
): DurationPreset[] {
  const { timeZone } = calendar;
  const closing = findNextClosing(calendar, start);
  const sunday = listWeekDates(start.date).at(-1) ?? start.date;
  return compact([
    {
      label: '2 hours',
      titleSuffix: 'for 2 hours',
      end: convertToLocalDateTime(
        convertToInstant(start, timeZone) + 2 * millisecondsInHour,
        timeZone,
      ),
    },
    closing && { label: 'Until closing', titleSuffix: 'until closing', end: closing },
    { label: 'This week', titleSuffix: 'this week', end: { date: sunday, time: '23:59' } },
  ]);
}

function describeDiscountInput(
  { discountType, percent, amount, discountText }: OfferFormValues,
  moneySettings: MoneySettings,
): string {
  if (discountType === 'text') return discountText.trim();
  if (discountType === 'percent') {
    return parseInteger(percent) ? `${parseInteger(percent)}% off` : '';
  }
  const amountCents = parsePrice(amount, moneySettings.currency, moneySettings.locale);
  return amountCents ? `${formatPrice(amountCents, moneySettings)} off` : '';
}

/** For example "20% off until closing". The title is '' while there is no discount. */
export function suggestOfferTitle(
  values: OfferFormValues,
  calendar: RestaurantCalendar,
  moneySettings: MoneySettings,
): string {
  const discount = describeDiscountInput(values, moneySettings);
  const preset = listDurationPresets(values.start, calendar).find(({ end }) =>
    isEqual(end, values.end),
  );
  return truncateText(
    discount && preset ? `${discount} ${preset.titleSuffix}` : discount,
    MAX_LENGTH.promotionTitle,
  );
}
