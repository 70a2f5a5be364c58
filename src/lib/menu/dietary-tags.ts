import { normalizeName } from '@/src/lib/text';
import type { Option } from '@/src/types/display';

/** An import can store tags that are not among these. */
export const DIETARY_TAGS: Option[] = [
  { value: 'vegetarian', label: 'Vegetarian' },
  { value: 'vegan', label: 'Vegan' },
  { value: 'gluten-free', label: 'Gluten-free' },
  { value: 'dairy-free', label: 'Dairy-free' },
  { value: 'contains-nuts', label: 'Contains nuts' },
  { value: 'halal', label: 'Halal' },
  { value: 'kosher', label: 'Kosher' },
  { value: 'spicy', label: 'Spicy' },
];

/** Reads a list such as "Vegan; gluten free" into stored values. */
export function parseDietaryTags(text: string): string[] {
  if (/^(n\/?a|none|\p{Pd}+)$/iu.test(text)) return [];
  const tags = text.split(/[,;|/]/).map((tag) => normalizeName(tag).replaceAll(' ', '-'));
  return [...new Set(tags)].filter((tag) => tag !== '');
}

export function getDietaryTagLabel(tag: string): string {
  return DIETARY_TAGS.find(({ value }) => value === tag)?.label ?? tag;
}
