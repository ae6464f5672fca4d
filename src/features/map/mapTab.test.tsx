import { act, screen, waitFor } from '@testing-library/react-native';
import { mockApi } from '@test/api';
import { buildMapContent, buildPlaceMarker } from '@test/builders/map';
import { buildPage } from '@test/builders/page';
import { advanceTime } from '@test/device';
import { getMapState, moveMap } from '@test/fakes/FakeMapView';
import { renderApp } from '@test/renderApp';
import { exploreArea } from './cameraRequests';

function mockGoingCount(goingCount: number) {
  return mockApi('getMapContent', buildMapContent({ places: [buildPlaceMarker({ goingCount })], goingCount }));
}

async function leaveLoadedMap() {
  mockGoingCount(2);
  const view = await renderApp();
  await screen.findByText('2 people going nearby');
  await advanceTime(1000);
  await view.user.press(screen.getByRole('tab', { name: 'Events' }));
  return view;
}

it('refetches stale markers on returning from another tab', async () => {
  const { user } = await leaveLoadedMap();
  await advanceTime(60_000);
  mockGoingCount(3);

  await user.press(screen.getByRole('tab', { name: 'Map' }));

  expect(await screen.findByText('3 people going nearby')).toBeOnTheScreen();
});

it('keeps a requested area when the hidden map refetches its previous one', async () => {
  const eventRequests = mockApi('listNearbyEvents', buildPage([]));
  const { setOnline } = await leaveLoadedMap();
  await act(async () => exploreArea({ center: { lat: 61.5, lng: 23.79 }, cityName: 'Tampere' }));
  const mapRequests = mockGoingCount(3);

  await setOnline(false);
  await advanceTime(60_000);
  await setOnline(true);
  await waitFor(() => expect(mapRequests).not.toHaveLength(0));
  await advanceTime(1000);

  expect(eventRequests.at(-1)?.query).toEqual({ lat: '61.5', lng: '23.79' });
});

it('keeps a requested area when the hidden map reports its previous viewport again', async () => {
  await leaveLoadedMap();
  await act(async () => exploreArea({ center: { lat: 61.5, lng: 23.79 }, cityName: 'Tampere' }));

  moveMap({ ...getMapState().camera });
  await advanceTime(1000);

  expect(screen.getByText('Around Tampere')).toBeOnTheScreen();
});
