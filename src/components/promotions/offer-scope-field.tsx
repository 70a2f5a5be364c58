import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FieldFrame } from '@/src/components/form/field-frame';
import { Notice } from '@/src/components/ui/notice';
import { SegmentedControl } from '@/src/components/ui/segmented-control';
import { Typography } from '@/src/components/ui/typography';
import { parsePrice } from '@/src/lib/money/parse-price';
import type { OfferFormValues } from '@/src/lib/promotions/forms/offer-form';
import { formatNames } from '@/src/lib/text';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import type { Menu } from '@/src/types/menu';

import { ItemPicker } from './item-picker';

function OfferItemsField({ menu }: { menu: Menu }): ReactNode {
  const { currency, locale } = useDisplaySettings();
  const [discountType, amount] = useWatch<OfferFormValues, ['discountType', 'amount']>({
    name: ['discountType', 'amount'],
  });
  const {
    field: { ref, value: itemIds, onChange },
    fieldState,
  } = useController<OfferFormValues, 'itemIds'>({ name: 'itemIds' });
  const linkedIds = new Set(itemIds);
  const linkedItems = menu.items.filter(({ id }) => linkedIds.has(id));
  const amountCents = discountType === 'amount' ? parsePrice(amount, currency, locale) : null;
  const freeItems = linkedItems.filter(
    ({ priceCents }) => amountCents && priceCents <= amountCents,
  );

  return (
    <FieldFrame error={fieldState.error?.message} focusRef={ref}>
      {linkedItems.length > 0 && (
        <Typography variant="input" numberOfLines={3}>
          {linkedItems.map(({ name }) => name).join(', ')}
        </Typography>
      )}
      <ItemPicker menu={menu} selectedIds={linkedItems.map(({ id }) => id)} onChange={onChange} />
      {freeItems.length > 0 && (
        <Notice
          tone="warning"
          message={`This makes ${formatNames(freeItems.map(({ name }) => name))} free.`}
        />
      )}
    </FieldFrame>
  );
}

export function OfferScopeField({ menu }: { menu: Menu }): ReactNode {
  const discountType = useWatch<OfferFormValues, 'discountType'>({ name: 'discountType' });
  const {
    field: { ref, value: scope, onChange },
    fieldState,
  } = useController<OfferFormValues, 'scope'>({ name: 'scope' });
  const options = [
    { value: 'menu', label: discountType === 'amount' ? 'Whole bill' : 'Whole menu' },
    { value: 'items', label: 'Selected items' },
  ];

  return (
    <>
      <FieldFrame label="Applies to" error={fieldState.error?.message} focusRef={ref}>
        <SegmentedControl options={options} value={scope ?? ''} onChange={onChange} />
      </FieldFrame>
      {scope === 'items' && <OfferItemsField menu={menu} />}
    </>
  );
}
