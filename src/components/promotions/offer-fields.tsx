import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FieldFrame } from '@/src/components/form/field-frame';
import { FieldRow } from '@/src/components/form/field-row';
import { PercentField, PriceField } from '@/src/components/form/number-fields';
import { SelectField } from '@/src/components/form/select-field';
import { TextField } from '@/src/components/form/text-field';
import { Card } from '@/src/components/ui/card';
import { MAX_LENGTH } from '@/src/lib/limits';
import type { OfferFormValues } from '@/src/lib/promotions/forms/offer-form';
import type { Option } from '@/src/types/display';
import type { Menu } from '@/src/types/menu';
import type { DiscountType } from '@/src/types/promotion';

import { DateRangeCard, DescriptionCard } from './dated-fields';
import { DiscountPresets, DurationPresets } from './offer-presets';
import { OfferScopeField } from './offer-scope-field';
import { useSuggestedTitle } from './use-suggested-title';

const DISCOUNT_TYPE_OPTIONS: Option<DiscountType>[] = [
  { value: 'percent', label: 'Percent off' },
  { value: 'amount', label: 'Fixed amount off' },
  { value: 'text', label: 'In your own words' },
];

const DISCOUNT_FIELDS: Record<DiscountType, ReactNode> = {
  percent: <PercentField name="percent" label="Discount" />,
  amount: <PriceField name="amount" label="Discount" />,
  text: <TextField name="discountText" label="Discount" placeholder="Two for one" />,
};

export function OfferFields({ menu }: { menu: Menu }): ReactNode {
  const discountType = useWatch<OfferFormValues, 'discountType'>({ name: 'discountType' });

  useSuggestedTitle();

  return (
    <>
      <Card>
        <FieldFrame label="Quick picks">
          <View>
            <DiscountPresets />
            <DurationPresets />
          </View>
        </FieldFrame>
        <FieldRow minWidths={[160, discountType === 'text' ? 200 : 88]}>
          <SelectField name="discountType" label="Discount type" options={DISCOUNT_TYPE_OPTIONS} />
          {DISCOUNT_FIELDS[discountType]}
        </FieldRow>
        <TextField name="title" label="Title" placeholder="Weekday lunch deal" />
        <OfferScopeField menu={menu} />
      </Card>
      <DateRangeCard />
      <DescriptionCard kind="offer">
        <TextField name="terms" label="Terms" multiline counterLimit={MAX_LENGTH.terms} />
      </DescriptionCard>
    </>
  );
}
