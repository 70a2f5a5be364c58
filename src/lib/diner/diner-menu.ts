import { partition, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { formatAllergens } from '@/src/lib/menu/allergens';
import { isAvailableAt } from '@/src/lib/menu/availability';
import { getDietaryTagLabel } from '@/src/lib/menu/dietary-tags';
import { buildMenuSections, type MenuSection } from '@/src/lib/menu/sections';
import { formatPrice } from '@/src/lib/money/format-price';
import { calculateEffectivePrice } from '@/src/lib/promotions/pricing';
import { describeWeeklyTimes } from '@/src/lib/time/format';
import { isWithinSchedule } from '@/src/lib/time/weekly-window';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { DisplaySettings } from '@/src/types/display';
import type { Allergen, Dish, Menu } from '@/src/types/menu';
import type { Promotion } from '@/src/types/promotion';

export interface DinerPrice {
  /** This is '' for a dish without sizes. */
  sizeLabel: string;
  price: string;
  /** This is the normal price while a promotion lowers it, and otherwise null. */
  normalPrice: string | null;
}

export interface DinerDish {
  id: string;
  name: string;
  description: string;
  imageUrl: string | null;
  dietaryLabels: string[];
  /** This is '' if no dish of the menu states its allergens, because `ALLERGEN_ADVICE` covers that. */
  allergenText: string;
  prices: DinerPrice[];
  promotionTitles: string[];
}

export interface DinerCategory {
  id: string;
  name: string;
  /** This is '' if the category is always served. */
  servingText: string;
  isServed: boolean;
  dishes: DinerDish[];
}

export const ALLERGEN_ADVICE = 'If you have an allergy, please ask our staff before you order.';

function describeAllergens(allergens: Allergen[] | null): string {
  return allergens === null
    ? 'Allergens not stated: ask staff'
    : `Allergens: ${formatAllergens(allergens).toLowerCase()}`;
}

/** Builds the menu that diners see at `now`, with the categories that are being served first. */
export function buildDinerMenu(
  { categories, items }: Menu,
  runningPromotions: Promotion[],
  now: Date,
  displaySettings: DisplaySettings,
): DinerCategory[] {
  const availableItems = items.filter((item) => isAvailableAt(item, now));
  const statesAllergens = availableItems.some(({ allergens }) => allergens !== null);
  const localNow = convertToLocalDateTime(now, displaySettings.timeZone);

  // A menu repeats few prices, and `Intl.NumberFormat` is the slowest step for each dish.
  const formatMenuPrice = memoize((priceCents: number) => formatPrice(priceCents, displaySettings));

  function buildDish({ id, name, items: sizes }: Dish): DinerDish {
    const [{ description, imageUrl, dietaryTags, allergens }] = sizes;
    const pricedSizes = sizes.map((item) => ({
      item,
      ...calculateEffectivePrice(item, runningPromotions),
    }));
    return {
      id,
      name,
      description,
      imageUrl,
      dietaryLabels: dietaryTags.map(getDietaryTagLabel),
      allergenText: statesAllergens ? describeAllergens(allergens) : '',
      prices: pricedSizes.map(({ item, priceCents, promotion }) => ({
        sizeLabel: item.variant?.label ?? '',
        price: formatMenuPrice(priceCents),
        normalPrice: promotion && formatMenuPrice(item.priceCents),
      })),
      promotionTitles: uniq(pricedSizes.flatMap(({ promotion }) => promotion?.title ?? [])),
    };
  }

  function buildCategory({
    category: { id, name, servingHours },
    dishes,
  }: MenuSection): DinerCategory {
    const isServed = servingHours === null || isWithinSchedule(servingHours, localNow);
    const servingText = servingHours
      ? `${isServed ? 'Served now' : 'Not served now'} · ${describeWeeklyTimes(servingHours, displaySettings)}`
      : '';
    return { id, name, servingText, isServed, dishes: dishes.map(buildDish) };
  }

  const dinerCategories = buildMenuSections({ categories, items: availableItems }).map(
    buildCategory,
  );
  return partition(dinerCategories, ({ isServed }) => isServed).flat();
}
