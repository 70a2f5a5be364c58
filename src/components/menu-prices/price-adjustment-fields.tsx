import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { SegmentedField } from '@/src/components/form/choice-fields';
import { FieldFrame } from '@/src/components/form/field-frame';
import { PercentField, PriceField } from '@/src/components/form/number-fields';
import { SelectField } from '@/src/components/form/select-field';
import { Card } from '@/src/components/ui/card';
import {
  validateAdjustment,
  listRoundingOptions,
  type PriceAdjustment,
} from '@/src/lib/menu/bulk-prices';
import { listCategoryOptions } from '@/src/lib/menu/categories';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import type { MenuCategory } from '@/src/types/menu';

const DIRECTION_OPTIONS = [
  { value: 'raise', label: 'Raise' },
  { value: 'lower', label: 'Lower' },
];
const UNIT_OPTIONS = [
  { value: 'percent', label: 'By percent' },
  { value: 'amount', label: 'By amount' },
];

interface PriceAdjustmentFieldsProps {
  categories: MenuCategory[];
  adjustment: PriceAdjustment;
}

export function PriceAdjustmentFields({
  categories,
  adjustment,
}: PriceAdjustmentFieldsProps): ReactNode {
  const moneySettings = useDisplaySettings();
  const { setValue } = useFormContext<PriceAdjustment>();
  return (
    <Card
      icon="pricetags-outline"
      title="Adjustment"
      detail="You see each new price before it is saved"
    >
      <SelectField
        name="categoryId"
        label="Items"
        options={[{ value: '', label: 'Whole menu' }, ...listCategoryOptions(categories)]}
      />
      <SegmentedField name="direction" options={DIRECTION_OPTIONS} />
      <SegmentedField name="unit" options={UNIT_OPTIONS} onChange={() => setValue('value', '')} />
      <FieldFrame
        error={adjustment.value === '' ? undefined : validateAdjustment(adjustment, moneySettings)}
      >
        {adjustment.unit === 'percent' ? (
          <PercentField name="value" label="Percent" keyboardType="decimal-pad" />
        ) : (
          <PriceField name="value" label="Amount" />
        )}
      </FieldFrame>
      <SelectField
        name="roundingStep"
        label="Rounding"
        options={listRoundingOptions(moneySettings)}
      />
    </Card>
  );
}
