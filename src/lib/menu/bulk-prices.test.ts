import { buildMenuItem, buildPriceContext } from '@/test/support/builders';

import { planPriceChanges, planPriceUndo } from './bulk-prices';

function planChange(priceCents, overrides) {
  const items = [buildMenuItem({ priceCents })];
  const adjustment = {
    categoryId: '',
    direction: 'raise',
    unit: 'percent',
    roundingStep: '1',
    ...overrides,
  };
  return planPriceChanges({ categories: [], items }, adjustment, buildPriceContext(items))[0];
}

test.each([
  [1000, { value: '7,5' }, 1075],
  [105, { value: '10' }, 116],
  [1000, { value: '12', roundingStep: '50' }, 1100],
  [1000, { direction: 'lower', value: '15 %' }, 850],
  [1000, { unit: 'amount', value: '0.50' }, 1050],
])('%d adjusted by %j is %d', (priceCents, adjustment, expected) => {
  expect(planChange(priceCents, adjustment)).toMatchObject({
    newPriceCents: expected,
    errorMessage: undefined,
  });
});

test('a price is not lowered to zero', () => {
  expect(planChange(100, { direction: 'lower', unit: 'amount', value: '1' }).errorMessage).toMatch(
    /zero/,
  );
});

test('rejects a price that roundingStep moves against direction', () => {
  expect(planChange(420, { value: '2', roundingStep: '100' }).errorMessage).toBe(
    'Rounding would lower the price',
  );
});

test('undo leaves an item that has been repriced since', () => {
  const change = planChange(1000, { value: '10' });

  expect(
    planPriceUndo([change], buildPriceContext([{ ...change.item, priceCents: 1500 }])),
  ).toEqual([]);
});
