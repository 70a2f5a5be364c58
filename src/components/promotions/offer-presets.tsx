import { isEqual } from 'es-toolkit/predicate';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/src/components/ui/chip';
import { SHOULD_DIRTY } from '@/src/hooks/forms/use-validated-form';
import { useNow } from '@/src/hooks/use-now';
import type { OfferFormValues } from '@/src/lib/promotions/forms/offer-form';
import {
  listDurationPresets,
  PERCENT_PRESETS,
  type DurationPreset,
} from '@/src/lib/promotions/forms/quick-offer';
import { convertToInstant, convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { commonStyles } from '@/src/theme';

export function DiscountPresets(): ReactNode {
  const { control, setValue } = useFormContext<OfferFormValues>();
  const [discountType, percent] = useWatch({ control, name: ['discountType', 'percent'] });

  function selectPercent(preset: string): void {
    setValue('discountType', 'percent', SHOULD_DIRTY);
    setValue('percent', preset, SHOULD_DIRTY);
  }

  return (
    <View style={commonStyles.wrappingRow}>
      {PERCENT_PRESETS.map((preset) => (
        <Chip
          key={preset}
          role="radio"
          label={`${preset}%`}
          isSelected={discountType === 'percent' && percent === preset}
          onPress={() => selectPercent(preset)}
        />
      ))}
    </View>
  );
}

export function DurationPresets(): ReactNode {
  const restaurant = useRestaurant();
  const now = useNow();
  const { control, setValue } = useFormContext<OfferFormValues>();
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  // A duration counts from `now` once `start` has passed.
  const presetStart = convertToLocalDateTime(
    Math.max(now.getTime(), convertToInstant(start, restaurant.timeZone)),
    restaurant.timeZone,
  );
  const selectedLabels = listDurationPresets(start, restaurant)
    .filter((preset) => isEqual(preset.end, end))
    .map(({ label }) => label);

  function selectDuration(preset: DurationPreset): void {
    setValue('start', presetStart, SHOULD_DIRTY);
    setValue('end', preset.end, SHOULD_DIRTY);
  }

  return (
    <View style={commonStyles.wrappingRow}>
      {listDurationPresets(presetStart, restaurant).map((preset) => (
        <Chip
          key={preset.label}
          role="radio"
          label={preset.label}
          isSelected={selectedLabels.includes(preset.label)}
          onPress={() => selectDuration(preset)}
        />
      ))}
    </View>
  );
}
