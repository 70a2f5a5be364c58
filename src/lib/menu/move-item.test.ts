import { applyUpdates } from '@/src/lib/records/updates';
import { buildCategory, buildMenuItem, buildSizes } from '@/test/support/builders';

import { planItemMove } from './move-item';
import { sortRecordsBySortOrder } from './ordering';
import { buildMenuRows, buildMenuSections } from './sections';

const categories = [
  buildCategory({ id: 'first', sortOrder: 0 }),
  buildCategory({ id: 'second', sortOrder: 1 }),
];

/** The rows are a header, the items a, b and c, another header, and the item d. */
function moveRow(fromIndex, toIndex, sortOrders = [0, 5, 9]) {
  const items = [
    ...['a', 'b', 'c'].map((id, index) =>
      buildMenuItem({ id, categoryId: 'first', sortOrder: sortOrders[index] }),
    ),
    buildMenuItem({ id: 'd', categoryId: 'second' }),
  ];
  const updates = planItemMove(
    buildMenuRows(buildMenuSections({ categories, items })),
    fromIndex,
    toIndex,
  );
  const sections = buildMenuSections({ categories, items: applyUpdates(items, updates) });
  return {
    order: sections.map((section) => section.dishes.map(({ id }) => id).join('')),
    writtenIds: updates.map(({ id }) => id).sort(),
  };
}

test.each([
  [1, 3, ['bca', 'd']],
  [3, 1, ['cab', 'd']],
  [2, 0, ['bac', 'd']],
  [3, 4, ['ab', 'cd']],
  [1, 5, ['bc', 'da']],
  [5, 2, ['adbc']],
  [5, 6, ['abc', 'd']],
])('moving row %d to %d gives %j', (fromIndex, toIndex, expected) => {
  expect(moveRow(fromIndex, toIndex).order).toEqual(expected);
});

test('only the items whose order changed are written', () => {
  expect(moveRow(1, 2).writtenIds).toEqual(['a', 'b']);
});

test('items with equal sortOrder values can be reordered', () => {
  expect(moveRow(1, 2, [0, 0, 0]).order).toEqual(['bac', 'd']);
});

test('all sizes of a dish move together and stay adjacent', () => {
  const sizes = buildSizes('Stout', undefined, { categoryId: 'first' });
  const items = [...sizes, buildMenuItem({ name: 'Cider', categoryId: 'second' })];
  const updates = planItemMove(buildMenuRows(buildMenuSections({ categories, items })), 1, 2);

  expect(sortRecordsBySortOrder(applyUpdates(items, updates))).toMatchObject([
    { name: 'Stout (Half)', categoryId: 'second' },
    { name: 'Stout (Pint)', categoryId: 'second' },
    { name: 'Cider' },
  ]);
});
