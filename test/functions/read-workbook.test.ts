import { readWorkbook } from '@/functions/src/read-workbook';
import { MAX_UNCOMPRESSED_WORKBOOK_BYTES } from '@/src/lib/limits';
import { parsePrice } from '@/src/lib/money/parse-price';
import { buildWorkbook } from '@/test/support/workbook';

test('returns the cells of every worksheet as text', async () => {
  const workbook = buildWorkbook({
    Food: [
      ['Name', 'Price'],
      ['Fish & chips', 12.5],
    ],
    Drinks: [['Tea', 3]],
  });

  expect(await readWorkbook(workbook)).toEqual([
    {
      name: 'Food',
      rows: [
        ['Name', 'Price'],
        ['Fish & chips', '12.5'],
      ],
    },
    { name: 'Drinks', rows: [['Tea', '3']] },
  ]);
});

test.each([
  [4.199999999999999, 'EUR', 'de-DE', 420],
  [1250, 'EUR', 'de-DE', 125000],
  [1.255, 'KWD', 'de-DE', 1255],
  [1.255, 'EUR', 'de-DE', null],
])(
  'the numeric cell %d in %s and %s is the price %p',
  async (value, currency, locale, expected) => {
    const [{ rows }] = await readWorkbook(buildWorkbook({ Menu: [[value]] }));

    expect(parsePrice(rows[0][0], currency, locale)).toBe(expected);
  },
);

test.each([
  ['a file that is not a workbook', () => Buffer.from('Name,Price'), 'workbook-unreadable'],
  [
    'over 20 MB of uncompressed XML',
    () => buildWorkbook({ Menu: [['a'.repeat(MAX_UNCOMPRESSED_WORKBOOK_BYTES)]] }),
    'workbook-too-large',
  ],
  [
    'a grid of over 1,000,000 cells',
    () => buildWorkbook({ Menu: Object.assign([], { 999_999: ['a', 'b'] }) }),
    'workbook-too-large',
  ],
])('rejects %s', async (_description, buildFile, reason) => {
  await expect(readWorkbook(buildFile())).rejects.toMatchObject({ details: { reason } });
});
