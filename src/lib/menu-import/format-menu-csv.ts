import Papa from 'papaparse';

import { formatAllergens } from '@/src/lib/menu/allergens';
import { getDishName } from '@/src/lib/menu/dishes';
import { buildMenuSections } from '@/src/lib/menu/sections';
import { formatPriceInput } from '@/src/lib/money/format-price';
import type { MoneySettings } from '@/src/types/display';
import type { Menu } from '@/src/types/menu';

import { escapeHtmlLikeText, FORMULA_PATTERN } from './cells/text-cells';

const HEADER = [
  'Category',
  'Name',
  'Size',
  'Price',
  'Description',
  'Dietary tags',
  'Allergens',
  'Available',
  'Hidden',
];

export function formatMenuCsv(menu: Menu, moneySettings: MoneySettings): string {
  const rows = buildMenuSections(menu).flatMap(({ category, dishes }) =>
    dishes
      .flatMap(({ items }) => items)
      .map((item) => [
        category.name,
        getDishName(item),
        item.variant?.label ?? '',
        formatPriceInput(item.priceCents, moneySettings),
        escapeHtmlLikeText(item.description),
        item.dietaryTags.join(', '),
        item.allergens ? formatAllergens(item.allergens) : '',
        item.available ? 'Yes' : 'No',
        item.isHidden ? 'Yes' : 'No',
      ]),
  );
  const csv = Papa.unparse([HEADER, ...rows], { escapeFormulae: FORMULA_PATTERN, quotes: true });
  // Excel reads a file as UTF-8 only if it starts with a byte order mark.
  return Papa.BYTE_ORDER_MARK + csv;
}
