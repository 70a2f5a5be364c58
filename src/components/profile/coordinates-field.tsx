import { useState, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { FieldFrame } from '@/src/components/form/field-frame';
import { TextField } from '@/src/components/form/text-field';
import { Notice } from '@/src/components/ui/notice';
import { TextLink } from '@/src/components/ui/text-link';
import { SHOULD_DIRTY } from '@/src/hooks/forms/use-validated-form';
import { useTimeZoneAt } from '@/src/hooks/queries/time-zone';
import { useNow } from '@/src/hooks/use-now';
import type { ProfileFormValues } from '@/src/lib/restaurant/profile-form';
import { formatTimeZone } from '@/src/lib/time/format';
import { matchesDeviceClock } from '@/src/lib/time/zoned-time';

/** Renders one line of status, and the input only after the search has failed or the owner asks for it. */
export function CoordinatesField({ hasSearchFailed }: { hasSearchFailed: boolean }): ReactNode {
  const { control, setValue } = useFormContext<ProfileFormValues>();
  const coordinatesText = useWatch({ control, name: 'coordinates' });
  const { errors } = useFormState({ control, name: 'coordinates' });
  const timeZone = useTimeZoneAt(coordinatesText);
  const now = useNow();
  const [isInputVisible, setIsInputVisible] = useState(false);
  if ((hasSearchFailed || errors.coordinates) && !isInputVisible) setIsInputVisible(true);

  const hint =
    coordinatesText === ''
      ? 'Pick a search result to put your restaurant on the map. Until then, it stays a draft.'
      : 'Editing the address does not move the pin. If you have moved, search again.';

  return (
    <>
      {isInputVisible ? (
        <TextField
          name="coordinates"
          label="Map location"
          placeholder="Paste coordinates from a maps app"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          onChangeText={() => setValue('placeId', null, SHOULD_DIRTY)}
          hint="Without it, your restaurant stays a draft."
        />
      ) : (
        <FieldFrame
          label={coordinatesText === '' ? 'Not on the map yet' : 'On the map'}
          labelAccessory={
            <TextLink label="Enter coordinates" onPress={() => setIsInputVisible(true)} />
          }
          hint={hint}
        />
      )}
      {timeZone !== undefined && !matchesDeviceClock(timeZone, now) && (
        <Notice message={`Your hours and promotions will use ${formatTimeZone(timeZone)}.`} />
      )}
    </>
  );
}
