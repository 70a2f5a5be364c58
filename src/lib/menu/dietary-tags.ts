import { upperFirst } from 'es-toolkit/string';

/** A stored item can also have `contains-nuts` or a tag from an import. */
export const DIETARY_TAGS = [
  'vegetarian',
  'vegan',
  'gluten-free',
  'dairy-free',
  'halal',
  'kosher',
  'spicy',
];

export function getDietaryTagLabel(tag: string): string {
  return tag === 'contains-nuts' ? 'Contains nuts' : upperFirst(tag);
}
