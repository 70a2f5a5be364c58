import { normalizeSearchText } from '@/src/lib/text';

/** Recognized headers of each column, best match first, as `normalizeHeader` returns them. */
const HEADER_NAMES = {
  name: [
    'itemname',
    'name',
    'menuitem',
    'dishname',
    'dish',
    'productname',
    'item',
    'product',
    'title',
  ],
  price: ['price', 'baseprice', 'itemprice', 'menuprice', 'sellingprice', 'unitprice', 'prices'],
  category: [
    'category',
    'categoryname',
    'reportingcategory',
    'categories',
    'menugroup',
    'section',
    'course',
    'group',
  ],
  description: ['description', 'itemdescription', 'desc', 'details'],
  dietaryTags: ['dietarytags', 'dietary', 'diet'],
  available: ['available', 'availability', 'instock'],
  variation: ['variationname', 'variation', 'size'],
  archived: ['archived'],
  modifier: ['modifier'],
};

export type ColumnName = keyof typeof HEADER_NAMES;

/** Cell indexes by column. */
export type ColumnIndexes = Partial<Record<ColumnName, number>>;

/** Drops units and punctuation: "Price (€)" and "item_name" become "price" and "itemname". */
function normalizeHeader(header: string): string {
  const withoutUnit = header
    .replace(/\(.*\)|\[.*\]/g, '')
    .replace(/^\s*price(?: in)? [a-z]{3}\s*$/i, 'price');
  return normalizeSearchText(withoutUnit).replace(/[^a-z0-9#]/g, '');
}

export function matchColumns(headerCells: string[]): ColumnIndexes {
  const headers = headerCells.map(normalizeHeader);
  const columns: ColumnIndexes = {};
  for (const [columnName, names] of Object.entries(HEADER_NAMES)) {
    const name = names.find((candidate) => headers.includes(candidate));
    // With "Price (small)" beside "Price (large)", the owner has to choose.
    if (name && headers.indexOf(name) === headers.lastIndexOf(name)) {
      columns[columnName as ColumnName] = headers.indexOf(name);
    }
  }
  return columns;
}

export function isHeaderRow(cells: string[]): boolean {
  // Every price header has this word, which spares normalizing each cell of each item.
  return cells.some((cell) => /price/i.test(cell)) && hasRequiredColumns(matchColumns(cells));
}

export function hasRequiredColumns({ name, price }: ColumnIndexes): boolean {
  return name !== undefined && price !== undefined && name !== price;
}
