import fc from 'fast-check';

import { moneyArbitrary, priceArbitrary } from '@/test/support/arbitraries';

import { formatPrice, formatPriceInput } from './format-price';
import { parsePrice } from './parse-price';

test.each([
  ['12,50', 'EUR', 'de-DE', 1250],
  ['12.50', 'EUR', 'de-DE', 1250],
  ['1.250,00', 'EUR', 'de-DE', 125000],
  ['1.250', 'EUR', 'de-DE', 125000],
  ['12,- €', 'EUR', 'de-DE', 1200],
  ['1 250,5 €', 'EUR', 'fr-FR', 125050],
  ['1,250', 'USD', 'en-US', 125000],
  ['1,250.00', 'USD', 'de-DE', 125000],
  [' $5 ', 'USD', 'en-GB', 500],
  ['usd 5', 'USD', 'en-US', 500],
  ['$.99', 'USD', 'en-US', 99],
  ['5.', 'USD', 'en-US', 500],
  ['0', 'USD', 'en-US', 0],
  ['19.99', 'USD', 'en-US', 1999],
  ['12.5000', 'USD', 'en-US', 1250],
  ['CHF 1’250.50', 'CHF', 'de-CH', 125050],
  ['Rs. 1,25,000', 'INR', 'en-IN', 12500000],
  ['S/.25', 'PEN', 'es-PE', 2500],
  ['Rs.50', 'INR', 'en-IN', 5000],
  ['१२०', 'INR', 'hi-IN', 12000],
  ['১২০', 'INR', 'bn-IN', 12000],
  ['120/-', 'INR', 'en-IN', 12000],
  ['๑๒๐', 'THB', 'th-TH', 12000],
  ['$12.50', 'CAD', 'en-US', 1250],
  ['$120', 'TWD', 'en-US', 12000],
  ['฿120', 'THB', 'en-US', 12000],
  ['25 zł', 'PLN', 'en-US', 2500],
  ['95 kr', 'SEK', 'en-US', 9500],
  ['8500', 'CLP', 'es-CL', 8500],
  ['$8.500', 'CLP', 'en-US', 8500],
  ['8500.00', 'CLP', 'es-CL', 8500],
  ['１２００円', 'JPY', 'ja-JP', 1200],
  ['1.250', 'KWD', 'en-KW', 1250],
  ['0,750', 'KWD', 'en-KW', 750],
  ['١٫٥', 'KWD', 'ar-KW', 1500],
])('reads %p in %s and %s as %d', (text, currency, locale, expected) => {
  expect(parsePrice(text, currency, locale)).toBe(expected);
});

test.each([
  ['1.250', 'USD', 'en-US'],
  ['1,250', 'EUR', 'de-DE'],
  ['1.250', 'EUR', 'fr-FR'],
  ['1,250', 'KWD', 'en-KW'],
  ['1. 250', 'KWD', 'en-KW'],
  ['KWD.750', 'KWD', 'en-KW'],
])('returns null for the ambiguous %p in %s and %s', (text, currency, locale) => {
  expect(parsePrice(text, currency, locale)).toBeNull();
});

test.each([
  '',
  'free',
  '-5',
  '(5)',
  '$6/$7',
  '6-7',
  '6 7',
  '28, 110',
  '.....12',
  '€5',
  '5k',
  '5%',
  '1e3',
  '1.2.3',
  '1,25,0',
  '0.005',
  '5²',
  '100000000',
])('returns null for %p in USD', (text) => {
  expect(parsePrice(text, 'USD', 'en-US')).toBeNull();
});

test('returns null for a fraction in a currency without decimals', () => {
  expect(parsePrice('85,5', 'CLP', 'es-CL')).toBeNull();
});

test('a currency without decimals is shown without them', () => {
  expect(formatPrice(8500, { currency: 'CLP', locale: 'es-CL' })).toBe('$8.500');
});

test.each([
  [2_500_000, 'Rp\u00a025.000'],
  [2_500_050, 'Rp\u00a025.000,50'],
])('formats %d IDR, whose minor unit is out of use, as %p', (priceCents, expected) => {
  expect(formatPrice(priceCents, { currency: 'IDR', locale: 'id-ID' })).toBe(expected);
});

test.each([formatPrice, formatPriceInput])('reads back whatever %p writes', (format) => {
  fc.assert(
    fc.property(priceArbitrary, moneyArbitrary, (priceCents, moneySettings) => {
      expect(
        parsePrice(format(priceCents, moneySettings), moneySettings.currency, moneySettings.locale),
      ).toBe(priceCents);
    }),
  );
});
