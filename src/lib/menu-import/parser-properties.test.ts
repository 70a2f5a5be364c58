import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import Papa from 'papaparse';

import { formatPrice } from '@/src/lib/money/format-price';
import { moneyArbitrary, priceArbitrary } from '@/test/support/arbitraries';
import { DISPLAY_SETTINGS } from '@/test/support/builders';

import { parseMenuCsv } from './parse-menu-csv';

const FRAGMENTS = [
  'Name',
  'Price',
  'Size',
  'Pint',
  'Soup',
  '6',
  '.50',
  '$',
  '(',
  '<p>',
  '&amp;',
  '🍕',
  '__proto__',
  ...',;|\t\n\r" -/',
];
const textArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 40 })
  .map((fragments) => fragments.join(''));
const nameArbitrary = fc.stringMatching(/^[A-Z][a-z]{2,8} [a-z]{4,8}$/);
const dishesArbitrary = fc.uniqueArray(
  fc.record({ name: nameArbitrary, priceCents: priceArbitrary }),
  { minLength: 1, selector: ({ name }) => name },
);

test('any text gives only items that the rules accept', () => {
  fc.assert(
    fc.property(fc.constantFrom('', 'Name,Price,Size\n'), textArbitrary, (header, text) => {
      for (const { name, priceCents } of parseMenuCsv(header + text, 'USD', 'en-US').items) {
        expect(name).toMatch(/^\S.{0,79}$/);
        expect(String(priceCents)).toMatch(/^\d{1,10}$/);
      }
    }),
  );
});

test('every row below the header is an item, a rowError or a skipped row', () => {
  const cellArbitrary = fc.constantFrom('', 'Soup', 'TEA', 'Large', '6', '6/7');
  const rowArbitrary = fc
    .tuple(cellArbitrary, cellArbitrary, cellArbitrary)
    .filter((cells) => cells.some(Boolean));
  fc.assert(
    fc.property(fc.array(rowArbitrary, { minLength: 1 }), (rows) => {
      const { items, rowErrors, skippedRows } = parseMenuCsv(
        Papa.unparse([['Name', 'Size', 'Price'], ...rows]),
        'USD',
        'en-US',
      );

      expect(
        new Set([...items, ...rowErrors, ...skippedRows].map(({ rowNumber }) => rowNumber)),
      ).toEqual(new Set(range(2, rows.length + 2)));
    }),
  );
});

test('the delimiter, line ending, quoting and a title do not change the items', () => {
  const formatArbitrary = fc.record({
    delimiter: fc.constantFrom(...',;\t|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
  });
  fc.assert(
    fc.property(
      dishesArbitrary,
      moneyArbitrary,
      formatArbitrary,
      (dishes, moneySettings, format) => {
        const rows = dishes.map(({ name, priceCents }) => [
          name,
          formatPrice(priceCents, moneySettings),
        ]);
        const text = Papa.unparse([['Our menu'], [], ['NAME', 'price'], ...rows], format);

        expect(
          parseMenuCsv(text, moneySettings.currency, moneySettings.locale).items,
        ).toMatchObject(dishes);
      },
    ),
  );
});

test('a note with one dish and price a line gives those dishes', () => {
  fc.assert(
    fc.property(
      dishesArbitrary,
      fc.constantFrom(' ', ' - ', ': ', ' .... '),
      (dishes, separator) => {
        const lines = dishes.map(
          ({ name, priceCents }) => name + separator + formatPrice(priceCents, DISPLAY_SETTINGS),
        );

        expect(parseMenuCsv(lines.join('\n'), 'USD', 'en-US').items).toMatchObject(dishes);
      },
    ),
  );
});
