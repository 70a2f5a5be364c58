import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FieldFrame } from '@/src/components/form/field-frame';
import { PercentField, PriceField } from '@/src/components/form/number-fields';
import { SelectField } from '@/src/components/form/select-field';
import { TextField } from '@/src/components/form/text-field';
import { AppText } from '@/src/components/ui/app-text';
import { Card } from '@/src/components/ui/card';
import { MAX_LENGTH } from '@/src/lib/limits';
import type { OfferFormValues } from '@/src/lib/promotions/forms/offer-form';
import type { Option } from '@/src/types/display';
import type { Menu } from '@/src/types/menu';
import type { DiscountType } from '@/src/types/promotion';

import { KIND_ICONS } from './appearance';
import { DateRangeCard, DescriptionCard } from './dated-fields';
import { ItemPicker } from './item-picker';

const DISCOUNT_TYPE_OPTIONS: Option<DiscountType>[] = [
  { value: 'percent', label: 'Percent off' },
  { value: 'amount', label: 'Fixed amount off' },
  { value: 'text', label: 'In your own words' },
];

const UNLINKED_SCOPES: Record<DiscountType, string> = {
  percent: 'The whole menu',
  amount: 'The whole bill',
  text: 'No particular items',
};

export function OfferFields({ menu }: { menu: Menu }): ReactNode {
  const discountType = useWatch<OfferFormValues, 'discountType'>({ name: 'discountType' });
  const {
    field: { ref, value: itemIds, onChange },
    fieldState,
  } = useController<OfferFormValues, 'itemIds'>({ name: 'itemIds' });
  const linkedIds = new Set(itemIds);
  const linkedItems = menu.items.filter(({ id }) => linkedIds.has(id));

  return (
    <>
      <Card icon={KIND_ICONS.offer} title="Offer">
        <TextField name="title" label="Title" placeholder="Weekday lunch deal" />
        <SelectField name="discountType" label="Discount type" options={DISCOUNT_TYPE_OPTIONS} />
        {discountType === 'percent' && <PercentField name="percent" label="Discount" />}
        {discountType === 'amount' && <PriceField name="amount" label="Discount" />}
        {discountType === 'text' && (
          <TextField name="discountText" label="Discount" placeholder="Two for one" />
        )}
        <FieldFrame label="Applies to" error={fieldState.error?.message} focusRef={ref}>
          <AppText variant="input" numberOfLines={3}>
            {itemIds.length === 0
              ? UNLINKED_SCOPES[discountType]
              : linkedItems.map(({ name }) => name).join(', ')}
          </AppText>
          <ItemPicker
            menu={menu}
            selectedIds={linkedItems.map(({ id }) => id)}
            onChange={onChange}
          />
        </FieldFrame>
      </Card>
      <DateRangeCard />
      <DescriptionCard kind="offer">
        <TextField name="terms" label="Terms" multiline counterLimit={MAX_LENGTH.terms} />
      </DescriptionCard>
    </>
  );
}
