import { MAX_COUNT, MAX_LENGTH } from '@/src/lib/limits';
import { validateDietaryTags } from '@/src/lib/menu/allergens';
import { truncateText } from '@/src/lib/text';
import type { Allergen } from '@/src/types/menu';

import { parseStateCell, type ItemState } from './cells/flag-cells';
import { parseAllergens, parseDietaryTags } from './cells/list-cells';
import { convertHtmlToText } from './cells/text-cells';
import { listCells, type ItemRow } from './item-rows';

/** A field is undefined if its cell is blank or unreadable, and an import then leaves it unchanged. */
export interface ItemDetails extends ItemState {
  categoryName?: string;
  description?: string;
  dietaryTags?: string[];
  allergens?: Allergen[];
  warnings: string[];
}

const MAX_QUOTED_LENGTH = 40;

export function quoteCell(cell: string): string {
  return `“${truncateText(cell, MAX_QUOTED_LENGTH)}”`;
}

function limitLength(
  label: string,
  text: string,
  maxLength: number,
  warnings: string[],
): string | undefined {
  if (text.length > maxLength) {
    warnings.push(`The ${label} is shortened to ${maxLength} characters.`);
  }
  return truncateText(text, maxLength) || undefined;
}

function parseState(row: ItemRow, warnings: string[]): ItemState {
  const states = (['available', 'shown', 'hidden'] as const).flatMap((role) =>
    listCells(row, role).map((cell) => {
      const state = parseStateCell(cell, role);
      if (!state) warnings.push(`${quoteCell(cell)} is neither Yes nor No, so it is ignored.`);
      return state;
    }),
  );
  return states.some((state) => state?.isHidden)
    ? { isHidden: true, available: false }
    : Object.assign({}, ...states);
}

function parseDietaryCells(
  row: ItemRow,
  warnings: string[],
): Pick<ItemDetails, 'dietaryTags' | 'allergens'> {
  const [tagsCell] = listCells(row, 'dietaryTags');
  const allTags = tagsCell ? parseDietaryTags(tagsCell) : undefined;
  const dietaryTags = allTags
    ?.filter((tag) => tag.length <= MAX_LENGTH.tag)
    .slice(0, MAX_COUNT.tags);
  if (dietaryTags?.length !== allTags?.length) {
    warnings.push(
      `Only ${MAX_COUNT.tags} dietary tags of up to ${MAX_LENGTH.tag} characters are kept.`,
    );
  }

  const [allergensCell] = listCells(row, 'allergens');
  const allergens = allergensCell ? parseAllergens(allergensCell) : undefined;
  if (allergensCell && !allergens) {
    warnings.push(
      `The allergens ${quoteCell(allergensCell)} are not understood, so they are left out.`,
    );
  }

  const contradiction = validateDietaryTags(dietaryTags ?? [], allergens ?? null);
  if (!contradiction) return { dietaryTags, allergens };
  warnings.push(`${contradiction}, so its tags and allergens are left out.`);
  return {};
}

/** Parses the optional cells of `row`, none of which can reject it. */
export function parseDetails(row: ItemRow): ItemDetails {
  const warnings: string[] = [];
  const description = convertHtmlToText(listCells(row, 'description')[0] ?? '');
  return {
    categoryName: limitLength('category', row.categoryName, MAX_LENGTH.categoryName, warnings),
    description: limitLength('description', description, MAX_LENGTH.itemDescription, warnings),
    ...parseDietaryCells(row, warnings),
    ...parseState(row, warnings),
    warnings,
  };
}
