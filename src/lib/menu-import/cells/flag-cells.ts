import { normalizeName, normalizeSearchText } from '@/src/lib/text';

/** A field is undefined if the cell does not state it. */
export interface ItemState {
  available?: boolean;
  isHidden?: boolean;
}

const TRUTHY_VALUES = ['yes', 'y', 'true', 't', '1', 'x', '✓', 'ja', 'si', 'oui', 'wahr'];
const FALSY_VALUES = ['no', 'n', 'false', 'f', '0', 'nein', 'non', 'falsch', 'unavailable'];
const STATES_BY_WORD: [string[], ItemState][] = [
  [['available', 'in stock'], { available: true }],
  [['sold out', 'out of stock'], { available: false }],
  [['active', 'visible', 'published'], { isHidden: false }],
  [['hidden', 'draft', 'inactive', 'archived', 'private'], { isHidden: true }],
];

/** Returns undefined if `cell` is neither of `TRUTHY_VALUES` nor of `FALSY_VALUES`. */
export function parseFlag(cell: string): boolean | undefined {
  const value = normalizeSearchText(cell);
  if (TRUTHY_VALUES.includes(value)) return true;
  return FALSY_VALUES.includes(value) ? false : undefined;
}

/** Returns undefined if `cell` is neither a flag nor one of the words in `STATES_BY_WORD`. */
export function parseStateCell(
  cell: string,
  role: 'available' | 'shown' | 'hidden',
): ItemState | undefined {
  const flag = parseFlag(cell);
  if (flag === undefined) {
    return STATES_BY_WORD.find(([words]) => words.includes(normalizeName(cell)))?.[1];
  }
  if (role === 'available') return { available: flag };
  return { isHidden: role === 'hidden' ? flag : !flag };
}
