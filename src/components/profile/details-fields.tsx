import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SelectField } from '@/src/components/form/select-field';
import { TextField } from '@/src/components/form/text-field';
import { Card } from '@/src/components/ui/card';
import { CURRENCY_OPTIONS } from '@/src/lib/money/currency';

import { CuisineField } from './cuisine-field';

export function DetailsFields({ lockedCurrency }: { lockedCurrency?: string }): ReactNode {
  const isCurrencyLocked = useWatch({ name: 'currency' }) === lockedCurrency;
  return (
    <Card>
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
      <CuisineField />
    </Card>
  );
}
