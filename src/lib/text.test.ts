import { normalizeName, normalizeSearchText, truncateText } from './text';

test.each([
  ['chef’s', "Chef's pie"],
  ['chefs', "Chef's pie"],
  ['σαλατα', 'Σαλάτα'],
  ['ΜΟΥΣ', 'Μουσακάς'],
  ['свекла', 'Свёкла'],
  ['ارز', 'أرز'],
  ['ラーメン', 'ﾗｰﾒﾝ'],
  ['smorrebrod', 'Smørrebrød'],
])('the query %p matches the name %p', (query, name) => {
  expect(normalizeSearchText(name)).toContain(normalizeSearchText(query));
});

test.each([
  ['ハン', 'パン'],
  ['หมู', 'หมี'],
])('the query %p does not match %p, whose mark makes another word', (query, name) => {
  expect(normalizeSearchText(name)).not.toContain(normalizeSearchText(query));
});

test('normalizeName treats both apostrophes as one', () => {
  expect(normalizeName('Chef’s pie')).toBe(normalizeName("Chef's pie"));
});

test('truncateText omits a flag emoji that does not fit', () => {
  expect(truncateText(`${'a'.repeat(47)}🇬🇧`, 50)).toBe(`${'a'.repeat(47)}…`);
});
