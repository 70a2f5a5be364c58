import { groupBy } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';

import { normalizeSearchText } from '@/src/lib/text';

import { parseFlag } from './cells/flag-cells';
import { HEADER_NAMES, SIZE_NAMES } from './header-names';
import type { SheetRow } from './sheet';

export type ColumnRole = keyof typeof HEADER_NAMES | 'sizePrice' | 'ignored';

export interface SheetLayout {
  /** This is empty if the sheet has no header. */
  headerCells: string[];
  roles: ColumnRole[];
  /** The column indexes of each role are ordered by the preference in `HEADER_NAMES`. */
  indexesByRole: Partial<Record<ColumnRole, number[]>>;
}

/** A sheet can have only one column with each of these roles. */
const SINGLE_COLUMN_ROLES: ColumnRole[] = [
  'name',
  'price',
  'description',
  'dietaryTags',
  'allergens',
];
const FLAG_ROLES: ColumnRole[] = ['available', 'shown', 'hidden', 'skip'];
const MAX_HEADER_LENGTH = 100;

const SIZE_HEADERS = new Set(SIZE_NAMES.split(' '));
const KNOWN_HEADERS = new Map(
  Object.entries(HEADER_NAMES).flatMap(([role, names]) =>
    names.split(' ').map((name, rank) => [name, { role: role as ColumnRole, rank }] as const),
  ),
);

/** For example, "Price (€)", "Price in EUR" and "item_name" become "price", "price" and "itemname". */
function normalizeHeader(header: string): string {
  if (header.length > MAX_HEADER_LENGTH) return '';
  const withoutUnit = header
    .replace(/\(.*\)|\[.*\]/g, '')
    .replace(/^\s*price(?: in)? [a-z]{3}\s*$/i, 'price');
  return normalizeSearchText(withoutUnit).replace(/[^a-z0-9#]/g, '');
}

/** For example, "Pint (£)", "Price (large)" and "Large price" become "Pint", "Large" and "Large". */
export function extractSizeLabel(header: string): string {
  const label = header
    .slice(0, MAX_HEADER_LENGTH)
    .replace(/\b(price|preis|precio|prix)\b|[()[\]\p{Sc}:_]|(^|\s)[-–]/giu, ' ');
  return upperFirst(label.replace(/\s+/g, ' ').trim());
}

function isSizeHeader(header: string): boolean {
  const label = normalizeHeader(extractSizeLabel(header));
  return (
    SIZE_HEADERS.has(label) ||
    SIZE_HEADERS.has(normalizeHeader(header)) ||
    /^\d+(ml|cl|l|oz|cm|inch)$/.test(label)
  );
}

function getHeaderRank(header = ''): number {
  return KNOWN_HEADERS.get(normalizeHeader(header))?.rank ?? 0;
}

function matchHeaders(headerCells: string[]): ColumnRole[] {
  const roles = headerCells.map((header) =>
    isSizeHeader(header)
      ? 'sizePrice'
      : (KNOWN_HEADERS.get(normalizeHeader(header))?.role ?? 'ignored'),
  );
  const ranks = headerCells.map((header) => getHeaderRank(header));
  // Of two columns with equal rank, such as the prices of two branches, the owner has to choose one.
  const isPreferred = (index: number): boolean =>
    roles.every(
      (role, otherIndex) =>
        otherIndex === index ||
        role !== roles[index] ||
        Number(ranks[otherIndex]) > Number(ranks[index]),
    );
  return roles.map((role, index) =>
    SINGLE_COLUMN_ROLES.includes(role) && !isPreferred(index) ? 'ignored' : role,
  );
}

/** A flag column is ignored if most of its values are not flags, as when "In stock" is a quantity. */
export function detectRoles(headerCells: string[], rows: SheetRow[]): ColumnRole[] {
  return matchHeaders(headerCells).map((role, index) => {
    if (!FLAG_ROLES.includes(role)) return role;
    const values = rows.flatMap(({ cells }) => cells[index] || []);
    const quantityCount = values.filter(
      (value) => /^-?[\d.,]+$/.test(value) && parseFlag(value) === undefined,
    ).length;
    return quantityCount > values.length / 2 ? 'ignored' : role;
  });
}

export function hasRequiredRoles(roles: ColumnRole[]): boolean {
  return roles.includes('name') && (roles.includes('price') || roles.includes('sizePrice'));
}

export function isHeaderRow(cells: string[]): boolean {
  // A row with a plain number is an item, and this check is much cheaper than `matchHeaders`.
  return (
    !cells.some((cell) => /^\p{Sc}?[\d.,]+ ?\p{Sc}?$/u.test(cell)) &&
    hasRequiredRoles(matchHeaders(cells))
  );
}

/** Gives the column at `index` a new role, which it takes from another column if only one can have it. */
export function assignRole(roles: ColumnRole[], index: number, newRole: ColumnRole): ColumnRole[] {
  return roles.map((role, otherIndex) => {
    if (otherIndex === index) return newRole;
    return role === newRole && SINGLE_COLUMN_ROLES.includes(role) ? 'ignored' : role;
  });
}

export function createLayout(headerCells: string[], roles: ColumnRole[]): SheetLayout {
  const indexes = [...roles.keys()].sort(
    (first, second) => getHeaderRank(headerCells[first]) - getHeaderRank(headerCells[second]),
  );
  return {
    headerCells,
    roles,
    indexesByRole: groupBy(indexes, (index) => roles[index] ?? 'ignored'),
  };
}

export function getColumnTitle(headerCells: string[], index: number): string {
  return headerCells[index] || `Column ${index + 1}`;
}
