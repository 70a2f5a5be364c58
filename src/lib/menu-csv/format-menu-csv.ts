import Papa from 'papaparse';

import { buildMenuSections } from '@/src/lib/menu/sections';
import { formatPriceInput } from '@/src/lib/money/format-price';
import type { MoneySettings } from '@/src/types/display';
import type { Menu } from '@/src/types/menu';

import { FORMULA_PATTERN } from './formula-escape';

const HEADER = ['Category', 'Name', 'Description', 'Price', 'Dietary tags', 'Available'];

export function formatMenuCsv(menu: Menu, moneySettings: MoneySettings): string {
  const rows = buildMenuSections(menu).flatMap(({ category, items }) =>
    items.map((item) => [
      category.name,
      item.name,
      item.description,
      formatPriceInput(item.priceCents, moneySettings),
      item.dietaryTags.join(', '),
      item.available ? 'Yes' : 'No',
    ]),
  );
  const csv = Papa.unparse([HEADER, ...rows], { escapeFormulae: FORMULA_PATTERN, quotes: true });
  // Excel reads a file as UTF-8 only if it starts with a byte order mark.
  return Papa.BYTE_ORDER_MARK + csv;
}
