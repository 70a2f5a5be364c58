import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { TextField } from '@/src/components/form/text-field';
import { Button } from '@/src/components/ui/button';
import { Card } from '@/src/components/ui/card';
import { ListRow } from '@/src/components/ui/list-row';
import { Notice } from '@/src/components/ui/notice';
import { RowGroup } from '@/src/components/ui/row-group';
import { SearchField } from '@/src/components/ui/search-field';
import { SHOULD_DIRTY } from '@/src/hooks/forms/use-validated-form';
import { useTimeZoneAt } from '@/src/hooks/queries/time-zone';
import { formatCoordinates } from '@/src/lib/restaurant/coordinates';
import type { ProfileFormValues } from '@/src/lib/restaurant/profile-form';
import { formatTimeZone } from '@/src/lib/time/format';
import type { Place } from '@/src/services/place-search';

import { usePlaceSuggestions } from './use-place-suggestions';

export function LocationFields(): ReactNode {
  const { control, setValue } = useFormContext<ProfileFormValues>();
  const coordinatesText = useWatch({ control, name: 'coordinates' });
  const hasCoordinates = coordinatesText !== '';
  const timeZone = useTimeZoneAt(coordinatesText);
  const [searchText, setSearchText] = useState('');

  function selectPlace(place: Place): void {
    if (place.address !== '') setValue('address', place.address, SHOULD_DIRTY);
    setValue('coordinates', formatCoordinates(place), SHOULD_DIRTY);
    setValue('placeId', place.placeId, SHOULD_DIRTY);
    setSearchText('');
    Keyboard.dismiss();
  }
  const { places, isSearching, isLocating, errorMessage, locateDevice } = usePlaceSuggestions(
    searchText,
    selectPlace,
  );

  return (
    <Card icon="location-outline" title="Where diners find you">
      <SearchField
        label="Search for your address"
        value={searchText}
        onChange={setSearchText}
        isLoading={isSearching}
      />
      {places.length > 0 && (
        <RowGroup>
          {places.map((place) => (
            <ListRow
              key={place.address}
              icon="location-outline"
              title={place.address}
              onPress={() => selectPlace(place)}
            />
          ))}
        </RowGroup>
      )}
      {errorMessage !== undefined && <Notice message={errorMessage} />}
      <Button
        label="Use my current location"
        icon="navigate-outline"
        variant="link"
        isLoading={isLocating}
        onPress={locateDevice}
      />
      <TextField name="address" label="Address" multiline autoComplete="street-address" />
      <TextField
        name="coordinates"
        label="Map location"
        placeholder="Latitude, longitude"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        onChangeText={() => setValue('placeId', null, SHOULD_DIRTY)}
        hint={
          hasCoordinates
            ? 'Editing the address does not move this. If you have moved, search for the new address.'
            : 'Filled in by the search, or paste it from a maps app. Without it, your restaurant stays a draft.'
        }
      />
      {timeZone !== undefined && (
        <Notice message={`Your hours and promotions will use ${formatTimeZone(timeZone)}.`} />
      )}
    </Card>
  );
}
