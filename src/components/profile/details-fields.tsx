import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipsField } from '@/src/components/form/chips-field';
import { SelectField } from '@/src/components/form/select-field';
import { TextField } from '@/src/components/form/text-field';
import { Card } from '@/src/components/ui/card';
import { CURRENCY_OPTIONS } from '@/src/lib/money/currency';

const CUISINE_OPTIONS = [
  'African',
  'American',
  'Bakery',
  'Bar',
  'Barbecue',
  'British',
  'Burgers',
  'Café',
  'Caribbean',
  'Chinese',
  'Desserts',
  'European',
  'French',
  'Greek',
  'Indian',
  'Italian',
  'Japanese',
  'Korean',
  'Latin American',
  'Mediterranean',
  'Mexican',
  'Middle Eastern',
  'Pizza',
  'Seafood',
  'Spanish',
  'Steakhouse',
  'Thai',
  'Turkish',
  'Vegetarian',
  'Vietnamese',
].map((cuisine) => ({ value: cuisine, label: cuisine }));

export function DetailsFields({ lockedCurrency }: { lockedCurrency?: string }): ReactNode {
  const isCurrencyLocked = useWatch({ name: 'currency' }) === lockedCurrency;
  return (
    <Card icon="storefront-outline" title="Your restaurant">
      <TextField
        name="name"
        label="Restaurant name"
        autoCapitalize="words"
        autoComplete="organization"
      />
      <TextField name="phone" label="Phone" keyboardType="phone-pad" autoComplete="tel" />
      <SelectField
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        isDisabled={isCurrencyLocked}
        hint="Can’t be changed once you have entered prices"
      />
      <ChipsField name="cuisineTags" label="Cuisine" options={CUISINE_OPTIONS} />
    </Card>
  );
}
