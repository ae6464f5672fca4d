import { screen, waitFor } from '@testing-library/react-native';
import type { PositionFailure } from '@/platform/services';
import { createErrorResponse, mockApi } from '@test/api';
import { buildCity } from '@test/builders/place';
import { buildOwnAccount } from '@test/builders/profile';
import { renderScreen } from '@test/renderScreen';
import { HomeCityScreen } from './HomeCityScreen';

const TAMPERE_CENTER = { lat: 61.5, lng: 23.79 };

async function searchCity(text: string) {
  const view = await renderScreen(HomeCityScreen);
  await view.user.press(screen.getByRole('button', { name: 'Choose a city' }));
  await view.user.type(screen.getByLabelText('City'), text);
  return view;
}

async function failPositionRequest(failure: PositionFailure) {
  const view = await renderScreen(HomeCityScreen);
  view.services.location.requestPosition.mockResolvedValue({ failure });
  await view.user.press(screen.getByRole('button', { name: 'Use my location' }));
  return view;
}

it('saves the coordinates of the selected city', async () => {
  mockApi('searchLocations', { places: [], cities: [buildCity({ name: 'Tampere', ...TAMPERE_CENTER })] });
  const requests = mockApi('updateProfile', buildOwnAccount());
  const { user } = await searchCity('Tam');
  await user.press(await screen.findByRole('button', { name: /Tampere/ }));

  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(requests[0]?.body).toEqual({ home: TAMPERE_CENTER }));
});

it('closes the search without a change', async () => {
  const { user } = await searchCity('Tam');

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByLabelText('City')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('shows an empty state for a search without results', async () => {
  mockApi('searchLocations', { places: [], cities: [] });

  await searchCity('Zzz');

  expect(await screen.findByRole('heading', { name: 'No city by that name' })).toBeVisible();
});

it('offers a retry after a failed search', async () => {
  mockApi('searchLocations', createErrorResponse('internal_error'));

  await searchCity('Tam');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
});

it.each([
  ['permission_denied', 'Location is off'],
  ['timeout', "We couldn't find you"],
] as const)('opens the city search after the position failure %s', async (failure, expectedTitle) => {
  await failPositionRequest(failure);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(screen.getByLabelText('City')).toBeVisible();
});

it('links to the system settings when permission is denied', async () => {
  const { user, services } = await failPositionRequest('permission_denied');

  await user.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(services.openSettings).toHaveBeenCalled();
});
