import {
  buildCategory,
  buildMenuItem,
  buildSizes,
  DEFAULT_CATEGORY_ID,
} from '@/test/support/builders';

import { buildMenuSections, filterMenuSections } from './sections';

const beer = buildCategory({ name: 'Draught beer', sortOrder: 1 });
const sections = buildMenuSections({
  categories: [buildCategory({ id: DEFAULT_CATEGORY_ID }), beer],
  items: [
    buildMenuItem({ name: 'Steak and stout pie' }),
    ...buildSizes('Stout', undefined, { categoryId: beer.id }),
  ],
});

test.each([
  ['pie steak', ['Steak and stout pie']],
  ['stout', ['Steak and stout pie', 'Stout']],
  ['beer', ['Stout']],
  ['stout mains', ['Steak and stout pie']],
  ['pint', ['Stout']],
  ['pie beer', []],
])('the search %p matches %j', (searchText, expected) => {
  expect(
    filterMenuSections(sections, { searchText }).flatMap(({ dishes }) =>
      dishes.map(({ name }) => name),
    ),
  ).toEqual(expected);
});
