import { pick } from 'es-toolkit/object';

import { AVAILABILITY_FIELD_NAMES } from '@/src/lib/menu/availability';
import { areFieldsEqual } from '@/src/lib/records/conflicts';
import type { MenuItem, NewMenuItem } from '@/src/types/menu';

/** The owner can turn each kind of change to stored items on or off. */
const FIELD_NAMES_BY_CHANGE_KIND = {
  price: ['priceCents'],
  category: ['categoryId'],
  description: ['description'],
  dietary: ['dietaryTags', 'allergens'],
  availability: AVAILABILITY_FIELD_NAMES,
} satisfies Record<string, (keyof MenuItem)[]>;

export type FieldChangeKind = keyof typeof FIELD_NAMES_BY_CHANGE_KIND;
export type ChangeKind = FieldChangeKind | 'newItem';

const FIELD_CHANGE_KINDS = Object.keys(FIELD_NAMES_BY_CHANGE_KIND) as FieldChangeKind[];

/** `availability` is off, because a sheet is usually older than the sold-out switches. */
export const DEFAULT_CHANGE_KINDS: ChangeKind[] = [
  'newItem',
  'price',
  'category',
  'description',
  'dietary',
];

export function listChangeKinds(storedItem: MenuItem | undefined, item: NewMenuItem): ChangeKind[] {
  if (!storedItem) return ['newItem'];
  return FIELD_CHANGE_KINDS.filter(
    (kind) => !areFieldsEqual(storedItem, item, FIELD_NAMES_BY_CHANGE_KIND[kind]),
  );
}

/** Returns `item` with the stored values of every kind of change that is not in `enabledKinds`. */
export function revertDisabledChanges(
  item: NewMenuItem,
  storedItem: MenuItem,
  enabledKinds: ChangeKind[],
): NewMenuItem {
  const fieldNames = FIELD_CHANGE_KINDS.filter((kind) => !enabledKinds.includes(kind)).flatMap(
    (kind) => FIELD_NAMES_BY_CHANGE_KIND[kind],
  );
  return { ...item, ...pick(storedItem, fieldNames) };
}
