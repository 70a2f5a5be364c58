import { compact, groupBy, partition, sortBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { MAX_LENGTH } from '@/src/lib/limits';
import { formatAllergens } from '@/src/lib/menu/allergens';
import { getDietaryTagLabel } from '@/src/lib/menu/dietary-tags';
import { truncateText } from '@/src/lib/text';
import type { MenuCategory, NewMenuItem } from '@/src/types/menu';

import type { RowError } from './imported-dishes';
import type { SkippedRow } from './item-rows';
import { listChangeKinds, type ChangeKind } from './plan/change-kinds';
import type { ImportPlan, PlannedItem } from './plan/import-plan';

export interface PreviewEntry {
  key: string;
  title: string;
  detail?: string;
  errorMessage?: string;
  warningMessage?: string;
  priceCents?: number;
  previousPriceCents?: number;
  /** The owner can expand the entry to see every field of this item. */
  item?: NewMenuItem;
}

export interface PreviewSection {
  key: 'errors' | 'warnings' | 'changed' | 'new' | 'unchanged' | 'skipped';
  title: string;
  data: PreviewEntry[];
}

const CHANGE_LABELS: Partial<Record<ChangeKind, string>> = {
  category: 'moved here',
  description: 'new description',
  dietary: 'new allergens or tags',
  availability: 'new availability',
};

export function getOutcome({ item, storedItem }: PlannedItem): 'new' | 'changed' | 'unchanged' {
  if (!storedItem) return 'new';
  return listChangeKinds(storedItem, item).length > 0 || !isEqual(storedItem.variant, item.variant)
    ? 'changed'
    : 'unchanged';
}

function listWarnings({ item, storedItem, importedItem }: PlannedItem): string[] {
  // A till exports a price of 0 for an item whose price is entered at each sale.
  const priceWarnings =
    item.priceCents === 0 && storedItem?.priceCents !== 0 ? ['Its price is zero.'] : [];
  return [...priceWarnings, ...(importedItem?.warnings ?? [])];
}

function formatRowTitle({ rowNumber, name }: RowError | SkippedRow): string {
  return compact([`Row ${rowNumber}`, truncateText(name, MAX_LENGTH.itemName)]).join(': ');
}

/** Lists the label and the text of each field that the row of an entry does not show. */
export function listItemDetails(item: NewMenuItem): [string, string][] {
  const visibleState = item.available ? 'Available' : 'Sold out';
  return [
    ['Description', item.description || 'None'],
    ['Allergens', formatAllergens(item.allergens)],
    ['Dietary tags', item.dietaryTags.map(getDietaryTagLabel).join(', ') || 'None'],
    ['Availability', item.isHidden ? 'Hidden' : visibleState],
  ];
}

export function buildPreviewSections(
  plan: ImportPlan,
  skippedRows: SkippedRow[],
  categories: MenuCategory[],
): PreviewSection[] {
  const categoryNames = new Map(
    [...categories, ...plan.change.newCategories].map(({ id, name }) => [id, name]),
  );

  function createItemEntry(plannedItem: PlannedItem): PreviewEntry {
    const { item, storedItem, importedItem } = plannedItem;
    const details = [
      categoryNames.get(item.categoryId),
      !storedItem && importedItem?.isCategoryCopied && 'category copied from the row above',
      !storedItem && item.isHidden && 'hidden',
      ...listChangeKinds(storedItem, item).map((kind) => CHANGE_LABELS[kind]),
    ];
    return {
      key: item.id,
      title: item.name,
      detail: compact(details).join(' · '),
      warningMessage: listWarnings(plannedItem).join(' ') || undefined,
      priceCents: item.priceCents,
      previousPriceCents: storedItem?.priceCents,
      item,
    };
  }

  const [duplicateRows, blockingErrors] = partition(
    plan.rowErrors,
    ({ isDuplicate }) => isDuplicate === true,
  );
  const itemsBySection = groupBy(plan.plannedItems, (plannedItem) =>
    listWarnings(plannedItem).length > 0 ? 'warnings' : getOutcome(plannedItem),
  );
  const omittedRows = sortBy(
    [...skippedRows, ...duplicateRows.map((row) => ({ ...row, reason: row.message }))],
    ['rowNumber'],
  );
  const listEntries = (key: keyof typeof itemsBySection): PreviewEntry[] =>
    itemsBySection[key]?.map(createItemEntry) ?? [];

  const sections: PreviewSection[] = [
    {
      key: 'errors',
      title: 'Won’t be imported',
      data: blockingErrors.map((row, index) => ({
        key: String(index),
        title: formatRowTitle(row),
        errorMessage: row.message,
      })),
    },
    { key: 'warnings', title: 'Worth checking', data: listEntries('warnings') },
    { key: 'changed', title: 'Changed', data: listEntries('changed') },
    { key: 'new', title: 'New', data: listEntries('new') },
    { key: 'unchanged', title: 'Unchanged', data: listEntries('unchanged') },
    {
      key: 'skipped',
      title: 'Skipped rows',
      data: omittedRows.map((row, index) => ({
        key: String(index),
        title: formatRowTitle(row),
        detail: row.reason,
      })),
    },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
