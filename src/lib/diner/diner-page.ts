import { compact } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

import { indexAvailableItems } from '@/src/lib/menu/availability';
import { isRunning, listUpcomingPromotions } from '@/src/lib/promotions/agenda';
import { hasItemsToBuy } from '@/src/lib/promotions/item-links';
import { getPromotionImageUrl } from '@/src/lib/promotions/kinds';
import { createSuccessor, isRepeating } from '@/src/lib/promotions/recurrence';
import { getPromotionStatus, hasEnded } from '@/src/lib/promotions/status';
import {
  describeBenefit,
  describeSchedule,
  getPromotionHighlight,
  type PromotionHighlight,
  type SummaryContext,
} from '@/src/lib/promotions/summaries';
import {
  describePeriods,
  listDayPeriods,
  listOpenPeriods,
} from '@/src/lib/restaurant/opening-hours';
import {
  describeOpeningState,
  findSpecialHours,
  type OpeningState,
} from '@/src/lib/restaurant/opening-state';
import {
  describeSpecialHours,
  formatSpecialDates,
  listCurrentSpecialHours,
} from '@/src/lib/restaurant/special-hours';
import { formatCount } from '@/src/lib/text';
import { WEEKDAYS } from '@/src/lib/time/calendar';
import { getWeekdayName } from '@/src/lib/time/format';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { DisplaySettings } from '@/src/types/display';
import type { Menu } from '@/src/types/menu';
import type { Promotion } from '@/src/types/promotion';
import type { Restaurant } from '@/src/types/restaurant';

import { buildDinerMenu, type DinerCategory } from './diner-menu';
import { listContactLinks, type ContactLink } from './links';

export interface DinerPromotion {
  id: string;
  title: string;
  highlight: PromotionHighlight;
  imageUrl: string | null;
  benefit: string;
  scheduleText: string;
  /** These are the description and the conditions, where there are any. */
  details: string[];
}

export interface HoursRow {
  label: string;
  text: string;
}

/** The public page and the diner preview both render this, and add no rule of their own. */
export interface DinerPage extends Pick<
  Restaurant,
  'name' | 'description' | 'logoUrl' | 'coverUrl'
> {
  cuisineText: string;
  openingState: OpeningState;
  /** This is the note of today's special hours, or ''. */
  todayNote: string;
  contactLinks: ContactLink[];
  weeklyHours: HoursRow[];
  specialHours: HoursRow[];
  promotionSections: { title: string; promotions: DinerPromotion[] }[];
  categories: DinerCategory[];
}

export interface DinerRecords {
  restaurant: Restaurant;
  menu: Menu;
  promotions: Promotion[];
}

function listDetails(promotion: Promotion): string[] {
  if (promotion.kind === 'happyHour') return [];
  const conditions =
    promotion.kind === 'offer'
      ? promotion.terms
      : promotion.capacity && formatCount(promotion.capacity, 'place');
  return compact([promotion.description, conditions]);
}

function buildDinerPromotion(promotion: Promotion, summaryContext: SummaryContext): DinerPromotion {
  return {
    id: promotion.id,
    title: promotion.title,
    highlight: getPromotionHighlight(promotion, summaryContext.displaySettings),
    imageUrl: getPromotionImageUrl(promotion),
    benefit: describeBenefit(promotion, summaryContext),
    scheduleText:
      describeSchedule(promotion, summaryContext) + (isRepeating(promotion) ? ' · Weekly' : ''),
    details: listDetails(promotion),
  };
}

/** Replaces a repeating promotion that has ended by `now` with the week that follows it. */
function advanceToCurrentWeek(promotion: Promotion, now: Date, timeZone: string): Promotion {
  if (
    promotion.kind === 'happyHour' ||
    !['expired', 'ended'].includes(getPromotionStatus(promotion, now))
  ) {
    return promotion;
  }
  return createSuccessor(promotion, promotion.id, now, timeZone) ?? promotion;
}

function buildPromotionSections(
  { restaurant, menu, promotions }: DinerRecords,
  now: Date,
  displaySettings: DisplaySettings,
): DinerPage['promotionSections'] {
  const itemsById = indexAvailableItems(menu.items, now);
  const summaryContext = { now, displaySettings, itemsById, restaurantAddress: restaurant.address };
  const currentPromotions = promotions.filter((promotion) => hasItemsToBuy(promotion, itemsById));
  const promotionsByTitle = {
    'On now': currentPromotions.filter((promotion) => isRunning(promotion, now, restaurant)),
    'Coming up': listUpcomingPromotions(currentPromotions, now, restaurant).map(
      ({ promotion }) => promotion,
    ),
    Cancelled: currentPromotions.filter(
      (promotion) => promotion.status === 'cancelled' && !hasEnded(promotion, now),
    ),
  };
  return Object.entries(promotionsByTitle)
    .filter(([, records]) => records.length > 0)
    .map(([title, records]) => ({
      title,
      promotions: records.map((promotion) => buildDinerPromotion(promotion, summaryContext)),
    }));
}

export function buildDinerPage(
  records: DinerRecords,
  now: Date,
  displaySettings: DisplaySettings,
): DinerPage {
  const { restaurant, menu, promotions } = records;
  const today = convertToLocalDateTime(now, restaurant.timeZone).date;
  const openPeriods = listOpenPeriods(restaurant.openingHours);
  const currentPromotions = promotions.map((promotion) =>
    advanceToCurrentWeek(promotion, now, restaurant.timeZone),
  );

  return {
    ...pick(restaurant, ['name', 'description', 'logoUrl', 'coverUrl']),
    cuisineText: restaurant.cuisineTags.join(' · '),
    openingState: describeOpeningState(restaurant, now, displaySettings),
    todayNote: findSpecialHours(restaurant.specialHours, today)?.note ?? '',
    contactLinks: listContactLinks(restaurant),
    weeklyHours: WEEKDAYS.map((weekday) => ({
      label: getWeekdayName(weekday),
      text: describePeriods(listDayPeriods(openPeriods, weekday), displaySettings),
    })),
    specialHours: listCurrentSpecialHours(restaurant, now).map((entry) => ({
      label: formatSpecialDates(entry, today),
      text: describeSpecialHours(entry, displaySettings),
    })),
    promotionSections: buildPromotionSections(
      { ...records, promotions: currentPromotions },
      now,
      displaySettings,
    ),
    categories: buildDinerMenu(
      menu,
      currentPromotions.filter((promotion) => isRunning(promotion, now, restaurant)),
      now,
      displaySettings,
    ),
  };
}
