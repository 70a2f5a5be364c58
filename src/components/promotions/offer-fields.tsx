import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { PercentField, PriceField } from '@/src/components/form/number-fields';
import { SelectField } from '@/src/components/form/select-field';
import { TextField } from '@/src/components/form/text-field';
import { Card } from '@/src/components/ui/card';
import { MAX_LENGTH } from '@/src/lib/limits';
import type { OfferFormValues } from '@/src/lib/promotions/forms/offer-form';
import type { Option } from '@/src/types/display';
import type { Menu } from '@/src/types/menu';
import type { DiscountType } from '@/src/types/promotion';

import { KIND_ICONS } from './appearance';
import { DateRangeCard, DescriptionCard } from './dated-fields';
import { OfferScopeField } from './offer-scope-field';

const DISCOUNT_TYPE_OPTIONS: Option<DiscountType>[] = [
  { value: 'percent', label: 'Percent off' },
  { value: 'amount', label: 'Fixed amount off' },
  { value: 'text', label: 'In your own words' },
];

export function OfferFields({ menu }: { menu: Menu }): ReactNode {
  const discountType = useWatch<OfferFormValues, 'discountType'>({ name: 'discountType' });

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
        <OfferScopeField menu={menu} />
      </Card>
      <DateRangeCard />
      <DescriptionCard kind="offer">
        <TextField name="terms" label="Terms" multiline counterLimit={MAX_LENGTH.terms} />
      </DescriptionCard>
    </>
  );
}
