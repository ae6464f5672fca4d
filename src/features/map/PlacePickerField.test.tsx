import { screen, waitFor } from '@testing-library/react-native';
import type { PlaceSummary } from '@/api/generated';
import { createErrorResponse, createPendingResponse, mockApi } from '@test/api';
import { buildMapContent, buildPlaceMarker, buildPlaceSearchResult } from '@test/builders/map';
import { buildCity, buildPlaceSummary } from '@test/builders/place';
import { getMapState } from '@test/fakes/FakeMapView';
import { renderScreen } from '@test/renderScreen';
import { PlacePickerField } from './PlacePickerField';

async function openPicker(value: PlaceSummary | null = null) {
  mockApi('getMapContent', buildMapContent({ places: [buildPlaceMarker()] }));
  const onChange = jest.fn();
  const { user } = await renderScreen(() => <PlacePickerField value={value} onChange={onChange} />);
  await user.press(screen.getByRole('button', { name: /^Place: / }));
  return { user, onChange };
}

it('chooses a search result', async () => {
  mockApi('searchLocations', { places: [buildPlaceSearchResult()], cities: [] });
  const { user, onChange } = await openPicker();

  await user.paste(screen.getByLabelText('Search places or cities'), 'regatta');
  await user.press(await screen.findByRole('button', { name: 'Café Regatta' }));

  expect(onChange).toHaveBeenCalledWith(buildPlaceSummary());
});

it('chooses a marker', async () => {
  mockApi('getPlace', Response.json(buildPlaceSummary()));
  const { user, onChange } = await openPicker();

  await user.press(await screen.findByRole('button', { name: 'Café Regatta, Café' }));
  await user.press(await screen.findByRole('button', { name: 'Choose this place', disabled: false }));

  expect(onChange).toHaveBeenCalledWith(buildPlaceSummary());
});

it("offers a retry when a marker's place fails to load", async () => {
  mockApi('getPlace', createErrorResponse('internal_error'));
  const { user } = await openPicker();

  await user.press(await screen.findByRole('button', { name: 'Café Regatta, Café' }));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('cannot choose the previous place while the next one loads', async () => {
  const previousPlace = buildPlaceSummary({ id: 'previous', name: 'Ekberg', lng: 24.942 });
  mockApi('getPlace', Response.json(previousPlace));
  const { user } = await openPicker(previousPlace);
  await screen.findByRole('button', { name: 'Choose this place', disabled: false });
  mockApi('getPlace', createPendingResponse);

  await user.press(await screen.findByRole('button', { name: 'Café Regatta, Café' }));

  expect(screen.getByRole('button', { name: 'Choose this place' })).toBeDisabled();
});

it('requests the chosen category', async () => {
  const { user } = await openPicker();
  const requests = mockApi('getMapContent', buildMapContent());

  await user.press(screen.getByRole('checkbox', { name: 'Parks' }));

  await waitFor(() => expect(requests.at(-1)?.query.category).toBe('park'));
});

it('opens at the current value', async () => {
  await openPicker(buildPlaceSummary({ lat: 61.5, lng: 23.76 }));

  expect(getMapState().camera.center).toEqual({ lat: 61.5, lng: 23.76 });
});

it('moves its map to a city from the search results', async () => {
  mockApi('searchLocations', { places: [], cities: [buildCity({ name: 'Turku', lat: 60.45, lng: 22.27 })] });
  const { user } = await openPicker();

  await user.paste(screen.getByLabelText('Search places or cities'), 'turku');
  await user.press(await screen.findByRole('button', { name: 'Turku' }));

  expect(getMapState().camera.center).toEqual({ lat: 60.45, lng: 22.27 });
});

it('keeps the value when it is closed', async () => {
  const { user, onChange } = await openPicker(buildPlaceSummary());

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByText('Choose a place')).toBeNull();
  expect(onChange).not.toHaveBeenCalled();
});
