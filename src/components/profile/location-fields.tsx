import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { TextField } from '@/src/components/form/text-field';
import { Button } from '@/src/components/ui/button';
import { Card } from '@/src/components/ui/card';
import { ListRow } from '@/src/components/ui/list-row';
import { Notice } from '@/src/components/ui/notice';
import { RowGroup } from '@/src/components/ui/row-group';
import { SearchField } from '@/src/components/ui/search-field';
import { SHOULD_DIRTY } from '@/src/hooks/forms/use-validated-form';
import { formatCoordinates } from '@/src/lib/restaurant/coordinates';
import type { ProfileFormValues } from '@/src/lib/restaurant/profile-form';
import type { Place } from '@/src/services/place-search';

import { CoordinatesField } from './coordinates-field';
import { usePlaceSuggestions } from './use-place-suggestions';

export function LocationFields(): ReactNode {
  const { setValue } = useFormContext<ProfileFormValues>();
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
    <Card>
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
      <CoordinatesField hasSearchFailed={errorMessage !== undefined} />
    </Card>
  );
}
