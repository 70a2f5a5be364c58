import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { SHOULD_DIRTY } from '@/src/hooks/forms/use-validated-form';
import type { OfferFormValues } from '@/src/lib/promotions/forms/offer-form';
import { suggestOfferTitle } from '@/src/lib/promotions/forms/quick-offer';
import { useDisplaySettings, useRestaurant } from '@/src/providers/restaurant-provider';

/** Keeps `title` equal to `suggestOfferTitle` until the owner has typed another title. */
export function useSuggestedTitle(): void {
  const restaurant = useRestaurant();
  const moneySettings = useDisplaySettings();
  const { control, getValues, setValue } = useFormContext<OfferFormValues>();
  const suggestedTitle = useWatch({
    control,
    compute: (values: OfferFormValues) => suggestOfferTitle(values, restaurant, moneySettings),
  });
  const previousSuggestion = useRef(suggestedTitle);

  useEffect(() => {
    const title = getValues('title');
    if (title !== suggestedTitle && ['', previousSuggestion.current].includes(title)) {
      setValue('title', suggestedTitle, SHOULD_DIRTY);
    }
    previousSuggestion.current = suggestedTitle;
  }, [suggestedTitle, getValues, setValue]);
}
