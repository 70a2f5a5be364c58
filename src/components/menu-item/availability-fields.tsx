import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ToggleField } from '@/src/components/form/choice-fields';
import type { ItemFormValues } from '@/src/lib/menu/item-form';

export function AvailabilityFields({ canHide }: { canHide: boolean }): ReactNode {
  const { control } = useFormContext<ItemFormValues>();
  const [sizes, available, isHidden] = useWatch({
    control,
    name: ['sizes', 'available', 'isHidden'],
  });
  const hasSoldOutSize = sizes.length > 0 ? sizes.some((size) => !size.available) : !available;

  return (
    <View>
      {!isHidden && sizes.length === 0 && <ToggleField name="available" label="Available" />}
      {!isHidden &&
        sizes.map(({ label }, index) => (
          <ToggleField
            key={`${index}/${sizes.length}`}
            name={`sizes.${index}.available`}
            label={`${label || `Size ${index + 1}`} available`}
          />
        ))}
      {!isHidden && hasSoldOutSize && <ToggleField name="isBackTomorrow" label="Back tomorrow" />}
      {(canHide || isHidden) && <ToggleField name="isHidden" label="Hide from diners" />}
    </View>
  );
}
