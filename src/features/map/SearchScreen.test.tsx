import { screen } from '@testing-library/react-native';
import type { GeocodeResult } from '@/api/generated';
import { mockApi } from '@test/api';
import { buildPlaceSearchResult } from '@test/builders/map';
import { buildCity } from '@test/builders/place';
import { getMapState } from '@test/fakes/FakeMapView';
import { renderApp } from '@test/renderApp';
import { renderScreen } from '@test/renderScreen';
import { addRecentSearch } from './search/recentSearches';
import { SearchScreen } from './SearchScreen';

const LISBON = buildCity({ id: 2, name: 'Lisbon', region: 'Lisboa', country: 'Portugal', lat: 38.72, lng: -9.13 });

const getInput = () => screen.getByPlaceholderText('Search places or cities');

async function renderSearch(text: string, result: Partial<GeocodeResult>) {
  const requests = mockApi('searchLocations', { places: [], cities: [], ...result });
  const rendered = await renderScreen(SearchScreen);
  await rendered.user.paste(getInput(), text);
  return { ...rendered, requests };
}

it('searches for the trimmed text near the explored area', async () => {
  const { requests } = await renderSearch(' regatta ', { places: [buildPlaceSearchResult()] });

  await screen.findByText('Café Regatta');

  expect(requests).toMatchObject([{ query: { q: 'regatta', lat: '60.17', lng: '24.94' } }]);
});

it.each([
  ['lis', 'Places'],
  ['lisbon', 'Cities'],
])('starts the results for "%s" with %s', async (text, expectedHeading) => {
  await renderSearch(text, { places: [buildPlaceSearchResult()], cities: [LISBON] });

  const [firstHeading] = await screen.findAllByRole('heading');

  expect(firstHeading).toHaveTextContent(expectedHeading);
});

it('opens a place', async () => {
  const { user, onNavigate } = await renderSearch('regatta', { places: [buildPlaceSearchResult()] });

  await user.press(await screen.findByRole('button', { name: 'Café Regatta' }));

  expect(onNavigate).toHaveBeenCalledWith('PlaceDetail', { placeId: 'place-1' });
});

it('moves the map to a city', async () => {
  addRecentSearch(LISBON);
  const { user } = await renderApp();

  await user.press(await screen.findByRole('button', { name: 'Search places or cities' }));
  await user.press(await screen.findByRole('button', { name: 'Lisbon' }));

  expect(getMapState().camera.center).toEqual({ lat: 38.72, lng: -9.13 });
});

it('filters the map by a category shortcut', async () => {
  const { user } = await renderApp();

  await user.press(await screen.findByRole('button', { name: 'Search places or cities' }));
  await user.press(await screen.findByRole('button', { name: 'Parks' }));

  expect(await screen.findByRole('checkbox', { name: 'Parks' })).toBeChecked();
});

it('lists a chosen result after a restart', async () => {
  const { user, unmount } = await renderSearch('lisboa', { cities: [LISBON] });
  await user.press(await screen.findByRole('button', { name: 'Lisbon' }));
  await unmount();

  await renderScreen(SearchScreen);

  expect(screen.getByRole('button', { name: 'Lisbon' })).toBeOnTheScreen();
});

it('lists a result that was chosen twice once', async () => {
  addRecentSearch(LISBON);
  addRecentSearch(LISBON);

  await renderScreen(SearchScreen);

  expect(screen.getAllByText('Lisbon')).toHaveLength(1);
});

it('clears the recent searches', async () => {
  addRecentSearch(LISBON);
  const { user } = await renderScreen(SearchScreen);

  await user.press(screen.getByRole('button', { name: 'Clear' }));

  expect(screen.queryByText('Lisbon')).toBeNull();
});

it('offers to suggest a place that was not found', async () => {
  const { user, onNavigate } = await renderSearch('Sompasauna', {});

  await user.press(await screen.findByRole('button', { name: 'Suggest a place' }));

  expect(onNavigate).toHaveBeenCalledWith('SuggestPlace', { name: 'Sompasauna' });
});

it('replaces earlier results with the offline state when the text changes offline', async () => {
  const { user, setOnline } = await renderSearch('lisboa', { cities: [LISBON] });
  await screen.findByText('Lisbon');
  await setOnline(false);

  await user.paste(getInput(), 'porto');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
