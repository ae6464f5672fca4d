import { CloseButton, Combobox, Stack, Text, TextInput, useCombobox } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState } from 'react';
import { IoSearch } from 'react-icons/io5';
import { getErrorMessage } from '../../api/errors.ts';
import { StaffAccessSchema } from '../../api/generated/schemas.gen';
import { List } from '../../components/List.tsx';
import { SEARCH_DEBOUNCE_MS } from '../../components/SearchInput.tsx';
import { PlaceRow } from '../places/PlaceRow.tsx';
import { formatPlaceDetails, type ListedPlace } from '../places/placeLabels.ts';
import { PLACE_SEARCH_HINT, usePlaceSearch } from '../places/usePlaceSearch.ts';

const MAX_PLACE_COUNT = StaffAccessSchema.properties.placeIds.maxItems;

interface PlacesFieldProps {
  places: ListedPlace[];
  onChange: (places: ListedPlace[]) => void;
}

function PlaceCombobox({ places, onChange }: PlacesFieldProps) {
  const [text, setText] = useState('');
  const [searchText] = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const { data: results = [], isPending, error } = usePlaceSearch(searchText);
  const combobox = useCombobox();
  const options = results.filter((result) => !places.some(({ id }) => id === result.id));
  const emptyMessage = error ? getErrorMessage(error) : 'No places found';
  const isFull = places.length >= MAX_PLACE_COUNT;

  function changeText(value: string) {
    setText(value);
    if (value.trim()) combobox.openDropdown();
    else combobox.closeDropdown();
  }

  function addPlace(placeId: string) {
    onChange([...places, ...options.filter(({ id }) => id === placeId)]);
    changeText('');
  }

  return (
    <Combobox store={combobox} onOptionSubmit={addPlace}>
      <Combobox.Target withExpandedAttribute>
        <TextInput
          label="Places"
          placeholder="Search for a place to add"
          description={isFull ? `A partner can have up to ${MAX_PLACE_COUNT} places.` : PLACE_SEARCH_HINT}
          disabled={isFull}
          leftSection={<IoSearch aria-hidden />}
          value={text}
          onChange={(event) => changeText(event.currentTarget.value)}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown>
        {options.length === 0 && <Combobox.Empty>{isPending ? 'Searching…' : emptyMessage}</Combobox.Empty>}
        <Combobox.Options aria-label="Matching places" mah={240} style={{ overflowY: 'auto' }}>
          {options.map((place) => (
            <Combobox.Option key={place.id} value={place.id}>
              <Text fw={700}>{place.name}</Text>
              {formatPlaceDetails(place)}
            </Combobox.Option>
          ))}
        </Combobox.Options>
      </Combobox.Dropdown>
    </Combobox>
  );
}

export function PlacesField({ places, onChange }: PlacesFieldProps) {
  const removePlace = (placeId: string) => onChange(places.filter(({ id }) => id !== placeId));
  return (
    <Stack gap="xs">
      <PlaceCombobox places={places} onChange={onChange} />
      {places.length > 0 && (
        <List>
          {places.map((place) => (
            <PlaceRow
              key={place.id}
              place={place}
              action={
                <CloseButton size="lg" aria-label={`Remove ${place.name}`} onClick={() => removePlace(place.id)} />
              }
            />
          ))}
        </List>
      )}
    </Stack>
  );
}
